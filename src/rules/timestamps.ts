import type { Timestamp } from '../types/records';
import { dayIn, showDate } from './calendar';

const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** "1 Mar 2027, 14:05" in a named zone: on Hermes, `Date`'s local getters go stale when the phone travels. */
export function showTimestamp(timestamp: Timestamp, timeZone: string): string {
  const format =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clockFormats.set(timeZone, format);
  const instant = Date.parse(timestamp);
  return `${showDate(dayIn(timeZone, instant))}, ${format.format(instant)}`;
}
