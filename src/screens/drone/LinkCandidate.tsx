import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import { useWallet } from '../../store/hooks';
import { selectDrone } from '../../store/selectors/drones';
import type { DocumentWithStatus } from '../../types/records';
import ConnectedSummary from '../shared/ConnectedSummary';

type Props = DocumentWithStatus & {
  checked: boolean;
  onToggle: (id: string) => void;
};

function LinkCandidate({ checked, onToggle, ...entry }: Props) {
  const { document } = entry;
  const { t } = useTranslation();
  const holder = useWallet(state => selectDrone(state, document.droneId));
  return (
    <CheckRow
      role="checkbox"
      checked={checked}
      onPress={() => onToggle(document.id)}
    >
      <ConnectedSummary {...entry} />
      {holder && (
        <Typography
          variant="caption"
          color="inkMuted"
          tone={checked ? 'warning' : undefined}
        >
          {t('drone.link.willMove', { name: holder.name })}
        </Typography>
      )}
    </CheckRow>
  );
}

export default memo(LinkCandidate);
