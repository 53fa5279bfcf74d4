import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import Tappable from './Tappable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A bordered card. With `onPress` it is one button, named by all the text in it. */
export default function Panel({ children, onPress, style }: Props) {
  const styles = useThemedStyles(makeStyles);
  return onPress ? (
    <Tappable onPress={() => onPress()} style={[styles.panel, style]}>
      {children}
    </Tappable>
  ) : (
    <View style={[styles.panel, style]}>{children}</View>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    panel: {
      gap: space.sm,
      padding: space.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
