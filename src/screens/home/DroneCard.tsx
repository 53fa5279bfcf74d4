import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import BadgedHeading from '../../components/business/BadgedHeading';
import PaperChips from '../../components/business/PaperChips';
import Panel from '../../components/common/Panel';
import Typography from '../../components/common/Typography';
import { useWallet } from '../../store/hooks';
import { selectNamesakeIds } from '../../store/selectors/drones';
import type { Drone } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useDocumentsOf } from '../shared/useDocumentsOf';

type Props = { drone: Drone };

function DroneCard({ drone }: Props) {
  const { id: droneId, registrationMark, serialNumber } = drone;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const documents = useDocumentsOf(droneId);
  const hasNamesake = useWallet(state => selectNamesakeIds(state).has(droneId));
  return (
    <Panel onPress={() => navigation.navigate('DroneDetail', { droneId })}>
      <BadgedHeading droneId={droneId} documents={documents}>
        <Typography variant="title">{drone.name}</Typography>
        <Typography
          variant="meta"
          color="inkMuted"
          mono={registrationMark !== null}
        >
          {registrationMark ?? t('drone.noMark')}
        </Typography>
        {hasNamesake && serialNumber !== null && (
          <Typography variant="meta" mono>
            {serialNumber}
          </Typography>
        )}
      </BadgedHeading>
      <PaperChips
        droneId={droneId}
        documents={documents}
        isCopy={drone.copiedAt !== null}
      />
    </Panel>
  );
}

export default memo(DroneCard);
