import type { RowChanges } from '../types/records';

export type Order<R> = (a: R, b: R) => number;

export function compareCodeUnits(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

function placeOf<R>(
  rows: readonly R[],
  row: R,
  order: Order<R>,
  from: number,
): number {
  let low = from;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (order(rows[middle] as R, row) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Applies changes to sorted rows without sorting them again, so one save compares only a few rows. */
export function withChanges<R extends { id: string }>(
  rows: readonly R[],
  changes: RowChanges<R>,
  order: Order<R>,
): R[] {
  const kept = rows.filter(row => !changes.has(row.id));
  const added = [...changes.values()].filter(row => row !== null).sort(order);
  if (added.length === 0) {
    return kept;
  }
  const pieces: R[][] = [];
  let taken = 0;
  for (const row of added) {
    const place = placeOf(kept, row, order, taken);
    pieces.push(kept.slice(taken, place), [row]);
    taken = place;
  }
  pieces.push(kept.slice(taken));
  return pieces.flat();
}
