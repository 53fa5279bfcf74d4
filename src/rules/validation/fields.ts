import type { ParseKeys } from 'i18next';
import Joi from 'joi';
import { MAX_LEAD_DAYS, MAX_SHORT_TEXT, MIN_LEAD_DAYS } from '../../constants';
import type { CalendarDate } from '../../types/records';
import { isCalendarDate } from '../calendar';
import { cleanCode, isBlank, isLongerThan } from '../typedText';

/** A field's error is the key of its interface string. */
export type Problem = ParseKeys;

/** joi's `context` for a form. Without it, a date's year is not checked. */
export type FormContext = { today: CalendarDate };

const MAX_YEARS_AWAY = 100;
const DAYS =
  /^(\d+) ?(?:d|days?|tagen?|tag|jours?|d[ií]as?|giorn[io]|dag(?:en|ar|e)?|dni|дн[а-я]*|день|[天日일]|يوما?|أيام|روز|दिन)?\.?$/i;

export const refuse = (
  helpers: Joi.CustomHelpers,
  problem: Problem,
): Joi.ErrorReport => helpers.message({ custom: problem });

/** Gives every refusal of a schema the same words. */
export const saying = (problem: Problem): Joi.LanguageMessages => ({
  '*': problem,
});

const blank = Joi.string()
  .allow('')
  .custom((typed: string, helpers) =>
    isBlank(typed) ? typed : helpers.error('any.invalid'),
  );

const atMost =
  (limit: number, tooLong: Problem): Joi.CustomValidator<string> =>
  (text, helpers) =>
    isLongerThan(text, limit) ? refuse(helpers, tooLong) : text;

/** Blank becomes null. */
export function optional<S extends Joi.AnySchema>(schema: S): S {
  return schema.empty(blank).allow(null).default(null);
}

export function requiredText(
  limit: number,
  missing: Problem,
  tooLong: Problem,
): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom(atMost(limit, tooLong))
    .empty(blank)
    .required()
    .messages({ 'any.required': missing });
}

export function optionalText(
  limit = MAX_SHORT_TEXT,
  tooLong: Problem = 'common.problems.tooLong',
): Joi.StringSchema {
  return optional(Joi.string().trim().custom(atMost(limit, tooLong)));
}

/** An ID, serial, mark or reference number, cleaned before any other rule sees it. */
export const code = Joi.string().custom(cleanCode);

export const optionalCode = optional(
  code.custom(atMost(MAX_SHORT_TEXT, 'common.problems.tooLong')),
);

/** Catches a year of another calendar, such as the Buddhist 2569. As YYYYMMDD, dates a year apart differ by 10,000. */
function isFarFrom(today: CalendarDate, date: CalendarDate): boolean {
  const asNumber = (day: CalendarDate) => Number(day.replace(/-/g, ''));
  return Math.abs(asNumber(date) - asNumber(today)) > MAX_YEARS_AWAY * 10_000;
}

/** Checked as text: joi's dates are instants, which shift the day and accept 30 February. */
export const optionalDate = optional(
  Joi.string().custom((date: string, helpers) => {
    const today = (helpers.prefs.context as FormContext | undefined)?.today;
    if (today && /^\d{4,}-\d\d-\d\d$/.test(date) && isFarFrom(today, date)) {
      return refuse(helpers, 'common.problems.year');
    }
    return isCalendarDate(date)
      ? date
      : refuse(helpers, 'common.problems.date');
  }),
);

/** Digits only: joi's own conversion would read "1e1" as 10 and "1.000" as 1. */
export const typedLeadDays = code
  .custom((typed: string, helpers) => {
    const days = Number(DAYS.exec(typed)?.[1]);
    return days >= MIN_LEAD_DAYS && days <= MAX_LEAD_DAYS
      ? days
      : refuse(helpers, 'common.problems.leadDays');
  })
  .messages(saying('common.problems.leadDays'));
