import fs from 'fs';
import path from 'path';
import { gunzipSync } from 'zlib';
import {
  backedUpState,
  emptyWallet,
  extract,
  restore,
} from '../support/backups';
import { databaseFile, withDatabase } from '../support/storage';
import { startWallet } from '../support/wallet';

// Both files were written by release 1.0.0, from the same wallet. Never write them again: add new ones beside them.
const fixture = name =>
  fs.readFileSync(path.join(__dirname, '../fixtures', name));
const ARCHIVE = fixture('format-1.tar');

function expectFixtureWallet(wallet) {
  const { operatorId, ...lists } = extract(ARCHIVE).manifest.records;
  const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
  for (const [name, rows] of Object.entries({
    ...lists,
    operatorIds: [operatorId],
  })) {
    expect(wallet.records()[name]).toHaveLength(rows.length);
    expect(byId(wallet.records()[name])).toMatchObject(byId(rows));
  }
  expect(wallet.records().drones.map(drone => drone.name)).toEqual([
    'Quad',
    'Überflug 保险 🚁',
  ]);
  expect(wallet.records().documents.map(wallet.statusOf)).toEqual([
    'expired',
    'valid',
    'no_expiry',
  ]);
}

test('the format 1 archive restores', async () => {
  const wallet = await emptyWallet();
  await restore(wallet, ARCHIVE);
  expectFixtureWallet(wallet);
});

test('the version 1 database opens, and its backup only puts the files back', async () => {
  fs.writeFileSync(databaseFile(), fixture('version-1.sqlite'));
  const wallet = await startWallet();
  const before = backedUpState();
  expect((await restore(wallet, ARCHIVE)).repaired).toBe(3);
  expect({ ...backedUpState(), files: [] }).toEqual(before);
  expectFixtureWallet(wallet);
});

test('the version 1 database migrates to the schema of a new install', async () => {
  const schema = () =>
    withDatabase(database => [
      ...database
        .prepare('SELECT sql FROM sqlite_master ORDER BY name')
        .pluck()
        .all(),
    ]);
  fs.writeFileSync(databaseFile(), fixture('version-1.sqlite'));
  await startWallet();
  const migrated = schema();
  await emptyWallet();
  expect(migrated).toEqual(schema());
});

test('a copy gets the id that release 1.0.0 gave it', async () => {
  const wallet = await emptyWallet();
  await restore(wallet, ARCHIVE);
  const [quad] = wallet.records().drones;
  await wallet.services.drones.update(quad.id, { name: 'Zed' });
  await restore(wallet, ARCHIVE);
  expect(wallet.records().drones[0].id).toMatchInlineSnapshot(
    `"d0301f35-a2c1-5078-b177-95760ab07312"`,
  );
});

test('the archive code runs without TextDecoder and Buffer, as on Hermes', async () => {
  const archive = {
    size: ARCHIVE.length,
    read: async (start, length) =>
      Uint8Array.from(ARCHIVE.subarray(start, start + length)),
  };
  const hidden = { Buffer, TextDecoder: global.TextDecoder };
  const chunks = [];
  let found;
  Object.assign(global, { Buffer: undefined, TextDecoder: undefined });
  try {
    // Loaded afresh, because the libraries look for these globals as they load.
    await jest.isolateModulesAsync(async () => {
      const reader = require('../../src/services/backup/readArchive');
      const { gzip } = require('../../src/services/backup/gzip');
      const {
        encodeManifest,
        validateRecords,
      } = require('../../src/rules/backup/manifest');
      const {
        encodeHeader,
        decodeHeader,
      } = require('../../src/rules/backup/tar');
      const { outline, filesStart } = await reader.readOutline(archive, {});
      const files = await reader.locateFiles(
        archive,
        outline.files,
        filesStart,
        {},
      );
      const manifest = await validateRecords(outline, async () => {});
      chunks.push(...(await gzip(encodeManifest(manifest), {})));
      found = { files, header: decodeHeader(encodeHeader('a', 1, 0)) };
    });
  } finally {
    Object.assign(global, hidden);
  }
  expect(found.files).toHaveLength(3);
  expect(found.header).toEqual({ name: 'a', size: 1, isFile: true });
  expect(JSON.parse(gunzipSync(Buffer.concat(chunks)))).toEqual(
    extract(ARCHIVE).manifest,
  );
});
