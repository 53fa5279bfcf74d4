import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { marksOf } from '../../rules/documentMarks';
import type { Scope } from '../../rules/renewal';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type {
  CalendarDate,
  DocumentType,
  DocumentWithStatus,
} from '../../types/records';
import LineIcon from '../common/LineIcon';
import Typography from '../common/Typography';
import StatusLine from './StatusLine';
import { TYPE_GLYPHS } from './typeGlyphs';

export type SummaryOptions = {
  /** The drone that the document is listed under, which is then not named again. */
  scope?: Scope;
  /** For a list that is grouped by type. */
  hideType?: boolean;
  /** For an inspection: read at arm's length, and with the issuer and number. */
  large?: boolean;
};

type Props = DocumentWithStatus &
  SummaryOptions & {
    /** The name of its first drone. */
    droneName: string | undefined;
    today: CalendarDate;
  };

/** These belong to a person, so they do not lack a drone. */
const PERSONAL: readonly DocumentType[] = [
  'pilot_licence',
  'operator_certificate',
];

/** What every row and the viewer say of a document: title, type, drones, status and date. */
export default function DocumentSummary(props: Props) {
  const { document, droneIds, droneName, scope, hideType, large } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();

  function describeDrones(): string | undefined {
    if (droneIds.length === 0) {
      return PERSONAL.includes(document.type) ? undefined : t('drone.none');
    }
    if (droneIds.length > 1) {
      return t('status.droneCount', { count: droneIds.length });
    }
    return scope === undefined ? droneName : undefined;
  }
  const about = [
    !hideType && t(`document.types.${document.type}`),
    describeDrones(),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        {!largeText && (
          <View style={styles.emblem}>
            <LineIcon
              glyph={TYPE_GLYPHS[document.type]}
              size={20}
              color="accentInk"
            />
          </View>
        )}
        <View style={styles.words}>
          <Typography variant={large ? 'title' : 'action'}>
            {document.title}
          </Typography>
          {about !== '' && (
            <Typography variant={large ? 'fact' : 'meta'} color="inkMuted">
              {about}
            </Typography>
          )}
        </View>
      </View>
      {large && (document.issuer ?? document.referenceNumber) !== null && (
        <View style={styles.reference}>
          {document.issuer !== null && (
            <Typography>{document.issuer}</Typography>
          )}
          {document.referenceNumber !== null && (
            <Typography variant="strong" mono>
              {document.referenceNumber}
            </Typography>
          )}
        </View>
      )}
      <StatusLine
        paper={document}
        status={props.status}
        today={props.today}
        marks={marksOf(props, scope)}
        large={large}
      />
    </View>
  );
}

const makeStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    summary: { gap: space.sm },
    top: { flexDirection: 'row', gap: space.md },
    emblem: {
      alignSelf: 'flex-start',
      padding: 10,
      borderRadius: radius.control,
      backgroundColor: colors.accentSoft,
    },
    words: { flex: 1, justifyContent: 'center' },
    reference: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  });
