import type { TextStyle } from 'react-native';

// Android selects a weight by font file, so each weight is its own family.
export const PIXEL_FONT = 'PressStart2P-Regular';
const REGULAR_FONT = 'JetBrainsMono-Regular';
const MEDIUM_FONT = 'JetBrainsMono-Medium';
const BOLD_FONT = 'JetBrainsMono-Bold';

/** Each pixel glyph is a full em wide, so a larger factor would split words on a phone. */
export const MAX_PIXEL_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  clock: { fontFamily: PIXEL_FONT, fontSize: 40, lineHeight: 52 },
  digits: { fontFamily: PIXEL_FONT, fontSize: 22, lineHeight: 32 },
  title: { fontFamily: PIXEL_FONT, fontSize: 18, lineHeight: 28 },
  code: { fontFamily: BOLD_FONT, fontSize: 32, lineHeight: 44 },
  heading: { fontFamily: BOLD_FONT, fontSize: 18, lineHeight: 26 },
  rowTitle: { fontFamily: MEDIUM_FONT, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR_FONT, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: BOLD_FONT, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: REGULAR_FONT, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: MEDIUM_FONT, fontSize: 13, lineHeight: 19 },
  control: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: BOLD_FONT, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** The pixel font has no Devanagari, and its spaces are too wide to mix with another font. */
const SYSTEM_FONT_TITLE: TextStyle = { fontSize: 22, lineHeight: 32, fontWeight: 'bold' };
const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

export type TextVariant = keyof typeof TEXT_STYLES;

export function getTextStyle(variant: TextVariant, content: unknown): TextStyle {
  const needsSystemFont =
    variant === 'title' && typeof content === 'string' && DEVANAGARI_PATTERN.test(content);
  return needsSystemFont ? SYSTEM_FONT_TITLE : TEXT_STYLES[variant];
}
