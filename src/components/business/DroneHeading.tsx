import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statusesIn, tallyOf } from '../../rules/status';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { Drone, DocumentWithStatus } from '../../types/records';
import Typography from '../common/Typography';
import StatusPill from './StatusPill';

type Props = { drone: Drone; documents: readonly DocumentWithStatus[] };

/** A drone's name and mark, beside the worst status of its documents and the breakdown. */
export default function DroneHeading({ drone, documents }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const stacked = useLargeText();
  const tally = tallyOf(documents);
  const statuses = statusesIn(tally);
  return (
    <View style={styles.heading}>
      <View style={stacked ? styles.stack : styles.top}>
        <Typography variant="title" style={!stacked && styles.name}>
          {drone.name}
        </Typography>
        <StatusPill status={statuses[0] ?? 'no_documents'} />
      </View>
      <View style={styles.under}>
        <Typography
          variant="meta"
          color="inkMuted"
          mono={drone.registrationMark !== null}
        >
          {drone.registrationMark ?? t('drone.noMark')}
        </Typography>
        {statuses.length > 0 && (
          <Typography
            variant="meta"
            color="inkMuted"
            style={!stacked && styles.breakdown}
          >
            {statuses
              .map(status =>
                t(`status.tally.${status}`, { count: tally[status] }),
              )
              .join(', ')}
          </Typography>
        )}
      </View>
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: { gap: space.xs, marginBottom: space.xs },
    top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    stack: { alignItems: 'flex-start', gap: space.sm },
    name: { flex: 1 },
    // Reversed, so that a breakdown too long to share the line stays right under its badge.
    under: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      columnGap: space.md,
      rowGap: space.xs,
    },
    breakdown: { marginLeft: 'auto', textAlign: 'right' },
  });
