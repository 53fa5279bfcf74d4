import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { makePageStyles } from './pageStyles';

export type PageListParts = {
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows when there are none. */
  blank?: ReactNode;
};

/** The props that flat and grouped lists share. Only about a screenful is drawn before the page appears. */
export function usePageList({ header, footer, blank }: PageListParts) {
  const page = useThemedStyles(makePageStyles);
  const styles = useThemedStyles(makeStyles);
  const block = (content: ReactNode) =>
    content ? <View style={styles.block}>{content}</View> : null;
  const listProps = {
    initialNumToRender: 6,
    maxToRenderPerBatch: 6,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [page.content, styles.list],
    ListHeaderComponent: block(header),
    ListFooterComponent: block(footer),
    ListEmptyComponent: block(blank),
  };
  return { block, listProps };
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    // Rows carry their own spacing, since the list does not measure a gap between them.
    list: { gap: 0, paddingBottom: space.xs },
    block: { gap: space.md, paddingBottom: space.md },
  });
