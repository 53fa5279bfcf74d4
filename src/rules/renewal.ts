import type { DocumentWithStatus, DocumentDetails } from '../types/records';
import { dayNumber } from './calendar';

/**
 * Whose papers are being judged: one drone's, or with `undefined` the whole wallet's. Null stands
 * for the documents that have no drone.
 */
export type Scope = string | null | undefined;

type Dates = Pick<DocumentDetails, 'issueDate' | 'expiryDate'>;

export const expiresLater = (next: Dates, old: Dates): boolean =>
  next.expiryDate !== null &&
  old.expiryDate !== null &&
  next.expiryDate > old.expiryDate;

const leavesNoGap = ({ issueDate }: Dates, { expiryDate }: Dates): boolean =>
  issueDate !== null &&
  expiryDate !== null &&
  dayNumber(issueDate) <= dayNumber(expiryDate) + 1;

/** With no drone in question, the dates alone decide. */
export const covers = (
  { droneIds }: DocumentWithStatus,
  droneId: string | null,
): boolean => droneId === null || droneIds.includes(droneId);

const takesOver = (next: DocumentWithStatus, old: DocumentWithStatus) =>
  expiresLater(next.document, old.document) &&
  (!next.notStarted || leavesNoGap(next.document, old.document));

/** For the whole wallet, a test holds when it holds for any of the document's drones. */
function inScope(
  { droneIds }: DocumentWithStatus,
  scope: Scope,
  test: (droneId: string | null) => boolean,
): boolean {
  return scope === undefined && droneIds.length > 0
    ? droneIds.some(test)
    : test(scope ?? null);
}

const isLeftUncovered = (old: DocumentWithStatus, scope: Scope): boolean =>
  inScope(
    old,
    scope,
    droneId =>
      !old.renewedBy.some(
        next => takesOver(next, old) && covers(next, droneId),
      ),
  );

/** The one rule for what badges, chips, counts, order and reminders take in. */
export function stillCounts(old: DocumentWithStatus, scope?: Scope): boolean {
  return old.renewedBy.length === 0 || isLeftUncovered(old, scope);
}

/** Whether a document has not started, and no document that it renews runs until it does. */
export function awaitsStart(next: DocumentWithStatus, scope?: Scope): boolean {
  return (
    next.notStarted &&
    inScope(
      next,
      scope,
      droneId =>
        !next.renews.some(
          old =>
            takesOver(next, old) &&
            covers(old, droneId) &&
            !awaitsStart(old, droneId),
        ),
    )
  );
}
