import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DroneFacts, {
  type DroneFact,
} from '../../components/business/DroneFacts';
import StatusPill from '../../components/business/StatusPill';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import type { InspectionRow } from '../../rules/inspectionList';
import { useLargeText, useThemedStyles, type Theme } from '../../theme';
import type { StackNavigation } from '../../types/routes';
import ConnectedSummary from '../shared/ConnectedSummary';

type Props = { row: InspectionRow };

/** Without the notes, which are the operator's own. */
const FACTS: readonly DroneFact[] = [
  'manufacturer',
  'model',
  'serialNumber',
  'weightGrams',
];

function InspectedRow({ row }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const styles = useThemedStyles(makeStyles);
  const largeText = useLargeText();

  if (row.kind === 'document') {
    const documentId = row.rated.document.id;
    return (
      <Panel
        onPress={() => navigation.navigate('ControlDocument', { documentId })}
      >
        <ConnectedSummary {...row.rated} large />
      </Panel>
    );
  }

  const drone = row.kind === 'drone' ? row.drone : undefined;
  return (
    <View style={styles.heading}>
      <Typography variant={largeText ? 'title' : 'display'} heading={2}>
        {drone?.name ?? t('control.unassigned')}
      </Typography>
      {drone?.registrationMark ? (
        <Typography variant="strong" mono>
          {drone.registrationMark}
        </Typography>
      ) : null}
      {drone && <DroneFacts drone={drone} show={FACTS} />}
      {row.kind === 'drone' && row.bare && (
        <View style={styles.badge}>
          <StatusPill status="no_documents" large />
        </View>
      )}
    </View>
  );
}

export default memo(InspectedRow);

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: {
      gap: space.sm,
      paddingTop: space.md,
      paddingHorizontal: space.xs,
    },
    badge: { alignItems: 'flex-start' },
  });
