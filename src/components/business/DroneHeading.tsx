import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statusesIn, tallyOf } from '../../rules/status';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { Drone, RatedDocument } from '../../types/records';
import Typography from '../common/Typography';
import StatusPill from './StatusPill';

type Props = { drone: Drone; documents: readonly RatedDocument[] };

/** A drone's name and mark, beside the worst status of its documents and the breakdown. */
export default function DroneHeading({ drone, documents }: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const stacked = useLargeText();
  const tally = tallyOf(documents);
  const statuses = statusesIn(tally);
  return (
    <View style={[styles.heading, !stacked && styles.sideBySide]}>
      <View style={[styles.identity, !stacked && styles.wide]}>
        <Typography variant="title">{drone.name}</Typography>
        <Typography
          variant="meta"
          color="inkMuted"
          mono={drone.registrationMark !== null}
        >
          {drone.registrationMark ?? t('drone.noMark')}
        </Typography>
      </View>
      <View style={[styles.status, !stacked && styles.atEnd]}>
        <StatusPill status={statuses[0] ?? 'no_documents'} />
        {statuses.length > 0 && (
          <Typography
            variant="meta"
            color="inkMuted"
            style={!stacked && styles.endText}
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
    heading: { gap: space.sm },
    sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
    identity: { gap: space.xs },
    wide: { flex: 1 },
    status: { gap: space.xs, alignItems: 'flex-start' },
    atEnd: { maxWidth: 156, alignItems: 'flex-end' },
    endText: { textAlign: 'right' },
  });
