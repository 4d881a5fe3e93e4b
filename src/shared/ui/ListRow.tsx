import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { SIDE_MARGIN } from '../theme';
import { AppText, type Tone } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Glyph, type GlyphName } from './Glyph';

export interface RowContentProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Limits `title` to two lines and `detail` to one, for the names that apps supply. */
  isTruncated?: boolean;
  glyph?: GlyphName;
  leading?: ReactNode;
  tag?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  detail,
  detailTone = 'secondaryText',
  isTruncated = false,
  glyph,
  leading,
  tag,
  trailing,
}: RowContentProps): ReactElement {
  const titleText = (
    <AppText variant="rowTitle" numberOfLines={isTruncated ? 2 : undefined}>
      {title}
    </AppText>
  );
  return (
    <>
      {glyph ? <Glyph name={glyph} size={28} /> : leading}
      <View style={styles.texts}>
        {tag ? (
          <View style={styles.titleLine}>
            {titleText}
            {tag}
          </View>
        ) : (
          titleText
        )}
        {detail ? (
          <AppText
            variant="detail"
            tone={detailTone}
            numberOfLines={isTruncated ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

export function ListRow(props: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

export interface PressableRowProps extends RowContentProps {
  onPress: () => void;
  role?: PressableProps['role'];
  isChecked?: boolean;
  /** Read by TalkBack after the title. Default: `detail`. */
  hint?: string;
}

export function PressableRow({
  onPress,
  role = 'button',
  isChecked,
  hint,
  ...content
}: PressableRowProps): ReactElement {
  return (
    <FlatPressable
      role={role}
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={hint ?? content.detail}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
    </FlatPressable>
  );
}

export function LinkRow(props: PressableRowProps): ReactElement {
  return <PressableRow trailing={<Glyph name="chevron" tone="secondaryText" />} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
