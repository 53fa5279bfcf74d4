import {
  MANIFEST_NAME,
  MAX_ENTRIES,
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

/** By hash, the types that the documents give their files. */
function claimedTypes({ records }: Manifest): Map<string, MimeType[]> {
  const claims = new Map<string, MimeType[]>();
  for (const { fileHash, mimeType } of records.documents) {
    const types = claims.get(fileHash) ?? [];
    if (!types.includes(mimeType)) {
      claims.set(fileHash, [...types, mimeType]);
    }
  }
  return claims;
}

/**
 * Walks the headers to the end, and hands on each listed file as it is found. Other entries, such as
 * folders, are passed over. Names only match entries to the manifest, and are never used as paths.
 */
export async function locateFiles(
  archive: PickedArchive,
  { manifest, filesStart }: { manifest: Manifest; filesStart: number },
  watch: Watch,
  onFound?: (file: ArchivedFile) => Promise<void>,
): Promise<ArchivedFile[]> {
  const listed = new Map(manifest.files.map(file => [file.fileName, file]));
  const claims = claimedTypes(manifest);
  const found = new Map<string, ArchivedFile>();
  for (let at = filesStart, count = 0; count <= MAX_ENTRIES; count++) {
    stopIfCancelled(watch);
    requireLength(archive, at + END_BYTES);
    const length = Math.min(BLOCK + LEADING_BYTES, archive.size - at);
    const bytes = await archive.read(at, length);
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
      // As on import, only a PDF can have content that is not recognised.
      const mimeType =
        fileTypeOf(bytes.subarray(BLOCK, BLOCK + size), NO_CLAIMS) ??
        'application/pdf';
      if (
        header.size !== size ||
        found.has(fileHash) ||
        claims.get(fileHash)?.some(claimed => claimed !== mimeType)
      ) {
        throw new WalletError('archiveDamaged');
      }
      const file = { fileHash, mimeType, size, start: at + BLOCK };
      found.set(fileHash, file);
      await onFound?.(file);
    }
    at += entryBytes(header.size);
  }
  throw new WalletError('archiveTooLarge');
}
