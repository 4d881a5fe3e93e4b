import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinConfirmationForm, selectHasRecoveryCode } from '../../entities/pin';
import type { PageProps } from '../../shared/navigation';
import { useAppSelector } from '../../shared/state';
import { AppText, Inset, Page } from '../../shared/ui';
import { NewCodePage } from './NewCodePage';

export function RecoveryCodePage({ navigation, route }: PageProps<'RecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const hasRecoveryCode = useAppSelector(selectHasRecoveryCode);
  const [isPinVerified, setIsPinVerified] = useState(route.params.isPinVerified);

  if (isPinVerified) {
    return <NewCodePage />;
  }
  return (
    <Page title={t('recoveryCode.title')} onBack={navigation.goBack}>
      <Inset>
        <AppText tone="secondaryText">
          {hasRecoveryCode ? t('recoveryCode.replaceIntro') : t('recoveryCode.createIntro')}
        </AppText>
        <PinConfirmationForm
          submitLabel={hasRecoveryCode ? t('recoveryCode.replace') : t('recoveryCode.create')}
          onConfirmed={() => setIsPinVerified(true)}
        />
      </Inset>
    </Page>
  );
}
