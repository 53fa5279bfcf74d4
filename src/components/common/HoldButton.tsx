import { useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { useThemedStyles, type Theme } from '../../theme';
import Typography from './Typography';

type Props = {
  label: string;
  /** Names the screen reader's action, which needs no holding. */
  actionLabel: string;
  onHeld: () => void;
};

const HOLD_MS = 1000;

/** How far a finger may wander, as it does on a phone held out in one hand. */
const DRIFT = 40;

/** A button that a stray tap does not press. It fills while it is held. */
export default function HoldButton({ label, actionLabel, onHeld }: Props) {
  const styles = useThemedStyles(makeStyles);
  const [progress] = useState(() => new Animated.Value(0));
  const hold = useLongPressGesture({
    testID: 'hold',
    minDuration: HOLD_MS,
    maxDistance: DRIFT,
    onBegin: () =>
      Animated.timing(progress, {
        toValue: 1,
        duration: HOLD_MS,
        easing: Easing.linear,
        useNativeDriver: false,
      }).start(),
    onActivate: () => onHeld(),
    onFinalize: () => progress.setValue(0),
  });
  const width = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });

  // In a browser, a click that no pointer made comes from a keyboard or a screen reader.
  const browserAction = {
    onClick: ({ detail }: { detail: number }) => detail === 0 && onHeld(),
  };

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate', label: actionLabel }]}
        onAccessibilityAction={() => onHeld()}
        onAccessibilityTap={() => onHeld()}
        {...(Platform.OS === 'web' && (browserAction as object))}
        collapsable={false}
        style={styles.button}
      >
        <Animated.View
          testID="hold-progress"
          style={[styles.progress, { width }]}
        />
        <Typography variant="action" color="accentInk" centered>
          {label}
        </Typography>
      </View>
    </GestureDetector>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 54,
      justifyContent: 'center',
      padding: space.sm,
      overflow: 'hidden',
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    progress: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      borderBottomWidth: 6,
      borderBottomColor: colors.accent,
      backgroundColor: colors.accentSoft,
    },
  });
