// What a stored or backed-up record may hold. These rules share nothing with the forms' and never
// tighten, because whatever an earlier release saved must still back up and restore.
import Joi from 'joi';
import {
  DOCUMENT_TYPES,
  MAX_CHECKLIST_ITEM,
  MAX_CHECKLIST_NAME,
  MAX_DRONE_NAME,
  MAX_LEAD_DAYS,
  MAX_NOTES,
  MAX_OPERATOR_ID,
  MAX_SHORT_TEXT,
  MAX_WEIGHT_GRAMS,
  MIN_LEAD_DAYS,
  MIN_OPERATOR_ID,
} from '../../constants';
import type { DocumentDetails, DroneProfile } from '../../types/records';
import { isCalendarDate } from '../calendar';
import { isLongerThan } from '../typedText';

/** An absent or empty value becomes null. */
export function optional<S extends Joi.AnySchema>(schema: S): S {
  return schema.empty(Joi.string().trim().valid('')).allow(null).default(null);
}

const text = (limit: number) =>
  Joi.string()
    .trim()
    .custom((value: string, helpers) =>
      isLongerThan(value, limit) ? helpers.error('any.invalid') : value,
    );

const wholeNumber = (min: number, max: number) =>
  optional(Joi.number().strict().integer().min(min).max(max));

const shortText = optional(text(MAX_SHORT_TEXT));

const date = optional(
  Joi.string().custom((value: string, helpers) =>
    isCalendarDate(value) ? value : helpers.error('any.invalid'),
  ),
);

export const DRONE_FIELDS: Record<keyof DroneProfile, Joi.Schema> = {
  name: text(MAX_DRONE_NAME).required(),
  manufacturer: shortText,
  model: shortText,
  serialNumber: shortText,
  registrationMark: shortText,
  weightGrams: wholeNumber(0, MAX_WEIGHT_GRAMS),
  notes: optional(text(MAX_NOTES)),
};

/** Insurance may lack a drone here, as after its drone was deleted. */
export const DOCUMENT_FIELDS: Record<keyof DocumentDetails, Joi.Schema> = {
  title: text(MAX_SHORT_TEXT).required(),
  type: Joi.valid(...DOCUMENT_TYPES).required(),
  droneId: optional(Joi.string()),
  issuer: shortText,
  referenceNumber: shortText,
  issueDate: date,
  expiryDate: date.custom((expiry: string, helpers) => {
    const [{ issueDate }] = helpers.state.ancestors as [DocumentDetails];
    return issueDate && expiry < issueDate
      ? helpers.error('any.invalid')
      : expiry;
  }),
  reminderLeadDays: wholeNumber(MIN_LEAD_DAYS, MAX_LEAD_DAYS),
};

export const OPERATOR_FIELDS = {
  idText: Joi.string()
    .trim()
    .min(MIN_OPERATOR_ID)
    .max(MAX_OPERATOR_ID)
    .pattern(/^[A-Za-z0-9-]+$/)
    .required(),
  expiryDate: date,
};

export const checklistName = text(MAX_CHECKLIST_NAME).required();
export const checklistItemText = text(MAX_CHECKLIST_ITEM).required();
