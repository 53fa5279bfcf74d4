import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import PageList from '../../components/page/PageList';
import { useThemedStyles, type Theme } from '../../theme';

export type ReportRow = { name: string; details: readonly string[] };

type Props = {
  /** When it changes, the list returns to the top, where the outcome is shown. */
  topic: unknown;
  header: ReactNode;
  rows: readonly ReportRow[];
};

/** Notices and counts, then any number of records by name. */
export default function ReportList({ topic, header, rows }: Props) {
  const styles = useThemedStyles(makeStyles);
  const list = useRef<FlatList<ReportRow>>(null);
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
      renderRow={({ name, details }) => (
        <Panel>
          <Typography variant="strong">{name}</Typography>
          {details.map(detail => (
            <Typography key={detail} variant="meta" color="inkMuted">
              {detail}
            </Typography>
          ))}
        </Panel>
      )}
    />
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({ header: { gap: space.md } });
