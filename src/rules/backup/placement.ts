import { v5 } from 'uuid';
import type { ComparedField, Comparer } from './content';

/** Never change it: an old backup would then add its copies a second time. */
const COPY_NAMESPACE = '5f0c7c1e-6a43-4d0b-9b52-8e1d3a7c2f64';

export const derivedId = (id: string, content: string): string =>
  v5(`${id}\n${content}`, COPY_NAMESPACE);

export type Outcome = 'added' | 'copied' | 'skipped';

/** What becomes of one of a backup's records. */
export type Placement<R> = {
  record: R;
  outcome: Outcome;
  /** The id that stands for the record in the wallet afterwards. */
  id: string;
  /** For a copy, the fields in which the wallet's record differs. */
  differences: ComparedField[];
};

/**
 * Finds each incoming record an id that is free, or that holds the same content already.
 * The ids tried depend only on the record, so a second restore finds what the first one added.
 */
export function place<R extends { id: string }>(
  incoming: readonly R[],
  existing: readonly R[],
  { contentOf, differences }: Comparer<R>,
  isSame = (ours: R, theirs: R) => contentOf(ours) === contentOf(theirs),
): Placement<R>[] {
  const byId = new Map(existing.map(record => [record.id, record]));
  const contents = new Set(existing.map(contentOf));
  const reserved = new Set(incoming.map(({ id }) => id));

  return incoming.map(record => {
    const original = byId.get(record.id);
    const placed = (outcome: Outcome, id: string): Placement<R> => ({
      record,
      outcome,
      id,
      differences:
        original && outcome === 'copied' ? differences(original, record) : [],
    });
    if (original && isSame(original, record)) {
      return placed('skipped', record.id);
    }
    // With the original deleted, an earlier copy may still be there. Deriving an id is slow, so it
    // is looked for only when the wallet has such content.
    const content = contentOf(record);
    if (!original && !contents.has(content)) {
      return placed('added', record.id);
    }
    for (
      let id = derivedId(record.id, content);
      ;
      id = derivedId(id, content)
    ) {
      // A backup made after an earlier restore may hold a copy's id itself.
      if (!reserved.has(id)) {
        const copy = byId.get(id);
        if (!copy) {
          return original ? placed('copied', id) : placed('added', record.id);
        }
        if (isSame(copy, record)) {
          return placed('skipped', id);
        }
      }
    }
  });
}

/** The records that are to be stored, under their ids in the wallet. */
export const recordsToAdd = <R>(
  placements: readonly Placement<R>[],
  copyMark?: Partial<R>,
): R[] =>
  placements
    .filter(({ outcome }) => outcome !== 'skipped')
    .map(({ record, id, outcome }) => ({
      ...record,
      ...(outcome === 'copied' && copyMark),
      id,
    }));

/** Turns a reference in the backup into the id that stands for it in the wallet. */
export type Remap = (id: string | null) => string | null;

export function remapOf(
  placements: readonly Placement<{ id: string }>[],
): Remap {
  const ids = new Map(placements.map(({ record, id }) => [record.id, id]));
  return id => (id === null ? null : ids.get(id) ?? null);
}
