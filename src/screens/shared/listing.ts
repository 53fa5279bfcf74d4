import type { DocumentWithStatus } from '../../types/records';

/** A row of a grouped list: a heading, or a document under it. */
export type Listed = string | DocumentWithStatus;

export const keyOfListed = (row: Listed): string =>
  typeof row === 'string' ? row : row.document.id;

/** Flattens groups for one virtualised list, leaving out the empty ones. */
export function listGroups(
  groups: readonly (readonly [
    heading: string,
    documents: readonly DocumentWithStatus[],
  ])[],
): Listed[] {
  return groups.flatMap(([heading, documents]) =>
    documents.length > 0 ? ([heading] as Listed[]).concat(documents) : [],
  );
}
