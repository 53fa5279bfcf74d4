import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Silenced } from './useAnnouncement';

type Props = {
  active: boolean;
  /** While active, the content is not drawn either. */
  unseen?: boolean;
  children: ReactNode;
};

/** Not `display: none`, which would lose scroll positions. `visibility` is for the browser. */
const UNSEEN = { opacity: 0, visibility: 'hidden' };

/** While active, its content stays mounted but cannot be touched, focused or read aloud. */
export default function Inert({ active, unseen, children }: Props) {
  const silenced = useContext(Silenced) || Boolean(active && unseen);
  return (
    // `inert` is the browser's own attribute; a phone ignores it.
    <View
      aria-hidden={active}
      {...{ inert: active }}
      collapsable={false}
      style={[
        styles.fill,
        active && styles.untouchable,
        active && unseen && UNSEEN,
      ]}
    >
      <Silenced value={silenced}>{children}</Silenced>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
