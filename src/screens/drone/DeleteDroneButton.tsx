import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import type { Drone } from '../../types/records';
import { useDroneDeletion } from './useDroneDeletion';

type Props = { drone: Drone; leave?: (depart: () => void) => void };

export default function DeleteDroneButton({ drone, leave }: Props) {
  const { t } = useTranslation();
  const remove = useDroneDeletion(leave);
  return (
    <Button
      kind="destructive"
      glyph={Trash}
      label={t('drone.remove.action')}
      onPress={() => remove(drone)}
    />
  );
}
