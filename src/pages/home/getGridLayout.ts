import type { TileSize } from '../../entities/kiosk-settings';

const TILE_METRICS: Record<TileSize, { iconSize: number; minTileWidth: number }> = {
  small: { iconSize: 48, minTileWidth: 78 },
  medium: { iconSize: 68, minTileWidth: 92 },
  large: { iconSize: 100, minTileWidth: 136 },
};
const TABLET_SCALE = 1.4;
/** Fits a ten-letter label on one line at a font scale of 1. */
const MIN_LABEL_WIDTH = 78;

interface GridInput {
  gridWidth: number;
  tileSize: TileSize;
  fontScale: number;
  isTablet: boolean;
}

export interface GridLayout {
  columnCount: number;
  iconSize: number;
  tileWidth: number;
}

export function getGridLayout({ gridWidth, tileSize, fontScale, isTablet }: GridInput): GridLayout {
  const scale = isTablet ? TABLET_SCALE : 1;
  const { iconSize, minTileWidth } = TILE_METRICS[tileSize];
  const minWidth = Math.max(minTileWidth * scale, MIN_LABEL_WIDTH * fontScale);
  const columnCount = Math.max(Math.floor(gridWidth / minWidth), 1);
  return {
    columnCount,
    iconSize: Math.round(iconSize * scale),
    tileWidth: Math.floor(gridWidth / columnCount),
  };
}
