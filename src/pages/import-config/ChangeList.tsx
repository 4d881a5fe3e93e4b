import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { ConfigReview } from '../../features/transfer-config';
import { isBrowserTabClass } from '../../shared/android-packages';
import { AppText, Banner, Inset, ListRow, SectionLabel, StatusMessage } from '../../shared/ui';
import { buildChangeSections } from './buildChangeSections';

const MAX_MISSING_LABEL_COUNT = 20;

export function ChangeList({ review }: { review: ConfigReview }): ReactElement {
  const { t } = useTranslation();
  const { config, missingLabels } = review;
  const sections = buildChangeSections(t, review);
  const ellipsis = missingLabels.length > MAX_MISSING_LABEL_COUNT ? ', …' : '';

  const header = (
    <Inset>
      {sections.length > 0 && <AppText tone="secondaryText">{t('importConfig.intro')}</AppText>}
      {config.features.settings && (
        <Banner title={t('importConfig.allowsSettings')} message={t('features.settingsWarning')} />
      )}
      {config.allowedWithoutTile.some(({ className }) => isBrowserTabClass(className)) && (
        <Banner title={t('blocked.browserWarning')} />
      )}
      {missingLabels.length > 0 && (
        <Banner
          kind="info"
          title={t('importConfig.missingApps', { count: missingLabels.length })}
          message={missingLabels.slice(0, MAX_MISSING_LABEL_COUNT).join(', ') + ellipsis}
        />
      )}
    </Inset>
  );

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <SectionLabel text={section.title} />}
      renderItem={({ item }) => <ListRow {...item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<StatusMessage glyph="done" title={t('importConfig.noChanges')} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
