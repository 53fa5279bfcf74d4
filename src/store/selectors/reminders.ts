import {
  reminderOutlook,
  type ReminderOutlook,
} from '../../rules/reminderOutlook';
import type { WalletDocument } from '../../types/records';
import type { WalletState } from '../store';
import { memoized } from './memoized';

const selectRows = (state: WalletState) => state.records.reminders;

const selectRowsByDocument = memoized(
  [selectRows],
  rows => new Map(rows.map(row => [row.documentId, row])),
);

const selectScheduledCount = memoized(
  [selectRows],
  rows => rows.filter(row => row.state === 'scheduled').length,
);

export function selectReminderOutlook(
  state: WalletState,
  document: WalletDocument,
): ReminderOutlook {
  const { timeZone, reminders } = state.deviceState;
  return reminderOutlook(
    document,
    selectRowsByDocument(state).get(document.id),
    {
      ...reminders,
      settings: state.records.settings,
      timeZone,
      scheduledCount: selectScheduledCount(state),
    },
  );
}
