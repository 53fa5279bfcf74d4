import { filetypemime } from 'magic-bytes.js';
import { MANIFEST_NAME, MAX_ENTRIES } from '../../rules/backup/format';
import {
  BLOCK,
  decodeHeader,
  END_BYTES,
  entryBytes,
  extendedName,
  plainName,
  resemblesHeader,
} from '../../rules/backup/tar';
import { LEADING_BYTES, typeOfContent } from '../../rules/fileType';
import type { PickedArchive } from '../../types/device';
import { WalletError, type ErrorCode } from '../../types/errors';
import type { MimeType } from '../../types/records';
import { stopIfCancelled, type Progress } from './progress';

/** A file in the archive. Its type is that of its content, and its name is never used as a path. */
export type TarEntry = {
  name: string;
  start: number;
  size: number;
  mimeType: MimeType;
};

/** macOS adds a `._` entry to each file, and a pax header to both. */
const MAX_HEADERS = 4 * MAX_ENTRIES;
const MAX_EXTENSION_BYTES = 64 * 1024;

const COMPRESSED = /^application\/(gzip|zip|x-bzip2|x-7z-compressed)$/;

function whyNotTar(firstBytes: Uint8Array): ErrorCode {
  if (resemblesHeader(firstBytes, MANIFEST_NAME)) {
    return firstBytes.length < BLOCK ? 'archiveCutShort' : 'archiveDamaged';
  }
  return filetypemime(firstBytes).some(type => COMPRESSED.test(type))
    ? 'archiveCompressed'
    : 'archiveForeign';
}

/** Walks the headers to the two zero blocks that end the archive. Folders and links are passed over. */
export async function listEntries(
  archive: PickedArchive,
  progress: Progress,
): Promise<TarEntry[]> {
  const entries: TarEntry[] = [];
  let nextName: string | undefined;
  for (let at = 0, count = 0; count < MAX_HEADERS; count++) {
    stopIfCancelled(progress);
    const bytes = await archive.read(
      at,
      Math.min(BLOCK + LEADING_BYTES, archive.size - at),
    );
    const header = decodeHeader(bytes);
    if (!header) {
      if (at === 0) {
        throw new WalletError(whyNotTar(bytes));
      }
      if (bytes.subarray(0, END_BYTES).some(byte => byte !== 0)) {
        throw new WalletError('archiveDamaged');
      }
      return entries;
    }

    const { kind, size } = header;
    const start = at + BLOCK;
    at += entryBytes(size);
    if (archive.size < at + END_BYTES) {
      throw new WalletError('archiveCutShort');
    }
    if (kind === 'file') {
      const name = plainName(nextName ?? header.name);
      const mimeType = typeOfContent(bytes.subarray(BLOCK, BLOCK + size));
      entries.push({ name, start, size, mimeType });
    }
    nextName =
      kind === 'pax' || kind === 'longName'
        ? extendedName(
            kind,
            await archive.read(start, Math.min(size, MAX_EXTENSION_BYTES)),
          )
        : undefined;
    progress.onProgress?.(at / archive.size);
  }
  throw new WalletError('archiveTooLarge');
}
