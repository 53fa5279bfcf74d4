import { readRange } from './opfs';

/** Reading this much costs about the same as reading one byte, since each read is a trip to the browser's process. */
export const READ_AHEAD_BYTES = 128 * 1024;

/** Reads ranges of a file, and serves those that follow closely from the same read. */
export function createReadAhead(file: Blob) {
  let held: { start: number; bytes: Uint8Array } | undefined;
  return async (start: number, length: number): Promise<Uint8Array> => {
    if (
      !held ||
      start < held.start ||
      start + length > held.start + held.bytes.length
    ) {
      const ahead = Math.max(length, READ_AHEAD_BYTES);
      held = { start, bytes: await readRange(file, start, ahead) };
    }
    const from = start - held.start;
    return held.bytes.slice(from, from + length);
  };
}
