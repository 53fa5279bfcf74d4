import { DOCUMENT_TYPES, FILE_EXTENSIONS } from '../constants';
import type { SqlConnection } from '../types/device';
import { WalletError } from '../types/errors';
import { isDamage } from './sqlErrors';

const notDate = (column: string) => `date(${column}) IS NOT ${column}`;
const notTime = (column: string) =>
  `(julianday(${column}) IS NULL AND ${column} NOTNULL)`;
const notAmong = (column: string, values: readonly string[]) =>
  `${column} NOT IN ('${values.join("', '")}')`;

/** Values that SQLite accepts, but that would give a wrong status or break a screen. */
const UNREADABLE_ROWS = `
  SELECT 1 FROM DOCUMENTS
    WHERE ${notDate('expiryDate')} OR ${notDate('issueDate')}
    OR ${notAmong('type', DOCUMENT_TYPES)}
    OR ${notAmong('mimeType', Object.keys(FILE_EXTENSIONS))}
  UNION SELECT 1 FROM OPERATOR_IDS WHERE ${notDate('expiryDate')}
  UNION SELECT 1 FROM CHECKLIST_RUNS
    WHERE ${notTime('startedAt')} OR ${notTime('completedAt')}`;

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

  /** Reads every page, compares each index with its table, and looks for unreadable values. */
  async function checkIntegrity(): Promise<void> {
    const [row] = await execute('PRAGMA integrity_check(1)');
    if (
      row?.integrity_check !== 'ok' ||
      (await execute(UNREADABLE_ROWS)).length > 0
    ) {
      damaged();
    }
  }

  return { execute, checkIntegrity };
}
