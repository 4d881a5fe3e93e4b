import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeviceStatus } from '../../entities/device-status';
import { useAppSelector } from '../../shared/state';
import { Banner, StepList } from '../../shared/ui';
import { getVendor } from './getVendor';

/** Faults that the watcher has met on this device. */
export function FaultNotices(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDeviceStatus);
  const returnFix = status.overlayPermission ? 'setup.returnFixVendor' : 'setup.returnFixOverlay';
  return (
    <>
      {status.hasReturnHomeFailed && (
        <Banner title={t('setup.returnFailedTitle')} message={t(returnFix)} />
      )}
      {status.hasWatcherStopped && (
        <Banner title={t('setup.watcherStoppedTitle')}>
          <StepList text={t(`setup.vendorSteps.${getVendor(status.manufacturer)}`)} />
        </Banner>
      )}
    </>
  );
}

/** What Pinfold can neither set nor check on this device. */
export function DeviceNotices({ openAppInfo }: { openAppInfo: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDeviceStatus);
  return (
    <>
      {getVendor(status.manufacturer) === 'xiaomi' && (
        <Banner
          kind="info"
          title={t('setup.popupTitle')}
          message={t('setup.popupMessage')}
          action={{ label: t('setup.openAppInfo'), onPress: openAppInfo }}
        />
      )}
      {status.hasOtherProfiles && (
        <Banner kind="info" title={t('setup.profileTitle')} message={t('setup.profileMessage')} />
      )}
      {status.allowsGuestUsers && (
        <Banner kind="info" title={t('setup.guestTitle')} message={t('setup.guestMessage')} />
      )}
    </>
  );
}
