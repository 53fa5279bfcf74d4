import type { SqlConnection } from '../types/device';
import { WalletError } from '../types/errors';
import { isDamage } from './sqlErrors';

/** Gives a connection that rejects with `databaseDamaged`, and calls `onDamage`, when SQLite meets damage. */
export function detectingDamage(
  connection: SqlConnection,
  onDamage: () => void,
) {
  function damaged(origin?: unknown): never {
    onDamage();
    throw new WalletError('databaseDamaged', origin);
  }

  const execute: SqlConnection['execute'] = (sql, params) =>
    connection.execute(sql, params).catch(error => {
      if (isDamage(error)) {
        damaged(error);
      }
      throw error;
    });

  /** Reads every page, and compares each index with its table. */
  async function checkIntegrity(): Promise<void> {
    const [row] = await execute('PRAGMA integrity_check(1)');
    if (row?.integrity_check !== 'ok') {
      damaged();
    }
  }

  return { execute, checkIntegrity };
}
