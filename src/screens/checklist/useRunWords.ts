import { useTranslation } from 'react-i18next';
import { progressOf } from '../../rules/runProgress';
import { showTimestamp } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import { selectItemsOf } from '../../store/selectors/checklists';
import { selectDrone } from '../../store/selectors/drones';
import type { ChecklistRun } from '../../types/records';

/** How a run reads. A completed one takes nothing from its template, which may have changed since. */
export function useRunWords(run: ChecklistRun) {
  const { t } = useTranslation();
  const timeZone = useWallet(state => state.deviceState.timeZone);
  const drone = useWallet(state => selectDrone(state, run.droneId));
  const items = useWallet(state => selectItemsOf(state, run.templateId));
  return {
    drone: drone?.name ?? t('drone.none'),
    started: showTimestamp(run.startedAt, timeZone),
    ...(run.completedAt === null
      ? {
          state: t('checklist.run.unfinished'),
          ticks: t('checklist.run.progress', progressOf(run, items)),
          completed: null,
        }
      : {
          state: t('checklist.run.completed'),
          ticks: t('checklist.run.ticked', {
            count: run.checkedItemIds.length,
          }),
          completed: showTimestamp(run.completedAt, timeZone),
        }),
  };
}
