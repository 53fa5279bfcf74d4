import fc from 'fast-check';
import { awaitsStart, stillCounts } from '../../src/rules/renewal';
import {
  selectDocument,
  selectDocuments,
  selectDocumentsOf,
} from '../../src/store/selectors/documents';
import { freshPhone, inDays, setTime } from '../support/handset';
import { PLATFORMS } from '../support/phone/phone';
import { sha256 } from '../support/sampleBytes';
import { leftovers, walletOnDisk } from '../support/storage';
import {
  documentDetails,
  droneProfile,
  pdfFile,
  startWallet,
} from '../support/wallet';

// The model keeps documents as the user thinks of them, with days as numbers, and knows nothing of
// records. Each step changes it by hand, and asks the same of the wallet.

/** Few enough that documents often share a file, and now and then turn out to be the same one. */
const FILES = ['A', 'B'].map(text => pdfFile(text));
const TITLES = ['Policy', "O'Neil 保险 🚁"];
const LEAD = 30;

const among = (rows, pick) => rows[pick % rows.length];
const dateOf = day => (day === null ? null : inDays(day));
const sorted = values => [...values].sort();
const nameOf = ({ title, issue, expiry, file }) =>
  [title, dateOf(issue), dateOf(expiry), sha256(file.bytes)].join();
const shownName = ({ document: one }) =>
  [one.title, one.issueDate, one.expiryDate, one.fileHash].join();

const shown = ({ wallet }) => selectDocuments(wallet.store.getState());
const idOf = (model, document, pick = 0) =>
  among(
    shown(model).find(one => shownName(one) === nameOf(document)).records,
    pick,
  ).id;

const inputOf = ({ title, issue, expiry, drones }) =>
  documentDetails({
    title,
    issueDate: dateOf(issue),
    expiryDate: dateOf(expiry),
    droneIds: [...drones],
  });

/** Takes a document out of the model. Whatever renewed it renews `heirs`. */
function drop(model, gone, heirs) {
  model.documents = model.documents.filter(other => other !== gone);
  for (const document of model.documents) {
    if (document.renews.delete(gone)) {
      heirs.forEach(heir => document.renews.add(heir));
      document.renews.delete(document);
    }
  }
}

function merge(model, document) {
  const twin = model.documents.find(
    other => other !== document && nameOf(other) === nameOf(document),
  );
  if (twin) {
    twin.drones.forEach(id => document.drones.add(id));
    twin.renews.forEach(old => document.renews.add(old));
    document.renews.delete(document);
    drop(model, twin, [document]);
  }
}

/** False when the renewal is refused, because each record of the new one names another already. */
const accepted = work =>
  work.then(
    () => true,
    error => {
      expect(error.code).toBe('renewsAnother');
      return false;
    },
  );

async function add(model, fields, old) {
  const document = { ...fields, renews: new Set(old ? [old] : []) };
  const saving = model.wallet.addDocument({
    ...inputOf(document),
    file: document.file,
    renews: old && { id: idOf(model, old) },
  });
  if (await accepted(saving)) {
    model.documents.push(document);
    merge(model, document);
  } else {
    model.wallet = await startWallet();
  }
}

const STEPS = {
  async addDrone(model, { title: name }) {
    const { id } = await model.wallet.addDrone({ name });
    model.drones.push({ id, name });
  },
  addDocument: (model, { title, file, drones, days }) =>
    add(model, {
      title,
      file,
      drones,
      issue: null,
      expiry: days === null ? null : model.today + days,
    }),
  async letTimePass(model, { wait }) {
    model.today += wait;
    setTime(`${inDays(model.today)}T11:00:00Z`);
    model.wallet = await startWallet();
  },
};

