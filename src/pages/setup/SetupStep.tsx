import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANDROID_15, selectDeviceStatus } from '../../entities/device-status';
import type { SetupTarget } from '../../shared/navigation';
import { OWN_PACKAGE_NAME } from '../../shared/platform';
import { useAppSelector } from '../../shared/state';
import { SIDE_MARGIN } from '../../shared/theme';
import {
  ActionButton,
  ActionRow,
  Banner,
  CheckMark,
  CommandText,
  Inset,
  ListRow,
  StepList,
} from '../../shared/ui';
import type { SetupTargets } from './useSetupTargets';

const GRANT_OVERLAY_COMMAND = `adb shell pm grant ${OWN_PACKAGE_NAME} android.permission.SYSTEM_ALERT_WINDOW`;

/** Android 15 refuses these to a sideloaded app until restricted settings are allowed. */
const RESTRICTED_STEPS: SetupTarget[] = ['admin', 'usage', 'overlay'];

interface Props extends SetupTargets {
  step: Exclude<SetupTarget, 'appInfo'>;
  isDone: boolean;
}

function StepHelp({ step, triedTargets, openTarget }: Props): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppSelector(selectDeviceStatus);

  if (step === 'overlay' && status.isLowRamDevice) {
    return (
      <Inset>
        <Banner kind="info" title={t('setup.goTitle')} message={t('setup.goMessage')}>
          <CommandText command={GRANT_OVERLAY_COMMAND} />
        </Banner>
      </Inset>
    );
  }
  if (!triedTargets.includes(step)) {
    return null;
  }
  if (step === 'home') {
    return (
      <Inset>
        <Banner kind="info" title={t('setup.noHomeTitle')} message={t('setup.noHomeMessage')} />
      </Inset>
    );
  }
  if (status.sdkLevel >= ANDROID_15 && RESTRICTED_STEPS.includes(step)) {
    return (
      <Inset>
        <Banner
          kind="info"
          title={t('setup.restrictedTitle')}
          action={{ label: t('setup.openAppInfo'), onPress: () => openTarget('appInfo') }}
        >
          <StepList text={t('setup.restrictedSteps')} />
        </Banner>
      </Inset>
    );
  }
  return null;
}

export function SetupStep(props: Props): ReactElement {
  const { step, isDone, openTarget } = props;
  const { t } = useTranslation();
  const title = t(`setup.steps.${step}.title`);
  const openButton = (
    <View style={styles.openButton}>
      <ActionButton
        variant="compact"
        label={t('setup.open')}
        accessibleLabel={t('setup.openStep', { title })}
        onPress={() => openTarget(step)}
      />
    </View>
  );

  return (
    <View>
      <ActionRow action={openButton}>
        <ListRow
          title={title}
          detail={isDone ? t('setup.done') : t(`setup.steps.${step}.detail`)}
          leading={
            <View accessible role="checkbox" aria-label={title} aria-checked={isDone} aria-disabled>
              <CheckMark isChecked={isDone} />
            </View>
          }
        />
      </ActionRow>
      {!isDone && <StepHelp {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row beside it ends in a full side margin, which is more than this gap needs.
  openButton: { marginLeft: -12, marginRight: SIDE_MARGIN },
});
