import type { PackedFile } from '../../rules/backup/draft';
import { MANIFEST_NAME, type Manifest } from '../../rules/backup/format';
import { encodeManifest } from '../../rules/backup/manifest';
import { encodeHeader, END_BYTES, paddingAfter } from '../../rules/backup/tar';
import { storedPath } from '../../rules/fileNames';
import type { FileStore, Piece, WalletPath } from '../../types/device';
import { batchesOf, overlapping } from '../../utils/batches';
import { gzipTo } from './gzip';
import { progressThrough, stopIfCancelled, type Watch } from './watch';

/** Hashes share their native threads with the copy, which is the slower and must not wait behind them all. */
const HASHING_BYTES = 5 * 1024 * 1024;

type Entry = { fileName: string; path: WalletPath; size: number };

/** Gives the pieces for each next entry. Padding goes with the header after it, which saves a call a file. */
function createFraming(modified: number) {
  let padding = 0;
  return {
    entry({ fileName, path, size }: Entry): Piece[] {
      const header = encodeHeader(fileName, size, modified);
      const lead = new Uint8Array(padding + header.length);
      lead.set(header, padding);
      padding = paddingAfter(size);
      return [lead, { path, size }];
    },
    end: (): Piece[] => [new Uint8Array(padding + END_BYTES)],
  };
}

/** Compresses into a file of its own, because the header before it must give its size. */
async function appendManifest(
  files: FileStore,
  target: WalletPath,
  manifest: Manifest,
  frame: (entry: Entry) => Piece[],
  watch: Watch,
): Promise<void> {
  const path: WalletPath = `${target}.manifest`;
  await files.remove(path);
  try {
    const bytes = encodeManifest(manifest);
    await gzipTo(chunks => files.append(path, chunks), bytes, watch);
    const size = (await files.size(path)) ?? 0;
    await files.append(target, frame({ fileName: MANIFEST_NAME, path, size }));
  } finally {
    await files.remove(path);
  }
}

/**
 * Hashes each file while it is copied, and gives the paths of those that are unreadable or no longer
 * match. If there are any, the archive is unfinished and has to be written again without them.
 * `target` must be absent.
 */
export async function writeArchive(
  files: FileStore,
  target: WalletPath,
  { manifest, packed }: { manifest: Manifest; packed: readonly PackedFile[] },
  watch: Watch,
): Promise<Set<WalletPath>> {
  const seconds = Math.floor(Date.parse(manifest.createdAt) / 1000);
  const framing = createFraming(seconds);
  const entries = packed.map(file => ({
    ...file,
    path: storedPath({ fileHash: file.sha256, mimeType: file.mimeType }),
  }));
  const unsound = new Set<WalletPath>();
  const advance = progressThrough(entries, watch);

  async function check({ path, sha256 }: (typeof entries)[number]) {
    if ((await files.sha256(path).catch(() => null)) !== sha256) {
      unsound.add(path);
    }
  }

  await appendManifest(files, target, manifest, framing.entry, watch);
  for (const batch of batchesOf(entries, ({ size }) => size)) {
    stopIfCancelled(watch);
    const failures: unknown[] = [];
    await Promise.all([
      unsound.size === 0 &&
        files
          .append(target, batch.flatMap(framing.entry))
          .catch(error => failures.push(error)),
      overlapping(async start => {
        for (const entry of batch) {
          await start(() => check(entry), entry.size);
        }
      }, HASHING_BYTES),
    ]);
    // A file that cannot be read fails its copy too, and must not fail the backup.
    if (failures.length > 0 && unsound.size === 0) {
      throw failures[0];
    }
    advance(batch);
  }
  await files.append(target, framing.end());
  return unsound;
}
