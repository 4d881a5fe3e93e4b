import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton, SegmentedControl, TextField } from '../../shared/ui';
import { APP_FILTERS, type AppFilter } from './appEntries';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export const SearchField = memo(function SearchFieldView({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <GlyphButton glyph="close" label={t('allowedApps.clearSearch')} onPress={() => onChange('')} />
  );
  return (
    <TextField
      label={t('allowedApps.search')}
      inlineGlyph="search"
      value={query}
      onChangeText={onChange}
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
