import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import type { Tone } from './AppText';
import glyphPaths from './glyphPaths.json';

export type GlyphName = keyof typeof glyphPaths;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** A decorative pixel icon. `npm run generate:icons` writes the paths. */
export const Glyph = memo(function GlyphView({
  name,
  size = 24,
  tone = 'foreground',
}: Props): ReactElement {
  const colors = useColors();
  const { gridSize, paths } = glyphPaths[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        {paths.map(path => (
          <Path key={path} d={path} fill={colors[tone]} />
        ))}
      </Svg>
    </View>
  );
});
