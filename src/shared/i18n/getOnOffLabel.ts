import type { TFunction } from 'i18next';

export function getOnOffLabel(t: TFunction, isOn: boolean): string {
  return isOn ? t('common.on') : t('common.off');
}
