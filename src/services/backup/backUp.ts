import { readContents } from '../../database';
import { SCHEMA_VERSION } from '../../database/migrations';
import { draftBackup, type HeldFile } from '../../rules/backup/draft';
import { ARCHIVE_TYPE, archiveName } from '../../rules/backup/format';
import { entryBytes } from '../../rules/backup/tar';
import { dayIn } from '../../rules/calendar';
import { storedName, storedPath } from '../../rules/fileNames';
import type { WalletPath } from '../../types/device';
import { WalletError } from '../../types/errors';
import type { WalletDocument } from '../../types/records';
import { timestampOf, type ServiceContext } from '../context';
import { requireSpace } from './space';
import { stopIfCancelled, type Watch } from './watch';
import { writeArchive } from './writeArchive';

export type BackupReport = {
  /** Documents that are in the backup without their file, which is missing or damaged. */
  skipped: readonly WalletDocument[];
};

export type BackupWatch = Watch & {
  /** The archive is built, and from here on only the save dialog can cancel. */
  onSaving?(): void;
};

const filesHeld = (
  documents: readonly WalletDocument[],
  sizes: ReadonlyMap<string, number>,
): HeldFile[] =>
  documents.flatMap(document => {
    const size = sizes.get(storedName(document));
    return size ? [{ document, size }] : [];
  });

/** Builds the archive and offers it to the save dialog. Null when the user cancels the dialog. */
export async function backUp(
  { device, database, report }: ServiceContext,
  watch: BackupWatch,
): Promise<BackupReport | null> {
  const { files, clock, sharer } = device;
  const wallet = await database.read(readContents);
  const createdAt = timestampOf(device);
  const stamp = { createdAt, appSchemaVersion: SCHEMA_VERSION };
  // In staging, because the system may empty the cache while the dialog is open.
  const path: WalletPath = `staging/${archiveName(
    dayIn(clock.timeZone(), clock.now()),
  )}`;

  async function build(held: readonly HeldFile[]): Promise<BackupReport> {
    const draft = draftBackup(wallet, held, stamp);
    await files.remove(path);
    await requireSpace(
      files,
      draft.packed.reduce((sum, { size }) => sum + entryBytes(size), 0),
    );
    const unsound = await writeArchive(files, path, draft, watch);
    return unsound.size === 0
      ? { skipped: draft.skipped }
      : build(held.filter(file => !unsound.has(storedPath(file.document))));
  }

  try {
    const built = await build(
      filesHeld(wallet.documents, await files.sizes('documents')),
    );
    stopIfCancelled(watch);
    watch.onSaving?.();
    const saved = await sharer.save(path, ARCHIVE_TYPE).catch(error => {
      throw new WalletError('saveFailed', error);
    });
    if (!saved) {
      return null;
    }
    // The backup is saved, and the user must not be told otherwise.
    await database
      .write(tx => tx.settings.update({ lastBackupAt: createdAt }))
      .catch(report);
    return built;
  } finally {
    await files.remove(path).catch(report);
  }
}
