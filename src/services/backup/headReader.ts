import type { ListedFile } from '../../rules/backup/format';
import { BLOCK, entryBytes } from '../../rules/backup/tar';
import { LEADING_BYTES } from '../../rules/fileType';
import type { PickedArchive } from '../../types/device';

const HEADS_AHEAD = 32;

/**
 * Lends `walk` a reader for an entry's header and first bytes. On a phone each read waits behind the
 * files being unpacked, so while the entries come in the manifest's order, as the app writes them,
 * the next ones are asked for early. Settles only once no read is under way.
 */
export async function withHeadReader<T>(
  archive: PickedArchive,
  files: readonly ListedFile[],
  filesStart: number,
  walk: (headAt: (start: number) => Promise<Uint8Array>) => Promise<T>,
): Promise<T> {
  const expected = [filesStart];
  files.forEach(({ size }, at) =>
    expected.push(expected[at]! + entryBytes(size)),
  );
  const early = new Map<number, Promise<Uint8Array>>();
  let taken = 0;
  let asked = 0;

  const read = (start: number) =>
    archive.read(start, Math.min(BLOCK + LEADING_BYTES, archive.size - start));

  function headAt(start: number): Promise<Uint8Array> {
    if (start === expected[taken]) {
      taken += 1;
      for (const next of expected.slice(asked, taken + HEADS_AHEAD)) {
        const head = read(next);
        // A failure counts when the walk gets there.
        head.catch(() => undefined);
        early.set(next, head);
        asked += 1;
      }
    }
    const head = early.get(start) ?? read(start);
    early.delete(start);
    return head;
  }

  try {
    return await walk(headAt);
  } finally {
    await Promise.allSettled(early.values());
  }
}
