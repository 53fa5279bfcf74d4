import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import { useSheets } from '../../components/sheet/useSheets';
import { useServices, useWallet } from '../../store/hooks';
import { selectDrones } from '../../store/selectors/drones';
import type { WalletDocument } from '../../types/records';
import { useAttempt } from '../shared/useAttempt';
import { useDroneChooser } from '../shared/useDroneChooser';

type Props = { document: WalletDocument };

/** Link, move, copy and unlink, each only where it can apply. */
export default function LinkActions({ document: { id, droneId } }: Props) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showMessage } = useSheets();
  const { attempt } = useAttempt();
  const chooseDrone = useDroneChooser();
  const others = useWallet(selectDrones).filter(drone => drone.id !== droneId);
  const linked = droneId !== null;
  const moveLabel = t(linked ? 'document.link.move' : 'document.link.assign');

  const move = () =>
    attempt(async () => {
      const target = await chooseDrone({ title: moveLabel, drones: others });
      if (target) {
        await documents.setDrones(id, [target]);
      }
    });

  const copy = () =>
    attempt(async () => {
      const chosen = await chooseDrone({
        title: t('document.link.copy'),
        drones: others,
      });
      const target = others.find(drone => drone.id === chosen);
      if (target) {
        await documents.link([id], target.id);
        await showMessage(
          t('document.link.copiedTitle'),
          t('document.link.copied', { name: target.name }),
        );
      }
    });

  if (!linked && others.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {others.length > 0 && (
        <ListRow
          glyph={linked ? ArrowRightLeft : Link}
          label={moveLabel}
          onPress={move}
        />
      )}
      {others.length > 0 && linked && (
        <ListRow glyph={Copy} label={t('document.link.copy')} onPress={copy} />
      )}
      {linked && (
        <ListRow
          glyph={Unlink}
          label={t('document.link.unlink')}
          onPress={() => attempt(() => documents.setDrones(id, []))}
        />
      )}
    </RowGroup>
  );
}
