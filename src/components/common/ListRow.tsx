import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import LineIcon, { type Glyph } from './LineIcon';
import Tappable from './Tappable';
import Typography from './Typography';

type Props = {
  label: string;
  hint?: string;
  glyph?: Glyph;
  onPress?: () => void;
  /** A value or a control at the row's end, in place of the arrow. */
  children?: ReactNode;
};

export default function ListRow({
  label,
  hint,
  glyph,
  onPress,
  children,
}: Props) {
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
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
        {!hintBelow && note}
      </View>
      {children ?? (onPress && <LineIcon glyph={ChevronRight} size={18} />)}
      {hintBelow && note && <View style={styles.below}>{note}</View>}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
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
