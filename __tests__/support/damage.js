import { Buffer } from 'buffer';
import fs from 'fs';
import path from 'path';
import { databaseFile, storedFileOf, withDatabase } from './storage';

const PAGE_BYTES = 4096;

function overwrite(file, start, length) {
  const handle = fs.openSync(file, 'r+');
  fs.writeSync(handle, Buffer.alloc(length), 0, length, start);
  fs.closeSync(handle);
}

/** Changes bytes of a document's stored file, and keeps its size. */
export const damageFileOf = document =>
  overwrite(storedFileOf(document), 20, 40);

/** Zeroes the first page of a table or an index. */
export function zeroPageOf(name) {
  const { rootpage } = withDatabase(database =>
    database
      .prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?')
      .get(name),
  );
  overwrite(databaseFile(), (rootpage - 1) * PAGE_BYTES, PAGE_BYTES);
}

/** The bytes of each database file, journal and set-aside copy whose name matches. */
export function databaseFiles(pattern = /^wallet\.sqlite/) {
  const folder = path.dirname(databaseFile());
  return [...fs.readdirSync(folder)]
    .filter(name => pattern.test(name))
    .map(name => fs.readFileSync(path.join(folder, name)));
}

export const databasesSetAside = () => databaseFiles(/\.damaged-/);
