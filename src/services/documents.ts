import type { Repositories } from '../database';
import { sharedName, storedPath } from '../rules/fileNames';
import { needsDrone } from '../rules/linking';
import type { FileAddress } from '../types/device';
import { WalletError } from '../types/errors';
import type {
  DocumentDetails,
  FileFacts,
  StagedFile,
  WalletDocument,
} from '../types/records';
import { existing, timestampOf, type ServiceContext } from './context';
import type { Intake } from './intake';
import type { DocumentFiles } from './documentFiles';

const factsOf = ({
  fileName,
  mimeType,
  fileSize,
  fileHash,
}: FileFacts): FileFacts => ({ fileName, mimeType, fileSize, fileHash });

export function createDocuments(
  { device, database }: ServiceContext,
  documentFiles: DocumentFiles,
  intake: Intake,
) {
  async function insert(
    tx: Repositories,
    content: DocumentDetails & FileFacts,
  ): Promise<WalletDocument> {
    const now = timestampOf(device);
    const document = {
      ...content,
      id: device.newId(),
      createdAt: now,
      updatedAt: now,
    };
    await tx.documents.put([document]);
    return document;
  }

  async function amend(
    tx: Repositories,
    before: WalletDocument,
    changes: Partial<DocumentDetails & FileFacts>,
  ): Promise<WalletDocument> {
    const document = { ...before, ...changes, updatedAt: timestampOf(device) };
    await tx.documents.put([document]);
    return document;
  }

  return {
    /** When it rejects, the file is still staged and the call can be made again. */
    async add(
      details: DocumentDetails,
      staged: StagedFile,
    ): Promise<WalletDocument> {
      const document = await documentFiles.commit([staged], tx =>
        insert(tx, { ...details, ...factsOf(staged) }),
      );
      await intake.discard(staged);
      return document;
    },

    update: (id: string, details: DocumentDetails): Promise<WalletDocument> =>
      database.write(async tx =>
        amend(tx, existing(await tx.documents.get(id)), details),
      ),

    /** Keeps the record. `differs` tells whether the new bytes are other than the old. */
    replaceFile: (
      id: string,
      staged: StagedFile,
    ): Promise<{ differs: boolean }> =>
      documentFiles
        .commit([staged], async (tx, release) => {
          const before = existing(await tx.documents.get(id));
          await amend(tx, before, factsOf(staged));
          await release(before);
          return { differs: before.fileHash !== staged.fileHash };
        })
        .finally(() => intake.discard(staged)),

    remove: (id: string): Promise<void> =>
      documentFiles.commit([], async (tx, release) => {
        const document = existing(await tx.documents.get(id));
        const reminders = await tx.reminders.where('documentId', [id]);
        await tx.reminders.remove(reminders.map(reminder => reminder.id));
        await tx.documents.remove([id]);
        await release(document);
      }),

    /** Links the documents to a drone, or unlinks them when it is null. */
    assign: (ids: readonly string[], droneId: string | null): Promise<void> =>
      database.write(async tx => {
        const documents = await tx.documents.where('id', ids);
        if (
          droneId === null &&
          documents.some(({ type }) => needsDrone(type))
        ) {
          throw new WalletError('insuranceNeedsDrone');
        }
        const updatedAt = timestampOf(device);
        await tx.documents.put(
          documents.map(document => ({ ...document, droneId, updatedAt })),
        );
      }),

    /** Makes a second record that shares the stored file. */
    copyTo: (id: string, droneId: string): Promise<WalletDocument> =>
      database.write(async tx =>
        insert(tx, { ...existing(await tx.documents.get(id)), droneId }),
      ),

    locate: (
      file: Pick<FileFacts, 'fileHash' | 'mimeType'>,
    ): Promise<FileAddress> => device.files.locate(storedPath(file)),

    share: (file: FileFacts): Promise<void> =>
      device.sharer.share(storedPath(file), sharedName(file), file.mimeType),
  };
}
