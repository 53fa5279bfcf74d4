import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from './doubleTap';

type Touch = { pageX: number; pageY: number; timestamp: number };

/** React reuses a button for another action and a row for another item, so a control is known by its words too. */
type Control = { instance: object; words: string };

let lastPress: (Touch & Control) | undefined;

/** Times are the touches' own, so the gap is right even when the first press keeps JavaScript busy. */
function fallsThrough(touch: Touch, control: Control): boolean {
  if (!lastPress) {
    return false;
  }
  const { pageX, pageY, timestamp, instance, words } = lastPress;
  const gap = touch.timestamp - timestamp;
  return (
    gap >= 0 &&
    gap < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - pageX, touch.pageY - pageY) < DOUBLE_TAP_RADIUS &&
    (control.instance !== instance || control.words !== words)
  );
}

function touchOf({ nativeEvent }: GestureResponderEvent): Touch {
  const { pageX, pageY, timestamp } = nativeEvent;
  return { pageX, pageY, timestamp };
}

/**
 * Gives press handlers that ignore the second half of a double tap when the first half pressed another
 * control. `ignoring` is true while such a touch lasts.
 */
export function useTapGuard(
  label: string | undefined,
  onPress?: ((event: GestureResponderEvent) => void) | null,
) {
  const touchDown = useRef<Touch>(undefined);
  const [ignoring, setIgnoring] = useState(false);

  function controlOf({ currentTarget }: GestureResponderEvent): Control {
    const { textContent } = currentTarget as { textContent?: string };
    return { instance: touchDown, words: label ?? textContent ?? '' };
  }

  const handlers = {
    onPressIn(event: GestureResponderEvent) {
      touchDown.current = touchOf(event);
      setIgnoring(fallsThrough(touchDown.current, controlOf(event)));
    },
    onPressOut: () => setIgnoring(false),
    onPress(event: GestureResponderEvent) {
      // A press from a keyboard or a screen reader has no position.
      if (touchDown.current && event?.nativeEvent?.pageX !== undefined) {
        const control = controlOf(event);
        if (fallsThrough(touchDown.current, control)) {
          return;
        }
        lastPress = { ...touchOf(event), ...control };
      }
      onPress?.(event);
    },
  };
  return { handlers, ignoring };
}
