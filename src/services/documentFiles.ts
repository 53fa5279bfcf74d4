import type { Repositories } from '../database';
import type { NotedFile } from '../database/tables';
import { storedName, storedPath } from '../rules/fileNames';
import type { WalletPath } from '../types/device';
import type { FileFacts } from '../types/records';
import { forEachOverlapping } from '../utils/batches';
import { createSerialQueue } from '../utils/serialQueue';
import { createSignal } from '../utils/signal';
import type { ServiceContext } from './context';

type Content = Pick<FileFacts, 'fileHash' | 'mimeType'>;

/** Bytes in staging whose hash has been checked. */
export type IncomingFile = Content & { path: WalletPath };

/** Notes, in the same transaction, that a record stops using a file. */
type Release = (file: Content) => Promise<void>;

/** From this many arrivals on, one listing of the folder costs less than asking after each. */
const MANY_ARRIVALS = 32;

const noteOf = ({ fileHash, mimeType }: Content): NotedFile => ({
  id: storedName({ fileHash, mimeType }),
  fileHash,
  mimeType,
});

/**
 * Keeps stored files in step with the records. A file is in place before a row names it, and is
 * deleted only when an operation noted it beforehand and no row names it. So a kill at any step
 * loses nothing, and a lost database does not take the files with it.
 */
export function createDocumentFiles({
  device: { files },
  database,
  report,
}: ServiceContext) {
  const inTurn = createSerialQueue();
  const presenceChanged = createSignal<ReadonlySet<string>>();
  let present: ReadonlySet<string> = new Set();
  /** Files found to have the wrong size, which a folder listing cannot tell. They count as missing. */
  const damaged = new Set<string>();

  function publish(names: ReadonlySet<string>): void {
    present = names;
    presenceChanged.emit(names);
  }

  function mark(contents: readonly Content[], found: boolean): void {
    const differing = contents
      .map(storedName)
      .filter(name => present.has(name) !== found);
    if (differing.length > 0) {
      const names = new Set(present);
      differing.forEach(name => (found ? names.add(name) : names.delete(name)));
      publish(names);
    }
  }

  async function unusedAmong<C extends Content>(
    contents: readonly C[],
  ): Promise<C[]> {
    const users = await database.read(from =>
      from.documents.where(
        'fileHash',
        contents.map(file => file.fileHash),
      ),
    );
    const used = new Set(users.map(storedName));
    return contents.filter(file => !used.has(storedName(file)));
  }

  async function sweepNoted(): Promise<void> {
    const noted = await database.read(from => from.notedFiles.all());
    if (noted.length === 0) {
      return;
    }
    const unused = await unusedAmong(noted);
    for (const file of unused) {
      await files.remove(storedPath(file));
    }
    mark(unused, false);
    await database.write(tx =>
      tx.notedFiles.remove(noted.map(file => file.id)),
    );
  }

  /** Splits arrivals into those whose place is free and those whose place holds damaged bytes. */
  async function survey(arrivals: readonly IncomingFile[]) {
    const fresh: IncomingFile[] = [];
    const mending: IncomingFile[] = [];
    const listed =
      arrivals.length >= MANY_ARRIVALS &&
      new Set(await files.list('documents'));
    await forEachOverlapping(arrivals, async arrival => {
      const place = storedPath(arrival);
      const isFree = listed
        ? !listed.has(storedName(arrival))
        : (await files.size(place)) === null;
      if (isFree) {
        fresh.push(arrival);
      } else if ((await files.sha256(place)) !== arrival.fileHash) {
        mending.push(arrival);
      }
    });
    return { fresh, mending };
  }

  /** After a failure, puts files back in staging, so that the open form can be saved again. */
  async function withdraw(placed: readonly IncomingFile[]): Promise<void> {
    for (const arrival of placed) {
      await files.move(storedPath(arrival), arrival.path);
    }
    await sweepNoted();
  }

  async function commit<T>(
    arrivals: readonly IncomingFile[],
    work: (tx: Repositories, release: Release) => Promise<T>,
    onPlaced?: (count: number) => void,
  ): Promise<T> {
    const { fresh, mending } = await survey(arrivals);
    const placed: IncomingFile[] = [];
    let result: T;
    try {
      if (fresh.length > 0) {
        await database.write(tx => tx.notedFiles.put(fresh.map(noteOf)));
      }
      await forEachOverlapping(fresh, async arrival => {
        await files.move(arrival.path, storedPath(arrival));
        placed.push(arrival);
        onPlaced?.(placed.length);
      });
      for (const arrival of mending) {
        await files.move(arrival.path, storedPath(arrival));
      }
      result = await database.write(async tx => {
        await tx.notedFiles.remove(arrivals.map(storedName));
        return work(tx, file => tx.notedFiles.put([noteOf(file)]));
      });
    } catch (error) {
      await withdraw(placed).catch(report);
      throw error;
    }
    arrivals.forEach(arrival => damaged.delete(storedName(arrival)));
    mark(arrivals, true);
    // The change is stored. Whatever this leaves is still noted, and goes at the next start.
    await sweepNoted().catch(report);
    return result;
  }

  return {
    /** The names of the stored files, as last checked. */
    present: () => present,
    onPresenceChange: presenceChanged.subscribe,

    /** Moves the arrivals into place, runs `work` as one transaction, then deletes released files that no row names. */
    commit: <T>(
      arrivals: readonly IncomingFile[],
      work: (tx: Repositories, release: Release) => Promise<T>,
      onPlaced?: (count: number) => void,
    ): Promise<T> => inTurn(() => commit(arrivals, work, onPlaced)),

    /** Checks every stored file with one folder listing. */
    checkAll: (): Promise<void> =>
      inTurn(async () => {
        const listed = await files.list('documents');
        const names =
          damaged.size > 0 ? listed.filter(name => !damaged.has(name)) : listed;
        if (
          names.length !== present.size ||
          !names.every(name => present.has(name))
        ) {
          publish(new Set(names));
        }
      }),

    checkOne: (file: Content & Pick<FileFacts, 'fileSize'>): Promise<void> =>
      inTurn(async () => {
        const path = storedPath(file);
        const size = await files.size(path);
        // The hash has the last word: a record restored without its file may have the wrong size.
        const isDamaged =
          size !== null &&
          size !== file.fileSize &&
          (await files.sha256(path)) !== file.fileHash;
        if (isDamaged) {
          damaged.add(storedName(file));
        } else {
          damaged.delete(storedName(file));
        }
        mark([file], size !== null && !isDamaged);
      }),

    /** Removes what a killed run left. Only at start, before anything is staged. */
    async sweep(): Promise<void> {
      for (const area of ['staging', 'outbox'] as const) {
        for (const name of await files.list(area)) {
          await files.remove(`${area}/${name}`).catch(report);
        }
      }
      await inTurn(sweepNoted);
    },
  };
}

export type DocumentFiles = ReturnType<typeof createDocumentFiles>;
