import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { AppReference } from '../../entities/allowed-app';
import { AppIcon } from '../../entities/installed-app';
import { BORDER_WIDTH, CORNER_RADIUS, useColors } from '../../shared/theme';
import { AppText, Glyph, ListRow, ShadowPlate } from '../../shared/ui';

const HOLD_DELAY_MS = 250;

interface Props {
  app: AppReference;
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

export function ArrangeRow({ app, index, rowCount, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const frameColors = { backgroundColor: colors.background, borderColor: colors.foreground };
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('arrange.moveUp') }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: t('arrange.moveDown') }] : []),
  ];

  return (
    <Pressable
      delayLongPress={HOLD_DELAY_MS}
      onLongPress={startDrag}
      role="listitem"
      aria-label={t('arrange.rowLabel', { label: app.label, position: index + 1, rowCount })}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
    >
      {isDragged && (
        <View style={styles.lift}>
          <ShadowPlate color={colors.foreground} />
          <View style={[styles.frame, frameColors]} />
        </View>
      )}
      <ListRow
        title={app.label}
        isTruncated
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  lift: { position: 'absolute', top: 0, bottom: 0, left: 8, right: 12 },
  frame: { flex: 1, borderWidth: BORDER_WIDTH, borderRadius: CORNER_RADIUS },
  position: { minWidth: 18, flexShrink: 0 },
});
