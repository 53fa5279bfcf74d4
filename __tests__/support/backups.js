import { documentPicker, saveDialog } from '@react-native-documents/picker';
import { execFileSync } from 'child_process';
import fs from 'fs';
import path from 'path';
import { gunzipSync, gzipSync } from 'zlib';
import { selectDocument } from '../../src/store/selectors/documents';
import { freshPhone, inDays } from './handset';
import { phone } from './phone/phone';
import { makeJpeg } from './sampleBytes';
import { leftovers, rowsOf, storedHashes, withDatabase } from './storage';
import { startWallet } from './wallet';

export const MANIFEST = 'manifest.json.gz';

/** The records and files that a backup carries, read from the disk. */
export const backedUpState = () => ({
  drones: rowsOf('DRONES'),
  documents: rowsOf('DOCUMENTS'),
  operatorIds: rowsOf('OPERATOR_IDS'),
  templates: rowsOf('CHECKLIST_TEMPLATES'),
  items: rowsOf('CHECKLIST_ITEMS'),
  runs: rowsOf('CHECKLIST_RUNS'),
  files: storedHashes(),
});

export const settingsOnDisk = () =>
  withDatabase(database => ({
    ...database.prepare('SELECT * FROM SETTINGS').get(),
  }));

export const lastSaved = () => fs.readFileSync(saveDialog.saved.at(-1));

/** Gives the bytes of the saved archive. */
export async function backUp({ services }) {
  await services.backup.create();
  return lastSaved();
}

export async function check({ services }, bytes, { progress, ...facts } = {}) {
  documentPicker.choose({ name: 'backup.tar', bytes, ...facts });
  return services.backup.check(await services.backup.pick(), progress);
}

export const restore = async (wallet, bytes, facts) =>
  (await check(wallet, bytes, facts)).add();

/** Restores, and checks what every restore promises: it does as previewed, changes no row, and adds nothing twice. */
export async function restoreFaithfully(wallet, archive) {
  const { files, ...before } = backedUpState();
  const settings = settingsOnDisk();
  const checked = await check(wallet, archive);
  expect(backedUpState()).toEqual({ files, ...before });

  const summary = await checked.add();
  expect(summary).toEqual(checked.preview);
  const after = backedUpState();
  for (const [table, rows] of Object.entries(before)) {
    expect(after[table]).toEqual(expect.arrayContaining(rows));
  }
  expect(settingsOnDisk()).toEqual(settings);

  expect((await restore(wallet, archive)).changesWallet).toBe(false);
  expect(backedUpState()).toEqual(after);
  expect(leftovers()).toEqual([]);
  expect(wallet.reported).toEqual([]);
  return summary;
}

/** Changes a document's details, and keeps its drones. */
export const editDocument = ({ services, store }, { id }, details) =>
  services.documents.update(id, {
    droneIds: selectDocument(store.getState(), id).droneIds,
    ...details,
  });

/** An empty wallet on a new phone. */
export function emptyWallet(settings) {
  freshPhone(settings);
  return startWallet();
}

export const itemsOf = (wallet, { id }) =>
  wallet.records().items.filter(item => item.templateId === id);

export const addChecklist = ({ services }, name, texts) =>
  services.checklists.add({
    name,
    items: texts.map(text => ({ itemId: null, text })),
  });

export async function addRun(wallet, template, droneId = null) {
  const { checklists } = wallet.services;
  const run = await checklists.startRun(template.id, droneId);
  for (const { id } of itemsOf(wallet, template)) {
    await checklists.setTick(run.id, id, true);
  }
  await checklists.completeRun(run.id);
  return run;
}

/** Two drones, three documents with a file each, an operator ID and a checklist with one run. */
export async function fillWallet(wallet) {
  const quad = await wallet.addDrone({ name: 'Quad', weightGrams: 249 });
  const wing = await wallet.addDrone({ name: 'Überflug 保险 🚁' });
  const policy = await wallet.addDocument({
    title: "Police d'assurance é",
    type: 'insurance',
    droneId: quad.id,
    expiryDate: inDays(100),
  });
  const card = await wallet.addDocument({
    title: 'Card',
    type: 'registration',
    droneId: wing.id,
    file: { name: '../card.jpg', bytes: makeJpeg() },
  });
  const licence = await wallet.addDocument({
    title: '执照',
    type: 'pilot_licence',
    expiryDate: inDays(-1),
  });
  await wallet.services.operator.save({ idText: 'OP-12345', expiryDate: null });
  const template = await addChecklist(wallet, 'Pre-flight', ['Props', 'GPS']);
  const run = await addRun(wallet, template, quad.id);
  return { quad, wing, policy, card, licence, template, run };
}

/** Extracts with the system's `tar`. */
export function extract(bytes) {
  const folder = fs.mkdtempSync(`${phone.root}/extracted-`);
  execFileSync('tar', ['-xf', '-', '-C', folder], {
    input: bytes,
    stdio: 'pipe',
  });
  const manifest = JSON.parse(
    gunzipSync(fs.readFileSync(path.join(folder, MANIFEST))),
  );
  return { folder, manifest };
}

/** Rebuilds an archive with the system's `tar`, after `edit(manifest, folder)`. That may give the manifest's entry as bytes. */
export function repack(bytes, edit = () => {}, names = [MANIFEST, 'files']) {
  const { folder, manifest } = extract(bytes);
  const given = edit(manifest, folder);
  fs.writeFileSync(
    path.join(folder, MANIFEST),
    Buffer.isBuffer(given) ? given : gzipSync(JSON.stringify(manifest)),
  );
  return execFileSync('tar', ['--format=ustar', '-cf', '-', ...names], {
    cwd: folder,
    maxBuffer: Infinity,
  });
}
