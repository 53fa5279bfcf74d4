import { v5 } from 'uuid';

/** Never change it, or how content is written: an old backup would then add its copies a second time. */
const COPY_NAMESPACE = '5f0c7c1e-6a43-4d0b-9b52-8e1d3a7c2f64';

export const derivedId = (id: string, content: string): string =>
  v5(`${id}\n${content}`, COPY_NAMESPACE);

export type Fate = 'added' | 'copied' | 'skipped';

/** What becomes of one of a backup's records, and the id that stands for it in the wallet afterwards. */
export type Placement<R> = { record: R; fate: Fate; id: string };

/**
 * Finds each incoming record an id that is free, or that holds the same content already.
 * The ids tried depend only on the record, so a second restore finds what the first one added.
 */
export function place<R extends { id: string }>(
  incoming: readonly R[],
  held: readonly R[],
  contentOf: (record: R) => string,
  isSame = (ours: R, theirs: R) => contentOf(ours) === contentOf(theirs),
): Placement<R>[] {
  const ours = new Map(held.map(record => [record.id, record]));
  const reserved = new Set(incoming.map(({ id }) => id));
  return incoming.map(record => {
    let { id } = record;
    for (let found = ours.get(id); found; found = ours.get(id)) {
      if (isSame(found, record)) {
        return { record, id, fate: 'skipped' };
      }
      // A backup made after an earlier restore may hold a copy's id itself.
      do {
        id = derivedId(id, contentOf(record));
      } while (reserved.has(id));
    }
    return { record, id, fate: id === record.id ? 'added' : 'copied' };
  });
}

/** The records that are to be stored, under their ids in the wallet. */
export const arriving = <R>(placements: readonly Placement<R>[]): R[] =>
  placements
    .filter(({ fate }) => fate !== 'skipped')
    .map(({ record, id }) => ({ ...record, id }));

/** From an id in the backup to the one that stands for it in the wallet. */
export const newIdsOf = (
  placements: readonly Placement<{ id: string }>[],
): Map<string, string> =>
  new Map(placements.map(({ record, id }) => [record.id, id]));
