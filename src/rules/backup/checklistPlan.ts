import type {
  ChecklistItem,
  ChecklistRun,
  ChecklistTemplate,
} from '../../types/records';
import { itemsByTemplate } from './checklistItems';
import type { BackupRecords } from './format';
import { arriving, derivedId, newIdsOf, place } from './placement';

type Checklists = Pick<BackupRecords, 'templates' | 'items' | 'runs'>;

type WithItems = ChecklistTemplate & { items: ChecklistItem[] };

function withItems({ templates, items }: Checklists): WithItems[] {
  const groups = itemsByTemplate(items);
  return templates.map(template => ({
    ...template,
    items: groups.get(template.id) ?? [],
  }));
}

const templateContent = ({ name, items }: WithItems): string =>
  JSON.stringify([name, items.map(({ text }) => text)]);

const runContent = (run: ChecklistRun): string =>
  JSON.stringify([
    run.templateId,
    run.startedAt,
    run.completedAt,
    [...run.checkedItemIds].sort(),
  ]);

/** A template and its items are skipped, added or copied as one. */
export function planChecklists(backup: Checklists, wallet: Checklists) {
  const held = withItems(wallet);
  const templates = place(withItems(backup), held, templateContent);

  const heldItems = new Map(held.map(({ id, items }) => [id, items]));
  const heldItemIds = new Set(wallet.items.map(({ id }) => id));
  const reserved = new Set(backup.items.map(({ id }) => id));

  function freeItemId(item: ChecklistItem, templateId: string): string {
    let { id } = item;
    if (templateId !== item.templateId || heldItemIds.has(id)) {
      do {
        id = derivedId(id, templateId);
      } while (heldItemIds.has(id) || reserved.has(id));
    }
    return id;
  }

  const itemIds = new Map<string, string>();
  const newItems: ChecklistItem[] = [];
  for (const { record, id: templateId } of templates) {
    record.items.forEach((item, index) => {
      const twin = heldItems.get(templateId)?.[index];
      const id = twin?.id ?? freeItemId(item, templateId);
      itemIds.set(item.id, id);
      if (!twin) {
        newItems.push({ ...item, id, templateId });
      }
    });
  }

  const templateIds = newIdsOf(templates);
  const remapped = (run: ChecklistRun): ChecklistRun => ({
    ...run,
    templateId: templateIds.get(run.templateId) ?? run.templateId,
    // Ticks of items since removed from the template stay as they are.
    checkedItemIds: [
      ...new Set(run.checkedItemIds.map(id => itemIds.get(id) ?? id)),
    ],
  });
  // The wallet may hold the run as it was backed up, or as an earlier restore remapped it.
  const runs = place(backup.runs, wallet.runs, runContent, (ours, theirs) =>
    [theirs, remapped(theirs)].map(runContent).includes(runContent(ours)),
  );

  return {
    templates,
    runs,
    additions: {
      templates: arriving(templates).map(({ id, name, createdAt }) => ({
        id,
        name,
        createdAt,
      })),
      items: newItems,
      runs: arriving(runs).map(remapped),
    },
  };
}
