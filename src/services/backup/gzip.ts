import { MAX_MANIFEST_BYTES } from '../../rules/backup/format';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import { loadPako } from './loadPako';
import { pause, stopIfCancelled, type Watch } from './watch';

/** pako is slow without a JIT. Between steps the screen can draw and Cancel can act. */
const STEP_BYTES = 64 * 1024;
/** A gzip stream with nothing in it. Its last four bytes give the inflated length. */
const MIN_GZIP_BYTES = 20;
/** Deflate cannot shrink anything further. */
const MAX_RATIO = 1032;

export async function gzip(
  bytes: Uint8Array,
  watch: Watch,
): Promise<Uint8Array[]> {
  const { Deflate } = await loadPako();
  const deflate = new Deflate({ gzip: true, level: 1 });
  const chunks: Uint8Array[] = [];
  deflate.onData = chunk => chunks.push(chunk);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    await pause(watch);
    const end = at + STEP_BYTES;
    if (!deflate.push(bytes.subarray(at, end), end >= bytes.length)) {
      throw new Error('The manifest could not be compressed');
    }
  }
  return chunks;
}

/** Goes by the length that the stream declares, so an oversized manifest is refused without being inflated. */
async function declaredLength(
  archive: PickedArchive,
  start: number,
  size: number,
): Promise<number> {
  if (size < MIN_GZIP_BYTES) {
    throw new WalletError('archiveDamaged');
  }
  const { buffer, byteOffset } = await archive.read(start + size - 4, 4);
  const length = new DataView(buffer, byteOffset).getUint32(0, true);
  if (length > size * MAX_RATIO) {
    throw new WalletError('archiveDamaged');
  }
  if (Math.max(length, size) > MAX_MANIFEST_BYTES) {
    throw new WalletError('archiveTooLarge');
  }
  return length;
}

export async function gunzipFrom(
  archive: PickedArchive,
  start: number,
  size: number,
  watch: Watch,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await declaredLength(archive, start, size));
  const { Inflate } = await loadPako();
  // 15 bits of window, plus 16 to accept gzip only.
  const inflate = new Inflate({ windowBits: 31 });
  let filled = 0;
  inflate.onData = chunk => {
    if (filled + chunk.length > bytes.length) {
      throw new WalletError('archiveDamaged');
    }
    bytes.set(chunk, filled);
    filled += chunk.length;
  };
  for (let at = 0; at < size && !inflate.ended; at += STEP_BYTES) {
    stopIfCancelled(watch);
    inflate.push(
      await archive.read(start + at, Math.min(STEP_BYTES, size - at)),
    );
  }
  // A stream that is cut short gives data and no error.
  if (inflate.err || !inflate.ended || filled !== bytes.length) {
    throw new WalletError('archiveDamaged');
  }
  return bytes;
}
