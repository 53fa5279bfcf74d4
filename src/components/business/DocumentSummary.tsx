import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { CalendarDate, DocumentWithStatus } from '../../types/records';
import Typography from '../common/Typography';
import StatusLine from './StatusLine';

export type DocumentSummaryProps = DocumentWithStatus & {
  droneName: string | undefined;
  today: CalendarDate;
  large?: boolean;
};

/** What every row and the viewer say of a document: title, type, drone, status and date. */
export default function DocumentSummary({
  document,
  status,
  droneName,
  today,
  large,
}: DocumentSummaryProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const stacked = useLargeText();
  const variant = large ? 'fact' : 'meta';
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Typography variant={large ? 'title' : 'action'}>
          {document.title}
        </Typography>
        <View style={!stacked && styles.meta}>
          <Typography variant={variant} color="inkMuted">
            {t(`document.types.${document.type}`)}
          </Typography>
          {!stacked && (
            <Typography aria-hidden variant={variant} color="inkMuted">
              ·
            </Typography>
          )}
          <Typography variant={variant} color="inkMuted">
            {droneName ?? t('drone.none')}
          </Typography>
        </View>
      </View>
      <StatusLine
        paper={document}
        status={status}
        today={today}
        large={large}
      />
    </View>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    summary: { gap: space.sm },
    words: { gap: 2 },
    meta: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  });
