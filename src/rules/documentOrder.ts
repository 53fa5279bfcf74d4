import type { CalendarDate, DocumentWithStatus } from '../types/records';
import { stillCounts, type Scope } from './renewal';

/** By its date, since the status of a document without its file does not say. */
export const hasExpired = (
  { document: { expiryDate } }: DocumentWithStatus,
  today: CalendarDate,
): boolean => expiryDate !== null && expiryDate < today;

/** Sets apart what stands last in every list: expired documents that a renewal has replaced. */
export function splitRenewed(
  documents: readonly DocumentWithStatus[],
  today: CalendarDate,
  scope?: Scope,
) {
  const current: DocumentWithStatus[] = [];
  const renewed: DocumentWithStatus[] = [];
  documents.forEach(one =>
    (stillCounts(one, scope) || !hasExpired(one, today)
      ? current
      : renewed
    ).push(one),
  );
  return { current, renewed };
}
