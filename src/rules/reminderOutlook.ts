import { MAX_PENDING_REMINDERS } from '../constants';
import type {
  CalendarDate,
  Reminder,
  Settings,
  WalletDocument,
} from '../types/records';
import type { ReminderState } from '../types/reminders';
import { dayIn } from './calendar';
import { deadlineOf, isSetFor } from './reminderPlan';

/** When a document's reminder fires, or why it has none. */
export type ReminderOutlook =
  | { kind: 'scheduled' | 'past'; date: CalendarDate }
  | {
      kind: 'undated' | 'off' | 'notAllowed' | 'failed' | 'queued' | 'setting';
    };

type Circumstances = Pick<ReminderState, 'permission' | 'failed'> & {
  settings: Settings;
  timeZone: string;
  scheduledCount: number;
};

/** Promises a reminder only on the word of its row, which is stored after the system has taken it. */
export function reminderOutlook(
  document: WalletDocument,
  stored: Reminder | undefined,
  { settings, permission, failed, ...at }: Circumstances,
): ReminderOutlook {
  const deadline = deadlineOf(document, settings.defaultLeadDays);
  if (!deadline) {
    return { kind: 'undated' };
  }
  const row = stored && isSetFor(stored, deadline) ? stored : undefined;
  const dateOf = ({ fireAt }: Reminder) =>
    dayIn(at.timeZone, Date.parse(fireAt));

  if (row?.state === 'delivered') {
    return { kind: 'past', date: dateOf(row) };
  }
  if (!settings.remindersEnabled) {
    return { kind: 'off' };
  }
  if (permission === 'denied' || permission === 'undecided') {
    return { kind: 'notAllowed' };
  }
  if (row?.state === 'scheduled') {
    return { kind: 'scheduled', date: dateOf(row) };
  }
  if (failed) {
    return { kind: 'failed' };
  }
  return {
    kind: at.scheduledCount >= MAX_PENDING_REMINDERS ? 'queued' : 'setting',
  };
}
