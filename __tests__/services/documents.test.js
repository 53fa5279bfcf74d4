import fs from 'fs';
import { freshPhone, inDays, setTime } from '../support/handset';
import { PLATFORMS } from '../support/phone/phone';
import { makePng, sha256 } from '../support/sampleBytes';
import {
  leftovers,
  loseFileOf,
  rowsOf,
  storedFileOf,
  storedHashes,
} from '../support/storage';
import { documentDetails, pdfFile, startWallet } from '../support/wallet';

const picture = { name: 'card.png', bytes: makePng() };

describe.each(PLATFORMS)('stored documents on %s', platform => {
  let wallet;
  let documents;
  let policy;

  const replace = async ({ id }, file) =>
    documents.replaceFile(id, await wallet.stage(file));

  beforeEach(async () => {
    freshPhone({ platform });
    wallet = await startWallet();
    documents = wallet.services.documents;
    policy = await wallet.addDocument({
      issuer: 'Allianz',
      referenceNumber: '000123',
      issueDate: inDays(-10),
      expiryDate: inDays(100),
    });
  });

  test('every field comes back after a restart, and the lead stays unset', async () => {
    expect(policy.reminderLeadDays).toBeNull();
    expect((await startWallet()).records().documents).toEqual([policy]);
  });

  test('an edit keeps the file and the time of creation', async () => {
    setTime('2027-03-11T08:00:00Z');
    const details = documentDetails({ title: 'Renamed', reminderLeadDays: 7 });
    await documents.update(policy.id, details);
    expect(rowsOf('DOCUMENTS')).toEqual([
      {
        ...policy,
        ...details,
        droneIds: undefined,
        updatedAt: '2027-03-11T08:00:00.000Z',
      },
    ]);
  });

  test('replacing keeps the record and deletes the old bytes', async () => {
    const replaced = await replace(policy, picture);
    expect(wallet.records().documents).toEqual([replaced]);
    expect(wallet.records().documents).toEqual([
      {
        ...policy,
        fileName: 'card.png',
        mimeType: 'image/png',
        fileSize: picture.bytes.length,
        fileHash: sha256(picture.bytes),
      },
    ]);
    expect(storedHashes()).toEqual([sha256(picture.bytes)]);
    expect(leftovers()).toEqual([]);
  });

  test.each([
    ['intact', () => {}],
    ['lost', loseFileOf],
    ['damaged', file => fs.writeFileSync(storedFileOf(file), 'damaged')],
  ])(
    'picking the same bytes for a file that is %s leaves them stored',
    async (_state, harm) => {
      harm(policy);
      expect(await replace(policy, pdfFile())).toEqual(policy);
      expect(storedHashes()).toEqual([policy.fileHash]);
      expect(wallet.statusOf(policy)).toBe('valid');
    },
  );

  test('a file that two records share goes with the last of them', async () => {
    const twin = await wallet.addDocument({ issuer: 'AXA' });
    await documents.remove(policy.id);
    expect(storedHashes()).toEqual([twin.fileHash]);
    await documents.remove(twin.id);
    expect(storedHashes()).toEqual([]);
  });

  test('repairing a shared file mends both records', async () => {
    const twin = await wallet.addDocument({ issuer: 'AXA' });
    loseFileOf(policy);
    await wallet.services.documentFiles.checkAll();
    expect(wallet.statusOf(twin)).toBe('file_missing');
    await replace(policy, pdfFile());
    expect(wallet.statusOf(twin)).toBe('no_expiry');
  });

  test.each(['delete', 'import'])(
    'a delete and an import of the same bytes at once keep the file, %s first',
    async first => {
      const staged = await wallet.stage(pdfFile());
      const calls = [
        () => documents.remove(policy.id),
        () => documents.add(documentDetails({ title: 'Again' }), staged),
      ];
      await Promise.all(
        (first === 'delete' ? calls : calls.reverse()).map(call => call()),
      );
      expect(rowsOf('DOCUMENTS')).toMatchObject([{ title: 'Again' }]);
      expect(storedHashes()).toEqual([policy.fileHash]);
    },
  );

  test('a deleted record cannot be edited, linked or replaced back to life', async () => {
    const staged = await wallet.stage(picture);
    const drone = await wallet.addDrone();
    await documents.remove(policy.id);
    for (const call of [
      () => documents.update(policy.id, documentDetails()),
      () => documents.link([policy.id], drone.id),
      () => documents.replaceFile(policy.id, staged),
    ]) {
      await expect(call()).rejects.toMatchObject({ code: 'recordGone' });
    }
    await wallet.services.intake.discard(staged);
    expect(rowsOf('DOCUMENTS')).toEqual([]);
    expect([...storedHashes(), ...leftovers()]).toEqual([]);
  });
});
