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

/** Builds a backup as docs/backup-format.md says, with the system's `tar`, and gives its path. */
function buildBackup({ count, padding = 0, formatVersion = 1 }) {
  const folder = newFolder();
  const drone = { id: randomUUID(), name: 'Mavic', ...STAMPS };
  const files = [];
  const documents = Array.from({ length: count }, (_, index) => {
    const { buffer } = makePdf({ text: `Paper ${index}`, padding });
    const file = {
      fileName: `files/${index}.pdf`,
      sha256: sha256(buffer),
      size: buffer.length,
    };
    fs.writeFileSync(path.join(folder, file.fileName), buffer);
    files.push(file);
    return {
      id: randomUUID(),
      droneId: drone.id,
      type: 'insurance',
      title: `Paper ${index}`,
      expiryDate: FAR_AHEAD,
      fileName: 'scan.pdf',
      mimeType: 'application/pdf',
      fileSize: file.size,
      fileHash: file.sha256,
      ...STAMPS,
    };
  });
  const records = {
    drones: [drone],
    documents,
    operatorId: null,
    templates: [],
    items: [],
    runs: [],
  };
  const manifest = {
    formatVersion,
    createdAt: STAMP,
    appSchemaVersion: 1,
    records,
    files,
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
  restoreBackup,
};
