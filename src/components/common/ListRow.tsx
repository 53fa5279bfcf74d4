import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import LineIcon, { type Glyph } from './LineIcon';
import Tappable from './Tappable';
import Typography from './Typography';

type Props = {
  label: string;
  hint?: string;
  /** The present value of the setting that the row opens. */
  value?: string;
  glyph?: Glyph;
  onPress?: () => void;
  /** A control at the row's end, in place of the arrow. */
  children?: ReactNode;
};

export default function ListRow({
  label,
  hint,
  value,
  glyph,
  onPress,
  children,
}: Props) {
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  const valueId = useId();
  const shownValue = value ? (
    <Typography id={valueId} color="inkMuted">
      {value}
    </Typography>
  ) : null;
  // The row keeps one name whatever its value, which a screen reader gives next.
  const spoken = value && {
    'aria-label': label,
    accessibilityHint: value,
    'aria-describedby': valueId,
  };
  const note = hint ? (
    <Typography variant="meta" color="inkMuted">
      {hint}
    </Typography>
  ) : null;
  // Beside a control, large text would be left a word or two per line.
  const hintBelow = largeText && Boolean(children);
  const content = (
    <>
      {glyph && !largeText && (
        <LineIcon glyph={glyph} size={20} color="accentInk" />
      )}
      <View style={styles.words}>
        <Typography>{label}</Typography>
        {largeText && shownValue}
        {!hintBelow && note}
      </View>
      {!largeText && shownValue}
      {children ?? (onPress && <LineIcon glyph={ChevronRight} size={18} />)}
      {hintBelow && note && <View style={styles.below}>{note}</View>}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row} {...spoken}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.md,
      rowGap: space.xs,
      paddingHorizontal: space.lg,
      paddingVertical: 14,
    },
    below: { width: '100%' },
    words: { flex: 1, gap: 2 },
  });
