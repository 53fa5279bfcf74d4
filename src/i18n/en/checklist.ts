import { MAX_CHECKLIST_ITEM, MAX_CHECKLIST_NAME } from '../../constants';

export const checklist = {
  problems: {
    nameRequired: 'Enter a name',
    nameTooLong: `Use at most ${MAX_CHECKLIST_NAME} characters`,
    itemRequired: 'Enter what to check, or remove this item',
    itemTooLong: `Use at most ${MAX_CHECKLIST_ITEM} characters`,
  },
} as const;
