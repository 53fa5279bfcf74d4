import type { PackedFile } from '../../rules/backup/draft';
import { MANIFEST_NAME, type Manifest } from '../../rules/backup/format';
import { encodeManifest } from '../../rules/backup/manifest';
import { encodeHeader, END_BYTES, paddingAfter } from '../../rules/backup/tar';
import { storedPath } from '../../rules/fileNames';
import type { FileStore, Piece, WalletPath } from '../../types/device';
import { allEnded, batchesOf, overlapping } from '../../utils/batches';
import { gzip } from './gzip';
import { progressThrough, stopIfCancelled, type Watch } from './watch';

/** Enough to keep the native side hashing through a step of compressing the manifest. */
const EARLY_HASHING_BYTES = 32 * 1024 * 1024;
/** Hashes share their native threads with the copy, which must not wait behind them all. */
const HASHING_BYTES = 5 * 1024 * 1024;

/** Gives the pieces for each next entry. Padding goes with the header after it, which saves a call a file. */
function createFraming(modified: number) {
  let padding = 0;
  return {
    entry(name: string, size: number, body: readonly Piece[]): Piece[] {
      const header = encodeHeader(name, size, modified);
      const lead = new Uint8Array(padding + header.length);
      lead.set(header, padding);
      padding = paddingAfter(size);
      return [lead, ...body];
    },
    end: (): Piece[] => [new Uint8Array(padding + END_BYTES)],
  };
}

/**
 * Hashes the files while the archive is written, and gives the paths of those that are unreadable or
 * no longer match. If there are any, the archive is unfinished and has to be written again without
 * them. `target` must be absent.
 */
export async function writeArchive(
  files: FileStore,
  target: WalletPath,
  { manifest, packed }: { manifest: Manifest; packed: readonly PackedFile[] },
  watch: Watch,
): Promise<Set<WalletPath>> {
  const entries = packed.map(file => ({
    ...file,
    path: storedPath({ fileHash: file.sha256, mimeType: file.mimeType }),
  }));
  type Entry = (typeof entries)[number];
  const unchecked = new Set(entries);
  const unsound = new Set<WalletPath>();
  const advance = progressThrough(entries, watch);

  async function check(entry: Entry): Promise<void> {
    unchecked.delete(entry);
    if ((await files.sha256(entry.path).catch(() => null)) !== entry.sha256) {
      unsound.add(entry.path);
    }
  }

  const checkEach = (
    some: readonly Entry[],
    maxBytes: number,
    goOn = () => true,
  ) =>
    overlapping(async start => {
      for (const entry of some) {
        if (goOn() && unchecked.has(entry)) {
          await start(() => check(entry), entry.size);
        }
      }
    }, maxBytes);

  // Nothing can be written before the manifest, so the native side hashes meanwhile.
  let compressing = true;
  const [chunks] = await allEnded([
    gzip(encodeManifest(manifest), watch).finally(() => {
      compressing = false;
    }),
    checkEach(entries, EARLY_HASHING_BYTES, () => compressing),
  ]);
  const seconds = Math.floor(Date.parse(manifest.createdAt) / 1000);
  const framing = createFraming(seconds);
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  await files.append(target, framing.entry(MANIFEST_NAME, length, chunks));

  for (const batch of batchesOf(entries, ({ size }) => size)) {
    stopIfCancelled(watch);
    const pieces = batch.flatMap(({ fileName, path, size }) =>
      framing.entry(fileName, size, [{ path, size }]),
    );
    await allEnded([
      unsound.size === 0 && files.append(target, pieces),
      checkEach(batch, HASHING_BYTES),
    ]).catch(error => {
      // A file that cannot be read fails its copy too, and must not fail the backup.
      if (unsound.size === 0) {
        throw error;
      }
    });
    advance(batch);
  }
  await files.append(target, framing.end());
  return unsound;
}
