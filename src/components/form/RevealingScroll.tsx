import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useActiveTheme, useThemedStyles } from '../../theme';
import PageScroll from '../page/PageScroll';
import { makePageStyles } from '../page/pageStyles';

/** Keeps a view in sight until the returned function is called. */
type KeepInView = (view: View) => () => void;

export const RevealContext = createContext<KeepInView>(() => () => undefined);

type Props = { children: ReactNode };

/** Scrolls the active field, with its label and error, back into sight when the keyboard takes its room. */
export default function RevealingScroll({ children }: Props) {
  const styles = useThemedStyles(makePageStyles);
  const gutter = useActiveTheme().space.lg;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View>(null);
  const dragged = useRef(false);
  const sight = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) {
      return;
    }
    kept.current?.measureLayout(content.current, (_x, top, _width, height) => {
      const showingBottom = top + height + 2 * gutter - sight.current.height;
      const y = Math.min(top, Math.max(sight.current.top, showingBottom));
      // The view scrolls even to the same place, because the last scroll event may be behind the real position.
      scroll.current?.scrollTo({ y, animated: false });
    });
  }, [gutter]);

  const keepInView = useCallback<KeepInView>(
    view => {
      kept.current = view;
      dragged.current = false;
      reveal();
      return () => {
        if (kept.current === view) {
          kept.current = null;
        }
      };
    },
    [reveal],
  );

  return (
    <PageScroll
      ref={scroll}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => {
        dragged.current = true;
      }}
      // Errors that appear above the field push it down. A user who scrolled away is left there.
      onContentSizeChange={() => !dragged.current && reveal()}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} collapsable={false} style={styles.stack}>
        <RevealContext value={keepInView}>{children}</RevealContext>
      </View>
    </PageScroll>
  );
}
