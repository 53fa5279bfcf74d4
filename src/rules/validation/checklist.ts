import { MAX_CHECKLIST_ITEM, MAX_CHECKLIST_NAME } from '../../constants';
import { requiredText } from './fields';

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
