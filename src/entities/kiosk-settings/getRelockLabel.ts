import type { TFunction } from 'i18next';

export function getRelockLabel(t: TFunction, autoRelockMinutes: number): string {
  return autoRelockMinutes > 0 ? t('relock.after', { count: autoRelockMinutes }) : t('common.off');
}
