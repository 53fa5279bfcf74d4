/** The first row with each key, in the order of the rows. */
export function uniqueBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => unknown,
): Row[] {
  const seen = new Set<unknown>();
  return rows.filter(row => !seen.has(keyOf(row)) && seen.add(keyOf(row)));
}
