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
  const lastIds = useRef<ReadonlySet<string>>(new Set());
  const entry = useWallet(state => {
    const named = selectDocument(state, recordId);
    if (named || lastIds.current.size === 0) {
      return named;
    }
    const { documents } = state.records;
    const survivor = documents.find(({ id }) => lastIds.current.has(id));
    return selectDocument(state, survivor?.id);
  });
  useEffect(() => {
    if (entry) {
      lastIds.current = new Set(entry.records.map(record => record.id));
    }
  }, [entry]);
  return entry;
}
