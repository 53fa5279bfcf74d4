import {
  backedUpState,
  backUp,
  check,
  emptyWallet,
  extract,
  MANIFEST,
  repack,
  restore,
} from '../support/backups';
import { idle } from '../support/handset';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { leftovers } from '../support/storage';

// More than are read ahead, hashed early or validated in one step.
const FILES = 90;

const stepsLike = pattern => faults.steps.filter(step => pattern.test(step));

describe.each(PLATFORMS)('a backup of many files on %s', platform => {
  let original;
  let bytes;
  let names;
  let hashed;
  let wallet;

  beforeEach(async () => {
    const full = await emptyWallet({ platform });
    for (let count = 0; count < FILES; count++) {
      await full.addDocument({ title: `Paper ${count}` });
    }
    original = backedUpState();
    faults.steps = [];
    bytes = await backUp(full);
    hashed = stepsLike(/^hash /);
    names = extract(bytes).manifest.files.map(file => file.fileName);
    wallet = await emptyWallet({ platform });
  });

  test('checks each file once', () => {
    expect(hashed).toHaveLength(FILES);
    expect(new Set(hashed).size).toBe(FILES);
  });

  test.each([
    ["in the manifest's order", () => names],
    ['in reverse', () => [...names].reverse()],
    ['after their folder', () => ['--no-recursion', 'files', ...names]],
  ])('restores with its entries %s', async (_, order) => {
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
    await expect(check(wallet, damaged)).rejects.toMatchObject({
      code: 'archiveDamaged',
    });
    const steps = faults.steps.length;
    expect(leftovers()).toEqual([]);
    await idle();
    expect(faults.steps).toHaveLength(steps);
  });
});
