import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import PageList from '../../components/page/PageList';
import { useThemedStyles, type Theme } from '../../theme';

type Props<Row> = {
  /** When it changes, the list returns to the top, where the outcome is told. */
  topic: unknown;
  header: ReactNode;
  rows: readonly Row[];
  describe(row: Row): [name: string, detail: string];
};

/** Notices and counts, then any number of records by name. */
export default function ReportList<Row>({
  topic,
  header,
  rows,
  describe,
}: Props<Row>) {
  const styles = useThemedStyles(makeStyles);
  const list = useRef<FlatList<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);

  return (
    <PageList
      ref={list}
      data={rows}
      header={
        // The list holds no control, so a keyboard needs this to scroll it.
        <View tabIndex={0} style={styles.header}>
          {header}
        </View>
      }
      renderRow={row => {
        const [name, detail] = describe(row);
        return (
          <Panel>
            <Typography variant="strong">{name}</Typography>
            <Typography variant="meta" color="inkMuted">
              {detail}
            </Typography>
          </Panel>
        );
      }}
    />
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({ header: { gap: space.md } });
