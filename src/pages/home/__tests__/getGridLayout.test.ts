import { getGridLayout } from '../getGridLayout';

const PHONE = { gridWidth: 320, tileSize: 'medium', fontScale: 1, isTablet: false } as const;

it.each([
  ['small', 4],
  ['medium', 3],
  ['large', 2],
] as const)('fits %s tiles in %i columns on a phone', (tileSize, expectedColumnCount) => {
  expect(getGridLayout({ ...PHONE, tileSize }).columnCount).toBe(expectedColumnCount);
});

it('adds columns in landscape', () => {
  expect(getGridLayout({ ...PHONE, gridWidth: 640 }).columnCount).toBe(6);
});

it('enlarges the icons on a tablet', () => {
  const tabletLayout = getGridLayout({ ...PHONE, gridWidth: 760, isTablet: true });

  expect(tabletLayout.iconSize).toBeGreaterThan(getGridLayout(PHONE).iconSize);
});

it('removes columns to fit the labels at a font scale of 2', () => {
  expect(getGridLayout({ ...PHONE, fontScale: 2 }).columnCount).toBe(2);
});

it('keeps one column in a window narrower than a tile', () => {
  expect(getGridLayout({ ...PHONE, gridWidth: 60 }).columnCount).toBe(1);
});

it('keeps a row within the grid width', () => {
  const { columnCount, tileWidth } = getGridLayout(PHONE);

  expect(columnCount * tileWidth).toBeLessThanOrEqual(PHONE.gridWidth);
});
