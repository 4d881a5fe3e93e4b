export interface Palette {
  background: string;
  foreground: string;
  isDark: boolean;
}

export const PALETTES = {
  paper: { background: '#F7F3E6', foreground: '#1C2420', isDark: false },
  moss: { background: '#0B1712', foreground: '#B6F2CF', isDark: true },
  sunlight: { background: '#FFFFFF', foreground: '#000000', isDark: false },
  blackout: { background: '#000000', foreground: '#E6E6E6', isDark: true },
  clinic: { background: '#E6F4FA', foreground: '#041C2C', isDark: false },
  harbor: { background: '#0C1B33', foreground: '#D3E5FF', isDark: true },
  blossom: { background: '#FDEBEF', foreground: '#33091B', isDark: false },
  plum: { background: '#1E1029', foreground: '#EBD5FF', isDark: true },
  meadow: { background: '#EAF6DC', foreground: '#10220A', isDark: false },
  ember: { background: '#1A0F08', foreground: '#FFD3A8', isDark: true },
} satisfies Record<string, Palette>;

export type PaletteId = keyof typeof PALETTES;
export type ThemeId = 'system' | PaletteId;

export const THEME_IDS: ThemeId[] = ['system', ...(Object.keys(PALETTES) as PaletteId[])];

export function getPalette(themeId: ThemeId, isSystemDark: boolean): Palette {
  if (themeId === 'system') {
    return isSystemDark ? PALETTES.moss : PALETTES.paper;
  }
  return PALETTES[themeId];
}
