import fs from 'fs';
import BlobUtil from 'react-native-blob-util';
import {
  backedUpState,
  backUp,
  check,
  emptyWallet,
  extract,
  lastSaved,
  MANIFEST,
  repack,
  restore,
} from '../support/backups';
import { idle } from '../support/handset';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { leftovers, storedFileOf } from '../support/storage';

// More than are read ahead, hashed early or validated in one step.
const FILES = 90;

const stepsLike = pattern => faults.steps.filter(step => pattern.test(step));

async function fullWallet(platform) {
  const wallet = await emptyWallet({ platform });
  const documents = [];
  for (let count = 0; count < FILES; count++) {
    documents.push(await wallet.addDocument({ title: `Paper ${count}` }));
  }
  faults.steps = [];
  return { wallet, documents };
}

describe.each(PLATFORMS)('a backup of many files on %s', platform => {
  let wallet;
  let documents;

  // As on a phone, hashing outlasts the manifest, so most files are checked beside their copy.
  beforeEach(async () => {
    ({ wallet, documents } = await fullWallet(platform));
    const { hash } = BlobUtil.fs;
    jest.spyOn(BlobUtil.fs, 'hash').mockImplementation(async (...args) => {
      await idle();
      return hash(...args);
    });
  });

  afterEach(() => BlobUtil.fs.hash.mockRestore());

  test('checks each file once', async () => {
    await backUp(wallet);
    const hashed = stepsLike(/^hash /);
    expect(hashed).toHaveLength(FILES);
    expect(new Set(hashed).size).toBe(FILES);
    const firstCopy = faults.steps.findIndex(step => /^appendFile/.test(step));
    expect(faults.steps.indexOf(hashed[0])).toBeLessThan(firstCopy);
    expect(faults.steps.indexOf(hashed.at(-1))).toBeGreaterThan(firstCopy);
  });

  test.each([[[0]], [[FILES - 1]], [[0, 40, 70]]])(
    'leaves out the changed files %j',
    async positions => {
      const changed = positions.map(position => documents[position]);
      for (const document of changed) {
        fs.writeFileSync(
          storedFileOf(document),
          Buffer.alloc(document.fileSize),
        );
      }
      expect(await wallet.services.backup.create()).toEqual({
        skipped: changed,
      });
      const bytes = lastSaved();
      const summary = await restore(await emptyWallet({ platform }), bytes);
      expect(summary.withoutFile).toBe(changed.length);
      expect(backedUpState().files).toHaveLength(FILES - changed.length);
    },
  );
});

describe.each(PLATFORMS)('a restore of many files on %s', platform => {
  let original;
  let bytes;
  let names;
  let wallet;

  beforeEach(async () => {
    bytes = await backUp((await fullWallet(platform)).wallet);
    original = backedUpState();
    names = extract(bytes).manifest.files.map(file => file.fileName);
    wallet = await emptyWallet({ platform });
  });

  test.each([
    ["in the manifest's order", () => names],
    ['in reverse', () => [...names].reverse()],
    ['after their folder', () => ['--no-recursion', 'files', ...names]],
  ])('takes the entries %s', async (_, order) => {
    await restore(wallet, repack(bytes, undefined, [MANIFEST, ...order()]));
    expect(backedUpState()).toEqual(original);
    expect(stepsLike(/^readFile /).length).toBeLessThan(1.5 * FILES);
    expect(leftovers()).toEqual([]);
  });

  test('has its next headers on the way before the first file is cut out', async () => {
    await restore(wallet, bytes);
    const slices = stepsLike(/^slice /);
    const firstFile = slices.findIndex(step => !step.endsWith('.range'));
    expect(firstFile).toBeGreaterThan(30);
  });

  test('is refused for a bad header with no read left under way', async () => {
    const damaged = Buffer.from(bytes);
    damaged[bytes.indexOf(names[1]) + 8] += 1;
    // One read a turn, so that most are still under way when the walk fails.
    const { readFile } = BlobUtil.fs;
    let turn = Promise.resolve();
    jest.spyOn(BlobUtil.fs, 'readFile').mockImplementation((...args) => {
      turn = turn.then(() => new Promise(setImmediate));
      return turn.then(() => readFile(...args));
    });
    const error = await check(wallet, damaged).catch(refusal => refusal);
    BlobUtil.fs.readFile.mockRestore();
    expect(error.code).toBe('archiveDamaged');
    expect(leftovers()).toEqual([]);
  });
});
