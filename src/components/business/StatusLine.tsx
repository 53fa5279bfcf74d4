import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showDate } from '../../rules/calendar';
import { isIssuedInFuture } from '../../rules/status';
import { useThemedStyles, type Theme } from '../../theme';
import type { CalendarDate, Status } from '../../types/records';
import Typography from '../common/Typography';
import StatusPill from './StatusPill';

type Props = {
  paper: { expiryDate: CalendarDate | null; issueDate?: CalendarDate | null };
  status: Status;
  today: CalendarDate;
  large?: boolean;
};

const DATE_WORDS = {
  valid: 'status.expires',
  expiring: 'status.expires',
  expired: 'status.expiredOn',
  no_expiry: 'status.undated',
  file_missing: 'status.expiryDate',
} as const;

/** One paper's badge, never without its date. */
export default function StatusLine({
  paper: { expiryDate, issueDate = null },
  status,
  today,
  large,
}: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const variant = large ? 'strong' : 'caption';
  return (
    <View style={styles.line}>
      <StatusPill status={status} large={large} />
      <Typography variant={variant}>
        {expiryDate
          ? t(DATE_WORDS[status], { date: showDate(expiryDate) })
          : t('status.undated')}
      </Typography>
      {isIssuedInFuture(issueDate, today) && (
        <Typography variant={variant} tone="warning">
          {t('status.futureIssue')}
        </Typography>
      )}
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
    },
  });
