import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useSheets } from '../../components/sheet/useSheets';
import { needsDrone } from '../../rules/linking';
import { useServices } from '../../store/hooks';
import { selectDocumentsOf } from '../../store/selectors/documents';
import type { WalletState } from '../../store/store';
import type { Drone } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';
import { useDroneNames } from '../shared/useDroneNames';

const CONSEQUENCES = ['kept', 'insurance', 'shared', 'runs'] as const;

/** Asks, deletes the drone, and returns to Home, so that no screen of it stays in the stack. */
export function useDroneDeletion(
  /** How the screen is left, where it would otherwise ask first. */
  leave: (depart: () => void) => void = depart => depart(),
) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { drones } = useServices();
  const { confirm } = useSheets();
  const { attempt } = useAttempt();
  const nameOf = useDroneNames();
  const store = useStore<WalletState>();

  async function describeDeletion(drone: Drone): Promise<string> {
    const documents = selectDocumentsOf(store.getState(), drone.id);
    const own = documents.filter(({ droneIds }) => droneIds.length === 1);
    const counts = {
      kept: own.length,
      insurance: own.filter(({ document }) => needsDrone(document.type)).length,
      shared: documents.length - own.length,
      runs: await drones.countRuns(drone.id),
    };
    return [
      ...(documents.length === 0 ? [t('drone.remove.noDocuments')] : []),
      ...CONSEQUENCES.filter(key => counts[key] > 0).map(key =>
        t(`drone.remove.${key}`, { count: counts[key] }),
      ),
    ].join('\n');
  }

  return (drone: Drone) =>
    attempt(async () => {
      if (
        await confirm(
          t('drone.remove.title', { name: nameOf(drone.id) ?? drone.name }),
          await describeDeletion(drone),
          t('common.delete'),
        )
      ) {
        await drones.remove(drone.id);
        leave(() => navigation.popTo('Tabs', { screen: 'Home' }));
      }
    });
}
