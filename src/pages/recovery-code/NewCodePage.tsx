import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectDeviceStatus } from '../../entities/device-status';
import { useFormDraft } from '../../entities/kiosk-settings';
import { generateRecoveryCode, splitRecoveryCode } from '../../entities/pin';
import { saveRecoveryCode } from '../../features/save-recovery-code';
import { tryOperation, useAsyncAction } from '../../shared/lib';
import { useClosePage } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import { BORDER_WIDTH, CORNER_RADIUS, useColors } from '../../shared/theme';
import {
  ActionButton,
  AppText,
  Inset,
  Page,
  RetryMessage,
  useToast,
  useWindowLayout,
} from '../../shared/ui';
import { DiscardPrompt } from '../../widgets/editor-page';

/** The code is large already, and all of it has to be in view to be copied. */
const MAX_CODE_FONT_SCALE = 1.3;

function CodeDisplay({ code }: { code: string }): ReactElement {
  const colors = useColors();
  const { isShortLandscape } = useWindowLayout();
  const { deviceName } = useAppSelector(selectDeviceStatus);
  return (
    <View style={[styles.frame, { borderColor: colors.foreground }]}>
      <AppText variant="rowTitle" isCentered>
        {deviceName}
      </AppText>
      <View style={[styles.groups, !isShortLandscape && styles.twoColumns]}>
        {splitRecoveryCode(code).map((group, index) => (
          // Spaces make TalkBack read single digits and not a number in the thousands.
          <AppText
            key={index}
            aria-label={[...group].join(' ')}
            variant="code"
            maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          >
            {group}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The code exists only in this component until the administrator confirms it. */
export function NewCodePage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closePage = useClosePage();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { kioskNative } = useDependencies();
  const [code, setCode] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useFormDraft(code !== null);

  const createCode = useCallback(() => {
    void tryOperation('generateRecoveryCode', () =>
      generateRecoveryCode(kioskNative).then(setCode),
    ).then(isCreated => setHasFailed(!isCreated));
  }, [kioskNative]);
  useEffect(createCode, [createCode]);

  const confirm = useAsyncAction(async (confirmedCode: string) => {
    if (!(await dispatch(saveRecoveryCode(confirmedCode)))) {
      showToast('error', t('errors.saveFailed'));
      return;
    }
    showToast('success', t('recoveryCode.saved'));
    closePage();
  });

  const confirmButton = code !== null && (
    <ActionButton
      label={t('recoveryCode.confirm')}
      onPress={() => confirm.run(code)}
      isBusy={confirm.isRunning}
    />
  );

  return (
    <Page title={t('recoveryCode.title')} onBack={navigation.goBack} footer={confirmButton}>
      {hasFailed && <RetryMessage title={t('recoveryCode.createFailed')} onRetry={createCode} />}
      {code !== null && (
        <Inset>
          <AppText>{t('recoveryCode.instructions')}</AppText>
          <CodeDisplay code={code} />
          <AppText tone="secondaryText">{t('recoveryCode.shownOnce')}</AppText>
        </Inset>
      )}
      <DiscardPrompt hasChanges={code !== null} message={t('recoveryCode.discardMessage')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: 12,
    padding: 20,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
    borderStyle: 'dashed',
  },
  twoColumns: { maxWidth: 240 },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
  },
});
