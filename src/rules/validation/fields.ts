import type { ParseKeys } from 'i18next';
import Joi from 'joi';
import { MAX_LEAD_DAYS, MAX_SHORT_TEXT, MIN_LEAD_DAYS } from '../../constants';
import { isCalendarDate } from '../calendar';

/** A field's error is the key of its interface string. */
export type Problem = ParseKeys;

export const refuse = (
  helpers: Joi.CustomHelpers,
  problem: Problem,
): Joi.ErrorReport => helpers.message({ custom: problem });

/** Gives every refusal of a schema the same words. */
export const saying = (problem: Problem): Joi.LanguageMessages => ({
  '*': problem,
});

/** Trimmed, and counted in code points: joi's own `max` would count an emoji twice. */
function text(limit: number, tooLong: Problem): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((value: string, helpers) =>
      value.length > limit &&
      (value.length > limit * 2 || [...value].length > limit)
        ? refuse(helpers, tooLong)
        : value,
    );
}

/** Blank becomes null. */
export function optional<S extends Joi.AnySchema>(schema: S): S {
  return schema.empty(Joi.string().trim().valid('')).allow(null).default(null);
}

export function requiredText(
  limit: number,
  missing: Problem,
  tooLong: Problem,
): Joi.StringSchema {
  return text(limit, tooLong)
    .required()
    .messages({ 'any.required': missing, 'string.empty': missing });
}

export function optionalText(
  limit = MAX_SHORT_TEXT,
  tooLong: Problem = 'common.problems.tooLong',
): Joi.StringSchema {
  return optional(text(limit, tooLong));
}

/** Checked as text: joi's dates are instants, which shift the day and accept 30 February. */
export const optionalDate = optional(
  Joi.string().custom((value: string, helpers) =>
    isCalendarDate(value) ? value : refuse(helpers, 'common.problems.date'),
  ),
);

export const leadDays = Joi.number()
  .strict()
  .integer()
  .min(MIN_LEAD_DAYS)
  .max(MAX_LEAD_DAYS);

/** Digits only: joi's own conversion would read "1e1" as 10 and "1.000" as 1. */
export const typedLeadDays = Joi.string()
  .trim()
  .normalize('NFKC')
  .custom((typed: string, helpers) => {
    const days = Number(/^(\d+) ?(d|days?)?$/i.exec(typed)?.[1]);
    return leadDays.validate(days).error
      ? refuse(helpers, 'common.problems.leadDays')
      : days;
  })
  .messages(saying('common.problems.leadDays'));
