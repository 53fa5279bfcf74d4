import {
  MANIFEST_NAME,
  MAX_ENTRIES,
  type ListedFile,
} from '../../rules/backup/format';
import { decodeOutline } from '../../rules/backup/manifest';
import {
  BLOCK,
  decodeHeader,
  END_BYTES,
  entryBytes,
  resemblesHeader,
} from '../../rules/backup/tar';
import { typeOfContent } from '../../rules/fileType';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import type { MimeType } from '../../types/records';
import { gunzipFrom } from './gzip';
import { withHeadReader } from './headReader';
import { stopIfCancelled, type Watch } from './watch';

/** Where a listed file's bytes are. Its type is that of its content, whatever the records say. */
export type ArchivedFile = {
  fileHash: string;
  mimeType: MimeType;
  start: number;
  size: number;
};

function requireLength(archive: PickedArchive, length: number): void {
  if (archive.size < length) {
    throw new WalletError('archiveCutShort');
  }
}

async function manifestSize(archive: PickedArchive): Promise<number> {
  const block = await archive.read(0, Math.min(BLOCK, archive.size));
  const header = decodeHeader(block);
  if (header?.isFile && header.name === MANIFEST_NAME) {
    return header.size;
  }
  if (header || !resemblesHeader(block, MANIFEST_NAME)) {
    throw new WalletError('archiveForeign');
  }
  requireLength(archive, BLOCK);
  throw new WalletError('archiveDamaged');
}

/** Reads the manifest, and refuses an archive that is too short for the files that it lists. */
export async function readOutline(archive: PickedArchive, watch: Watch) {
  const size = await manifestSize(archive);
  const filesStart = entryBytes(size);
  requireLength(archive, filesStart + END_BYTES);
  const outline = decodeOutline(await gunzipFrom(archive, BLOCK, size, watch));
  requireLength(
    archive,
    outline.files.reduce(
      (length, file) => length + entryBytes(file.size),
      filesStart + END_BYTES,
    ),
  );
  return { outline, filesStart };
}

/**
 * Walks the headers to the end, and hands on each listed file as it is found. Other entries, such as
 * folders, are passed over. Names only match entries to the manifest, and are never used as paths.
 */
export function locateFiles(
  archive: PickedArchive,
  files: readonly ListedFile[],
  filesStart: number,
  watch: Watch,
  onFound?: (file: ArchivedFile) => Promise<void>,
): Promise<ArchivedFile[]> {
  const listed = new Map(files.map(file => [file.fileName, file]));
  const found = new Map<string, ArchivedFile>();
  return withHeadReader(archive, files, filesStart, async headAt => {
    for (let at = filesStart, count = 0; count <= MAX_ENTRIES; count++) {
      stopIfCancelled(watch);
      requireLength(archive, at + END_BYTES);
      const bytes = await headAt(at);
      const header = decodeHeader(bytes);
      if (!header) {
        const ended = bytes.subarray(0, END_BYTES).every(byte => byte === 0);
        if (!ended || found.size !== listed.size) {
          throw new WalletError('archiveDamaged');
        }
        return [...found.values()];
      }
      const entry = header.isFile && listed.get(header.name);
      if (entry) {
        const { sha256: fileHash, size } = entry;
        if (header.size !== size || found.has(fileHash)) {
          throw new WalletError('archiveDamaged');
        }
        const mimeType = typeOfContent(bytes.subarray(BLOCK, BLOCK + size));
        const file = { fileHash, mimeType, size, start: at + BLOCK };
        found.set(fileHash, file);
        await onFound?.(file);
      }
      at += entryBytes(header.size);
    }
    throw new WalletError('archiveTooLarge');
  });
}
