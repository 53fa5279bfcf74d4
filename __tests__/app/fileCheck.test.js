import fs from 'fs';
import { shareSheet } from 'react-native-share';
import {
  killApp,
  launchApp,
  launchWith,
  pageTitle,
  pickFile,
  tap,
  texts,
  textsIn,
  wait,
} from '../support/app';
import { damageFileOf } from '../support/damage';
import { freshPhone, inDays } from '../support/handset';
import { stayAway } from '../support/inspection';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { loseFileOf, storedFileOf, withDatabase } from '../support/storage';
import { pdfFile } from '../support/wallet';

const STATUS = /^(Valid|File missing)$/;

describe.each([
  ['the viewer', 'Documents', 'Repair document'],
  ["control mode's viewer", 'Control Mode', 'Policy'],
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

  test('draws the file before it is hashed', async () => {
    const hashes = () =>
      faults.steps.filter(step => /^hash .*\/documents\//.test(step));
    await tap('Policy');
    expect([texts(/^Page 1 of/).length, hashes().length]).toEqual([1, 0]);
    await wait(500);
    expect([texts(STATUS), hashes().length]).toEqual([['Valid'], 1]);
  });

  test('finds a file that was overwritten in part, which stays missing across restarts until it is repaired', async () => {
    damageFileOf(document);
    await tap('Policy');
    await wait(500);
    expect(texts(STATUS)).toEqual(['File missing']);

    await launchApp();
    await tap('Documents');
    expect(textsIn('Policy')).toContain('File missing');
    await tap('Policy');
    await pickFile(pdfFile('Policy'));
    await launchApp();
    await tap('Documents');
    expect(textsIn('Policy')).toContain('Valid');
  });
});

test.each([
  ['damaged', damageFileOf],
  ['gone', loseFileOf],
])(
  'a file that is %s is not shared, and the message says why',
  async (_, harm) => {
    const document = await launchWith(wallet =>
      wallet.addDocument({ title: 'Policy', expiryDate: inDays(100) }),
    );
    await tap('Documents', 'Policy');
    await wait(500);
    harm(document);
    await tap('Share file');
    expect(texts()).toContain('The file is missing or damaged');
    expect(shareSheet.received).toEqual([]);
    await tap('Close');
    expect([pageTitle(), texts(STATUS)]).toEqual([
      'Repair document',
      ['File missing'],
    ]);
  },
);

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
  expect([pageTitle(), texts(STATUS)]).toEqual(['Policy', ['Valid']]);
  expect(fs.statSync(storedFileOf(document)).size).toBe(document.fileSize);
});

test.each(PLATFORMS)(
  'on %s, a file that lost its bytes reads File missing after a start without being opened',
  async platform => {
    freshPhone({ platform });
    const emptied = await launchWith(async wallet => {
      await wallet.addDocument({ title: 'Licence', expiryDate: inDays(100) });
      return wallet.addDocument({ title: 'Policy', expiryDate: inDays(100) });
    });
    fs.truncateSync(storedFileOf(emptied), 0);
    await launchApp();
    await wait(1000);
    await tap('Documents');
    expect(textsIn('Policy')).toContain('File missing');
    expect(textsIn('Licence')).toContain('Valid');

    await tap('Home', 'Control Mode');
    expect(texts(STATUS).sort()).toEqual(['File missing', 'Valid']);
    expect(fs.existsSync(storedFileOf(emptied))).toBe(true);
  },
);

test('a sound file stays present when a record has the wrong size for it', async () => {
  await launchWith(async wallet => {
    const details = { expiryDate: inDays(100), file: pdfFile('Shared') };
    await wallet.addDocument({ ...details, title: 'Policy' });
    await wallet.addDocument({ ...details, title: 'Restored' });
  });
  killApp();
  withDatabase(database =>
    database.exec(`UPDATE DOCUMENTS SET fileSize = 7 WHERE title = 'Restored'`),
  );
  await launchApp();
  await wait(1000);
  await tap('Documents');
  expect(textsIn('Policy')).toContain('Valid');
  await tap('Restored');
  expect([pageTitle(), texts(STATUS)]).toEqual(['Restored', ['Valid']]);
});
