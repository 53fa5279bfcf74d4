import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import LineIcon from './LineIcon';
import Tappable from './Tappable';

const MARKS = {
  checkbox: { on: SquareCheck, off: Square },
  radio: { on: CircleDot, off: Circle },
};

type Props = {
  role: keyof typeof MARKS;
  checked: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** A card that is ticked or chosen as a whole. */
export default function CheckRow({ role, checked, onPress, children }: Props) {
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, checked && styles.checked]}
    >
      <LineIcon
        glyph={MARKS[role][checked ? 'on' : 'off']}
        size={largeText ? 30 : 22}
        color={checked ? 'accentInk' : 'inkMuted'}
      />
      <View style={styles.content}>{children}</View>
    </Tappable>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.md,
      borderRadius: radius.group,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.accent },
    content: { flex: 1, gap: space.xs },
  });
