import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { hasConnectivityPanel, selectDeviceStatus } from '../../entities/device-status';
import { selectIsLocked, selectPreferences } from '../../entities/kiosk-settings';
import { useDependencies } from '../../shared/platform';
import { useAppSelector } from '../../shared/state';
import { BORDER_WIDTH, SIDE_MARGIN, useColors } from '../../shared/theme';
import { Glyph, useNativeAction, type GlyphName } from '../../shared/ui';

const BUTTON_SIZE = 60;
export const BUTTON_COLUMN_WIDTH = BUTTON_SIZE + SIDE_MARGIN;

interface RoundButtonProps {
  glyph: GlyphName;
  label: string;
  isFilled: boolean;
  onPress: () => void;
}

function RoundButton({ glyph, label, isFilled, onPress }: RoundButtonProps): ReactElement {
  const colors = useColors();
  const buttonColors = {
    borderColor: colors.foreground,
    backgroundColor: isFilled ? colors.foreground : colors.background,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, buttonColors, pressed && styles.pressed]}
    >
      <Glyph name={glyph} size={30} tone={isFilled ? 'background' : 'foreground'} />
    </Pressable>
  );
}

/** Has its own strip, below the grid or beside it, so that it never covers a tile. */
export function HomeButtons({ isColumn }: { isColumn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kioskNative } = useDependencies();
  const isLocked = useAppSelector(selectIsLocked);
  const status = useAppSelector(selectDeviceStatus);
  const { showWifiButton } = useAppSelector(selectPreferences);
  const openWifiPanel = useNativeAction(
    'openConnectivityPanel',
    () => kioskNative.openConnectivityPanel(),
    t('errors.screenFailed'),
  );

  return (
    <View style={[styles.strip, !isColumn && styles.row]}>
      {showWifiButton && hasConnectivityPanel(status) && (
        <RoundButton glyph="wifi" label={t('home.wifi')} isFilled={false} onPress={openWifiPanel} />
      )}
      <RoundButton
        glyph={isLocked ? 'locked' : 'unlocked'}
        label={isLocked ? t('home.unlockKiosk') : t('home.openSettings')}
        isFilled
        onPress={() => navigation.navigate(isLocked ? 'PinPad' : 'Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'flex-end',
    gap: 16,
    paddingTop: 8,
    paddingRight: SIDE_MARGIN,
    paddingBottom: SIDE_MARGIN,
  },
  row: { flexDirection: 'row' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: BUTTON_SIZE / 2,
  },
  pressed: { transform: [{ scale: 0.92 }] },
});
