import { DAY_MS } from '../rules/calendar';
import type { Unsubscribe } from '../types/unsubscribe';
import type { WalletChange } from '../types/records';
import type { ReminderState } from '../types/reminders';
import { createSerialQueue } from '../utils/serialQueue';
import { createSignal } from '../utils/signal';
import type { ServiceContext } from './context';
import { createReminderLedger } from './reminderLedger';
import { createReminderSync } from './reminderSync';
import type { Today } from './today';

/** Lets Home be drawn first. */
const AFTER_START_MS = 500;
/** Lets the system show a reminder before its place goes to the next. */
const AFTER_FIRING_MS = 60_000;

const savesDatedDocument = ({ documents }: WalletChange) =>
  [...(documents?.values() ?? [])].some(document => document?.expiryDate);

/** Keeps reminders in line with the wallet by itself: nothing that saves waits for it or hears of its failures. */
export function createReminders(context: ServiceContext, today: Today) {
  const { database, report } = context;
  const { scheduler, clock, lifecycle } = context.device;
  const ledger = createReminderLedger(database);
  const sync = createReminderSync(context);
  const inTurn = createSerialQueue();
  const changed = createSignal<ReminderState>();

  let state: ReminderState = {
    permission: null,
    failed: false,
    tappedDocumentId: null,
  };
  let following = false;
  /** The plan that is about to be made, and the one after the next reminder. */
  let soon: ReturnType<typeof setTimeout> | undefined;
  let later: ReturnType<typeof setTimeout> | undefined;
  let permissionNeeded = false;
  let asked = false;

  function update(changes: Partial<ReminderState>): void {
    const keys = Object.keys(changes) as (keyof ReminderState)[];
    if (keys.some(key => changes[key] !== state[key])) {
      state = { ...state, ...changes };
      changed.emit(state);
    }
  }

  function fail(error: unknown): void {
    report(error);
    update({ failed: true });
  }

  async function plan(): Promise<void> {
    const permission = await scheduler.permissionState();
    update({ permission });
    const held = new Set(await scheduler.pending());
    const mayAsk = permission === 'undecided' && permissionNeeded && !asked;
    permissionNeeded = false;
    if (permission === 'undecided' && !mayAsk && held.size === 0) {
      // Nothing can be set or needs cancelling, so the wallet is not even read.
      update({ failed: false });
      return;
    }
    const wallet = await ledger.read();
    if (mayAsk && wallet.settings.remindersEnabled) {
      // Not awaited: the prompt may stay open for as long as the user likes.
      askPermission();
    }
    const { failed, nextFireAt } = await sync(
      wallet,
      held,
      permission === 'granted',
    );
    update({ failed });
    clearTimeout(later);
    if (following && nextFireAt !== undefined) {
      const wait = nextFireAt + AFTER_FIRING_MS - clock.now();
      later = setTimeout(refresh, Math.min(wait, DAY_MS));
    }
  }

  /** Checks the permission and plans again. Never rejects. */
  function refresh(): Promise<void> {
    clearTimeout(soon);
    soon = undefined;
    return inTurn(plan).catch(fail);
  }

  function refreshIn(ms: number): void {
    clearTimeout(soon);
    soon = setTimeout(refresh, ms);
  }

  function askPermission(): Promise<void> {
    asked = true;
    return scheduler.requestPermission().then(refresh, fail);
  }

  const { openSettings } = scheduler;

  return {
    current: () => state,
    onChange: changed.subscribe,
    refresh,
    askPermission,
    firesWhenClosed: scheduler.firesWhenClosed,
    openSettings: openSettings && (() => openSettings().catch(report)),
    tapHandled: () => update({ tappedDocumentId: null }),

    async setEnabled(remindersEnabled: boolean): Promise<void> {
      await database.write(tx => tx.settings.update({ remindersEnabled }));
      if (remindersEnabled) {
        askPermission();
      }
    },

    setDefaultLeadDays: (defaultLeadDays: number): Promise<void> =>
      database.write(tx => tx.settings.update({ defaultLeadDays })),

    start(): Unsubscribe {
      following = true;
      refreshIn(AFTER_START_MS);
      const stops = [
        database.onCommit(change => {
          if (ledger.note(change)) {
            permissionNeeded ||= savesDatedDocument(change);
            refreshIn(0);
          }
        }),
        today.onChange(() => refreshIn(0)),
        lifecycle.onChange(presence => {
          if (presence === 'active') {
            refreshIn(0);
          } else if (soon !== undefined) {
            // Timers stop in the background.
            refresh();
          }
        }),
        scheduler.onTap(tappedDocumentId => update({ tappedDocumentId })),
      ];
      return () => {
        following = false;
        clearTimeout(soon);
        clearTimeout(later);
        stops.forEach(stop => stop());
      };
    },
  };
}
