import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSetupComplete, selectDeviceStatus } from '../../entities/device-status';
import { selectIsLocked } from '../../entities/kiosk-settings';
import { useAppSelector } from '../../shared/state';
import { BORDER_WIDTH, CORNER_RADIUS, MIN_TARGET_SIZE, useColors } from '../../shared/theme';
import { AppText, FlatPressable, Glyph, type GlyphName, type Tone } from '../../shared/ui';

interface BadgeProps {
  glyph: GlyphName;
  text: string;
  tone: Tone;
  borderColor: string;
  backgroundColor: string;
}

function Badge({ glyph, text, tone, ...badgeColors }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, badgeColors]}>
      <Glyph name={glyph} size={18} tone={tone} />
      <AppText variant="label" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

export function StatusBadges(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isLocked = useAppSelector(selectIsLocked);
  const status = useAppSelector(selectDeviceStatus);

  return (
    <View style={styles.row}>
      <Badge
        glyph={isLocked ? 'locked' : 'unlocked'}
        text={isLocked ? t('home.locked') : t('home.unlocked')}
        tone={isLocked ? 'background' : 'foreground'}
        borderColor={colors.foreground}
        backgroundColor={isLocked ? colors.foreground : colors.background}
      />
      {!isSetupComplete(status) && (
        <FlatPressable
          aria-label={t('home.notProtected')}
          onPress={() => navigation.navigate('Setup')}
          style={styles.target}
        >
          <Badge
            glyph="warning"
            text={t('home.notProtected')}
            tone="badgeText"
            borderColor={colors.badge}
            backgroundColor={colors.badge}
          />
        </FlatPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  target: { maxWidth: '100%', justifyContent: 'center', borderRadius: CORNER_RADIUS },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADIUS,
  },
});
