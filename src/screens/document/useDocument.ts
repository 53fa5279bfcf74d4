import { useEffect, useRef } from 'react';
import { useWallet } from '../../store/hooks';
import { selectDocument } from '../../store/selectors/documents';
import type { DocumentWithStatus } from '../../types/records';

/**
 * The document of the record that a route names. Unticking a drone can remove that record, so
 * the document is then found by another of the records that it last had.
 */
export function useDocument(
  recordId: string | undefined,
): DocumentWithStatus | undefined {
  const otherIds = useRef<ReadonlySet<string>>(new Set());
  const entry = useWallet(state => {
    const named = selectDocument(state, recordId);
    if (named || otherIds.current.size === 0) {
      return named;
    }
    const { documents } = state.records;
    const survivor = documents.find(({ id }) => otherIds.current.has(id));
    return selectDocument(state, survivor?.id);
  });
  useEffect(() => {
    if (entry) {
      const ids = entry.records.map(record => record.id);
      otherIds.current = new Set(ids.filter(id => id !== recordId));
    }
  }, [entry, recordId]);
  return entry;
}
