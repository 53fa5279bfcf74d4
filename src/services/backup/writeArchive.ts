import type { PackedFile } from '../../rules/backup/draft';
import { MANIFEST_NAME, type Manifest } from '../../rules/backup/format';
import { encodeManifest } from '../../rules/backup/manifest';
import { encodeHeader, END_BYTES, paddingAfter } from '../../rules/backup/tar';
import { storedPath } from '../../rules/fileNames';
import type { FileStore, Piece, WalletPath } from '../../types/device';
import { allEnded, batchesOf } from '../../utils/batches';
import { gzip } from './gzip';
import { createHashCheck } from './hashCheck';
import { progressThrough, stopIfCancelled, type Watch } from './watch';

const MEGABYTE = 1024 * 1024;

/** The native side idles between batches, but the bar moves and Cancel acts only there. */
const batchBytesFor = (total: number): number =>
  Math.min(Math.max(total / 16, 16 * MEGABYTE), 64 * MEGABYTE);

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
): Promise<ReadonlySet<WalletPath>> {
  const entries = packed.map(file => ({
    ...file,
    path: storedPath({ fileHash: file.sha256, mimeType: file.mimeType }),
  }));
  const hashCheck = createHashCheck(files, entries);
  const { unsound } = hashCheck;
  const advance = progressThrough(entries, watch);

  // Nothing can be written before the manifest.
  const chunks = await hashCheck.during(gzip(encodeManifest(manifest), watch));
  const seconds = Math.floor(Date.parse(manifest.createdAt) / 1000);
  const framing = createFraming(seconds);
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  await files.append(target, framing.entry(MANIFEST_NAME, length, chunks));

  const total = entries.reduce((sum, { size }) => sum + size, 0);
  for (const batch of batchesOf(entries, batchBytesFor(total))) {
    stopIfCancelled(watch);
    const pieces = batch.flatMap(({ fileName, path, size }) =>
      framing.entry(fileName, size, [{ path, size }]),
    );
    await allEnded([
      unsound.size === 0 && files.append(target, pieces),
      hashCheck.complete(batch),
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
