import { idleTimer } from '@sayem314/react-native-keep-awake';
import {
  backedUpState,
  backUp,
  check,
  emptyWallet,
  fillWallet,
  lastSaved,
  restore,
} from '../support/backups';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { leftovers } from '../support/storage';
import { pdfFile } from '../support/wallet';

let wallet;
let seeded;
let bytes;

async function start(platform) {
  wallet = await emptyWallet({ platform });
  seeded = await fillWallet(wallet);
  bytes = await backUp(wallet);
}

/** Runs `work`, and starts `intruder` once `steps` file or SQL steps have passed. False if `work` ended before. */
async function race(work, steps, intruder) {
  let intruding;
  let left = steps;
  const log = jest.spyOn(faults.steps, 'push').mockImplementation(() => {
    if (left-- === 0) {
      intruding = intruder();
    }
  });
  await work();
  log.mockRestore();
  await (intruding ?? intruder());
  return intruding !== undefined;
}

test('a delete at any step of a restore leaves no record without its file', async () => {
  let steps = 0;
  for (let raced = true; raced; steps++) {
    await start('android');
    const { documents } = wallet.services;
    // The restore brings the policy back, and means to reuse the file of the document being deleted.
    const other = await wallet.addDocument({
      file: pdfFile(seeded.policy.title),
    });
    await documents.remove(seeded.policy.id);
    raced = await race(
      () => restore(wallet, bytes),
      steps,
      () => documents.remove(other.id),
    );
    const { documents: rows, files } = backedUpState();
    expect(rows).toHaveLength(3);
    expect(files).toEqual(rows.map(row => row.fileHash).sort());
  }
  expect(steps).toBeGreaterThan(40);
}, 120_000);

test('a delete at any step of a backup neither fails it nor costs it a file', async () => {
  let steps = 0;
  for (let raced = true; raced; steps++) {
    await start('android');
    const { backup, documents } = wallet.services;
    raced = await race(
      async () => expect((await backup.create()).skipped).toEqual([]),
      steps,
      () => documents.remove(seeded.card.id),
    );
    expect((await restore(wallet, lastSaved())).withoutFile).toBe(0);
  }
  expect(steps).toBeGreaterThan(30);
}, 120_000);

test('on iOS a restore outlasts the copy that the picker made', async () => {
  await start('ios');
  const before = backedUpState();
  wallet = await emptyWallet({ platform: 'ios' });
  const onProgress = () => jest.advanceTimersByTime(90_000);
  await restore(wallet, bytes, { progress: { onProgress } });
  expect(backedUpState()).toEqual(before);
  expect(leftovers()).toEqual([]);
});

test.each(PLATFORMS)(
  'on %s the screen stays awake during the work, and only then',
  async platform => {
    await start(platform);
    async function expectAwakeDuring(work) {
      const seen = new Set();
      const result = await work(() => seen.add(idleTimer.held));
      expect([...seen, idleTimer.held]).toEqual([true, false]);
      return result;
    }
    const { backup, documents } = wallet.services;
    await expectAwakeDuring(onProgress => backup.create({ onProgress }));
    await documents.remove(seeded.card.id);
    const checked = await expectAwakeDuring(onProgress =>
      check(wallet, bytes, { progress: { onProgress } }),
    );
    await expectAwakeDuring(checked.add);
    await expect(check(wallet, bytes.subarray(0, 600))).rejects.toThrow();
    expect(idleTimer.held).toBe(false);
  },
);
