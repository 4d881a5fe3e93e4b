import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLabel } from '../../entities/installed-app';
import { useDependencies } from '../../shared/platform';
import { ActionButton, Dialog, TextButton, useNativeAction } from '../../shared/ui';

/** Restarting is the only way to remove a blocked screen from an allowed app's task. */
export function RestartAppButton({ packageName }: { packageName: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kioskNative } = useDependencies();
  const label = useAppLabel(packageName);
  const [isConfirming, setIsConfirming] = useState(false);

  const restartApp = useNativeAction(
    'restartApp',
    async () => {
      setIsConfirming(false);
      await kioskNative.restartApp(packageName);
      navigation.dispatch(StackActions.popTo('Home'));
    },
    t('home.launchFailed', { label }),
  );

  return (
    <>
      <TextButton label={t('block.restart', { label })} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('block.restartTitle', { label })}
          message={t('block.restartMessage', { label })}
          onDismiss={() => setIsConfirming(false)}
        >
          <ActionButton label={t('block.restartConfirm')} onPress={restartApp} />
        </Dialog>
      )}
    </>
  );
}
