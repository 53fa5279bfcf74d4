import {
  MANIFEST_NAME,
  MAX_ENTRIES,
  type ListedFile,
  type Manifest,
} from '../../rules/backup/format';
import { decodeManifest } from '../../rules/backup/manifest';
import {
  BLOCK,
  decodeHeader,
  END_BYTES,
  entryBytes,
  resemblesHeader,
} from '../../rules/backup/tar';
import { fileTypeOf, LEADING_BYTES } from '../../rules/fileType';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import type { MimeType } from '../../types/records';
import { gunzipFrom } from './gzip';
import { stopIfCancelled, type Watch } from './watch';

/** Where a listed file's bytes are. Its type is that of its content, whatever the records say. */
export type ArchivedFile = {
  fileHash: string;
  mimeType: MimeType;
  start: number;
  size: number;
};

const NO_CLAIMS = { name: null, declaredType: null };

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
export async function readManifest(archive: PickedArchive, watch: Watch) {
  const size = await manifestSize(archive);
  const filesStart = entryBytes(size);
  requireLength(archive, filesStart + END_BYTES);
  const manifest = decodeManifest(
    await gunzipFrom(archive, BLOCK, size, watch),
  );
  requireLength(
    archive,
    manifest.files.reduce(
      (length, file) => length + entryBytes(file.size),
      filesStart + END_BYTES,
    ),
  );
  return { manifest, filesStart };
}

/** Walks the headers to the end. Entries that the manifest does not list, such as folders, are passed over. */
async function walk(
  archive: PickedArchive,
  start: number,
  listed: ReadonlyMap<string, ListedFile>,
  watch: Watch,
): Promise<Map<string, ArchivedFile>> {
  const found = new Map<string, ArchivedFile>();
  for (let at = start, count = 0; count <= MAX_ENTRIES; count++) {
    stopIfCancelled(watch);
    requireLength(archive, at + END_BYTES);
    const length = Math.min(BLOCK + LEADING_BYTES, archive.size - at);
    const bytes = await archive.read(at, length);
    if (bytes.subarray(0, END_BYTES).every(byte => byte === 0)) {
      return found;
    }
    const header = decodeHeader(bytes);
    if (!header) {
      throw new WalletError('archiveDamaged');
    }
    const file = header.isFile && listed.get(header.name);
    if (file) {
      const { sha256: fileHash, size } = file;
      if (header.size !== size || found.has(fileHash)) {
        throw new WalletError('archiveDamaged');
      }
      // As on import, only a PDF can have content that is not recognised.
      const mimeType =
        fileTypeOf(bytes.subarray(BLOCK, BLOCK + size), NO_CLAIMS) ??
        'application/pdf';
      found.set(fileHash, { fileHash, mimeType, size, start: at + BLOCK });
      watch.onProgress?.(found.size / listed.size);
    }
    at += entryBytes(header.size);
  }
  throw new WalletError('archiveTooLarge');
}

/** Finds every listed file. Names only match entries to the manifest, and are never used as paths. */
export async function locateFiles(
  archive: PickedArchive,
  { manifest, filesStart }: { manifest: Manifest; filesStart: number },
  watch: Watch,
): Promise<ArchivedFile[]> {
  const listed = new Map(manifest.files.map(file => [file.fileName, file]));
  const found = await walk(archive, filesStart, listed, watch);
  if (
    found.size !== listed.size ||
    manifest.records.documents.some(
      ({ fileHash, mimeType }) =>
        (found.get(fileHash)?.mimeType ?? mimeType) !== mimeType,
    )
  ) {
    throw new WalletError('archiveDamaged');
  }
  return [...found.values()];
}
