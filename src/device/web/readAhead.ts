import { readRange } from './opfs';

/** Reading this much costs about the same as reading one byte, since each read is a trip to the browser's process. */
export const READ_AHEAD_BYTES = 128 * 1024;
/** Headers are read some way ahead of the small files that follow them. */
const WINDOWS_HELD = 8;

/** Reads ranges of a file, and serves those that lie close together from one read. */
export function createReadAhead(file: Blob) {
  const windows = new Map<number, Promise<Uint8Array>>();
  return async (start: number, length: number): Promise<Uint8Array> => {
    if (length > READ_AHEAD_BYTES) {
      return readRange(file, start, length);
    }
    const skip = start % READ_AHEAD_BYTES;
    const from = start - skip;
    // Twice the step, so that a range that starts in a window ends in it.
    const bytes =
      windows.get(from) ?? readRange(file, from, 2 * READ_AHEAD_BYTES);
    windows.set(from, bytes);
    [...windows.keys()]
      .slice(0, -WINDOWS_HELD)
      .forEach(old => windows.delete(old));
    return (await bytes).slice(skip, skip + length);
  };
}
