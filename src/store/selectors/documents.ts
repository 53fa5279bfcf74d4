import { storedName } from '../../rules/fileNames';
import { needsDrone } from '../../rules/linking';
import { statusDay, statusOf, tallyOf } from '../../rules/status';
import type { DocumentWithStatus } from '../../types/records';
import { groupBy } from '../../utils/groupBy';
import type { WalletState } from '../store';
import { memoized } from './memoized';

export const selectToday = (state: WalletState) => state.deviceState.today;

export const selectDefaultLeadDays = (state: WalletState) =>
  state.records.settings.defaultLeadDays;

export const selectStatusDay = memoized(
  [selectToday, selectDefaultLeadDays],
  statusDay,
);

/** Every document with its status, soonest expiry first. */
export const selectDocuments = memoized(
  [
    (state: WalletState) => state.records.documents,
    (state: WalletState) => state.deviceState.storedFiles,
    selectStatusDay,
  ],
  (documents, storedFiles, day): readonly DocumentWithStatus[] =>
    documents.map(document => ({
      document,
      status: statusOf(document, storedFiles.has(storedName(document)), day),
    })),
);

export const selectDocument = (
  state: WalletState,
  id: string | undefined,
): DocumentWithStatus | undefined =>
  id
    ? selectDocuments(state).find(({ document }) => document.id === id)
    : undefined;

export const selectTally = memoized([selectDocuments], tallyOf);

/** Unassigned documents are under null. */
export const selectDocumentsByDrone = memoized([selectDocuments], rated =>
  groupBy(rated, ({ document }) => document.droneId),
);

const NONE: readonly DocumentWithStatus[] = [];

export const selectDocumentsOf = (
  state: WalletState,
  droneId: string | null,
): readonly DocumentWithStatus[] =>
  selectDocumentsByDrone(state).get(droneId) ?? NONE;

/** Insurance that a deleted drone left behind. */
export const selectNeedingDrone = memoized(
  [(state: WalletState) => selectDocumentsOf(state, null)],
  unassigned => unassigned.filter(({ document }) => needsDrone(document.type)),
);

/** Lets a view of a few documents sit out a change to the others. */
export const sameRatings = (
  a: readonly DocumentWithStatus[],
  b: readonly DocumentWithStatus[],
): boolean =>
  a === b ||
  (a.length === b.length &&
    a.every(
      (entry, index) =>
        entry.document === b[index]?.document &&
        entry.status === b[index].status,
    ));
