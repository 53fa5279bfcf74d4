import fs from 'fs';
import { launchWith, pageTitle, pickFile, tap, texts } from '../support/app';
import { inDays } from '../support/handset';
import { stayAway } from '../support/inspection';
import { faults } from '../support/phone/faults';
import { loseFileOf, storedFileOf } from '../support/storage';
import { pdfFile } from '../support/wallet';

const STATUS = /^(Valid|File missing)$/;

describe.each([
  ['the viewer', 'Documents', 'Repair document'],
  ["control mode's viewer", 'Control Mode', 'Document'],
])('%s', (_, from, repairTitle) => {
  let document;

  beforeEach(async () => {
    document = await launchWith(wallet =>
      wallet.addDocument({ title: 'Policy', expiryDate: inDays(100) }),
    );
    await tap(from);
  });

  test('shows no status while the file cannot be checked, and the true one on a retry', async () => {
    faults.failAt(new RegExp(document.fileHash));
    await tap('Policy');
    expect(texts(/^Could not check/)).toEqual(['Could not check the file']);
    expect(texts(STATUS)).toEqual([]);

    loseFileOf(document);
    await tap('Try again');
    expect(pageTitle()).toBe(repairTitle);
    expect(texts(STATUS)).toEqual(['File missing']);
  });
});

test('a stored file that was cut short reads File missing until it is picked again', async () => {
  const document = await launchWith(wallet =>
    wallet.addDocument({ title: 'Policy', expiryDate: inDays(100) }),
  );
  fs.truncateSync(storedFileOf(document), 10);
  await tap('Documents', 'Policy');
  await stayAway(5);
  expect([pageTitle(), texts(STATUS)]).toEqual([
    'Repair document',
    ['File missing'],
  ]);

  await pickFile(pdfFile('Policy'));
  await stayAway(5);
  expect([pageTitle(), texts(STATUS)]).toEqual(['Document', ['Valid']]);
  expect(fs.statSync(storedFileOf(document)).size).toBe(document.fileSize);
});
