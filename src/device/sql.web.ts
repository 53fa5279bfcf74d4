import type { DatabaseFile } from '../types/device';
import { connect } from './web/remote';
import type { SqlWorker } from './web/sql.worker';
import { claimWallet } from './web/tabLock';

// Started at once, so that SQLite compiles while the first screen is drawn. It touches nothing until opened.
const ask = connect<SqlWorker>(
  new Worker(new URL('./web/sql.worker.ts', import.meta.url), {
    type: 'module',
  }),
);

export async function openDatabase(): Promise<DatabaseFile> {
  await claimWallet();
  await ask(worker => worker.open());
  const execute: DatabaseFile['execute'] = (sql, params = []) =>
    ask(worker => worker.execute(sql, params));
  return {
    execute,
    close: () => ask(worker => worker.close()),
    setAside: id => ask(worker => worker.setAside(id)),

    // Far over its quota, a browser gives back none of the room that a reserve file would free.
    // It still overwrites in place, so the reserve is a journal in memory.
    fillReserve: async () => undefined,
    async withReserve(transaction) {
      await execute('PRAGMA journal_mode = MEMORY');
      try {
        return await transaction();
      } finally {
        await execute('PRAGMA journal_mode = DELETE');
      }
    },
  };
}
