import { i18n } from '../i18n';
import { showDate } from '../rules/calendar';
import {
  hasFired,
  isSetFor,
  planReminders,
  type PlannedReminder,
} from '../rules/reminderPlan';
import type { Reminder } from '../types/records';
import type { ReminderWording } from '../types/reminders';
import type { ServiceContext } from './context';
import type { Ledger } from './reminderLedger';

type Outcome = { failed: boolean; nextFireAt: number | undefined };

function wordingOf(
  { deadline, expired }: PlannedReminder,
  lockEnabled: boolean,
): ReminderWording {
  return {
    title: lockEnabled
      ? i18n.t('reminder.notification.unnamed')
      : deadline.title,
    body: i18n.t(`reminder.notification.${expired ? 'expired' : 'expires'}`, {
      date: showDate(deadline.expiryDate),
    }),
  };
}

/** Gives the step that brings the system and the stored rows in line with the plan. Calls must not overlap. */
export function createReminderSync({
  device: { scheduler, clock, newId },
  database,
  report,
}: ServiceContext) {
  /**
   * The title that this process gave each document's notification. It starts empty, so each start
   * sets them all again: Android lists alarms that it has dropped.
   */
  const armed = new Map<string, string>();
  let lockWasEnabled: boolean | undefined;

  /** A document may have been deleted since the plan was made. */
  const store = (rows: Reminder[]) =>
    database.write(async tx => {
      const ids = rows.map(row => row.documentId);
      const documents = await tx.documents.where('id', ids);
      const present = new Set(documents.map(({ id }) => id));
      await tx.reminders.put(rows.filter(row => present.has(row.documentId)));
    });

  return async function sync(
    { settings, deadlines, rows }: Ledger,
    held: ReadonlySet<string>,
    permitted: boolean,
  ): Promise<Outcome> {
    const { lockEnabled } = settings;
    const active = permitted && settings.remindersEnabled;
    const now = clock.now();
    const plan = active
      ? planReminders(deadlines, rows, now, clock.timeZone())
      : [];
    const planned = new Set(plan.map(({ deadline }) => deadline.id));
    const updates = new Map<string, Reminder>();
    const errors: unknown[] = [];
    const note = (error: unknown) => errors.push(error);

    // Android may show a reminder an hour late, so one that is due stays, unless its title must now be hidden.
    const spareLate = active && !(lockEnabled && lockWasEnabled === false);
    const isLate = (row: Reminder) =>
      spareLate &&
      hasFired(row, now) &&
      deadlines.some(one => one.id === row.documentId && isSetFor(row, one));

    const unwanted = new Set(held);
    for (const row of rows.values()) {
      const { documentId, scheduledNotificationId: id } = row;
      if (held.has(id) && (planned.has(documentId) || isLate(row))) {
        unwanted.delete(id);
      }
      if (row.state === 'scheduled' && hasFired(row, now)) {
        updates.set(documentId, { ...row, state: 'delivered' });
      } else if (row.state === 'scheduled' && !planned.has(documentId)) {
        updates.set(documentId, { ...row, state: 'cancelled' });
      }
    }
    // First, to make room under the system's cap.
    for (const id of unwanted) {
      await scheduler.cancel(id).catch(note);
    }

    async function arm(reminder: PlannedReminder): Promise<void> {
      const { id: documentId, expiryDate, leadDays, title } = reminder.deadline;
      const row = rows.get(documentId);
      const fireAt = new Date(reminder.fireAt).toISOString();
      const inPlace =
        row?.state === 'scheduled' &&
        row.fireAt === fireAt &&
        isSetFor(row, reminder.deadline) &&
        held.has(row.scheduledNotificationId);
      const shownTitle = lockEnabled ? '' : title;
      if (inPlace && armed.get(documentId) === shownTitle) {
        return;
      }

      armed.delete(documentId);
      const scheduledNotificationId = await scheduler
        .schedule(documentId, reminder.fireAt, wordingOf(reminder, lockEnabled))
        .catch(error => {
          note(error);
          return null;
        });
      if (scheduledNotificationId !== null) {
        armed.set(documentId, shownTitle);
        if (!inPlace) {
          updates.set(documentId, {
            id: row?.id ?? newId(),
            documentId,
            expiryDate,
            leadDays,
            fireAt,
            scheduledNotificationId,
            state: 'scheduled',
          });
        }
      } else if (row && (!inPlace || lockEnabled)) {
        // What the system still holds has the wrong time, or may carry the title.
        await scheduler.cancel(row.scheduledNotificationId).catch(note);
        if (!hasFired(row, now)) {
          updates.set(documentId, { ...row, state: 'cancelled' });
        }
      }
    }
    for (const reminder of plan) {
      await arm(reminder);
    }

    if (updates.size > 0) {
      await store([...updates.values()]);
    }
    const failed = errors.length > 0;
    if (failed) {
      // Sixty alike would push everything else out of the diagnostics queue.
      report(errors[0]);
    } else {
      lockWasEnabled = lockEnabled;
    }
    return { failed, nextFireAt: plan[0]?.fireAt };
  };
}
