import { FILE_EXTENSIONS } from '../../constants';
import type {
  MimeType,
  Timestamp,
  WalletContents,
  WalletDocument,
} from '../../types/records';
import { FORMAT_VERSION, type ListedFile, type Manifest } from './format';

/** A stored file, with one of the documents that use it and its size on disk. */
export type HeldFile = { document: WalletDocument; size: number };

export type PackedFile = ListedFile & { mimeType: MimeType };

const MAX_STEM = 60;

/** Readable once extracted, and safe on every file system. The number keeps it unique. */
function entryName(
  { title, mimeType }: WalletDocument,
  number: number,
): string {
  const stem = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_STEM)
    .replace(/^-|-$/g, '');
  return `files/${String(number).padStart(4, '0')}-${stem || 'document'}.${
    FILE_EXTENSIONS[mimeType]
  }`;
}

/** The manifest for a wallet of which `held` can be packed, and the documents that go without their file. */
export function draftBackup(
  wallet: Omit<WalletContents, 'reminders' | 'settings'>,
  held: readonly HeldFile[],
  stamp: { createdAt: Timestamp; appSchemaVersion: number },
): { manifest: Manifest; packed: PackedFile[]; skipped: WalletDocument[] } {
  const byHash = new Map<string, PackedFile>();
  for (const { document, size } of held) {
    const { fileHash: sha256, mimeType } = document;
    if (!byHash.has(sha256)) {
      const fileName = entryName(document, byHash.size + 1);
      byHash.set(sha256, { fileName, sha256, size, mimeType });
    }
  }
  const packed = [...byHash.values()];

  // A record restored without its file was taken at its word, and a restore refuses one that the file belies.
  const documents = wallet.documents.map(document => {
    const file = byHash.get(document.fileHash);
    return file
      ? { ...document, fileSize: file.size, mimeType: file.mimeType }
      : document;
  });

  const { drones, operatorIds, templates, items, runs } = wallet;
  const operatorId = operatorIds[0] ?? null;
  return {
    packed,
    skipped: documents.filter(({ fileHash }) => !byHash.has(fileHash)),
    manifest: {
      formatVersion: FORMAT_VERSION,
      ...stamp,
      records: { drones, documents, operatorId, templates, items, runs },
      files: packed.map(({ fileName, sha256, size }) => ({
        fileName,
        sha256,
        size,
      })),
    },
  };
}
