import { MAX_OPERATOR_ID, MIN_OPERATOR_ID } from '../../constants';

export const operator = {
  problems: {
    idText: `Use ${MIN_OPERATOR_ID} to ${MAX_OPERATOR_ID} characters: letters A to Z, digits and hyphens`,
  },
} as const;
