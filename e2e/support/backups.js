const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { gunzipSync, gzipSync } = require('node:zlib');
const { expect, test } = require('@playwright/test');
const { button } = require('./controls');
const { makePdf, sha256 } = require('./files');
const { download, FAR_AHEAD, goToTab, pickFile } = require('./flows');

const MANIFEST = 'manifest.json.gz';
const STAMP = '2026-05-04T10:00:00.000Z';
const STAMPS = { createdAt: STAMP, updatedAt: STAMP };

function newFolder() {
  const folder = test.info().outputPath(randomUUID());
  fs.mkdirSync(path.join(folder, 'files'), { recursive: true });
  return folder;
}

/** Packs a backup as docs/backup-format.md says, with the system's `tar`, and gives its path. */
function packBackup({ records, buffers }, overrides) {
  const folder = newFolder();
  const files = buffers.map((buffer, index) => {
    const fileName = `files/${index}`;
    fs.writeFileSync(path.join(folder, fileName), buffer);
    return { fileName, sha256: sha256(buffer), size: buffer.length };
  });
  const manifest = {
    formatVersion: 1,
    createdAt: STAMP,
    appSchemaVersion: 1,
    records,
    files,
    ...overrides,
  };
  fs.writeFileSync(
    path.join(folder, MANIFEST),
    gzipSync(JSON.stringify(manifest)),
  );
  execFileSync(
    'tar',
    ['--format=ustar', '-cf', 'backup.tar', MANIFEST, 'files'],
    { cwd: folder },
  );
  return path.join(folder, 'backup.tar');
}

/** A backup of one drone with `count` policies. */
function buildBackup({ count, padding = 0, formatVersion = 1 }) {
  const drone = { id: randomUUID(), name: 'Mavic', ...STAMPS };
  const buffers = Array.from(
    { length: count },
    (_, index) => makePdf({ text: `Paper ${index}`, padding }).buffer,
  );
  const documents = buffers.map((buffer, index) => ({
    id: randomUUID(),
    droneId: drone.id,
    type: 'insurance',
    title: `Paper ${index}`,
    expiryDate: FAR_AHEAD,
    fileName: 'scan.pdf',
    mimeType: 'application/pdf',
    fileSize: buffer.length,
    fileHash: sha256(buffer),
    ...STAMPS,
  }));
  const records = {
    drones: [drone],
    documents,
    operatorId: null,
    templates: [],
    items: [],
    runs: [],
  };
  return packBackup({ records, buffers }, { formatVersion });
}

/** Extracts with the system's `tar`. `hashes` are those of the extracted files, in the manifest's order. */
function extractBackup(bytes) {
  const folder = newFolder();
  execFileSync('tar', ['-xf', '-', '-C', folder], { input: bytes });
  const read = name => fs.readFileSync(path.join(folder, name));
  const manifest = JSON.parse(gunzipSync(read(MANIFEST)));
  return {
    manifest,
    hashes: manifest.files.map(file => sha256(read(file.fileName))),
  };
}

/** Ends on the Backup screen, and gives the download as `{ name, bytes }`. */
async function createBackup(page) {
  await goToTab(page, 'Settings');
  await button(page, 'Backup').click();
  const saved = await download(page, 'Create backup');
  await expect(button(page, 'Done')).toBeVisible();
  return saved;
}

/** Goes as far as picking `archive`, a path or bytes. */
async function chooseBackup(page, archive) {
  await goToTab(page, 'Settings');
  await button(page, 'Restore').click();
  await pickFile(
    page,
    typeof archive === 'string'
      ? archive
      : { name: 'backup.tar', mimeType: 'application/x-tar', buffer: archive },
    'Choose backup file',
  );
}

/** Ends on the summary. */
async function restoreBackup(page, archive) {
  await chooseBackup(page, archive);
  await button(page, 'Add to wallet').click({ timeout: 60_000 });
  await expect(button(page, 'Done')).toBeVisible({ timeout: 60_000 });
}

module.exports = {
  buildBackup,
  chooseBackup,
  createBackup,
  extractBackup,
  packBackup,
  restoreBackup,
};
