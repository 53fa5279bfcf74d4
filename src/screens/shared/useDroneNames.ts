import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '../../store/hooks';
import {
  selectDronesById,
  selectNamesakeIds,
} from '../../store/selectors/drones';

/** Names a drone in any list: with its serial when another has the same name, and marked when it is a copy. */
export function useDroneNames() {
  const { t } = useTranslation();
  const drones = useWallet(selectDronesById);
  const namesakeIds = useWallet(selectNamesakeIds);
  return useCallback(
    (droneId: string | null | undefined): string | undefined => {
      const drone = droneId ? drones.get(droneId) : undefined;
      if (!drone) {
        return undefined;
      }
      const details = [
        namesakeIds.has(drone.id) && drone.serialNumber,
        drone.copiedAt && t('status.mark.copy'),
      ].filter(Boolean);
      return details.length > 0
        ? `${drone.name} (${details.join(', ')})`
        : drone.name;
    },
    [drones, namesakeIds, t],
  );
}
