import { readContents } from '../../database';
import {
  planRestore,
  type FileSurvey,
  type RestoreSummary,
} from '../../rules/backup/restorePlan';
import { storedName } from '../../rules/fileNames';
import type { PickedArchive } from '../../types/device';
import { WalletError } from '../../types/errors';
import type { ServiceContext } from '../context';
import type { Vault } from '../vault';
import { locateFiles, readManifest } from './readArchive';
import { requireSpace } from './space';
import { createUnpacking } from './unpacking';
import { stopIfCancelled, type Watch } from './watch';

/** A backup that passed every check, with its files staged. End it with one call of `add` or `discard`. */
export type CheckedBackup = {
  preview: RestoreSummary;
  /** All of it or none of it. */
  add(onProgress?: Watch['onProgress']): Promise<RestoreSummary>;
  discard(): Promise<void>;
};

/** Changes nothing in the wallet, and leaves nothing behind when it rejects. */
export async function checkBackup(
  context: ServiceContext,
  vault: Vault,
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
    const opening = await readManifest(archive, watch);
    const { manifest } = opening;
    const used = new Map(
      manifest.records.documents.map(row => [row.fileHash, row]),
    );
    const wanted = new Set(
      manifest.files.map(file => file.sha256).filter(hash => used.has(hash)),
    );
    const staging = createUnpacking(context, archive, wanted);
    discardStaged = staging.discard;

    const survey = (stored: ReadonlySet<string>): FileSurvey => ({
      wanted,
      lacking: new Set(staging.arrivals.keys()),
      isStored: document => stored.has(storedName(document)),
    });

    const storedBefore = await storedNow();
    const archived = await staging.unpack(
      manifest.files.map(({ sha256, size }) => {
        const user = used.get(sha256);
        return { size, isStored: !!user && storedBefore.has(storedName(user)) };
      }),
      storedBefore,
      onFound => locateFiles(archive, opening, watch, onFound),
      watch,
    );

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
      const arrivals = [...staging.arrivals.values()];
      return vault.commit(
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
