import { faults } from '../support/phone/faults';
import { ODD_NAMES } from '../support/oddNames';
import { insertRow, rowsOf, walletOnDisk } from '../support/storage';
import { droneProfile, startWallet } from '../support/wallet';

const AT = '2027-03-10T11:00:00.000Z';

test.each(ODD_NAMES)(
  '%s comes back exactly from every text field',
  async text => {
    const wallet = await startWallet();
    const profile = droneProfile({
      name: text,
      manufacturer: text,
      model: text,
      serialNumber: text,
      registrationMark: text,
      notes: `${text}\n\t${text}`,
    });
    const details = { title: text, issuer: text, referenceNumber: text };
    await wallet.addDrone(profile);
    await wallet.addDocument(details);
    expect((await startWallet()).records()).toMatchObject({
      drones: [profile],
      documents: [details],
    });
  },
);

test('drones sort naturally as they are added, renamed and read back', async () => {
  const wallet = await startWallet();
  const namesIn = ({ records }) => records().drones.map(drone => drone.name);
  const first = await wallet.addDrone({ name: 'Alpha' });
  for (const name of ['Drone 10', 'drone 2', 'bravo', 'DRONE 1']) {
    await wallet.addDrone({ name });
  }
  await wallet.services.drones.update(
    first.id,
    droneProfile({ name: 'Drone 3' }),
  );
  const sorted = ['bravo', 'DRONE 1', 'drone 2', 'Drone 3', 'Drone 10'];
  expect(namesIn(wallet)).toEqual(sorted);
  expect(namesIn(await startWallet())).toEqual(sorted);
});

describe('a drone with insurance, a registration, a reminder and a checklist run', () => {
  let wallet;
  let quad;
  let wing;
  let insurance;
  let registration;

  beforeEach(async () => {
    wallet = await startWallet();
    quad = await wallet.addDrone({ name: 'Quad' });
    wing = await wallet.addDrone({ name: 'Wing' });
    const add = (type, droneId, title = type) =>
      wallet.addDocument({ type, title, droneId });
    insurance = await add('insurance', quad.id);
    registration = await add('registration', quad.id);
    await add('insurance', wing.id, 'Wing cover');
    insertRow('CHECKLIST_TEMPLATES', { id: 't', name: 'Pre', createdAt: AT });
    insertRow('CHECKLIST_RUNS', {
      id: 'run',
      templateId: 't',
      droneId: quad.id,
      startedAt: AT,
      checkedItemIds: '["item"]',
    });
    insertRow('REMINDERS', {
      id: 'reminder',
      documentId: insurance.id,
      expiryDate: '2027-12-01',
      leadDays: 30,
      fireAt: '2027-11-01T08:00:00.000Z',
      scheduledNotificationId: 'n',
      state: 'scheduled',
    });
    wallet = await startWallet();
  });

  test('deleting it unassigns its documents and runs, and changes nothing else', async () => {
    const before = walletOnDisk();
    const unassigned = row =>
      row.droneId === quad.id ? { ...row, droneId: null } : row;
    await wallet.services.drones.remove(quad.id);
    expect(walletOnDisk()).toEqual({
      ...before,
      drones: [wing],
      documents: before.documents.map(unassigned),
      runs: before.runs.map(unassigned),
    });
    expect(wallet.records()).toEqual((await startWallet()).records());
  });

  test.each([/INTO CHECKLIST_RUNS/, /DELETE FROM DRONES/, /COMMIT/])(
    'a delete that fails at %s changes nothing, and can be tried again',
    async step => {
      const before = walletOnDisk();
      const shown = wallet.records();
      faults.failAt(step);
      await expect(wallet.services.drones.remove(quad.id)).rejects.toThrow();
      expect(walletOnDisk()).toEqual(before);
      expect(wallet.records()).toBe(shown);

      await wallet.services.drones.remove(quad.id);
      expect(rowsOf('DRONES')).toEqual([wing]);
    },
  );

  test('once deleted, it cannot be edited or linked to', async () => {
    const { drones, documents } = wallet.services;
    await drones.remove(quad.id);
    const before = walletOnDisk();
    await expect(drones.update(quad.id, droneProfile())).rejects.toThrow();
    await expect(
      documents.setDrones(insurance.id, [quad.id]),
    ).rejects.toThrow();
    await expect(documents.link([insurance.id], quad.id)).rejects.toThrow();
    expect(walletOnDisk()).toEqual(before);
  });

  test('its insurance can be moved but not unlinked', async () => {
    const { setDrones } = wallet.services.documents;
    const before = walletOnDisk();
    await expect(setDrones(insurance.id, [])).rejects.toMatchObject({
      code: 'insuranceNeedsDrone',
    });
    expect(walletOnDisk()).toEqual(before);

    await setDrones(registration.id, []);
    await setDrones(insurance.id, [wing.id]);
    expect(rowsOf('DOCUMENTS')).toEqual(
      expect.arrayContaining([
        { ...registration, droneId: null },
        { ...insurance, droneId: wing.id },
      ]),
    );
  });
});
