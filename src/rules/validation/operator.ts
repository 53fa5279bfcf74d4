import Joi from 'joi';
import { MAX_OPERATOR_ID, MIN_OPERATOR_ID } from '../../constants';
import type { OperatorId } from '../../types/records';
import { optionalDate, saying } from './fields';

export type OperatorDetails = Pick<OperatorId, 'idText' | 'expiryDate'>;

/** As typed, stored and backed up. The letter case is never changed. */
export const OPERATOR_FIELDS: Record<keyof OperatorDetails, Joi.Schema> = {
  idText: Joi.string()
    .trim()
    .min(MIN_OPERATOR_ID)
    .max(MAX_OPERATOR_ID)
    .pattern(/^[A-Za-z0-9-]+$/)
    .required()
    .messages(saying('operator.problems.idText')),
  expiryDate: optionalDate,
};

export const operatorForm = Joi.object<OperatorDetails>(OPERATOR_FIELDS);

export const typedOperator = (
  operator?: OperatorDetails,
): Record<keyof OperatorDetails, string> => ({
  idText: operator?.idText ?? '',
  expiryDate: operator?.expiryDate ?? '',
});
