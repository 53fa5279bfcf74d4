import { saveDialog } from '@react-native-documents/picker';
import fs from 'fs';
import {
  backedUpState,
  backUp,
  emptyWallet,
  extract,
  fillWallet,
  lastSaved,
  restore,
  settingsOnDisk,
} from '../support/backups';
import { idle, quit } from '../support/handset';
import { faults } from '../support/phone/faults';
import { phone, PLATFORMS } from '../support/phone/phone';
import { leftovers, loseFileOf, rowsOf } from '../support/storage';
import { droneProfile, startWallet } from '../support/wallet';

/** Runs `work` once undisturbed, then from the same start with a fault at each of its steps. `verify` runs after a restart. */
async function atEachStep(fault, work, verify) {
  await idle();
  quit();
  const start = `${phone.root}/start`;
  fs.cpSync(phone.container, start, { recursive: true });
  async function rewind() {
    quit();
    saveDialog.saved = [];
    fs.rmSync(phone.container, { recursive: true });
    fs.cpSync(start, phone.container, { recursive: true });
    const wallet = await startWallet();
    await idle();
    return wallet;
  }

  const undisturbed = await rewind();
  const first = faults.steps.length;
  await work(undisturbed);
  const steps = faults.steps.slice(first);
  const done = backedUpState();
  expect(steps.length).toBeGreaterThan(20);

  for (const [index, label] of steps.entries()) {
    const wallet = await rewind();
    const killed = fault === 'kill' ? [faults.killAt(index + 1)] : [];
    if (fault === 'fail') {
      faults.failAt(index + 1);
    }
    const ended = work(wallet).then(
      () => 'done',
      () => 'refused',
    );
    const ending = (await Promise.race([ended, ...killed])) ?? 'killed';
    try {
      expect(faults.struck).not.toBeNull();
      const restarted = await startWallet();
      expect(leftovers()).toEqual([]);
      expect(rowsOf('NOTED_FILES')).toEqual([]);
      await verify(ending, done, restarted);
    } catch (error) {
      error.message = `At step ${index + 1}, ${label}\n${error.message}`;
      throw error;
    }
  }
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(['fail', 'kill'])('a %s at each step', fault => {
    let wallet;
    let seeded;
    let bytes;

    beforeEach(async () => {
      wallet = await emptyWallet({ platform });
      seeded = await fillWallet(wallet);
      bytes = await backUp(wallet);
    });

    const restoring = target => restore(target, bytes);

    async function expectAllOrNothing(alsoBefore = () => []) {
      const before = backedUpState();
      const settings = settingsOnDisk();
      await atEachStep(fault, restoring, async (ending, after, restarted) => {
        expect(after).not.toEqual(before);
        expect(
          {
            done: [after],
            refused: [before],
            killed: [before, ...alsoBefore(before), after],
          }[ending],
        ).toContainEqual(backedUpState());
        expect(settingsOnDisk()).toEqual(settings);
        await restoring(restarted);
        expect(backedUpState()).toEqual(after);
      });
    }

    test('of a restore into an empty wallet leaves all of it or none', async () => {
      await emptyWallet({ platform });
      await expectAllOrNothing();
    });

    test('of a restore that adds, copies and reuses leaves all of it or none', async () => {
      const { documents, drones, checklists } = wallet.services;
      await documents.remove(seeded.policy.id);
      await documents.remove(seeded.card.id);
      await checklists.remove(seeded.template.id);
      await drones.update(seeded.quad.id, droneProfile());
      await expectAllOrNothing();
    });

    // A stored file that a record names is never deleted.
    test('of a restore that puts a file back leaves at most that file', async () => {
      await wallet.services.documents.remove(seeded.policy.id);
      loseFileOf(seeded.card);
      await expectAllOrNothing(before => [
        { ...before, files: [...before.files, seeded.card.fileHash].sort() },
      ]);
    });

    test('of a backup saves a whole archive or none, and changes no record', async () => {
      wallet = await emptyWallet({ platform });
      await fillWallet(wallet);
      const before = backedUpState();
      let report;
      async function create({ services }) {
        report = null;
        report = await services.backup.create();
      }
      await atEachStep(fault, create, (ending, _, restarted) => {
        expect(backedUpState()).toEqual(before);
        const saved = saveDialog.saved.length;
        expect({ done: [1], refused: [0], killed: [0, 1] }[ending]).toContain(
          saved,
        );
        if (saved) {
          const { files } = extract(lastSaved()).manifest;
          expect(files.length + (report?.skipped.length ?? 0)).toBe(3);
        } else {
          expect(restarted.records().settings.lastBackupAt).toBeNull();
        }
      });
    });
  });
});
