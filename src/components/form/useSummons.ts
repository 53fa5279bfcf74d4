import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';
import type { Focusable } from './dateFieldProps';

/** Lets a form move to a control that takes no keyboard: `summons` is for its `FieldFrame`. */
export function useSummons(ref: Ref<Focusable> | undefined) {
  const control = useRef<View>(null);
  const [summons, setSummons] = useState(0);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        Keyboard.dismiss();
        control.current?.focus();
        setSummons(count => count + 1);
      },
    }),
    [],
  );
  return { control, summons };
}
