import initSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../types/device';
import './holdOpeningHandles';

/** After a reload, the browser takes a moment to stop the last worker and free its file handles. */
const HANDLE_ATTEMPTS = 200;
const HANDLE_PAUSE_MS = 50;

const POOL_OPTIONS = {
  directory: '/database',
  // Without this, SQLite deletes the database when it fails to open the pool.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

const PATH = '/wallet.db';

const engine = initSqlite();
let database: Database | undefined;

async function openPool(sqlite: Sqlite3Static): Promise<SAHPoolUtil> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
    } catch (error) {
      const stillHeld =
        error instanceof DOMException &&
        error.name === 'NoModificationAllowedError';
      if (!stillHeld || attempt === HANDLE_ATTEMPTS) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, HANDLE_PAUSE_MS));
    }
  }
}

const sqlWorker = {
  async open(): Promise<void> {
    const pool = await openPool(await engine);
    // A first start that was cut short leaves too few slots for the journal.
    await pool.reserveMinimumCapacity(6);
    sqlWorker.close();
    database = new pool.OpfsSAHPoolDb(PATH);
  },

  close(): void {
    database?.close();
    database = undefined;
  },

  /** The pool cannot rename, so the files are copied out of it before they are dropped. */
  async setAside(id: string): Promise<void> {
    sqlWorker.close();
    const pool = await openPool(await engine);
    const root = await navigator.storage.getDirectory();
    for (const ending of ['-journal', '']) {
      if (pool.getFileNames().includes(PATH + ending)) {
        const copy = await root.getFileHandle(
          `wallet.db.damaged-${id}${ending}`,
          { create: true },
        );
        const stream = await copy.createWritable();
        await stream.write(
          new Uint8Array(await pool.exportFile(PATH + ending)),
        );
        await stream.close();
        pool.unlink(PATH + ending);
      }
    }
  },

  execute(sql: string, params: readonly SqlValue[]) {
    if (!database) {
      throw new Error('The database is not open');
    }
    // The schema has no blobs and no integers beyond 2^53.
    return database.selectObjects(
      sql,
      params.length > 0 ? params : undefined,
    ) as Record<string, SqlValue>[];
  },
};

export type SqlWorker = typeof sqlWorker;

expose(sqlWorker);
