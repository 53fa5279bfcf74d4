import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { CalendarDate } from '../types/records';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Four-digit years only, so that dates compare correctly as text. */
export function isCalendarDate(text: string): boolean {
  const parts = /^([1-9]\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.exec(
    text,
  );
  if (!parts) {
    return false;
  }
  const day = Number(parts[3]);
  return day <= 28 || dayjs.utc(text).date() === day;
}

/** Counted in UTC, where every day has 24 hours. */
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

/** "1 Mar 2027": with the month in letters, no country reads it differently. */
export function showDate(date: CalendarDate): string {
  return dayjs.utc(date).format('D MMM YYYY');
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * The calendar day at an instant in a named zone. Hermes caches the zone that it started in, so
 * `Date`'s local getters go stale when the phone travels.
 */
export function dayIn(timeZone: string, instant: number): CalendarDate {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  const [month, day, year] = (format.format(instant).match(/\d+/g) ?? []).map(
    digits => digits.padStart(2, '0'),
  );
  return `${year}-${month}-${day}`;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Days since 1970. Far cheaper than `addDays` where thousands of dates are only compared. */
export const dayNumber = (date: CalendarDate): number =>
  Date.parse(date) / DAY_MS;

export const dateOfDay = (day: number): CalendarDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

const timeFormats = new Map<string, Intl.DateTimeFormat>();

/** What the zone's clocks read at an instant, as if that reading were UTC. */
function wallClock(timeZone: string, instant: number): number {
  const format =
    timeFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  timeFormats.set(timeZone, format);
  const [hour, minute] = format.format(instant).match(/\d+/g) ?? [];
  // Some engines write midnight as 24.
  const minutes = (Number(hour) % 24) * 60 + Number(minute);
  return Date.parse(dayIn(timeZone, instant)) + minutes * MINUTE_MS;
}

/** The instant at which a named zone's clocks read that hour of that day. */
export function instantIn(
  timeZone: string,
  date: CalendarDate,
  hour: number,
): number {
  const wanted = Date.parse(date) + hour * 60 * MINUTE_MS;
  const corrected = (guess: number) =>
    guess + wanted - wallClock(timeZone, guess);
  // Twice, because the first guess may lie across a daylight-saving change.
  return corrected(corrected(wanted));
}
