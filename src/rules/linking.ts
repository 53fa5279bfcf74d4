import type { DocumentType, DocumentWithStatus } from '../types/records';
import { expiresLater } from './renewal';

/** Insurance is saved only with a drone, and lacks one only after its last drone was deleted. */
export function needsDrone(type: DocumentType): boolean {
  return type === 'insurance';
}

/** The documents in the wallet that could renew `old`: of its type, expiring later, and not its renewal yet. */
export function renewalCandidates(
  old: DocumentWithStatus,
  all: readonly DocumentWithStatus[],
): DocumentWithStatus[] {
  return all.filter(
    next =>
      next.document.type === old.document.type &&
      expiresLater(next.document, old.document) &&
      !old.renewedBy.includes(next),
  );
}
