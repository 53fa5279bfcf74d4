import { SCHEMA_VERSION } from '../../src/database/migrations';
import { freshPhone, inDays, quit } from '../support/handset';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { makeJpeg, sha256 } from '../support/sampleBytes';
import {
  leftovers,
  loseFileOf,
  walletOnDisk,
  withDatabase,
} from '../support/storage';
import { documentDetails, pdfFile, startWallet } from '../support/wallet';

const photo = { name: 'IMG_1.jpg', bytes: makeJpeg() };

/** A drone with its own insurance, and a second drone whose two records share one file. */
async function seed() {
  const wallet = await startWallet();
  const expiryDate = inDays(100);
  const quad = await wallet.addDrone({ name: 'Quad' });
  const wing = await wallet.addDrone({ name: 'Wing' });
  const insured = { type: 'insurance', expiryDate };
  const own = await wallet.addDocument({
    ...insured,
    title: 'Own',
    droneId: quad.id,
  });
  const fleet = await wallet.addDocument({
    ...insured,
    title: 'Fleet',
    droneId: quad.id,
  });
  await wallet.services.documents.link([fleet.id], wing.id);
  return { wallet, quad, own, fleet };
}

const replace = async (wallet, { id }, file) =>
  wallet.services.documents.replaceFile(id, await wallet.stage(file));

const OPERATIONS = {
  'import of a file': {
    run: ({ wallet }) => wallet.addDocument({ title: 'New' }),
  },
  'import of a photo': {
    run: ({ wallet }) => wallet.addDocument({ file: photo, source: 'photo' }),
  },
  'import of bytes that are stored already': {
    run: ({ wallet }) => wallet.addDocument({ file: pdfFile('Own') }),
  },
  replace: {
    run: ({ wallet, own }) => replace(wallet, own, photo),
  },
  'replace with the same bytes': {
    run: ({ wallet, own }) =>
      replace(wallet, own, { ...pdfFile('Own'), name: 'again.pdf' }),
  },
  'replace of a shared file': {
    run: ({ wallet, fleet }) => replace(wallet, fleet, photo),
  },
  repair: {
    prepare: ({ own }) => loseFileOf(own),
    run: ({ wallet, own }) => replace(wallet, own, photo),
  },
  delete: {
    run: ({ wallet, own }) => wallet.services.documents.remove(own.id),
  },
  'delete of a record whose file is shared': {
    run: ({ wallet, fleet }) => wallet.services.documents.remove(fleet.id),
  },
  'drone delete': {
    run: ({ wallet, quad }) => wallet.services.drones.remove(quad.id),
  },
};

/** Records and files without the ids, which differ from run to run. */
function outline({ drones, documents, files }) {
  const nameOf = id => drones.find(drone => drone.id === id)?.name ?? id;
  return {
    drones: drones.map(drone => drone.name).sort(),
    documents: documents
      .map(({ title, droneId, fileName, fileHash }) =>
        [title, nameOf(droneId), fileName, fileHash].join(),
      )
      .sort(),
    files,
  };
}

const onDisk = () => outline(walletOnDisk());

/** Runs `work` with a fault at step `at`, and tells how it ended. */
function interrupted(fault, at, work) {
  const killed = fault === 'kill' ? [faults.killAt(at)] : [];
  if (fault === 'fail') {
    faults.failAt(at);
  }
  const ended = work().then(
    () => 'done',
    () => 'refused',
  );
  return Promise.race([ended, ...killed]).then(ending => ending ?? 'killed');
}

/** Calls `trial` with each step number that `work` reaches. A failure names its step. */
async function atEachStep(work, trial) {
  const first = faults.steps.length;
  await work();
  const steps = faults.steps.slice(first);
  const expected = onDisk();
  expect(steps.length).toBeGreaterThan(3);
  for (const [index, label] of steps.entries()) {
    try {
      await trial(index + 1, expected);
      expect(faults.struck).not.toBeNull();
    } catch (error) {
      error.message = `At step ${index + 1}, ${label}\n${error.message}`;
      throw error;
    }
  }
}

describe.each(PLATFORMS)('faults on %s', platform => {
  describe.each(['fail', 'kill'])('a %s at each step', fault => {
    test.each(Object.keys(OPERATIONS))(
      'of %s leaves all of it or none of it',
      async name => {
        const { prepare, run } = OPERATIONS[name];
        async function setUp() {
          freshPhone({ platform });
          const seeded = await seed();
          prepare?.(seeded);
          return seeded;
        }
        const undisturbed = await setUp();
        const before = onDisk();

        await atEachStep(
          () => run(undisturbed),
          async (at, after) => {
            expect(after).not.toEqual(before);
            const seeded = await setUp();
            const ending = await interrupted(fault, at, () => run(seeded));
            const shown = seeded.wallet.records();

            const restarted = await startWallet();
            expect(
              { done: [after], refused: [before], killed: [before, after] }[
                ending
              ],
            ).toContainEqual(onDisk());
            expect(leftovers()).toEqual([]);
            if (ending !== 'killed') {
              expect(shown).toEqual(restarted.records());
            }
          },
        );
      },
    );

    test('of the first start and its migration lets the next start finish it', async () => {
      freshPhone({ platform });
      await atEachStep(startWallet, async at => {
        freshPhone({ platform });
        await interrupted(fault, at, startWallet);
        quit();
        const [version, tables] = withDatabase(database => [
          database.pragma('user_version', { simple: true }),
          database.prepare('SELECT * FROM sqlite_schema').all().length,
        ]);
        expect(version === 0).toBe(tables === 0);

        const wallet = await startWallet();
        expect(wallet.statusOf(await wallet.addDocument())).toBe('no_expiry');
        expect(
          withDatabase(database => database.pragma('user_version')),
        ).toEqual([{ user_version: SCHEMA_VERSION }]);
      });
    });

    test('of the start that clears up after a kill loses nothing', async () => {
      async function killedWhileImporting() {
        freshPhone({ platform });
        const { wallet } = await seed();
        const before = onDisk();
        await interrupted('kill', /INTO DOCUMENTS/, () => wallet.addDocument());
        quit();
        expect(onDisk().files).toHaveLength(before.files.length + 1);
        return before;
      }
      await killedWhileImporting();
      await atEachStep(startWallet, async at => {
        const before = await killedWhileImporting();
        await interrupted(fault, at, startWallet);
        await startWallet();
        expect(onDisk()).toEqual(before);
      });
    });
  });

  test('after a failure at any step of Save, the same form saves', async () => {
    async function openForm() {
      freshPhone({ platform });
      const wallet = await startWallet();
      const staged = await wallet.stage(photo);
      return () => wallet.services.documents.add(documentDetails(), staged);
    }
    await atEachStep(await openForm(), async (at, after) => {
      const save = await openForm();
      if ((await interrupted('fail', at, save)) === 'refused') {
        await save();
      }
      expect(onDisk()).toEqual(after);
      expect(after.files).toEqual([sha256(photo.bytes)]);
    });
  });
});
