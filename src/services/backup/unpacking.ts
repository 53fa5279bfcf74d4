import { storedName, storedPath } from '../../rules/fileNames';
import type { PickedArchive, WalletPath } from '../../types/device';
import { WalletError } from '../../types/errors';
import {
  forEachOverlapping,
  mostAtOnce,
  overlapping,
} from '../../utils/batches';
import type { ServiceContext } from '../context';
import type { IncomingFile } from '../documentFiles';
import type { ArchivedFile } from './readArchive';
import { requireSpace } from './space';
import { progressThrough, stopIfCancelled, type Watch } from './watch';

/** A file that is still to be unpacked, and whether the wallet has one in its place. */
type Expected = { size: number; isStored: boolean };

/** Cuts files out of an archive into staging and checks them. Keeps those that the wallet lacks. */
export function createUnpacking(
  { device: { files, newId }, report }: ServiceContext,
  archive: PickedArchive,
) {
  const prefix = `${newId()}-`;
  const arrivals = new Map<string, IncomingFile>();

  async function unpack(file: ArchivedFile, stored: ReadonlySet<string>) {
    const { fileHash, mimeType } = file;
    const path: WalletPath = `staging/${prefix}${fileHash}`;
    await archive.copyRange(file.start, file.size, path);
    if ((await files.sha256(path)) !== fileHash) {
      throw (await files.size(path)) === file.size
        ? new WalletError('archiveDamaged')
        : new Error('The file was not written in full');
    }
    const reusable =
      stored.has(storedName(file)) &&
      (await files.sha256(storedPath(file))) === fileHash;
    // Dropped at once, so that getting one document back needs no room for the whole backup.
    if (reusable) {
      await files.remove(path);
    } else {
      arrivals.set(fileHash, { path, fileHash, mimeType });
    }
  }

  return {
    /** By hash. */
    arrivals: arrivals as ReadonlyMap<string, IncomingFile>,

    /** Unpacks the `expected` files while `find` hands them on. `stored` holds the names of the wallet's files. */
    async unpack<T>(
      expected: readonly Expected[],
      stored: ReadonlySet<string>,
      find: (onFound: (file: ArchivedFile) => Promise<void>) => Promise<T>,
      watch: Watch,
    ): Promise<T> {
      const staying = expected.reduce(
        (sum, { size, isStored }) => (isStored ? sum : sum + size),
        0,
      );
      const passing = mostAtOnce(
        expected.filter(file => file.isStored).map(file => file.size),
      );
      await requireSpace(files, staying + passing);

      const advance = progressThrough(expected, watch);
      return overlapping(start =>
        find(file =>
          start(async () => {
            stopIfCancelled(watch);
            await unpack(file, stored);
            advance([file]);
          }, file.size),
        ),
      );
    },

    /** Never rejects. What it cannot remove goes at the next start. */
    async discard(): Promise<void> {
      await files
        .list('staging')
        .then(names =>
          forEachOverlapping(
            names.filter(name => name.startsWith(prefix)),
            name => files.remove(`staging/${name}`),
          ),
        )
        .catch(report);
    },
  };
}
