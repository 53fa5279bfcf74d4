import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { active: boolean; children: ReactNode };

/** While active, its content stays mounted but cannot be touched, focused or read aloud. */
export default function Inert({ active, children }: Props) {
  return (
    // `inert` is the browser's own attribute; a phone ignores it.
    <View
      aria-hidden={active}
      {...{ inert: active }}
      collapsable={false}
      style={[styles.fill, active && styles.untouchable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
