import { storedValues } from '@react-native-async-storage/async-storage';
import fs from 'fs';
import BlobUtil from 'react-native-blob-util';
import {
  killApp,
  launchApp,
  launchWith,
  tap,
  texts,
  wait,
} from '../support/app';
import { databaseFiles } from '../support/damage';
import { freshPhone } from '../support/handset';
import { disk } from '../support/phone/disk';
import { PLATFORMS } from '../support/phone/phone';
import {
  leftovers,
  rowsOf,
  storedHashes,
  withDatabase,
} from '../support/storage';
import { pdfFile, startWallet } from '../support/wallet';

const databaseMentions = text =>
  databaseFiles().some(bytes => bytes.includes(text));

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => freshPhone({ platform }));

  async function openMedical() {
    const kept = await launchWith(async wallet => {
      await wallet.addDocument({ title: 'Medical report' });
      return wallet.addDocument({ title: 'Policy' });
    });
    await wait(1000);
    await tap('Documents', 'Medical report');
    return kept;
  }

  test('a deleted document leaves no shared copy, and no title in the database', async () => {
    await openMedical();
    await tap('Share file');
    expect([leftovers().length, databaseMentions('Medical')]).toEqual([
      1,
      true,
    ]);
    await tap('Delete', 'Delete');
    expect([leftovers(), databaseMentions('Medical')]).toEqual([[], false]);
  });

  test('a replaced file leaves no shared copy, and no name in the database', async () => {
    const wallet = await startWallet();
    const { documents } = wallet.services;
    const old = await wallet.addDocument({
      file: { ...pdfFile('Old'), name: 'a-long-medical-report.pdf' },
    });
    await documents.share(old);
    await documents.replaceFile(old.id, await wallet.stage(pdfFile('New')));
    expect([leftovers(), databaseMentions('medical')]).toEqual([[], false]);
  });

  test('Delete works on a completely full device', async () => {
    const kept = await openMedical();
    const { unlink } = BlobUtil.fs;
    jest.spyOn(BlobUtil.fs, 'unlink').mockImplementation(async file => {
      const { size } = fs.statSync(file);
      await unlink(file);
      disk.free += size;
    });
    disk.free = 0;
    await tap('Delete', 'Delete');
    expect(texts(/^Could not/)).toEqual([]);
    expect(rowsOf('DOCUMENTS').map(({ id }) => id)).toEqual([kept.id]);
    expect(storedHashes()).toEqual([kept.fileHash]);
  });
});

test.each([
  ['by release 1', async () => storedValues.delete('flags/databaseCompacted')],
  [
    'before a deletion',
    async () => {
      const wallet = await startWallet();
      await wallet.services.documents.remove(wallet.records().documents[0].id);
    },
  ],
])(
  'text left in unused parts of the database %s goes after the next start',
  async (_, then) => {
    await launchWith(wallet => wallet.addDocument());
    await wait(1000);
    killApp();
    withDatabase(database =>
      database.exec(`PRAGMA secure_delete = OFF;
      CREATE TABLE OLD (title);
      WITH RECURSIVE n(i) AS (SELECT 1 UNION SELECT i + 1 FROM n WHERE i < 999)
        INSERT INTO OLD SELECT 'Medical report' FROM n;
      DROP TABLE OLD`),
    );
    await then();
    expect(databaseMentions('Medical')).toBe(true);
    await launchApp();
    await wait(1000);
    expect(databaseMentions('Medical')).toBe(false);
  },
);
