import { open, type QuickSQLiteConnection } from 'react-native-quick-sqlite';
import type { DiagnosticsQueue } from '../types/diagnostics';

const DAMAGED = /not a database|malformed/;

/** Opened for each use: errors are rare, and a launch without one should not pay for a second database. */
function withQueue<Result>(
  work: (database: QuickSQLiteConnection) => Result,
): Result {
  const database = open({ name: 'diagnostics.sqlite' });
  let damaged = false;
  try {
    // An unsynced write outlives the process, and does not make the interface wait for the disk.
    database.execute('PRAGMA synchronous = OFF');
    database.execute(
      'CREATE TABLE IF NOT EXISTS EVENTS (position INTEGER PRIMARY KEY, id TEXT NOT NULL, event TEXT NOT NULL)',
    );
    return work(database);
  } catch (error) {
    damaged = DAMAGED.test(String(error));
    throw error;
  } finally {
    // The queue holds none of the user's data, so a damaged one starts afresh.
    damaged ? database.delete() : database.close();
  }
}

export const diagnosticsQueue: DiagnosticsQueue = {
  add: (event, limit) =>
    withQueue(database => {
      database.execute('INSERT INTO EVENTS (id, event) VALUES (?, ?)', [
        event.id,
        JSON.stringify(event),
      ]);
      database.execute(
        'DELETE FROM EVENTS WHERE position NOT IN (SELECT position FROM EVENTS ORDER BY position DESC LIMIT ?)',
        [limit],
      );
    }),

  list: () =>
    withQueue(database => {
      const rows: { event: string }[] =
        database.execute('SELECT event FROM EVENTS ORDER BY position').rows
          ?._array ?? [];
      return rows.map(({ event }) => JSON.parse(event));
    }),

  remove: id =>
    withQueue(database => {
      database.execute('DELETE FROM EVENTS WHERE id = ?', [id]);
    }),
};
