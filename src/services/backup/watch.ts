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
