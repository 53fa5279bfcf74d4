import type { ChecklistItem, ChecklistRun } from '../types/records';

export type RunProgress = { ticked: number; total: number };

/** An unfinished run against its template's present items. Ticks of removed items do not count. */
export function progressOf(
  { checkedItemIds }: ChecklistRun,
  items: readonly ChecklistItem[],
): RunProgress {
  const checked = new Set(checkedItemIds);
  return {
    ticked: items.filter(({ id }) => checked.has(id)).length,
    total: items.length,
  };
}

export const allTicked = ({ ticked, total }: RunProgress): boolean =>
  total > 0 && ticked === total;
