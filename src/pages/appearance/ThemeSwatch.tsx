import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useColorScheme, View } from 'react-native';
import {
  BORDER_WIDTH,
  ColorsContext,
  CORNER_RADIUS,
  createColors,
  getPalette,
  useColors,
  type ThemeId,
} from '../../shared/theme';
import { AppText, CheckMark, ShadowPlate } from '../../shared/ui';

interface Props {
  themeId: ThemeId;
  isSelected: boolean;
  onSelect: () => void;
}

/** Drawn in the theme that it stands for. */
export function ThemeSwatch({ themeId, isSelected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const pageColors = useColors();
  const colors = createColors(getPalette(themeId, useColorScheme() === 'dark'));
  const name = t(`appearance.themes.${themeId}`);
  const hasNote = themeId === 'system' || themeId === 'sunlight' || themeId === 'blackout';
  const borderColor = isSelected ? pageColors.foreground : pageColors.softShadow;

  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.swatch, themeId === 'system' && styles.fullWidth]}
    >
      {({ pressed }) => (
        <ColorsContext value={colors}>
          {isSelected && <ShadowPlate color={pageColors.foreground} />}
          <View
            style={[
              styles.face,
              { borderColor, backgroundColor: pressed ? colors.surface : colors.background },
            ]}
          >
            <View style={styles.sample}>
              <AppText variant="title">Aa</AppText>
              {isSelected && <CheckMark isChecked isRound />}
            </View>
            <AppText variant="strong">{name}</AppText>
            {hasNote && (
              <AppText variant="detail" tone="secondaryText">
                {t(`appearance.themeNotes.${themeId}`)}
              </AppText>
            )}
          </View>
        </ColorsContext>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  swatch: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', flexBasis: 0 },
  fullWidth: { minWidth: '100%' },
  face: { flexGrow: 1, padding: 12, borderWidth: BORDER_WIDTH, borderRadius: CORNER_RADIUS },
  sample: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 4 },
});
