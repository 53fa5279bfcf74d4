import fc from 'fast-check';
import { freshPhone, inDays } from '../support/handset';
import { PLATFORMS } from '../support/phone/phone';
import { sha256 } from '../support/sampleBytes';
import { leftovers, walletOnDisk } from '../support/storage';
import {
  documentDetails,
  droneProfile,
  pdfFile,
  startWallet,
} from '../support/wallet';

/** Few enough that records often share a file. */
const FILES = ['A', 'B', 'C', 'D'].map(text => pdfFile(text));
const STATUS_BY_EXPIRY = new Map([
  [null, 'no_expiry'],
  [inDays(-1), 'expired'],
  [inDays(0), 'expiring'],
  [inDays(31), 'valid'],
]);

const among = (rows, pick) => rows[pick % rows.length];

/** The model is two plain lists. Each step changes it by hand, and asks the same of the wallet. */
const STEPS = {
  async addDrone(model, { name }) {
    const { id } = await model.wallet.addDrone({ name });
    model.drones.push({ id, name });
  },
  async addDocument(model, { drone, file, name, expiryDate, insurance }) {
    const fields = {
      title: name,
      type: drone && insurance ? 'insurance' : 'other',
      droneId: drone?.id ?? null,
      expiryDate,
    };
    const { id } = await model.wallet.addDocument({ ...fields, file });
    model.documents.push({ ...fields, id, fileHash: sha256(file.bytes) });
  },
  async restart(model) {
    model.wallet = await startWallet();
  },
};

const DRONE_STEPS = {
  async renameDrone({ wallet }, { drone, name }) {
    await wallet.services.drones.update(drone.id, droneProfile({ name }));
    drone.name = name;
  },
  async deleteDrone(model, { drone }) {
    await model.wallet.services.drones.remove(drone.id);
    model.drones = model.drones.filter(other => other !== drone);
    for (const document of model.documents) {
      document.droneId =
        document.droneId === drone.id ? null : document.droneId;
    }
  },
};

const DOCUMENT_STEPS = {
  async edit({ wallet }, { document, name, expiryDate }) {
    const { id, type, droneId } = document;
    const fields = { type, droneId, title: name, expiryDate };
    await wallet.services.documents.update(id, documentDetails(fields));
    Object.assign(document, fields);
  },
  async unlink({ wallet }, { document }) {
    const unlinking = wallet.services.documents.assign([document.id], null);
    if (document.type === 'insurance') {
      await expect(unlinking).rejects.toThrow('insuranceNeedsDrone');
    } else {
      await unlinking;
      document.droneId = null;
    }
  },
  async replace({ wallet }, { document, file }) {
    const staged = await wallet.stage(file);
    await wallet.services.documents.replaceFile(document.id, staged);
    document.fileHash = sha256(file.bytes);
  },
  async deleteDocument(model, { document }) {
    await model.wallet.services.documents.remove(document.id);
    model.documents = model.documents.filter(other => other !== document);
  },
};

const PAIR_STEPS = {
  async linkOrMove({ wallet, documents }, { drone, document }) {
    const chosen = documents.slice(documents.indexOf(document)).slice(0, 2);
    const ids = chosen.map(({ id }) => id);
    await wallet.services.documents.assign(ids, drone.id);
    chosen.forEach(each => Object.assign(each, { droneId: drone.id }));
  },
  async copy({ wallet, documents }, { drone, document }) {
    const { id } = await wallet.services.documents.copyTo(
      document.id,
      drone.id,
    );
    documents.push({ ...document, id, droneId: drone.id });
  },
};

const possibleSteps = ({ drone, document }) =>
  Object.entries({
    ...STEPS,
    ...(drone && DRONE_STEPS),
    ...(document && DOCUMENT_STEPS),
    ...(drone && document && PAIR_STEPS),
  });

const byId = rows => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

function expectAgreement({ wallet, drones, documents }) {
  const expected = { drones: byId(drones), documents: byId(documents) };
  const hashes = new Set(documents.map(document => document.fileHash));
  const shown = wallet.records();

  expect(walletOnDisk()).toMatchObject({
    ...expected,
    files: [...hashes].sort(),
  });
  expect(leftovers()).toEqual([]);
  expect({
    drones: byId(shown.drones),
    documents: byId(shown.documents),
  }).toMatchObject(expected);
  expect(documents.map(wallet.statusOf)).toEqual(
    documents.map(document => STATUS_BY_EXPIRY.get(document.expiryDate)),
  );
  const expiries = shown.documents.map(({ expiryDate }) => expiryDate ?? 'z');
  expect(expiries).toEqual([...expiries].sort());
}

const choice = fc.record({
  step: fc.noBias(fc.nat(999)),
  drone: fc.nat(9),
  document: fc.nat(9),
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  file: fc.nat(FILES.length - 1),
  expiryDate: fc.constantFrom(...STATUS_BY_EXPIRY.keys()),
  insurance: fc.boolean(),
});

test.each(PLATFORMS)(
  'on %s, random steps lose no document, leave no dangling link and orphan no file',
  async platform => {
    const taken = new Set();
    const walk = fc.array(choice, { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(walk, async choices => {
        freshPhone({ platform });
        const model = {
          wallet: await startWallet(),
          drones: [],
          documents: [],
        };
        for (const picks of choices) {
          const input = {
            ...picks,
            drone: among(model.drones, picks.drone),
            document: among(model.documents, picks.document),
            file: FILES[picks.file],
          };
          const [name, step] = among(possibleSteps(input), picks.step);
          taken.add(name);
          await step(model, input);
          expectAgreement(model);
        }
      }),
      { seed: 20270310 + PLATFORMS.indexOf(platform), numRuns: 30 },
    );
    expect(taken.size).toBe(possibleSteps({ drone: 1, document: 1 }).length);
  },
);
