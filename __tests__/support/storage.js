import Database from 'better-sqlite3';
import fs from 'fs';
import path from 'path';
import { appFiles } from './phone/disk';
import { phone } from './phone/phone';
import { sha256 } from './sampleBytes';

// These look at the disk directly, so that they do not take the app's word for anything.

const inDocuments = (...names) =>
  path.join(phone.folder('documents'), ...names);

export const databaseFile = () => inDocuments('wallet.sqlite');

export function withDatabase(work) {
  const database = new Database(databaseFile());
  try {
    return work(database);
  } finally {
    database.close();
  }
}

export const rowsOf = table =>
  withDatabase(database =>
    [...database.prepare(`SELECT * FROM ${table} ORDER BY id`).all()].map(
      row => ({ ...row }),
    ),
  );

export function insertRow(table, row) {
  const columns = Object.keys(row);
  const slots = columns.map(column => `@${column}`);
  withDatabase(database =>
    database
      .prepare(`INSERT INTO ${table} (${columns}) VALUES (${slots})`)
      .run(row),
  );
}

const storedFiles = () =>
  [...fs.readdirSync(inDocuments('documents'))].map(name =>
    inDocuments('documents', name),
  );

/** The hashes of the bytes in storage, whatever the files are named. */
export const storedHashes = () =>
  storedFiles()
    .map(file => sha256(fs.readFileSync(file)))
    .sort();

export const storedFileOf = ({ fileHash }) =>
  storedFiles().find(file => path.basename(file).startsWith(fileHash));

/** Takes a document's file away behind the app's back. */
export const loseFileOf = document => fs.rmSync(storedFileOf(document));

/** Everything in the app's folders but the database and the stored files. */
export const leftovers = () =>
  appFiles().filter(
    file =>
      !/^\w+\/(documents\/[^/]+|(wallet|diagnostics)\.sqlite[^/]*)$/.test(file),
  );

/** What a failed operation must leave as it was. */
export const walletOnDisk = () => ({
  drones: rowsOf('DRONES'),
  documents: rowsOf('DOCUMENTS'),
  runs: rowsOf('CHECKLIST_RUNS'),
  reminders: rowsOf('REMINDERS'),
  files: storedHashes(),
});
