import { MANIFEST_NAME, MAX_MANIFEST_BYTES } from '../../rules/backup/format';
import { createSizeCheck } from '../../rules/backup/jsonSize';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import { loadPako } from './loadPako';
import { pause, stopIfCancelled, type Progress } from './progress';
import type { TarEntry } from './tarEntries';

/** pako is slow without a JIT. Between steps the screen can draw and Cancel can act. */
const STEP_BYTES = 64 * 1024;
/** A gzip stream with nothing in it. */
const MIN_GZIP_BYTES = 20;
/** Deflate cannot shrink anything further. */
const MAX_RATIO = 1032;

export async function gzip(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Uint8Array[]> {
  const { Deflate } = await loadPako();
  const deflate = new Deflate({ gzip: true, level: 1 });
  const chunks: Uint8Array[] = [];
  deflate.onData = chunk => chunks.push(chunk);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    await pause(progress);
    const end = at + STEP_BYTES;
    if (!deflate.push(bytes.subarray(at, end), end >= bytes.length)) {
      throw new Error('The manifest could not be compressed');
    }
  }
  return chunks;
}

/** A gzip stream's last four bytes declare it, so an oversized manifest is refused without being inflated. */
async function inflatedLength(
  archive: PickedArchive,
  { start, size }: TarEntry,
): Promise<number> {
  if (size < MIN_GZIP_BYTES) {
    throw new WalletError('archiveDamaged');
  }
  const { buffer, byteOffset } = await archive.read(start + size - 4, 4);
  const length = new DataView(buffer, byteOffset).getUint32(0, true);
  if (length > size * MAX_RATIO) {
    throw new WalletError('archiveDamaged');
  }
  return length;
}

/** The manifest's JSON. Reading stops as soon as it proves too large to parse. */
export async function readManifestBytes(
  archive: PickedArchive,
  entry: TarEntry,
  progress: Progress,
): Promise<Uint8Array> {
  const { name, start, size } = entry;
  const isGzipped = name.endsWith(MANIFEST_NAME);
  const length = isGzipped ? await inflatedLength(archive, entry) : size;
  if (Math.max(length, size) > MAX_MANIFEST_BYTES) {
    throw new WalletError('archiveTooLarge');
  }

  const bytes = new Uint8Array(length);
  const isWithinLimits = createSizeCheck();
  let filled = 0;
  function collect(piece: Uint8Array): void {
    if (filled + piece.length > length) {
      throw new WalletError('archiveDamaged');
    }
    if (!isWithinLimits(piece)) {
      throw new WalletError('archiveTooLarge');
    }
    bytes.set(piece, filled);
    filled += piece.length;
  }

  const { Inflate } = await loadPako();
  // 15 bits of window, plus 16 to accept gzip only.
  const inflate = new Inflate({ windowBits: 31 });
  inflate.onData = collect;
  for (let at = 0; at < size && !inflate.ended; at += STEP_BYTES) {
    stopIfCancelled(progress);
    const piece = await archive.read(
      start + at,
      Math.min(STEP_BYTES, size - at),
    );
    if (isGzipped) {
      inflate.push(piece);
    } else {
      collect(piece);
    }
  }
  // A stream that is cut short gives data and no error.
  if (filled !== length || (isGzipped && (inflate.err || !inflate.ended))) {
    throw new WalletError('archiveDamaged');
  }
  return bytes;
}
