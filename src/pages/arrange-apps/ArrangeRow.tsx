import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import type { AppReference } from '../../entities/allowed-app';
import { AppIcon } from '../../entities/installed-app';
import { BORDER_WIDTH, CORNER_RADIUS, useColors } from '../../shared/theme';
import { AppText, Glyph, ListRow, ShadowPlate } from '../../shared/ui';

interface Props {
  app: AppReference;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

export function ArrangeRow({ app, index, rowCount, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { activationAnimationProgress } = useItemContext();
  const liftStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  const frameColors = { backgroundColor: colors.background, borderColor: colors.foreground };
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('arrange.moveUp') }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: t('arrange.moveDown') }] : []),
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('arrange.rowLabel', { label: app.label, position: index + 1, rowCount })}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
    >
      <Animated.View style={[styles.lift, liftStyle]}>
        <ShadowPlate color={colors.foreground} />
        <View style={[styles.frame, frameColors]} />
      </Animated.View>
      <ListRow
        title={app.label}
        maxLineCount={1}
        leading={
          <>
            <AppText tone="secondaryText" style={styles.position}>
              {index + 1}
            </AppText>
            <AppIcon packageName={app.packageName} />
          </>
        }
        trailing={<Glyph name="dragHandle" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lift: { position: 'absolute', top: 0, bottom: 0, left: 8, right: 12 },
  frame: { flex: 1, borderWidth: BORDER_WIDTH, borderRadius: CORNER_RADIUS },
  position: { minWidth: 18, flexShrink: 0 },
});