const DRONE_STEPS = {
  async renameDrone({ wallet }, { drone, title: name }) {
    await wallet.services.drones.update(drone.id, droneProfile({ name }));
    drone.name = name;
  },
  async deleteDrone(model, { drone }) {
    const before = walletOnDisk().documents.length;
    await model.wallet.services.drones.remove(drone.id);
    expect(walletOnDisk().documents).toHaveLength(before);
    model.drones = model.drones.filter(other => other !== drone);
    model.documents.forEach(document => document.drones.delete(drone.id));
  },
};

const DOCUMENT_STEPS = {
  async edit(model, { document, id, title, days, drones }) {
    const expiry = days === null ? null : model.today + days;
    Object.assign(document, { title, expiry, issue: null, drones });
    await model.wallet.services.documents.update(id, inputOf(document));
    merge(model, document);
  },
  async setDrones({ wallet }, { document, id, drones }) {
    await wallet.services.documents.setDrones(id, [...drones]);
    document.drones = drones;
  },
  async replace(model, { document, id, file }) {
    const staged = await model.wallet.stage(file);
    await model.wallet.services.documents.replaceFile(id, staged);
    document.file = file;
    merge(model, document);
  },
  async deleteDocument(model, { document, id }) {
    await model.wallet.services.documents.remove(id);
    drop(model, document, document.renews);
  },
};

const renewal = ({ title, expiry }, { file, gap }, drones) => ({
  title,
  file,
  drones: new Set(drones),
  issue: gap === null ? null : expiry + gap,
  expiry: expiry + 100,
});

const DATED_STEPS = {
  renew: (model, input) =>
    add(
      model,
      renewal(input.document, input, input.document.drones),
      input.document,
    ),
  renewForOtherDrones: (model, input) =>
    add(model, renewal(input.document, input, input.drones), input.document),
};

async function link({ wallet }, { drone, document, id }) {
  await wallet.services.documents.link([id], drone.id);
  document.drones.add(drone.id);
}

async function renewFromWallet(model, { document, id, later }) {
  const { renewWith } = model.wallet.services.documents;
  if (await accepted(renewWith(id, idOf(model, later)))) {
    later.renews.add(document);
  }
}

async function undoRenewal(model, { id, document, old }) {
  await model.wallet.services.documents.undoRenewal(idOf(model, old), id);
  document.renews.delete(old);
}

const possibleSteps = ({ drone, document, later, old }) =>
  Object.entries({
    ...STEPS,
    ...(drone && DRONE_STEPS),
    ...(document && DOCUMENT_STEPS),
    ...(document && document.expiry !== null && DATED_STEPS),
    ...(drone && document && { link }),
    ...(later && { renewFromWallet }),
    ...(old && { undoRenewal }),
  });

const expiresAfter = (next, old) =>
  next.expiry !== null && old.expiry !== null && next.expiry > old.expiry;

function statusIn({ today }, { expiry }) {
  if (expiry === null) {
    return 'no_expiry';
  }
  return expiry < today
    ? 'expired'
    : expiry <= today + LEAD
    ? 'expiring'
    : 'valid';
}

function expectSameDocuments(model) {
  const state = model.wallet.store.getState();
  expect(sorted(shown(model).map(shownName))).toEqual(
    sorted(model.documents.map(nameOf)),
  );
  for (const document of model.documents) {
    const found = selectDocument(state, idOf(model, document));
    const linked = found.records.flatMap(record => record.droneId ?? []);
    expect(sorted(linked)).toEqual(sorted(document.drones));
    expect(found.status).toBe(statusIn(model, document));

    // A record names one old document, so of several some may go. None ever comes by guess.
    const renewed = found.renews.map(shownName);
    const kept = [...document.renews].filter(old =>
      renewed.includes(nameOf(old)),
    );
    expect(kept).toHaveLength(renewed.length);
    if (document.renews.size === 1) {
      expect(kept).toHaveLength(1);
    }
    document.renews = new Set(kept);
  }
}

