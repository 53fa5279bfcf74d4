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

/** The part of the progress that reading the headers stands for. */
const HEADERS_SHARE = 0.1;

const between = (watch: Watch, from: number, to: number): Watch => ({
  ...watch,
  onProgress: fraction => watch.onProgress?.(from + fraction * (to - from)),
});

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
    const archived = await locateFiles(
      archive,
      opening,
      between(watch, 0, HEADERS_SHARE),
    );
    const used = new Set(manifest.records.documents.map(row => row.fileHash));
    const wanted = new Set(
      archived.map(file => file.fileHash).filter(hash => used.has(hash)),
    );
    const staging = createUnpacking(context, archive, wanted);
    discardStaged = staging.discard;

    const survey = (stored: ReadonlySet<string>): FileSurvey => ({
      wanted,
      lacking: new Set(staging.arrivals.keys()),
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
      await staging.unpack(gone, stored, {});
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

    const stored = await storedNow();
    await staging.unpack(archived, stored, between(watch, HEADERS_SHARE, 1));
    const wallet = await database.read(readContents);
    stopIfCancelled(watch);
    return {
      preview: planRestore(manifest, wallet, survey(stored)).summary,
      add: onProgress => add(onProgress).finally(discard),
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  }
}
