import { createColors, PALETTES, parseColorChannels } from '..';

const MIN_TEXT_CONTRAST = 4.5;

/** Each text tone with every surface that it is drawn on. */
const TEXT_SURFACES = {
  foreground: ['background', 'surface', 'pressedSurface', 'warningSurface'],
  secondaryText: ['background', 'surface', 'pressedSurface'],
  warningText: ['background', 'pressedSurface'],
  errorText: ['background', 'pressedSurface'],
  background: ['foreground', 'errorText'],
  badgeText: ['badge'],
};

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = parseColorChannels(hexColor)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(PALETTES))('gives every text tone of %s enough contrast', (_, palette) => {
  const colors = createColors(palette);

  const lowContrastPairs = Object.entries(TEXT_SURFACES)
    .flatMap(([tone, surfaces]) =>
      surfaces.map(surface => ({
        tone,
        surface,
        ratio: getContrastRatio(colors[tone], colors[surface]),
      })),
    )
    .filter(({ ratio }) => ratio < MIN_TEXT_CONTRAST);

  expect(lowContrastPairs).toEqual([]);
});

it('gives the sunlight theme the highest possible contrast', () => {
  const { foreground, background } = PALETTES.sunlight;

  expect(getContrastRatio(foreground, background)).toBeCloseTo(21);
});
