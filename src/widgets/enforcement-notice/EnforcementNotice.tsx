import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasEnforcementFailed } from '../../entities/device-status';
import { syncEnforcement, useAppDispatch, useAppSelector } from '../../shared/state';
import { Banner, Inset } from '../../shared/ui';

/** Shown while the watcher or the device policy does not match the mode. */
export function EnforcementNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasEnforcementFailed = useAppSelector(selectHasEnforcementFailed);

  if (!hasEnforcementFailed) {
    return null;
  }
  return (
    <Inset>
      <Banner
        title={t('errors.enforcementTitle')}
        message={t('errors.enforcementMessage')}
        action={{ label: t('common.retry'), onPress: () => void dispatch(syncEnforcement()) }}
      />
    </Inset>
  );
}
