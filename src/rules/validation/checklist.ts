import Joi from 'joi';
import {
  MAX_CHECKLIST_ITEM,
  MAX_CHECKLIST_ITEMS,
  MAX_CHECKLIST_NAME,
} from '../../constants';
import type { ChecklistItem, ChecklistTemplate } from '../../types/records';
import { refuse, requiredText, type Problem } from './fields';

export const checklistName = requiredText(
  MAX_CHECKLIST_NAME,
  'checklist.problems.nameRequired',
  'checklist.problems.nameTooLong',
);

export const checklistItemText = requiredText(
  MAX_CHECKLIST_ITEM,
  'checklist.problems.itemRequired',
  'checklist.problems.itemTooLong',
);

export function itemCountProblem(count: number): Problem | undefined {
  if (count === 0) {
    return 'checklist.problems.noItems';
  }
  return count > MAX_CHECKLIST_ITEMS
    ? 'checklist.problems.tooManyItems'
    : undefined;
}

/** `itemId` is null until the item is first saved. The form library keeps `id` for itself. */
export type DraftItem = { itemId: string | null; text: string };

export type ChecklistDraft = { name: string; items: DraftItem[] };

export const BLANK_ITEM: DraftItem = { itemId: null, text: '' };

export const checklistForm = Joi.object<ChecklistDraft>({
  name: checklistName,
  items: Joi.array()
    .items(
      Joi.object({ itemId: Joi.string().allow(null), text: checklistItemText }),
    )
    .custom((items: DraftItem[], helpers) => {
      const problem = itemCountProblem(items.length);
      return problem ? refuse(helpers, problem) : items;
    }),
});

export function draftOf(
  template: ChecklistTemplate | undefined,
  items: readonly ChecklistItem[],
): ChecklistDraft {
  return template
    ? {
        name: template.name,
        items: items.map(({ id, text }) => ({ itemId: id, text })),
      }
    : { name: '', items: [BLANK_ITEM] };
}
