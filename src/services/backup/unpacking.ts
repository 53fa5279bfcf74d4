import { storedName, storedPath } from '../../rules/fileNames';
import type { PickedArchive, WalletPath } from '../../types/device';
import { WalletError } from '../../types/errors';
import { batchesOf, inBatches } from '../../utils/batches';
import type { ServiceContext } from '../context';
import type { Arrival } from '../vault';
import type { ArchivedFile } from './readArchive';
import { requireSpace } from './space';
import { progressThrough, stopIfCancelled, type Watch } from './watch';

const sizeOf = ({ size }: ArchivedFile): number => size;

const bytesIn = (files: readonly ArchivedFile[]): number =>
  files.reduce((sum, { size }) => sum + size, 0);

/** Cuts files out of an archive into staging and checks them. Keeps those in `wanted` that the wallet lacks. */
export function createUnpacking(
  { device: { files, newId }, report }: ServiceContext,
  archive: PickedArchive,
  wanted: ReadonlySet<string>,
) {
  const prefix = `${newId()}-`;
  const arrivals = new Map<string, Arrival>();

  async function unpack(file: ArchivedFile, stored: ReadonlySet<string>) {
    const { fileHash, mimeType } = file;
    const path: WalletPath = `staging/${prefix}${fileHash}`;
    await archive.copyRange(file.start, file.size, path);
    if ((await files.sha256(path)) !== fileHash) {
      throw new WalletError('archiveDamaged');
    }
    const reusable =
      stored.has(storedName(file)) &&
      (await files.sha256(storedPath(file))) === fileHash;
    // Dropped at once, so that getting one document back needs no room for the whole backup.
    if (reusable || !wanted.has(fileHash)) {
      await files.remove(path);
    } else {
      arrivals.set(fileHash, { path, fileHash, mimeType });
    }
  }

  return {
    /** By hash. */
    arrivals: arrivals as ReadonlyMap<string, Arrival>,

    /** `stored` holds the names of the wallet's files. */
    async unpack(
      archived: readonly ArchivedFile[],
      stored: ReadonlySet<string>,
      watch: Watch,
    ): Promise<void> {
      const isStored = (file: ArchivedFile) => stored.has(storedName(file));
      const passing = batchesOf(archived, sizeOf).reduce(
        (most, batch) => Math.max(most, bytesIn(batch.filter(isStored))),
        0,
      );
      const staying = bytesIn(archived.filter(file => !isStored(file)));
      await requireSpace(files, staying + passing);

      const advance = progressThrough(archived, watch);
      await inBatches(
        archived,
        async file => {
          stopIfCancelled(watch);
          await unpack(file, stored);
          advance([file]);
        },
        sizeOf,
      );
    },

    /** Never rejects. What it cannot remove goes at the next start. */
    async discard(): Promise<void> {
      await files
        .list('staging')
        .then(names =>
          inBatches(
            names.filter(name => name.startsWith(prefix)),
            name => files.remove(`staging/${name}`),
          ),
        )
        .catch(report);
    },
  };
}
