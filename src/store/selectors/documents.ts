import { storedName } from '../../rules/fileNames';
import { needsDrone } from '../../rules/linking';
import { statusDay, statusOf, tallyOf } from '../../rules/status';
import type { RatedDocument } from '../../types/records';
import { groupBy } from '../../utils/groupBy';
import type { WalletState } from '../store';
import { memoized } from './memoized';

export const selectToday = (state: WalletState) => state.surroundings.today;

export const selectDefaultLeadDays = (state: WalletState) =>
  state.records.settings.defaultLeadDays;

export const selectStatusDay = memoized(
  [selectToday, selectDefaultLeadDays],
  statusDay,
);

/** Every document with its status, soonest expiry first. */
export const selectRated = memoized(
  [
    (state: WalletState) => state.records.documents,
    (state: WalletState) => state.surroundings.storedFiles,
    selectStatusDay,
  ],
  (documents, storedFiles, day): readonly RatedDocument[] =>
    documents.map(document => ({
      document,
      status: statusOf(document, storedFiles.has(storedName(document)), day),
    })),
);

export const selectRatedDocument = (
  state: WalletState,
  id: string | undefined,
): RatedDocument | undefined =>
  id
    ? selectRated(state).find(({ document }) => document.id === id)
    : undefined;

export const selectTally = memoized([selectRated], tallyOf);

/** Unassigned documents are under null. */
export const selectRatedByDrone = memoized([selectRated], rated =>
  groupBy(rated, ({ document }) => document.droneId),
);

const NONE: readonly RatedDocument[] = [];

export const selectDocumentsOf = (
  state: WalletState,
  droneId: string | null,
): readonly RatedDocument[] => selectRatedByDrone(state).get(droneId) ?? NONE;

/** Insurance that a deleted drone left behind. */
export const selectNeedingDrone = memoized(
  [(state: WalletState) => selectDocumentsOf(state, null)],
  unassigned => unassigned.filter(({ document }) => needsDrone(document.type)),
);

/** Lets a view of a few documents sit out a change to the others. */
export const sameRatings = (
  a: readonly RatedDocument[],
  b: readonly RatedDocument[],
): boolean =>
  a === b ||
  (a.length === b.length &&
    a.every(
      (entry, index) =>
        entry.document === b[index]?.document &&
        entry.status === b[index].status,
    ));
