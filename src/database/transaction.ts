import type { SqlConnection } from '../types/device';

/** Explicit statements, because the phone library's batch calls report a failed COMMIT as success. */
export async function inTransaction<T>(
  sql: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  try {
    await sql.execute('BEGIN');
    const result = await work();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses to do so again.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
