import type { ChecklistItem } from '../../types/records';
import { compareCodeUnits } from '../../utils/sortedRows';

/** Each template's items, in the order that they are shown in. */
export function itemsByTemplate(
  items: readonly ChecklistItem[],
): Map<string, ChecklistItem[]> {
  const groups = new Map<string, ChecklistItem[]>();
  const ordered = [...items].sort(
    (a, b) => a.position - b.position || compareCodeUnits(a.id, b.id),
  );
  for (const item of ordered) {
    const group = groups.get(item.templateId) ?? [];
    group.push(item);
    groups.set(item.templateId, group);
  }
  return groups;
}
