import { hasInsurance, walletOutlook } from '../../rules/attention';
import {
  isBackupDue,
  saveAheadOfClock,
  saveTimesOf,
} from '../../rules/saveTimes';
import type { WalletState } from '../store';
import {
  selectDocuments,
  selectDocumentsByDrone,
  selectStatusDay,
  selectToday,
} from './documents';
import { selectDrones } from './drones';
import { memoized } from './memoized';
import { selectOperator } from './operator';

export const selectOutlook = memoized(
  [selectDocuments, selectOperator, selectStatusDay],
  walletOutlook,
);

export const selectUninsuredCount = memoized(
  [selectDrones, selectDocumentsByDrone],
  (drones, byDrone) =>
    drones.filter(({ id }) => !hasInsurance(byDrone.get(id) ?? [])).length,
);

const selectLastBackupAt = (state: WalletState) =>
  state.records.settings.lastBackupAt;

const selectSaveTimes = memoized(
  [
    selectLastBackupAt,
    (state: WalletState) => state.records.drones,
    (state: WalletState) => state.records.documents,
    (state: WalletState) => state.records.operatorIds,
    (state: WalletState) => state.records.templates,
    (state: WalletState) => state.records.runs,
  ],
  (lastBackupAt, ...collections) => saveTimesOf(collections, lastBackupAt),
);

const selectTimeZone = (state: WalletState) => state.deviceState.timeZone;

export const selectSaveAheadOfClock = memoized(
  [selectSaveTimes, selectToday, selectTimeZone],
  saveAheadOfClock,
);

export const selectBackupDue = memoized(
  [selectSaveTimes, selectToday, selectTimeZone],
  isBackupDue,
);
