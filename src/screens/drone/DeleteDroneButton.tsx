import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import { useSheets } from '../../components/sheet/useSheets';
import { needsDrone } from '../../rules/linking';
import { useServices, useWallet } from '../../store/hooks';
import {
  allLookTheSame,
  selectDocumentsOf,
} from '../../store/selectors/documents';
import type { Drone } from '../../types/records';
import type { StackNavigation } from '../../types/routes';
import { useAttempt } from '../shared/useAttempt';

type Props = {
  drone: Drone;
  /** How the screen is left, where it would otherwise ask first. */
  leave?: (depart: () => void) => void;
};

/** Asks, deletes the drone, and returns to Home, so that no screen of it stays in the stack. */
export default function DeleteDroneButton({
  drone,
  leave = depart => depart(),
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { drones } = useServices();
  const { confirm } = useSheets();
  const { attempt } = useAttempt();
  const documents = useWallet(
    state => selectDocumentsOf(state, drone.id),
    allLookTheSame,
  );

  const remove = () =>
    attempt(async () => {
      const consequences: string[] = [
        t('drone.remove.kept', { count: documents.length }),
      ];
      if (documents.length > 0) {
        const count = documents.filter(({ document }) =>
          needsDrone(document.type),
        ).length;
        consequences.push(t('drone.remove.insurance', { count }));
      }
      if (
        await confirm(
          t('drone.remove.title', { name: drone.name }),
          consequences.join(' '),
          t('common.delete'),
        )
      ) {
        await drones.remove(drone.id);
        leave(() => navigation.popTo('Tabs', { screen: 'Home' }));
      }
    });

  return (
    <Button
      kind="destructive"
      glyph={Trash}
      label={t('drone.remove.action')}
      onPress={remove}
    />
  );
}
