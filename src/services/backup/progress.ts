import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';

/** How a screen shows and cancels long work. */
export type Progress = {
  signal?: { readonly aborted: boolean };
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
};

class Cancelled extends Error {}

export function stopIfCancelled({ signal }: Progress): void {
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

/**
 * Lets drawing and taps through between steps of long JavaScript work. It uses React's queue,
 * because Android's timers wait for a frame and stop in the background.
 */
export async function pause(progress: Progress): Promise<void> {
  await new Promise<void>(resolve => {
    unstable_scheduleCallback(unstable_NormalPriority, () => resolve());
  });
  stopIfCancelled(progress);
}

/** For a step that fills only the stretch of the bar between two fractions. */
export const partOf = (
  { signal, onProgress }: Progress,
  from: number,
  to: number,
): Progress => ({
  signal,
  onProgress: fraction => onProgress?.(from + fraction * (to - from)),
});

/** One after another. The bar moves and Cancel acts between them. */
export async function forEachFile<File>(
  files: readonly File[],
  progress: Progress,
  work: (file: File) => Promise<void>,
): Promise<void> {
  for (const [index, file] of files.entries()) {
    stopIfCancelled(progress);
    await work(file);
    progress.onProgress?.((index + 1) / files.length);
  }
}
