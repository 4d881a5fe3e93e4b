import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, type ListRenderItemInfo } from 'react-native';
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

/** What fits a phone's screen. FlatList keeps these rows mounted. */
const INITIAL_ROW_COUNT = 8;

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
  const [isTyping, setIsTyping] = useState(false);
  const listRef = useRef<FlatList<AppEntry>>(null);

  const stopTyping = useCallback(() => {
    Keyboard.dismiss();
    setIsTyping(false);
  }, []);

  // New results start at the top. A short screen is already there, because its controls are.
  useLayoutEffect(() => {
    if (isTall) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query, filter, isTall]);

  const matches = useMemo(() => searchAppEntries(entries, query), [entries, query]);
  const rows = useMemo(() => filterAppEntries(matches, filter, draft), [matches, filter, draft]);
  const allowedCount = matches.filter(entry => isAllowedInDraft(entry, draft)).length;

  const controls = (
    <Inset gap={8}>
      <SearchField initialQuery={query} onSearch={setQuery} onFocusChange={setIsTyping} />
      <FilterControl
        filter={filter}
        matchCount={matches.length}
        allowedCount={allowedCount}
        onSelect={setFilter}
      />
    </Inset>
  );

  const isSearching = query.trim() !== '';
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
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={isTall ? null : controls}
        ListEmptyComponent={emptyMessage}
        initialNumToRender={INITIAL_ROW_COUNT}
        // A keystroke can replace every mounted row, so none is mounted off screen while typing.
        windowSize={isTyping ? 1 : 3}
        onScrollBeginDrag={stopTyping}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
