import type { AppReference } from '../../entities/allowed-app';

export const APP_FILTERS = ['all', 'allowed', 'blocked'] as const;
export type AppFilter = (typeof APP_FILTERS)[number];

export interface AppEntry extends AppReference {
  /** The saved value, without the draft. */
  isAllowed: boolean;
  isMissing: boolean;
  searchText: string;
}

type Draft = Record<string, boolean>;

const ASCII_PATTERN = /^[\n -~]*$/;

/** Ignores case and accents. */
function normalizeForSearch(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Android, Hermes calls into Java for each `normalize`.
  return ASCII_PATTERN.test(text)
    ? lowerCaseText
    : lowerCaseText.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns the installed apps and the allowed ones that are missing, sorted for `locale`. */
export function buildAppEntries(
  catalog: AppReference[],
  allowedApps: AppReference[],
  locale: string,
): AppEntry[] {
  const installedNames = new Set(catalog.map(app => app.packageName));
  const allowedNames = new Set(allowedApps.map(app => app.packageName));
  const missingApps = allowedApps.filter(app => !installedNames.has(app.packageName));
  const collator = new Intl.Collator(locale, { numeric: true });

  return [...catalog, ...missingApps]
    .map(({ packageName, label }) => ({
      packageName,
      label,
      isAllowed: allowedNames.has(packageName),
      isMissing: !installedNames.has(packageName),
      searchText: normalizeForSearch(`${label}\n${packageName}`),
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function searchAppEntries(entries: AppEntry[], query: string): AppEntry[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  return entries.filter(entry => entry.searchText.includes(normalizedQuery));
}

export function isAllowedInDraft(entry: AppEntry, draft: Draft): boolean {
  return draft[entry.packageName] ?? entry.isAllowed;
}

/** A changed row passes every filter, so that it does not vanish under the user's finger. */
export function filterAppEntries(entries: AppEntry[], filter: AppFilter, draft: Draft): AppEntry[] {
  if (filter === 'all') {
    return entries;
  }
  return entries.filter(
    entry => entry.packageName in draft || entry.isAllowed === (filter === 'allowed'),
  );
}

/** Returns the allowed apps after `draft`: the remaining ones in order, then the new ones. */
export function applyDraft(
  allowedApps: AppReference[],
  entries: AppEntry[],
  draft: Draft,
): AppReference[] {
  const labels = new Map(entries.map(entry => [entry.packageName, entry.label]));
  const savedLabels = new Map(allowedApps.map(app => [app.packageName, app.label]));
  return [...new Set([...savedLabels.keys(), ...Object.keys(draft)])]
    .filter(packageName => draft[packageName] !== false)
    .map(packageName => ({
      packageName,
      label: labels.get(packageName) ?? savedLabels.get(packageName) ?? packageName,
    }));
}
