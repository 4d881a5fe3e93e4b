import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeviceStatus } from '../../entities/device-status';
import { runExitStep, type ExitStep } from '../../features/exit-kiosk';
import { useAsyncAction } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useAppDispatch, useAppSelector } from '../../shared/state';
import {
  ActionButton,
  AppText,
  Dialog,
  Inset,
  Page,
  SectionLabel,
  StepList,
  useToast,
} from '../../shared/ui';

export function ExitKioskPage({ navigation }: PageProps<'ExitKiosk'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { adminActive, isDeviceOwner } = useAppSelector(selectDeviceStatus);
  const [isConfirmingRelease, setIsConfirmingRelease] = useState(false);

  const exitStep = useAsyncAction(async (step: ExitStep) => {
    setIsConfirmingRelease(false);
    if (!(await dispatch(runExitStep(step)))) {
      showToast('error', t(`exit.failures.${step}`));
    } else if (step !== 'openHomeSettings') {
      showToast('success', t(`exit.successes.${step}`));
    }
  });

  return (
    <Page
      title={t('exit.title')}
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label={t('exit.openHomeSettings')}
          onPress={() => exitStep.run('openHomeSettings')}
        />
      }
    >
      <Inset>
        <AppText tone="secondaryText">{t('exit.intro')}</AppText>
        <StepList text={t('exit.steps')} />
      </Inset>

      <SectionLabel text={isDeviceOwner ? t('owner.title') : t('setup.steps.admin.title')} />
      {isDeviceOwner ? (
        <Inset>
          <AppText tone="secondaryText">{t('exit.ownerMessage')}</AppText>
          <ActionButton
            variant="secondary"
            label={t('exit.releaseOwner')}
            onPress={() => setIsConfirmingRelease(true)}
            isBusy={exitStep.isRunning}
          />
        </Inset>
      ) : (
        <Inset>
          <AppText tone="secondaryText">
            {adminActive ? t('exit.adminMessage') : t('exit.adminInactive')}
          </AppText>
          {adminActive && (
            <ActionButton
              variant="secondary"
              label={t('exit.releaseAdmin')}
              onPress={() => exitStep.run('releaseAdmin')}
              isBusy={exitStep.isRunning}
            />
          )}
        </Inset>
      )}

      {isConfirmingRelease && (
        <Dialog
          title={t('exit.releaseOwnerTitle')}
          message={t('exit.releaseOwnerWarning')}
          onDismiss={() => setIsConfirmingRelease(false)}
        >
          <ActionButton
            variant="secondary"
            label={t('exit.releaseOwnerConfirm')}
            onPress={() => exitStep.run('releaseDeviceOwner')}
          />
        </Dialog>
      )}
    </Page>
  );
}
