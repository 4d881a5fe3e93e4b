import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Inset, StatusMessage, useWindowLayout } from '../../shared/ui';
import {
  filterAppEntries,
  isAllowedInDraft,
  searchAppEntries,
  type AppEntry,
  type AppFilter,
} from './appEntries';
import { AppRow } from './AppRow';
import { FilterControl, SearchField } from './ListControls';

interface Props {
  entries: AppEntry[];
  draft: Record<string, boolean>;
}

function getRowKey(entry: AppEntry): string {
  return entry.packageName;
}

function renderRow({ item }: ListRenderItemInfo<AppEntry>): ReactElement {
  return <AppRow entry={item} />;
}

export function AppList({ entries, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTall } = useWindowLayout();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AppFilter>('all');
  const deferredQuery = useDeferredValue(query);

  const matches = useMemo(() => searchAppEntries(entries, deferredQuery), [entries, deferredQuery]);
  const rows = useMemo(() => filterAppEntries(matches, filter, draft), [matches, filter, draft]);
  const allowedCount = matches.filter(entry => isAllowedInDraft(entry, draft)).length;

  const controls = (
    <Inset gap={8}>
      <SearchField query={query} onChange={setQuery} />
      <FilterControl
        filter={filter}
        matchCount={matches.length}
        allowedCount={allowedCount}
        onSelect={setFilter}
      />
    </Inset>
  );

  const isSearching = deferredQuery.trim() !== '';
  // FlatList renders again only if a prop changes, which a keystroke or a toggle need not cause.
  const emptyMessage = useMemo(
    () =>
      isSearching ? (
        <StatusMessage
          glyph="noResults"
          title={t('allowedApps.noResults')}
          message={t('allowedApps.noResultsMessage')}
        />
      ) : (
        <StatusMessage glyph="apps" title={t(`allowedApps.empty.${filter}`)} />
      ),
    [filter, isSearching, t],
  );

  // On a short screen the controls scroll away, to leave room for the rows.
  return (
    <>
      {isTall && controls}
      <FlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={isTall ? null : controls}
        ListEmptyComponent={emptyMessage}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
