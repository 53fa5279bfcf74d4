import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeOf } from '../../rules/attention';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { DocumentWithStatus } from '../../types/records';
import StatusPill from './StatusPill';

type Props = {
  /** Null for the documents that have no drone. */
  droneId: string | null;
  documents: readonly DocumentWithStatus[];
  children: ReactNode;
};

/** Room for a 20-character serial. A badge that would leave less goes below. */
const SERIAL_WIDTH = 150;

/** The top of a card, beside the worst status of its documents. */
export default function BadgedHeading({ droneId, documents, children }: Props) {
  const styles = useThemedStyles(makeStyles);
  const stacked = useLargeText();
  const { status, notStarted } = badgeOf(documents, droneId);
  // Unassigned documents have no status when all were renewed by ones that have a drone.
  const shown = documents.length > 0 ? status : 'no_documents';
  return (
    <View style={[styles.heading, !stacked && styles.row]}>
      <View style={stacked ? styles.stacked : styles.beside}>{children}</View>
      {shown && <StatusPill status={shown} notStarted={notStarted} />}
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: { alignItems: 'flex-start', gap: space.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    beside: { flexGrow: 1, flexBasis: SERIAL_WIDTH },
    stacked: { alignSelf: 'stretch' },
  });
