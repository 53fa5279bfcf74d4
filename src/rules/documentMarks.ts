import type { DocumentWithStatus } from '../types/records';
import { covers, type Scope } from './renewal';

export type DocumentMark =
  | 'renewed'
  | 'partlyRenewed'
  | 'renewedElsewhere'
  | 'copy';

function renewalMark(
  { renewedBy, droneIds }: DocumentWithStatus,
  scope: Scope,
): DocumentMark {
  const isRenewedFor = (droneId: string | null) =>
    renewedBy.some(next => covers(next, droneId));
  const drones = scope === undefined ? droneIds : [scope];
  if (drones.every(isRenewedFor)) {
    return 'renewed';
  }
  return drones.some(isRenewedFor) ? 'partlyRenewed' : 'renewedElsewhere';
}

/** What stands beside a document's status. */
export function marksOf(
  one: DocumentWithStatus,
  scope?: Scope,
): DocumentMark[] {
  const marks = one.renewedBy.length > 0 ? [renewalMark(one, scope)] : [];
  return one.isCopy ? [...marks, 'copy'] : marks;
}
