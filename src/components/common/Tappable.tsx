import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TOUCH_TARGET } from '../../theme';
import { useTapGuard } from '../tapGuard/useTapGuard';

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: a role, a thumb-sized target, a pressed look and the guard against double taps. */
export default function Tappable({
  role = 'button',
  style,
  onPress,
  ...rest
}: Props) {
  const { handlers, ignoring } = useTapGuard(rest['aria-label'], onPress);
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        ((pressed && !ignoring) || rest.disabled) && styles.dimmed,
      ]}
      {...rest}
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: PRESSED_OPACITY },
});
