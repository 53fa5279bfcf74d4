import { useTranslation } from 'react-i18next';
import { progressOf } from '../../rules/runProgress';
import { showTimestamp } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import { selectItemsOf } from '../../store/selectors/checklists';
import type { ChecklistRun } from '../../types/records';
import { useDroneNames } from '../shared/useDroneNames';

/** Puts a checklist's runs into words. A completed run takes nothing from the items, which may have changed since. */
export function useRunWords(templateId: string) {
  const { t } = useTranslation();
  const timeZone = useWallet(state => state.deviceState.timeZone);
  const nameOf = useDroneNames();
  const items = useWallet(state => selectItemsOf(state, templateId));
  return (run: ChecklistRun) => ({
    drone: nameOf(run.droneId) ?? t('drone.none'),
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
  });
}
