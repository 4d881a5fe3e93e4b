import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { logError } from '../../shared/lib';
import type { PageProps } from '../../shared/navigation';
import { useDependencies } from '../../shared/platform';
import { AppText, Inset, LoadingMessage, Page, RetryMessage, StatusMessage } from '../../shared/ui';
import { AllowanceList } from './AllowanceList';
import { BlockGroupRows } from './BlockGroupRows';
import { groupBlocks, type BlockGroup } from './groupBlocks';

export function RecentlyBlockedPage({ navigation }: PageProps<'RecentlyBlocked'>): ReactElement {
  const { t } = useTranslation();
  const { kioskNative } = useDependencies();
  const [groups, setGroups] = useState<BlockGroup[] | 'loading' | 'failed'>('loading');

  const loadBlocks = useCallback(() => {
    kioskNative.getRecentBlocks().then(
      records => setGroups(groupBlocks(records)),
      (error: unknown) => {
        logError('getRecentBlocks', error);
        setGroups('failed');
      },
    );
  }, [kioskNative]);
  useEffect(loadBlocks, [loadBlocks]);

  function renderPlaceholder(): ReactElement {
    if (groups === 'loading') {
      return <LoadingMessage label={t('common.loadingApps')} />;
    }
    if (groups === 'failed') {
      return <RetryMessage title={t('blocked.loadFailed')} onRetry={loadBlocks} />;
    }
    return (
      <StatusMessage glyph="done" title={t('blocked.empty')} message={t('blocked.emptyMessage')} />
    );
  }

  return (
    <Page title={t('blocked.title')} onBack={navigation.goBack} isScrollable={false}>
      <FlatList
        data={Array.isArray(groups) ? groups : []}
        keyExtractor={group => group.packageName}
        renderItem={({ item }) => <BlockGroupRows group={item} />}
        ListHeaderComponent={
          <Inset>
            <AppText tone="secondaryText">{t('blocked.intro')}</AppText>
          </Inset>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={AllowanceList}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
});
