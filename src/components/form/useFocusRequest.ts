import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';
import type { Focusable } from './dateFieldProps';

/** Lets a form move to a control that takes no keyboard: `focusRequests` is for its `FieldFrame`. */
export function useFocusRequest(ref: Ref<Focusable> | undefined) {
  const control = useRef<View>(null);
  const [focusRequests, setFocusRequests] = useState(0);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        Keyboard.dismiss();
        control.current?.focus();
        setFocusRequests(count => count + 1);
      },
    }),
    [],
  );
  return { control, focusRequests };
}
