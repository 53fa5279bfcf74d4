import { MAX_PENDING_REMINDERS, REMINDER_HOUR } from '../constants';
import type { CalendarDate, Reminder, WalletDocument } from '../types/records';
import { compareCodeUnits } from '../utils/sortedRows';
import { dateOfDay, dayIn, dayNumber, instantIn } from './calendar';

/** A dated document, with the day on which its lead begins. */
export type Deadline = {
  id: string;
  title: string;
  expiryDate: CalendarDate;
  leadDays: number;
  dueDay: number;
};

export type PlannedReminder = {
  deadline: Deadline;
  fireAt: number;
  /** Whether the document will have expired by then. */
  expired: boolean;
};

export function deadlineOf(
  { id, title, expiryDate, reminderLeadDays }: WalletDocument,
  defaultLeadDays: number,
): Deadline | null {
  if (expiryDate === null) {
    return null;
  }
  const leadDays = reminderLeadDays ?? defaultLeadDays;
  const dueDay = dayNumber(expiryDate) - leadDays;
  return { id, title, expiryDate, leadDays, dueDay };
}

export const byDueDay = (a: Deadline, b: Deadline): number =>
  a.dueDay - b.dueDay || compareCodeUnits(a.id, b.id);

/**
 * One reminder per document, expiry date and lead: a row for other ones says nothing about these.
 * One set for after the expiry date stands for every lead, or a new default would repeat them all.
 */
export const isSetFor = (row: Reminder, deadline: Deadline): boolean =>
  row.expiryDate === deadline.expiryDate &&
  (row.leadDays === deadline.leadDays ||
    row.fireAt > `${row.expiryDate}T23:59`);

export const hasFired = (row: Reminder, now: number): boolean =>
  row.state === 'delivered' ||
  (row.state === 'scheduled' && Date.parse(row.fireAt) <= now);

/** Reading a zone's rules is slow on Hermes, and each plan asks for the same mornings. */
const mornings = new Map<string, number>();

function morningOf(timeZone: string, day: number): number {
  const key = `${timeZone} ${day}`;
  const instant =
    mornings.get(key) ?? instantIn(timeZone, dateOfDay(day), REMINDER_HOUR);
  mornings.set(key, instant);
  return instant;
}

/** What should be pending, nearest first. `deadlines` are in `byDueDay` order, and `rows` by document. */
export function planReminders(
  deadlines: readonly Deadline[],
  rows: ReadonlyMap<string, Reminder>,
  now: number,
  timeZone: string,
): PlannedReminder[] {
  const today = dayNumber(dayIn(timeZone, now));
  const firstDay = now < morningOf(timeZone, today) ? today : today + 1;
  const firstDate = dateOfDay(firstDay);

  const found = [];
  for (const deadline of deadlines) {
    if (deadline.dueDay > firstDay && found.length >= MAX_PENDING_REMINDERS) {
      break;
    }
    const row = rows.get(deadline.id);
    if (!(row && isSetFor(row, deadline) && hasFired(row, now))) {
      const day = Math.max(deadline.dueDay, firstDay);
      found.push({ deadline, day, expired: deadline.expiryDate < firstDate });
    }
  }

  // On a crowded morning, what can still be renewed in time goes first.
  return found
    .sort(
      (a, b) =>
        a.day - b.day ||
        Number(a.expired) - Number(b.expired) ||
        compareCodeUnits(a.deadline.expiryDate, b.deadline.expiryDate),
    )
    .slice(0, MAX_PENDING_REMINDERS)
    .map(({ deadline, day, expired }) => ({
      deadline,
      expired,
      fireAt: morningOf(timeZone, day),
    }));
}
