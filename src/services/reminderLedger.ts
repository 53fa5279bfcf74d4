import type { Database } from '../database';
import { byDueDay, deadlineOf, type Deadline } from '../rules/reminderPlan';
import type {
  Reminder,
  Settings,
  WalletChange,
  WalletDocument,
} from '../types/records';
import { withChanges } from '../utils/sortedRows';

/** What a plan is made from. `rows` are by document. */
export type Ledger = {
  settings: Settings;
  deadlines: readonly Deadline[];
  rows: ReadonlyMap<string, Reminder>;
};

type Held = {
  settings: Settings;
  documents: Map<string, WalletDocument>;
  rows: Map<string, Reminder>;
  /** Null while they have to be worked out afresh. */
  deadlines: readonly Deadline[] | null;
  /** The documents that changed since the deadlines were worked out. */
  changed: Set<string>;
};

const sameDeadline = (a?: WalletDocument | null, b?: WalletDocument | null) =>
  (a?.expiryDate ?? null) === (b?.expiryDate ?? null) &&
  (!a?.expiryDate ||
    (a.reminderLeadDays === b?.reminderLeadDays && a.title === b.title));

function deadlinesOf({ settings, documents, deadlines, changed }: Held) {
  const of = (document?: WalletDocument) =>
    document ? deadlineOf(document, settings.defaultLeadDays) : null;
  if (!deadlines) {
    return [...documents.values()]
      .map(of)
      .filter(deadline => deadline !== null)
      .sort(byDueDay);
  }
  const changes = new Map([...changed].map(id => [id, of(documents.get(id))]));
  return changes.size > 0
    ? withChanges(deadlines, changes, byDueDay)
    : deadlines;
}

/** Reads the wallet once and then follows its commits, so that a save dates only what it changed. */
export function createReminderLedger(database: Database) {
  let held: Held | undefined;

  return {
    /** Tells whether the change can alter the plan. */
    note(change: WalletChange): boolean {
      if (!held) {
        return Boolean(change.documents ?? change.settings);
      }
      const { documents, rows, changed } = held;
      change.documents?.forEach((document, id) => {
        if (!sameDeadline(documents.get(id), document)) {
          changed.add(id);
        }
        if (document) {
          documents.set(id, document);
        } else {
          documents.delete(id);
          rows.delete(id);
        }
      });
      change.reminders?.forEach(row => row && rows.set(row.documentId, row));
      if (change.settings) {
        if (change.settings.defaultLeadDays !== held.settings.defaultLeadDays) {
          held.deadlines = null;
        }
        held.settings = change.settings;
      }
      return Boolean(change.settings ?? (change.documents && changed.size > 0));
    },

    async read(): Promise<Ledger> {
      const current =
        held ??
        // Held from inside the turn, so that no commit falls between reading and following.
        (await database.read(async from => {
          const documents = await from.documents.all();
          const rows = await from.reminders.all();
          held = {
            settings: await from.settings.get(),
            documents: new Map(documents.map(row => [row.id, row])),
            rows: new Map(rows.map(row => [row.documentId, row])),
            deadlines: null,
            changed: new Set(),
          };
          return held;
        }));
      const deadlines = deadlinesOf(current);
      current.deadlines = deadlines;
      current.changed.clear();
      return { settings: current.settings, rows: current.rows, deadlines };
    },
  };
}
