import { manifestSchema } from '../../rules/backup/manifestSchema';
import type { PickedArchive } from '../../types/device';
import { createSerialQueue } from '../../utils/serialQueue';
import type { ServiceContext } from '../context';
import type { Vault } from '../vault';
import { backUp, type BackupReport, type BackupWatch } from './backUp';
import { loadPako } from './loadPako';
import { checkBackup, type CheckedBackup } from './restore';
import { unlessCancelled, type Watch } from './watch';

export type { BackupReport, CheckedBackup };

/** Each call gives null when the user cancels. */
export function createBackup(context: ServiceContext, vault: Vault) {
  // A cancelled backup may still be cleaning up the file name that the next one needs.
  const inTurn = createSerialQueue();
  return {
    /** Does the one-time work while the user reads the screen. Never rejects. */
    async warmUp(): Promise<void> {
      await loadPako().then(manifestSchema).catch(context.report);
    },

    create: (watch: BackupWatch = {}): Promise<BackupReport | null> =>
      inTurn(() => unlessCancelled(backUp(context, watch))),

    pick: (): Promise<PickedArchive | null> =>
      context.device.pickers.pickArchive(),

    check: (
      archive: PickedArchive,
      watch: Watch = {},
    ): Promise<CheckedBackup | null> =>
      unlessCancelled(checkBackup(context, vault, archive, watch)),
  };
}
