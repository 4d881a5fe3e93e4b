import type { TFunction } from 'i18next';

/** Tells the user how much of an app an allowance with `className` opens. */
export function getAllowanceScope(t: TFunction, className: string | null): string {
  return className === null
    ? t('blocked.wholeApp')
    : t('blocked.onlyScreen', { screen: className.slice(className.lastIndexOf('.') + 1) });
}