function expectSameOnDisk({ wallet, drones, documents }) {
  const byId = rows => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
  const disk = walletOnDisk();
  expect(disk).toMatchObject({
    drones: byId(drones),
    files: sorted(new Set(documents.map(({ file }) => sha256(file.bytes)))),
  });
  expect(byId(wallet.records().documents)).toEqual(disk.documents);
  expect(leftovers()).toEqual([]);
  const expiries = wallet.records().documents.map(one => one.expiryDate ?? 'z');
  expect(expiries).toEqual(sorted(expiries));
}

/** Gives how many drones read Valid thanks to a renewal. */
function expectTrueBadges(model) {
  const { today, documents, drones, wallet } = model;
  const hasStarted = ({ issue }) => issue === null || issue <= today;
  return drones.filter(({ id }) => {
    const own = documents.filter(document => document.drones.has(id));
    const counted = own.filter(
      old =>
        !own.some(
          next =>
            next.renews.has(old) &&
            expiresAfter(next, old) &&
            (hasStarted(next) || next.issue <= old.expiry + 1),
        ),
    );
    const listed = selectDocumentsOf(wallet.store.getState(), id).filter(one =>
      stillCounts(one, id),
    );
    expect(sorted(listed.map(shownName))).toEqual(sorted(counted.map(nameOf)));

    const isGreen =
      listed.length > 0 &&
      listed.every(one => one.status === 'valid' && !awaitsStart(one, id));
    if (isGreen) {
      expect(counted.map(one => statusIn(model, one))).toEqual(
        counted.map(() => 'valid'),
      );
      expect(own.some(one => hasStarted(one) && one.expiry >= today)).toBe(
        true,
      );
    }
    return isGreen && counted.length < own.length;
  }).length;
}

const choice = fc.record({
  step: fc.noBias(fc.nat(999)),
  pick: fc.nat(9),
  drone: fc.nat(9),
  droneMask: fc.noBias(fc.nat(15)),
  document: fc.nat(9),
  title: fc.constantFrom(...TITLES),
  file: fc.nat(FILES.length - 1),
  days: fc.constantFrom(-1, 0, 30, 31, null),
  gap: fc.constantFrom(1, 2, 0, 15, null),
  wait: fc.constantFrom(1, 0, 31, 100),
});

function inputFor(model, picks) {
  const document = among(model.documents, picks.document);
  const chosen = model.drones.filter(
    (_, at) => picks.droneMask.toString(2).padStart(4, '0')[at % 4] === '1',
  );
  return {
    ...picks,
    document,
    id: document && idOf(model, document, picks.pick),
    later:
      document && model.documents.find(next => expiresAfter(next, document)),
    old: document && among([...document.renews], picks.pick),
    drone: among(model.drones, picks.drone),
    drones: new Set(chosen.map(({ id }) => id)),
    file: FILES[picks.file],
  };
}

test.each(PLATFORMS)(
  'on %s, random steps lose no document, orphan no file, and make no drone Valid by a renewal that does not cover it',
  async platform => {
    const taken = new Set();
    let validByRenewal = 0;
    const walk = fc.array(choice, { minLength: 1, maxLength: 50, size: 'max' });
    await fc.assert(
      fc.asyncProperty(walk, async choices => {
        freshPhone({ platform });
        const model = {
          wallet: await startWallet(),
          today: 0,
          drones: [],
          documents: [],
        };
        await STEPS.addDrone(model, { title: 'First' });
        await STEPS.addDrone(model, { title: 'Second' });
        for (const picks of choices) {
          const input = inputFor(model, picks);
          const [name, step] = among(possibleSteps(input), picks.step);
          taken.add(name);
          await step(model, input);
          expectSameDocuments(model);
          expectSameOnDisk(model);
          validByRenewal += expectTrueBadges(model);
        }
      }),
      { seed: 20270310 + PLATFORMS.indexOf(platform), numRuns: 30 },
    );
    expect(taken.size).toBe(
      possibleSteps({ drone: 1, document: {}, later: 1, old: 1 }).length,
    );
    expect(validByRenewal).toBeGreaterThan(20);
  },
);
