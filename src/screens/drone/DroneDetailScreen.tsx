import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import DroneFacts, {
  type DroneFact,
} from '../../components/business/DroneFacts';
import DroneHeading from '../../components/business/DroneHeading';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Panel from '../../components/common/Panel';
import Page from '../../components/page/Page';
import PageList from '../../components/page/PageList';
import SectionHeading from '../../components/page/SectionHeading';
import { DOCUMENT_TYPES } from '../../constants';
import { useWallet } from '../../store/hooks';
import {
  allLookTheSame,
  selectDocumentsOf,
} from '../../store/selectors/documents';
import { selectDrone } from '../../store/selectors/drones';
import type { StackProps } from '../../types/routes';
import { useImport } from '../document/useImport';
import DocumentRow from '../shared/DocumentRow';
import { keyOfListed, listGroups } from '../shared/listing';
import DeleteDroneButton from './DeleteDroneButton';

const FACTS: readonly DroneFact[] = [
  'manufacturer',
  'model',
  'serialNumber',
  'weightGrams',
  'notes',
];

export default function DroneDetailScreen({
  navigation,
  route,
}: StackProps<'DroneDetail'>) {
  const { droneId } = route.params;
  const { t } = useTranslation();
  const startImport = useImport(droneId);
  const drone = useWallet(state => selectDrone(state, droneId));
  const documents = useWallet(
    state => selectDocumentsOf(state, droneId),
    allLookTheSame,
  );
  const rows = useMemo(
    () =>
      listGroups(
        DOCUMENT_TYPES.map(type => [
          t(`document.types.${type}`),
          documents.filter(({ document }) => document.type === type),
        ]),
      ),
    [documents, t],
  );
  const insured = documents.some(
    ({ document }) => document.type === 'insurance',
  );

  return (
    <Page
      title={t('drone.detailTitle')}
      action={
        drone && (
          <Button
            kind="quiet"
            label={t('common.edit')}
            onPress={() => navigation.navigate('DroneEditor', { droneId })}
          />
        )
      }
    >
      {drone && (
        <PageList
          data={rows}
          keyExtractor={keyOfListed}
          renderRow={row =>
            typeof row === 'string' ? (
              <SectionHeading title={row} />
            ) : (
              <DocumentRow {...row} />
            )
          }
          header={
            <>
              <Panel>
                <DroneHeading drone={drone} documents={documents} />
                <DroneFacts drone={drone} show={FACTS} />
              </Panel>
              {!insured && (
                <Notice tone="warning" title={t('drone.noInsurance')} />
              )}
              <Button
                glyph={Plus}
                label={t('document.add')}
                onPress={startImport}
              />
              <Button
                kind="outline"
                glyph={Link}
                label={t('drone.link.action')}
                onPress={() =>
                  navigation.navigate('LinkDocuments', { droneId })
                }
              />
            </>
          }
          footer={<DeleteDroneButton drone={drone} />}
        />
      )}
    </Page>
  );
}
