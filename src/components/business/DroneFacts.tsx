import { useTranslation } from 'react-i18next';
import type { Drone, DroneProfile } from '../../types/records';
import FactGrid from '../common/FactGrid';

export type DroneFact = Exclude<keyof DroneProfile, 'name'>;

type Props = { drone: Drone; show: readonly DroneFact[] };

export default function DroneFacts({ drone, show }: Props) {
  const { t } = useTranslation();
  const weight =
    drone.weightGrams === null
      ? null
      : t('drone.grams', { grams: drone.weightGrams });
  return (
    <FactGrid
      facts={show.map(field => ({
        label: t(`drone.fields.${field}`),
        value: field === 'weightGrams' ? weight : drone[field],
        mono: field === 'serialNumber' || field === 'registrationMark',
        wide: field === 'notes',
      }))}
    />
  );
}
