import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectAllowedApps } from '../../entities/allowed-app';
import { selectFeatures } from '../../entities/device-feature';
import { selectDrafts, selectPreferences } from '../../entities/kiosk-settings';
import { useAppSelector } from '../../shared/state';
import { LinkRow, SectionLabel, type RowContentProps } from '../../shared/ui';

export function AppsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowedCount = useAppSelector(selectAllowedApps).length;
  const { showLabels } = useAppSelector(selectPreferences);
  // Only the names, so that each edit in an editor above Settings does not render this section.
  const draftNames = useAppSelector(state => Object.keys(selectDrafts(state)), shallowEqual);
  const featureNames = useAppSelector(selectFeatures)
    .filter(feature => feature.allowed)
    .map(feature => t(`features.names.${feature.id}`));

  const unsavedDetail: Partial<RowContentProps> = {
    detail: t('settings.unsavedChanges'),
    detailTone: 'warningText',
  };

  return (
    <>
      <SectionLabel text={t('settings.sections.apps')} />
      <LinkRow
        glyph="apps"
        title={t('allowedApps.title')}
        detail={t('settings.allowedCount', { count: allowedCount })}
        {...(draftNames.includes('allowedApps') && unsavedDetail)}
        onPress={() => navigation.navigate('AllowedApps')}
      />
      <LinkRow
        glyph="arrange"
        title={t('arrange.title')}
        detail={showLabels ? t('settings.labelsShown') : t('settings.labelsHidden')}
        {...(draftNames.includes('arrangement') && unsavedDetail)}
        onPress={() => navigation.navigate('ArrangeApps')}
      />
      <LinkRow
        glyph="camera"
        title={t('features.title')}
        detail={featureNames.join(', ') || t('settings.noFeatures')}
        {...(draftNames.includes('features') && unsavedDetail)}
        onPress={() => navigation.navigate('DeviceFeatures')}
      />
      <LinkRow
        glyph="stop"
        title={t('blocked.title')}
        onPress={() => navigation.navigate('RecentlyBlocked')}
      />
    </>
  );
}
