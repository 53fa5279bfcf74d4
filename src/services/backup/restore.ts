import { readContents } from '../../database';
import { validateRecords } from '../../rules/backup/manifest';
import {
  planRestore,
  type FileSurvey,
  type RestoreSummary,
} from '../../rules/backup/restorePlan';
import { hashInName, storedName } from '../../rules/fileNames';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import type { WalletDocument } from '../../types/records';
import type { ServiceContext } from '../context';
import type { DocumentFiles } from '../documentFiles';
import { locateFiles, readOutline, type ArchivedFile } from './readArchive';
import { requireSpace } from './space';
import { createUnpacking } from './unpacking';
import { pause, sideBySide, stopIfCancelled, type Watch } from './watch';

/** A backup that passed every check, with its files staged. End it with one call of `add` or `discard`. */
export type CheckedBackup = {
  preview: RestoreSummary;
  /** All of it or none of it. */
  add(onProgress?: Watch['onProgress']): Promise<RestoreSummary>;
  discard(): Promise<void>;
};

/** The hashes of the archived files that documents use. Refuses a document whose file has another type. */
function filesInUse(
  documents: readonly WalletDocument[],
  archived: readonly ArchivedFile[],
): Set<string> {
  const types = new Map(archived.map(file => [file.fileHash, file.mimeType]));
  const users = documents.filter(({ fileHash }) => types.has(fileHash));
  if (users.some(user => user.mimeType !== types.get(user.fileHash))) {
    throw new WalletError('archiveDamaged');
  }
  return new Set(users.map(user => user.fileHash));
}

/** Changes nothing in the wallet, and leaves nothing behind when it rejects. */
export async function checkBackup(
  context: ServiceContext,
  documentFiles: DocumentFiles,
  archive: PickedArchive,
  watch: Watch,
): Promise<CheckedBackup> {
  const { database, device, report } = context;
  const storedNow = async () => new Set(await device.files.list('documents'));
  let discardStaged: (() => Promise<void>) | undefined;

  async function discard(): Promise<void> {
    await discardStaged?.();
    await archive.dispose().catch(report);
  }

  try {
    if (archive.size === 0) {
      throw new WalletError('archiveEmpty');
    }
    // On a phone, even reading a header writes a small file.
    await requireSpace(device.files, 0);
    const { outline, filesStart } = await readOutline(archive, watch);
    const staging = createUnpacking(context, archive);
    discardStaged = staging.discard;

    const storedBefore = await storedNow();
    const storedHashes = new Set([...storedBefore].map(hashInName));
    const [archived, manifest] = await sideBySide(
      watch,
      shared =>
        staging.unpack(
          outline.files.map(({ sha256, size }) => ({
            size,
            isStored: storedHashes.has(sha256),
          })),
          storedBefore,
          onFound =>
            locateFiles(archive, outline.files, filesStart, shared, onFound),
          shared,
        ),
      shared => validateRecords(outline, () => pause(shared)),
    );
    const wanted = filesInUse(manifest.records.documents, archived);

    const arriving = () =>
      [...staging.arrivals.values()].filter(file => wanted.has(file.fileHash));
    const survey = (stored: ReadonlySet<string>): FileSurvey => ({
      wanted,
      lacking: new Set(arriving().map(file => file.fileHash)),
      isStored: document => stored.has(storedName(document)),
    });

    const add: CheckedBackup['add'] = async onProgress => {
      // The wallet may have changed since the preview, so files are looked for and the plan is made again.
      const stored = await storedNow();
      const gone = archived.filter(
        file =>
          wanted.has(file.fileHash) &&
          !staging.arrivals.has(file.fileHash) &&
          !stored.has(storedName(file)),
      );
      await staging.unpack(
        gone.map(({ size }) => ({ size, isStored: false })),
        stored,
        async onFound => {
          for (const file of gone) {
            await onFound(file);
          }
        },
        {},
      );
      const arrivals = arriving();
      return documentFiles.commit(
        arrivals,
        async tx => {
          const wallet = await readContents(tx);
          const plan = planRestore(manifest, wallet, survey(stored));
          await tx.drones.put(plan.additions.drones);
          await tx.documents.put(plan.additions.documents);
          await tx.operatorIds.put(plan.additions.operatorIds);
          await tx.templates.put(plan.additions.templates);
          await tx.items.put(plan.additions.items);
          await tx.runs.put(plan.additions.runs);
          return plan.summary;
        },
        placed => onProgress?.(placed / arrivals.length),
      );
    };

    const wallet = await database.read(readContents);
    stopIfCancelled(watch);
    return {
      preview: planRestore(manifest, wallet, survey(storedBefore)).summary,
      add: onProgress => add(onProgress).finally(discard),
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
