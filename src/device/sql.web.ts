import type { SqlConnection } from '../types/device';
import { connect } from './web/remote';
import type { SqlWorker } from './web/sql.worker';
import { claimWallet } from './web/tabLock';

// Started at once, so that SQLite compiles while the first screen is drawn. It touches nothing until opened.
const ask = connect<SqlWorker>(
  new Worker(new URL('./web/sql.worker.ts', import.meta.url), {
    type: 'module',
  }),
);

export async function openDatabase(): Promise<SqlConnection> {
  await claimWallet();
  await ask(worker => worker.open());
  return {
    execute: (sql, params = []) => ask(worker => worker.execute(sql, params)),
  };
}
