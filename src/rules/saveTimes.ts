import type { CalendarDate, Timestamp } from '../types/records';
import { dayIn, dayNumber } from './calendar';

const BACKUP_DUE_DAYS = 7;

type Stamped = {
  createdAt?: Timestamp;
  updatedAt?: Timestamp;
  startedAt?: Timestamp;
  completedAt?: Timestamp | null;
};

export type SaveTimes = {
  latest: Timestamp | undefined;
  /** The oldest change that no backup holds. */
  firstSinceBackup: Timestamp | undefined;
};

/** Read from the records' own timestamps, so a deletion leaves no trace in them. */
export function saveTimesOf(
  collections: readonly (readonly Stamped[])[],
  lastBackupAt: Timestamp | null,
): SaveTimes {
  const backedUp = lastBackupAt ?? '';
  let latest: Timestamp | undefined;
  let firstSinceBackup: Timestamp | undefined;
  collections.forEach(records =>
    records.forEach(record => {
      const first = record.createdAt ?? record.startedAt ?? '';
      const last = record.updatedAt ?? record.completedAt ?? first;
      if (latest === undefined || last > latest) {
        latest = last;
      }
      const change = first > backedUp ? first : last;
      if (
        change > backedUp &&
        (firstSinceBackup === undefined || change < firstSinceBackup)
      ) {
        firstSinceBackup = change;
      }
    }),
  );
  return { latest, firstSinceBackup };
}

/** Undefined also for a timestamp that is damaged. */
function dayOf(
  timestamp: Timestamp | undefined,
  timeZone: string,
): CalendarDate | undefined {
  const instant = Date.parse(timestamp ?? '');
  return Number.isNaN(instant) ? undefined : dayIn(timeZone, instant);
}

/** The day of the latest save, if today is more than a day before it. */
export function saveAheadOfClock(
  { latest }: SaveTimes,
  today: CalendarDate,
  timeZone: string,
): CalendarDate | undefined {
  const day = dayOf(latest, timeZone);
  return day && dayNumber(day) - dayNumber(today) > 1 ? day : undefined;
}

export function isBackupDue(
  { firstSinceBackup }: SaveTimes,
  today: CalendarDate,
  timeZone: string,
): boolean {
  const day = dayOf(firstSinceBackup, timeZone);
  return (
    day !== undefined && dayNumber(today) - dayNumber(day) >= BACKUP_DUE_DAYS
  );
}
