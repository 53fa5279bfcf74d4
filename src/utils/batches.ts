/** Enough calls at once to hide their latency, and few enough bytes to keep memory, progress and Cancel in hand. */
const BATCH_ITEMS = 32;
const BATCH_BYTES = 16 * 1024 * 1024;

/** Splits items into runs, in order. An item larger than a batch gets one of its own. */
export function batchesOf<T>(
  items: readonly T[],
  bytesOf: (item: T) => number = () => 0,
): T[][] {
  const batches: T[][] = [];
  let batch: T[] = [];
  let bytes = Infinity;
  for (const item of items) {
    bytes += bytesOf(item);
    if (bytes > BATCH_BYTES || batch.length === BATCH_ITEMS) {
      batch = [];
      batches.push(batch);
      bytes = bytesOf(item);
    }
    batch.push(item);
  }
  return batches;
}

/** Works on a batch at a time. It rejects only once nothing is under way, so cleaning up never races the work. */
export async function inBatches<T>(
  items: readonly T[],
  work: (item: T) => Promise<void>,
  bytesOf?: (item: T) => number,
): Promise<void> {
  for (const batch of batchesOf(items, bytesOf)) {
    const failures: unknown[] = [];
    await Promise.all(
      batch.map(item => work(item).catch(error => failures.push(error))),
    );
    if (failures.length > 0) {
      throw failures[0];
    }
  }
}
