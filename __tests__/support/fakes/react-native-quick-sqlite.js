import Database from 'better-sqlite3';
import fs from 'fs';
import path from 'path';
import { disk } from '../phone/disk';
import { step } from '../phone/faults';
import { onProcessEnd, phone } from '../phone/phone';

/** The library bundles SQLite 3.39.4. The engine here is newer, so what came later is refused. */
const NEWER_THAN_BUNDLED = new RegExp(
  [
    /\b(concat|concat_ws|string_agg|octet_length|timediff|unhex|unistr\w*|if)\(/,
    /\b(jsonb\w*|json_pretty|json_error_position)\s*\(/,
    /\b(group_concat|json_group_\w+)\s*\([^()]*\bORDER\s+BY\b/,
    /\bALTER\s+COLUMN\b|\b(ADD|DROP)\s+CONSTRAINT\b/,
    /\b\d+_\d/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'i',
);

/** The library keeps one connection for each name, and every call finds it by that name. */
let connections = new Map();

/** Also those that a second `open` has displaced, which keep their locks until the process ends. */
export const openConnections = new Set();

let commitWaitsFor;

/** Keeps transactions under way until `promise` resolves. */
export function holdCommit(promise) {
  commitWaitsFor = promise;
}

// Closing rolls an open transaction back, as the next start does after a kill.
onProcessEnd(() => {
  openConnections.forEach(database => database.close());
  openConnections.clear();
  connections = new Map();
  commitWaitsFor = undefined;
});

/** better-sqlite3 would bind whole numbers as reals. */
function bindable(value) {
  if (typeof value === 'boolean' || Number.isInteger(value)) {
    return BigInt(value);
  }
  return value ?? null;
}

function run(database, sql, params) {
  if (NEWER_THAN_BUNDLED.test(sql)) {
    throw new Error('not in SQLite 3.39');
  }
  const statement = database.prepare(sql);
  if (disk.free === 0 && !statement.readonly) {
    // SQLite may end the transaction by itself here, after which ROLLBACK fails.
    if (database.inTransaction) {
      database.exec('ROLLBACK');
    }
    throw new Error('database or disk is full');
  }
  const values = params.map(bindable);
  const rows = statement.reader ? statement.all(values) : [];
  const rowsAffected = statement.reader ? 0 : statement.run(values).changes;
  return { rowsAffected, rows: { _array: [...rows], length: rows.length } };
}

export function open({ name }) {
  const file = path.join(phone.folder('documents'), name);
  const database = new Database(file, { timeout: 0 });
  // better-sqlite3 turns them on; SQLite itself does not.
  database.pragma('foreign_keys = OFF');
  const ofThisProcess = connections.set(name, database);
  openConnections.add(database);

  function named() {
    if (!ofThisProcess.has(name)) {
      throw new Error(`${name} is not open`);
    }
    return ofThisProcess.get(name);
  }

  function close() {
    openConnections.delete(named().close());
    ofThisProcess.delete(name);
  }

  let used = false;
  function execute(sql, params = []) {
    try {
      if (!used) {
        // A kill ends the process and not the machine, so waiting for the disk would only cost time.
        // Not in `open`, which succeeds on a damaged file.
        database.pragma('synchronous = OFF');
        used = true;
      }
      return run(named(), sql, params);
    } catch ({ message }) {
      throw new Error(
        `[react-native-quick-sqlite] SQL execution error: ${message}`,
      );
    }
  }

  return {
    close,
    delete() {
      close();
      fs.rmSync(file);
    },
    execute,
    executeAsync: (sql, params) =>
      step(`sql ${sql}`, () =>
        sql === 'COMMIT' && commitWaitsFor
          ? commitWaitsFor.then(() => execute(sql))
          : execute(sql, params),
      ),
  };
}
