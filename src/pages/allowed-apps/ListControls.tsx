import { memo, startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton, SegmentedControl, TextField } from '../../shared/ui';
import { APP_FILTERS, type AppFilter } from './appEntries';

interface SearchFieldProps {
  initialQuery: string;
  /** Called in a transition, so that the field renders before the results. */
  onSearch: (query: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export const SearchField = memo(function SearchFieldView({
  initialQuery,
  onSearch,
  onFocusChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);

  function changeQuery(text: string): void {
    setQuery(text);
    startTransition(() => onSearch(text));
  }

  const clearButton = (
    <GlyphButton
      glyph="close"
      label={t('allowedApps.clearSearch')}
      onPress={() => changeQuery('')}
    />
  );
  return (
    <TextField
      label={t('allowedApps.search')}
      inlineGlyph="search"
      value={query}
      onChangeText={changeQuery}
      onFocusChange={onFocusChange}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={query === '' ? undefined : clearButton}
    />
  );
});

interface FilterControlProps {
  filter: AppFilter;
  matchCount: number;
  allowedCount: number;
  onSelect: (filter: AppFilter) => void;
}

export const FilterControl = memo(function FilterControlView({
  filter,
  matchCount,
  allowedCount,
  onSelect,
}: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const counts = { all: matchCount, allowed: allowedCount, blocked: matchCount - allowedCount };
  return (
    <SegmentedControl
      label={t('allowedApps.filter')}
      values={APP_FILTERS}
      selectedValue={filter}
      getLabel={value => t(`allowedApps.filters.${value}`, { appCount: counts[value] })}
      onSelect={onSelect}
    />
  );
});
