import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, useColors } from '../../shared/theme';
import { Glyph } from '../../shared/ui';
import { useAppDetails } from './useAppDetails';

interface Props {
  packageName: string;
  size?: number;
}

export const AppIcon = memo(function AppIconView({ packageName, size = 40 }: Props): ReactElement {
  const colors = useColors();
  const details = useAppDetails(packageName);
  const frame = { width: size, height: size };

  if (details?.iconBase64) {
    const uri = `data:image/png;base64,${details.iconBase64}`;
    return <Image aria-hidden source={{ uri }} style={frame} fadeDuration={0} />;
  }
  const fill =
    details === null
      ? [styles.missing, { borderColor: colors.secondaryText }]
      : { backgroundColor: colors.surface };
  return (
    <View aria-hidden style={[styles.placeholder, frame, { borderRadius: size / 4 }, fill]}>
      {details !== undefined && <Glyph name="apps" size={size * 0.55} tone="secondaryText" />}
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  missing: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed' },
});
