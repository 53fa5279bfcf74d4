/** Enough calls at once to hide their latency, and few enough bytes to keep memory, progress and Cancel in hand. */
const BATCH_ITEMS = 32;
const BATCH_BYTES = 16 * 1024 * 1024;

/** Splits items into runs, in order. An item larger than a batch gets one of its own. */
export function batchesOf<T extends { size: number }>(
  items: readonly T[],
  maxBytes: number,
): T[][] {
  const batches: T[][] = [];
  let batch: T[] = [];
  let bytes = Infinity;
  for (const item of items) {
    bytes += item.size;
    if (bytes > maxBytes || batch.length === BATCH_ITEMS) {
      batch = [];
      batches.push(batch);
      bytes = item.size;
    }
    batch.push(item);
  }
  return batches;
}

/** The most bytes of these sizes that `overlapping` can have under way. */
export const mostAtOnce = (sizes: readonly number[]): number =>
  Math.min(
    sizes.reduce((sum, size) => sum + size, 0),
    sizes.reduce((most, size) => Math.max(most, size), BATCH_BYTES),
  );

/** Waits for room, starts the job and resolves without waiting for it. Rejects once any job has failed. */
export type StartJob = (
  job: () => Promise<void>,
  bytes?: number,
) => Promise<void>;

/**
 * Keeps up to a batch's worth of jobs under way while `feed` starts them, one after another.
 * It settles only once nothing is under way, so cleaning up never races the work.
 */
export async function overlapping<T>(
  feed: (start: StartJob) => Promise<T>,
  maxBytes = BATCH_BYTES,
): Promise<T> {
  const failures: unknown[] = [];
  let jobs = 0;
  let held = 0;
  let wake = () => {};
  const oneEnded = () =>
    new Promise<void>(resolve => {
      wake = resolve;
    });

  const start: StartJob = async (job, bytes = 0) => {
    while (jobs > 0 && (jobs === BATCH_ITEMS || held + bytes > maxBytes)) {
      await oneEnded();
    }
    if (failures.length > 0) {
      throw failures[0];
    }
    const running = job();
    jobs += 1;
    held += bytes;
    const end = () => {
      jobs -= 1;
      held -= bytes;
      wake();
    };
    running.then(end, error => {
      failures.push(error);
      end();
    });
  };

  let result: T;
  try {
    result = await feed(start);
  } finally {
    while (jobs > 0) {
      await oneEnded();
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
  return result;
}

export const forEachOverlapping = <T>(
  items: readonly T[],
  work: (item: T) => Promise<void>,
): Promise<void> =>
  overlapping(async start => {
    for (const item of items) {
      await start(() => work(item));
    }
  });

/** As `Promise.all`, but it rejects only once all have ended, so cleaning up never races the work. */
export async function allEnded<T extends readonly unknown[] | []>(work: T) {
  await Promise.allSettled(work);
  return Promise.all(work);
}
