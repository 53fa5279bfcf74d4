import { manifestSchemas } from '../../rules/backup/manifestSchema';
import { typeOfContent } from '../../rules/fileType';
import type { PickedArchive } from '../../types/device';
import { createSerialQueue } from '../../utils/serialQueue';
import type { ServiceContext } from '../context';
import type { DocumentFiles } from '../documentFiles';
import { backUp, type BackupReport, type BackupWatch } from './backUp';
import { loadPako } from './loadPako';
import { checkBackup, type CheckedBackup } from './restore';
import { unlessCancelled, type Watch } from './watch';

export type { BackupReport, CheckedBackup };

/** Each call gives null when the user cancels. */
export function createBackup(
  context: ServiceContext,
  documentFiles: DocumentFiles,
) {
  // A cancelled backup may still be cleaning up the file name that the next one needs.
  const inTurn = createSerialQueue();
  return {
    /** Does the one-time work while the user reads the screen. Never rejects. */
    async warmUp(): Promise<void> {
      try {
        await loadPako();
        manifestSchemas();
        // The library builds its table of signatures at the first call.
        typeOfContent(new Uint8Array(1));
      } catch (error) {
        context.report(error);
      }
    },

    create: (watch: BackupWatch = {}): Promise<BackupReport | null> =>
      inTurn(() => unlessCancelled(backUp(context, watch))),

    pick: (): Promise<PickedArchive | null> =>
      context.device.pickers.pickArchive(),

    check: (
      archive: PickedArchive,
      watch: Watch = {},
    ): Promise<CheckedBackup | null> =>
      unlessCancelled(checkBackup(context, documentFiles, archive, watch)),
  };
}
