import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import DroneFacts, {
  type DroneFact,
} from '../../components/business/DroneFacts';
import DroneHeading from '../../components/business/DroneHeading';
import Panel from '../../components/common/Panel';
import { useWallet } from '../../store/hooks';
import {
  allLookTheSame,
  selectDocumentsOf,
} from '../../store/selectors/documents';
import type { Drone } from '../../types/records';
import type { StackNavigation } from '../../types/routes';

type Props = { drone: Drone };

const FACTS: readonly DroneFact[] = ['model', 'serialNumber'];

function DroneCard({ drone }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const documents = useWallet(
    state => selectDocumentsOf(state, drone.id),
    allLookTheSame,
  );
  return (
    <Panel
      onPress={() => navigation.navigate('DroneDetail', { droneId: drone.id })}
    >
      <DroneHeading drone={drone} documents={documents} />
      <DroneFacts drone={drone} show={FACTS} />
    </Panel>
  );
}

export default memo(DroneCard);
