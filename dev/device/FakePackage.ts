import type { IntentQuery } from '../../src/shared/platform';

export interface IntentFilter {
  className: string;
  actions: string[];
  categories?: string[];
  schemes?: string[];
  mimeTypes?: string[];
}

export interface FakePackage {
  packageName: string;
  label: string;
  isSystem: boolean;
  /** Default: true. */
  isLaunchable?: boolean;
  /** Default: `<packageName>.MainActivity`. */
  launcherClassName?: string;
  /** Default: the fixture's icon for `packageName`, or a generic icon. */
  iconBase64?: string;
  intentFilters?: IntentFilter[];
}

/** Android's action, category and data tests, without hosts and paths. */
export function matchesIntentFilter(filter: IntentFilter, query: IntentQuery): boolean {
  const { actions, categories = [], schemes = [], mimeTypes = [] } = filter;
  const { action, category, data, mimeType } = query;
  const scheme = data?.split(':')[0];
  return (
    actions.includes(action) &&
    (category === undefined || categories.includes(category)) &&
    (scheme === undefined ? schemes.length === 0 : schemes.includes(scheme)) &&
    (mimeType === undefined
      ? mimeTypes.length === 0
      : mimeTypes.some(filterType => matchesMimeType(filterType, mimeType)))
  );
}

function matchesMimeType(filterType: string, queryType: string): boolean {
  const queryParts = queryType.split('/');
  return filterType
    .split('/')
    .every((part, index) => part === '*' || [part, '*'].includes(queryParts[index] ?? ''));
}
