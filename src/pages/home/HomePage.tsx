import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { areAppListsEqual } from '../../entities/installed-app';
import { selectPreferences } from '../../entities/kiosk-settings';
import { selectTiles } from '../../features/launch-app';
import { useAppSelector } from '../../shared/state';
import { SIDE_MARGIN } from '../../shared/theme';
import { LoadingMessage, SafeFrame, StatusMessage, useWindowLayout } from '../../shared/ui';
import { AppTile } from './AppTile';
import { getGridLayout } from './getGridLayout';
import { BUTTON_COLUMN_WIDTH, HomeButtons } from './HomeButtons';
import { HomeHeader } from './HomeHeader';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isShortLandscape, isTablet } = useWindowLayout();
  const { tileSize, showLabels } = useAppSelector(selectPreferences);
  // Home stays mounted under the lists that load other apps' icons, which recompute the tiles.
  const tiles = useAppSelector(selectTiles, areAppListsEqual);
  const isLoading = useAppSelector(state => !state.installedApps.areTilesSettled);

  const buttonsWidth = isShortLandscape ? BUTTON_COLUMN_WIDTH : 0;
  const gridWidth = width - insets.left - insets.right - buttonsWidth - 2 * SIDE_MARGIN;
  const grid = getGridLayout({ gridWidth, tileSize, fontScale, isTablet });
  const placeholder =
    isLoading && tiles.length > 0 ? (
      <LoadingMessage label={t('common.loadingApps')} />
    ) : (
      <StatusMessage glyph="apps" title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
    );

  return (
    <SafeFrame isFullWidth>
      <View style={[styles.page, isShortLandscape && styles.row]}>
        <FlatList
          // FlatList cannot change numColumns in place.
          key={grid.columnCount}
          numColumns={grid.columnCount}
          data={isLoading ? [] : tiles}
          keyExtractor={tile => tile.packageName}
          renderItem={({ item }) => (
            <AppTile
              {...item}
              showLabel={showLabels}
              iconSize={grid.iconSize}
              width={grid.tileWidth}
            />
          )}
          ListHeaderComponent={HomeHeader}
          ListEmptyComponent={placeholder}
          // When the rows fill the screen exactly, nothing else shows that more tiles follow.
          persistentScrollbar
          contentContainerStyle={styles.content}
        />
        <HomeButtons isColumn={isShortLandscape} />
      </View>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  row: { flexDirection: 'row' },
  content: { flexGrow: 1, paddingHorizontal: SIDE_MARGIN },
});
