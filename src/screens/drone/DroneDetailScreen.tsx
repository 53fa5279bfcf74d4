import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BadgedHeading from '../../components/business/BadgedHeading';
import CopyNotice from '../../components/business/CopyNotice';
import DroneFacts, {
  type DroneFact,
} from '../../components/business/DroneFacts';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import Page from '../../components/page/Page';
import PageFooter from '../../components/page/PageFooter';
import { hasInsurance } from '../../rules/attention';
import { useServices, useWallet } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/drones';
import { useThemedStyles, type Theme } from '../../theme';
import type { StackProps } from '../../types/routes';
import { useImport } from '../document/useImport';
import DocumentsByType from '../shared/DocumentsByType';
import { useAttempt } from '../shared/useAttempt';
import { useDocumentsOf } from '../shared/useDocumentsOf';
import DeleteDroneButton from './DeleteDroneButton';
import { useDroneDeletion } from './useDroneDeletion';

const FACTS: readonly DroneFact[] = [
  'manufacturer',
  'model',
  'registrationMark',
  'weightGrams',
  'serialNumber',
  'notes',
];

export default function DroneDetailScreen({
  navigation,
  route,
}: StackProps<'DroneDetail'>) {
  const { droneId } = route.params;
  const { t } = useTranslation();
  const styles = useThemedStyles(makeStyles);
  const { drones } = useServices();
  const { attempt } = useAttempt();
  const remove = useDroneDeletion();
  const startImport = useImport(droneId);
  const drone = useWallet(state => selectDrone(state, droneId));
  const documents = useDocumentsOf(droneId);
  if (!drone) {
    return <Page title={t('drone.detailTitle')} />;
  }
  return (
    <Page
      title={drone.name}
      action={
        <Button
          kind="quiet"
          label={t('common.edit')}
          onPress={() => navigation.navigate('DroneEditor', { droneId })}
        />
      }
    >
      <DocumentsByType
        droneId={droneId}
        header={
          <>
            {drone.copiedAt !== null && (
              <CopyNotice
                subject="drone"
                onKeep={() => attempt(() => drones.keepCopy(droneId))}
                onDelete={() => remove(drone)}
              />
            )}
            {FACTS.some(field => drone[field] !== null) && (
              <Panel>
                <DroneFacts drone={drone} show={FACTS} />
              </Panel>
            )}
            <View style={styles.heading}>
              <BadgedHeading droneId={droneId} documents={documents}>
                <Typography variant="title" heading={2}>
                  {t('drone.documents')}
                </Typography>
              </BadgedHeading>
            </View>
            {!hasInsurance(documents) && (
              <Notice tone="info" title={t('drone.noInsurance')} />
            )}
          </>
        }
        footer={
          <>
            <Button
              kind="outline"
              glyph={Link}
              label={t('drone.link')}
              onPress={() => navigation.navigate('LinkDocuments', { droneId })}
            />
            <DeleteDroneButton drone={drone} />
          </>
        }
      />
      <PageFooter>
        <Button glyph={Plus} label={t('document.add')} onPress={startImport} />
      </PageFooter>
    </Page>
  );
}

const makeStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
  });
