import { addChecklist, runThrough } from '../support/checklists';
import { setTime } from '../support/handset';
import { ODD_NAMES } from '../support/oddNames';
import { faults } from '../support/phone/faults';
import { rowsOf } from '../support/storage';
import { startWallet } from '../support/wallet';

const onDisk = () =>
  ['TEMPLATES', 'ITEMS', 'RUNS'].map(table => rowsOf(`CHECKLIST_${table}`));

const TEXTS = ['Props', 'Battery', 'Compass'];

let wallet, checklists, list, props, battery, compass;

beforeEach(async () => {
  wallet = await startWallet();
  ({ checklists } = wallet.services);
  list = await addChecklist(wallet, 'Take-off', TEXTS);
  [props, battery, compass] = list.itemIds;
});

const storedRun = async () => (await startWallet()).records().runs[0];

const keepOnly = (...itemIds) =>
  checklists.update(list.id, {
    name: 'Renamed',
    items: itemIds.map(itemId => ({
      itemId,
      text: TEXTS[list.itemIds.indexOf(itemId)] ?? 'New',
    })),
  });

test('odd texts come back exactly, in order', async () => {
  const { id } = await addChecklist(wallet, 'Odd', ODD_NAMES);
  const { items } = (await startWallet()).records();
  expect(
    items.filter(item => item.templateId === id).map(item => item.text),
  ).toEqual(ODD_NAMES);
});

test('an edit keeps the ids of items that stay, and leaves every run as it was', async () => {
  await runThrough(wallet, list);
  const open = await checklists.startRun(list.id, null);
  await checklists.setTick(open.id, battery, true);
  const runs = rowsOf('CHECKLIST_RUNS');

  await keepOnly(compass, null, props);

  const { items } = (await startWallet()).records();
  expect(items).toMatchObject([
    { id: compass, position: 0 },
    { position: 1 },
    { id: props, position: 2 },
  ]);
  expect(list.itemIds).not.toContain(items[1].id);
  expect(rowsOf('CHECKLIST_RUNS')).toEqual(runs);
});

test('rewording an item unticks it in unfinished runs only, which alone can be discarded', async () => {
  const completed = await runThrough(wallet, list);
  setTime('2027-03-10T11:05:00Z');
  const open = await checklists.startRun(list.id, null);
  await checklists.setTick(open.id, props, true);
  await checklists.update(list.id, {
    name: 'Take-off',
    items: [{ itemId: props, text: 'Parachute armed' }],
  });
  expect((await storedRun()).checkedItemIds).toEqual([]);

  wallet = await startWallet();
  await wallet.services.checklists.discardRun(open.id);
  await wallet.services.checklists.discardRun(completed);
  expect((await startWallet()).records().runs).toMatchObject([
    { id: completed, checkedItemIds: list.itemIds },
  ]);
});

test('50 ticks asked for at once are all stored', async () => {
  const long = await addChecklist(wallet, 'Long', Array(50).fill('Check'));
  const { id } = await checklists.startRun(long.id, null);
  await Promise.all(
    long.itemIds.map(itemId => checklists.setTick(id, itemId, true)),
  );
  expect(await storedRun()).toMatchObject({
    checkedItemIds: long.itemIds,
    completedAt: null,
  });
});

test('a run is not completed while an item is unticked, whatever else it has ticked', async () => {
  const { id } = await checklists.startRun(list.id, null);
  for (const itemId of [props, props, battery]) {
    await checklists.setTick(id, itemId, true);
  }
  await checklists.completeRun(id);
  await keepOnly(props, compass);
  await checklists.completeRun(id);
  expect(await storedRun()).toMatchObject({
    checkedItemIds: [props, battery],
    completedAt: null,
  });
});

test('a completed run holds the items that it had then, and is final', async () => {
  const { id } = await checklists.startRun(list.id, null);
  await checklists.setTick(id, props, true);
  await checklists.setTick(id, battery, true);
  await keepOnly(props);
  setTime('2027-03-10T11:05:00Z');
  await checklists.completeRun(id);
  setTime('2027-03-10T11:09:00Z');
  await checklists.setTick(id, props, false);
  await checklists.completeRun(id);
  expect(await storedRun()).toMatchObject({
    startedAt: '2027-03-10T11:00:00.000Z',
    completedAt: '2027-03-10T11:05:00.000Z',
    checkedItemIds: [props],
  });
});

test('deleting a checklist takes its items and runs, and no others', async () => {
  const other = await addChecklist(wallet, 'Landing', ['Motors off']);
  const kept = await runThrough(wallet, other);
  await runThrough(wallet, list);
  await checklists.remove(list.id);
  expect(onDisk()).toMatchObject([
    [{ id: other.id }],
    [{ id: other.itemIds[0] }],
    [{ id: kept }],
  ]);
});

test('what refers to a deleted record is refused', async () => {
  const gone = { code: 'recordGone' };
  const drone = await wallet.addDrone();
  const { id } = await checklists.startRun(list.id, drone.id);
  await wallet.services.drones.remove(drone.id);
  await expect(checklists.startRun(list.id, drone.id)).rejects.toMatchObject(
    gone,
  );
  await keepOnly(props);
  await expect(checklists.setTick(id, battery, true)).rejects.toMatchObject(
    gone,
  );
  await checklists.remove(list.id);
  await expect(checklists.startRun(list.id, null)).rejects.toMatchObject(gone);
  await expect(keepOnly(props)).rejects.toMatchObject(gone);
  expect(onDisk()).toEqual([[], [], []]);
});

test.each([
  ['an edit', /INSERT INTO CHECKLIST_ITEMS/, () => keepOnly(props)],
  [
    'a delete',
    /DELETE FROM CHECKLIST_TEMPLATES/,
    () => checklists.remove(list.id),
  ],
])('%s that fails at its last step changes nothing', async (_, step, work) => {
  await runThrough(wallet, list);
  const before = [onDisk(), wallet.records()];
  faults.failAt(step);
  await expect(work()).rejects.toThrow('I/O error');
  expect([onDisk(), wallet.records()]).toEqual(before);
});

test('a start loads the last 20 completed runs of each checklist, and the others stay stored', async () => {
  const other = await addChecklist(wallet, 'Landing', ['Motors off']);
  const oldest = await runThrough(wallet, other);
  const started = [];
  for (let minute = 10; minute < 35; minute += 1) {
    setTime(`2027-03-10T12:${minute}:00Z`);
    started.unshift(await runThrough(wallet, list));
  }
  const { runs } = (await startWallet()).records();
  expect(runs.map(run => run.id)).toEqual([...started.slice(0, 20), oldest]);
  expect(rowsOf('CHECKLIST_RUNS')).toHaveLength(26);
});
