import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showDate } from '../../rules/calendar';
import type { DocumentMark } from '../../rules/documentMarks';
import { isIssuedInFuture } from '../../rules/status';
import { useThemedStyles, type Theme } from '../../theme';
import type { CalendarDate, Status } from '../../types/records';
import Pill from '../common/Pill';
import Typography from '../common/Typography';
import StatusPill from './StatusPill';

type Props = {
  paper: { expiryDate: CalendarDate | null; issueDate?: CalendarDate | null };
  status: Status;
  today: CalendarDate;
  marks?: readonly DocumentMark[];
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
  marks,
  large,
}: Props) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const variant = large ? 'strong' : 'caption';
  const startDate = isIssuedInFuture(issueDate, today) ? issueDate : null;
  return (
    <View style={styles.line}>
      <StatusPill
        status={status}
        notStarted={startDate !== null}
        large={large}
      />
      {marks?.map(mark => (
        <Pill
          key={mark}
          label={t(`status.mark.${mark}`)}
          tone="info"
          large={large}
        />
      ))}
      {startDate && (
        <Typography variant={variant} tone="warning">
          {t('status.starts', { date: showDate(startDate) })}
        </Typography>
      )}
      <Typography variant={variant}>
        {expiryDate
          ? t(DATE_WORDS[status], { date: showDate(expiryDate) })
          : t('status.undated')}
      </Typography>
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
