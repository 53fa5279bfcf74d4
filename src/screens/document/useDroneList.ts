import { useTranslation } from 'react-i18next';
import { useWallet } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/drones';
import { useDroneNames } from '../shared/useDroneNames';

/** "Avata, Mavic", or "8 drones" when there are more than `mostNamed`. Null for none. */
export function useDroneList(
  droneIds: readonly string[],
  mostNamed: number,
): string | null {
  const { t } = useTranslation();
  const nameOf = useDroneNames();
  const drones = useWallet(selectDrones);
  if (droneIds.length > mostNamed) {
    return t('status.droneCount', { count: droneIds.length });
  }
  const listed = drones.filter(({ id }) => droneIds.includes(id));
  return listed.map(({ id }) => nameOf(id)).join(', ') || null;
}
