import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeviceStatus } from '../../entities/device-status';
import { useDependencies } from '../../shared/platform';
import { useAppSelector } from '../../shared/state';
import { TextButton, useNativeAction } from '../../shared/ui';

export function EmergencyCallButton(): ReactElement | null {
  const { t } = useTranslation();
  const { kioskNative } = useDependencies();
  const { hasEmergencyDialer } = useAppSelector(selectDeviceStatus);
  const openDialer = useNativeAction(
    'openEmergencyDialer',
    () => kioskNative.openEmergencyDialer(),
    t('emergency.failed'),
  );

  if (!hasEmergencyDialer) {
    return null;
  }
  return (
    <TextButton label={t('emergency.call')} glyph="call" tone="errorText" onPress={openDialer} />
  );
}
