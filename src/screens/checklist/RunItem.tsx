import { memo } from 'react';
import CheckRow from '../../components/common/CheckRow';
import Typography from '../../components/common/Typography';
import { useServices } from '../../store/hooks';
import type { ChecklistItem } from '../../types/records';
import { useAttempt } from '../shared/useAttempt';

type Props = { runId: string; item: ChecklistItem; ticked: boolean };

/** Shows a tick only once it is stored. Each item has its own attempt, so none waits for another. */
function RunItem({ runId, item, ticked }: Props) {
  const { checklists } = useServices();
  const { attempt } = useAttempt();
  return (
    <CheckRow
      role="checkbox"
      checked={ticked}
      onPress={() => attempt(() => checklists.setTick(runId, item.id, !ticked))}
    >
      <Typography>{item.text}</Typography>
    </CheckRow>
  );
}

export default memo(RunItem);
