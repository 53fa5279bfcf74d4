import Joi from 'joi';
import { DOCUMENT_TYPES, MAX_SHORT_TEXT } from '../../constants';
import type { DocumentDetails } from '../../types/records';
import { isCalendarDate } from '../calendar';
import { needsDrone } from '../linking';
import {
  leadDays,
  optional,
  optionalDate,
  optionalText,
  refuse,
  requiredText,
  saying,
  typedLeadDays,
} from './fields';

const expiryDate = optionalDate.custom((expiry: string, helpers) => {
  const [{ issueDate }] = helpers.state.ancestors as [Partial<DocumentDetails>];
  return issueDate &&
    [issueDate, expiry].every(isCalendarDate) &&
    expiry < issueDate
    ? refuse(helpers, 'document.problems.expiryBeforeIssue')
    : expiry;
});

/** Details as they are stored and backed up. Insurance may lack a drone here, as after its drone was deleted. */
export const DOCUMENT_FIELDS: Record<keyof DocumentDetails, Joi.Schema> = {
  title: requiredText(
    MAX_SHORT_TEXT,
    'document.problems.titleRequired',
    'common.problems.tooLong',
  ),
  type: Joi.valid(...DOCUMENT_TYPES)
    .required()
    .messages(saying('document.problems.typeRequired')),
  droneId: optional(Joi.string()),
  issuer: optionalText(),
  referenceNumber: optionalText(),
  issueDate: optionalDate,
  expiryDate,
  reminderLeadDays: optional(leadDays),
};

export type DocumentFormValues = Record<keyof DocumentDetails, string>;

/** Turns what was typed and chosen into details. */
export const documentForm = Joi.object<DocumentDetails>({
  ...DOCUMENT_FIELDS,
  droneId: Joi.when('type', {
    is: Joi.valid(...DOCUMENT_TYPES.filter(needsDrone)).required(),
    then: Joi.string()
      .required()
      .messages(saying('document.problems.droneRequired')),
    otherwise: DOCUMENT_FIELDS.droneId,
  }),
  reminderLeadDays: optional(typedLeadDays),
});

export function documentFormValues(
  details: Partial<DocumentDetails>,
): DocumentFormValues {
  return {
    title: details.title ?? '',
    type: details.type ?? '',
    droneId: details.droneId ?? '',
    issuer: details.issuer ?? '',
    referenceNumber: details.referenceNumber ?? '',
    issueDate: details.issueDate ?? '',
    expiryDate: details.expiryDate ?? '',
    reminderLeadDays: details.reminderLeadDays?.toString() ?? '',
  };
}
