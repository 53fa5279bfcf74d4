import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { makePageStyles } from './pageStyles';

type Props<Row> = Pick<
  FlatListProps<Row>,
  | 'data'
  | 'keyExtractor'
  | 'extraData'
  | 'initialNumToRender'
  | 'role'
  | 'aria-label'
> & {
  ref?: Ref<FlatList<Row>>;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the rows when there are none. */
  blank?: ReactNode;
};

/** A virtualised page of cards: only about a screenful is drawn before the page appears. */
export default function PageList<Row>({
  renderRow,
  header,
  footer,
  blank,
  ...rest
}: Props<Row>) {
  const page = useThemedStyles(makePageStyles);
  const styles = useThemedStyles(makeStyles);
  const block = (content: ReactNode) =>
    content ? <View style={styles.block}>{content}</View> : null;
  return (
    <FlatList
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[page.content, styles.list]}
      renderItem={({ item }) => block(renderRow(item))}
      ListHeaderComponent={block(header)}
      ListFooterComponent={block(footer)}
      ListEmptyComponent={block(blank)}
      {...rest}
    />
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    // Rows carry their own spacing, since the list does not measure a gap between them.
    list: { gap: 0, paddingBottom: space.xs },
    block: { gap: space.md, paddingBottom: space.md },
  });
