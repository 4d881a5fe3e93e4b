import type { TFunction } from 'i18next';
import { getAllowanceScope, type Allowance, type AppReference } from '../../entities/allowed-app';
import { getRelockLabel, type Preferences } from '../../entities/kiosk-settings';
import type { ConfigReview } from '../../features/transfer-config';
import { getLanguageLabel, getOnOffLabel } from '../../shared/i18n';
import type { RowContentProps } from '../../shared/ui';

export interface ChangeSection {
  title: string;
  data: RowContentProps[];
}

function describePreferences(
  t: TFunction,
  preferences: Preferences,
): Record<keyof Preferences, RowContentProps> {
  const { showLabels, tileSize, theme, homeTitle, language, autoRelockMinutes } = preferences;
  return {
    showLabels: { title: t('arrange.showLabels'), detail: getOnOffLabel(t, showLabels) },
    tileSize: { title: t('appearance.tileSize'), detail: t(`appearance.tileSizes.${tileSize}`) },
    theme: { title: t('appearance.theme'), detail: t(`appearance.themes.${theme}`) },
    homeTitle: { title: t('appearance.homeTitle'), detail: homeTitle || t('common.none') },
    language: { title: t('language.title'), detail: getLanguageLabel(t, language) },
    autoRelockMinutes: { title: t('relock.title'), detail: getRelockLabel(t, autoRelockMinutes) },
    showWifiButton: {
      title: t('settings.wifiButton'),
      detail: getOnOffLabel(t, preferences.showWifiButton),
    },
    blockSafeMode: {
      title: t('owner.blockSafeMode'),
      detail: getOnOffLabel(t, preferences.blockSafeMode),
    },
  };
}

/** Shows the package name too, because a file's labels are not checked against the device. */
function describeEntry(t: TFunction, entry: AppReference | Allowance): RowContentProps {
  const scope = 'className' in entry ? `\n${getAllowanceScope(t, entry.className)}` : '';
  return { title: entry.label, detail: entry.packageName + scope };
}

export function buildChangeSections(t: TFunction, review: ConfigReview): ChangeSection[] {
  const { config, changes } = review;
  const preferenceRows = describePreferences(t, config.preferences);
  const sections: ChangeSection[] = [
    {
      title: t('importConfig.addedSection'),
      data: [...changes.addedApps, ...changes.addedAllowances].map(entry => ({
        ...describeEntry(t, entry),
        glyph: 'plus',
      })),
    },
    {
      title: t('importConfig.removedSection'),
      data: [...changes.removedApps, ...changes.removedAllowances].map(entry => ({
        ...describeEntry(t, entry),
        glyph: 'minus',
      })),
    },
    {
      title: t('features.title'),
      data: changes.changedFeatureIds.map(featureId => ({
        glyph: featureId,
        title: t(`features.names.${featureId}`),
        detail: getOnOffLabel(t, config.features[featureId]),
      })),
    },
    {
      title: t('importConfig.preferencesSection'),
      data: [
        ...(changes.isOrderChanged ? [{ title: t('importConfig.orderChanged') }] : []),
        ...changes.changedPreferenceNames.map(name => preferenceRows[name]),
      ],
    },
  ];
  return sections.filter(section => section.data.length > 0);
}
