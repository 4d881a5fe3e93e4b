import type { Palette } from './palettes';

export interface Colors extends Palette {
  secondaryText: string;
  surface: string;
  pressedSurface: string;
  /** The shadow of a control that is itself filled with `foreground`. */
  softShadow: string;
  warningText: string;
  warningSurface: string;
  errorText: string;
  badge: string;
  badgeText: string;
  scrim: string;
}

const AMBER = '#FFB000';

export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns the opaque `#RRGGBB` color of `topColor` drawn over `baseColor` at `opacity`. */
function blendColors(topColor: string, baseColor: string, opacity: number): string {
  const baseChannels = parseColorChannels(baseColor);
  const channels = parseColorChannels(topColor).map((channel, index) =>
    Math.round(channel * opacity + (baseChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function createColors(palette: Palette): Colors {
  const { background, foreground, isDark } = palette;
  return {
    ...palette,
    // At 70% the default light theme falls just short of 4.5:1 on `surface`.
    secondaryText: blendColors(foreground, background, 0.72),
    surface: blendColors(foreground, background, 0.12),
    pressedSurface: blendColors(foreground, background, 0.06),
    softShadow: blendColors(foreground, background, 0.4),
    warningText: isDark ? AMBER : '#8A5300',
    warningSurface: blendColors(AMBER, background, 0.16),
    errorText: isDark ? '#FF8A80' : '#B3261E',
    badge: AMBER,
    badgeText: '#1C1400',
    scrim: 'rgba(0, 0, 0, 0.66)',
  };
}
