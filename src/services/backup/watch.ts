import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';
import { allEnded } from '../../utils/batches';

/** How a screen follows and stops long work. */
export type Watch = {
  signal?: { readonly aborted: boolean };
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
};

class Cancelled extends Error {}

export function stopIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/**
 * Lets drawing, taps and the answers to file calls through between steps of long JavaScript work.
 * It uses React's queue, because Android's timers wait for a frame and stop in the background.
 */
export async function pause(watch: Watch): Promise<void> {
  await new Promise<void>(resolve => {
    unstable_scheduleCallback(unstable_NormalPriority, () => resolve());
  });
  stopIfCancelled(watch);
}

type Work<T> = (watch: Watch) => Promise<T>;

/** Runs both at once. The first to fail cancels the other, and its error is thrown when both have ended. */
export async function sideBySide<A, B>(
  watch: Watch,
  one: Work<A>,
  other: Work<B>,
): Promise<[A, B]> {
  const failures: unknown[] = [];
  const signal = {
    get aborted() {
      return failures.length > 0 || Boolean(watch.signal?.aborted);
    },
  };
  const run = <T>(work: Work<T>) =>
    work({ ...watch, signal }).catch(error => {
      failures.push(error);
      throw failures[0];
    });
  return allEnded([run(one), run(other)]);
}

export async function unlessCancelled<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof Cancelled) {
      return null;
    }
    throw error;
  }
}

type Sized = { size: number };

/** The calls for one file take about as long as copying this many bytes. */
const BYTES_PER_FILE = 256 * 1024;

const effortOf = (files: readonly Sized[]): number =>
  files.reduce((sum, { size }) => sum + size + BYTES_PER_FILE, 0);

/** Gives a function to call with the files that are done. */
export function progressThrough(files: readonly Sized[], watch: Watch) {
  const total = effortOf(files);
  let done = 0;
  return (finished: readonly Sized[]): void => {
    done += effortOf(finished);
    watch.onProgress?.(done / total);
  };
}
