import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  launchApp,
  launchWith,
  pageTitle,
  perform,
  tap,
  texts,
  textsIn,
  type,
} from '../support/app';
import { addChecklist, runThrough } from '../support/checklists';
import { setTime, setZone, toForeground } from '../support/handset';
import { faults } from '../support/phone/faults';
import { rowsOf } from '../support/storage';

const ITEMS = ['Props', 'Battery', 'Compass'];
const NOON = '10 Mar 2027, 12:00';

const ticked = () =>
  ITEMS.filter(name => screen.queryByRole('checkbox', { name, checked: true }));

async function openChecklist(seed = () => {}) {
  await launchWith(async wallet =>
    seed(wallet, await addChecklist(wallet, 'Take-off', ITEMS)),
  );
  await tap('Checklists', 'Take-off');
}

describe('with drones', () => {
  beforeEach(() =>
    openChecklist(async wallet => {
      await wallet.addDrone({ name: 'Quad' });
      await wallet.addDrone({ name: 'Wing' });
    }),
  );

  test('a run is completed against the chosen drone, and listed', async () => {
    await tap('Start run', 'Wing', 'Props', 'Battery');
    expect(control('Complete run')).toBeDisabled();
    setTime('2027-03-10T11:04:00Z');
    await tap('Compass', 'Complete run');
    expect(texts()).toEqual(
      expect.arrayContaining(['Run completed', '10 Mar 2027, 12:04']),
    );
    await tap('Done');
    expect(textsIn('Wing')).toEqual([
      'Wing',
      'Completed',
      NOON,
      '3 items ticked',
    ]);
  });

  test('cancelling the choice of a drone starts no run', async () => {
    await tap('Start run', 'Cancel');
    expect(pageTitle()).toBe('Checklist');
    expect(rowsOf('CHECKLIST_RUNS')).toEqual([]);
  });

  test.each([
    [['Continue run'], ['Props'], 1],
    [['Start a new run', 'Wing'], [], 2],
    [['Discard and start again', 'Wing'], [], 1],
    [['Discard and start again', 'Cancel', 'Unfinished'], ['Props'], 1],
  ])('an unfinished run is offered first: %j', async (answers, ticks, runs) => {
    await tap('Start run', 'Quad', 'Props', 'Back', 'Start run');
    expect(texts()).toContain(`Quad · ${NOON} · 1 of 3 ticked`);
    await tap(...answers);
    expect([pageTitle(), ticked()]).toEqual(['Checklist run', ticks]);
    expect(rowsOf('CHECKLIST_RUNS')).toHaveLength(runs);
  });

  test('a run whose drone was deleted reads No drone', async () => {
    await tap('Start run', 'Quad', ...ITEMS, 'Complete run', 'Done', 'Back');
    await tap('Home', 'Quad', 'Delete drone', 'Delete');
    await tap('Checklists', 'Take-off');
    expect(textsIn('No drone')).toContain('Completed');
  });
});

describe('with no drones', () => {
  beforeEach(async () => {
    await openChecklist();
    await tap('Start run');
  });

  test('quick ticks and an untick survive a restart', async () => {
    const boxes = ITEMS.map(control);
    await perform(() => boxes.forEach(box => fireEvent.press(box)));
    await tap('Battery');
    await launchApp();
    await tap('Checklists', 'Take-off');
    expect(textsIn('No drone')).toEqual([
      'No drone',
      'Unfinished',
      NOON,
      '2 of 3 ticked',
    ]);
    await tap('Unfinished');
    expect(ticked()).toEqual(['Props', 'Compass']);
  });

  test('a tick that cannot be stored is explained and not shown, and the next one is kept', async () => {
    const boxes = ['Props', 'Battery'].map(control);
    faults.failAt(/COMMIT/);
    await perform(() => boxes.forEach(box => fireEvent.press(box)));
    expect(pageTitle()).toBe('Could not save');
    await tap('Close');
    expect(ticked()).toEqual(['Battery']);
    await tap('Props');
    expect(ticked()).toEqual(['Props', 'Battery']);
  });

  test('a completion that cannot be stored leaves the run unfinished', async () => {
    await tap(...ITEMS);
    faults.failAt(/COMMIT/);
    await tap('Complete run', 'Close');
    expect(texts(/^(Run c|C)ompleted|Unfinished/)).toEqual(['Unfinished']);
    expect(rowsOf('CHECKLIST_RUNS')).toMatchObject([{ completedAt: null }]);
  });

  test('an unfinished run stays so when the checklist loses or gains items', async () => {
    await tap('Props', 'Battery', 'Back', 'Edit', 'Remove item 3', 'Save');
    expect(textsIn('Unfinished')).toContain('2 of 2 ticked');
    await tap('Edit', 'Remove item 1', 'Add item');
    await type('Item 2', 'Wind');
    await tap('Save');
    expect(textsIn('Unfinished')).toContain('1 of 2 ticked');
    await tap('Unfinished');
    expect(control('Complete run')).toBeDisabled();
  });

  test('a completed run names its checklist, and reads the same after the items are edited', async () => {
    await tap(...ITEMS, 'Complete run');
    const before = texts();
    expect(before).toContain('Take-off');
    await tap('Done', 'Edit', 'Remove item 1', 'Remove item 1');
    await type('Item 1', 'Motors off');
    await tap('Save', 'Completed');
    expect(texts()).toEqual(before);
  });

  test('a reworded item loses its tick, and a moved one keeps it', async () => {
    await tap('Props', 'Battery', 'Back', 'Edit');
    await type('Item 1', 'Parachute armed');
    await tap('Move item 2 down', 'Save', 'Unfinished');
    expect(control('Parachute armed')).not.toBeChecked();
    expect(ticked()).toEqual(['Battery']);
  });

  test('a run is discarded only after the question', async () => {
    await tap('Props', 'Discard run', 'Cancel');
    expect(ticked()).toEqual(['Props']);
    await tap('Discard run', 'Discard');
    expect([pageTitle(), rowsOf('CHECKLIST_RUNS')]).toEqual(['Checklist', []]);
  });

  test('times follow the phone into another zone', async () => {
    setZone('Pacific/Auckland');
    await perform(toForeground);
    expect(texts(/Mar 2027/)).toEqual(Array(2).fill('11 Mar 2027, 00:00'));
  });
});

test('a second tap on Start run starts no second run', async () => {
  await openChecklist();
  const start = control('Start run');
  await tap(start, start);
  expect(rowsOf('CHECKLIST_RUNS')).toHaveLength(1);
});

test('an unfinished run older than the list is offered, and discarding a listed one brings back the 20th', async () => {
  await openChecklist(async (wallet, list) => {
    await wallet.services.checklists.startRun(list.id, null);
    for (let minute = 10; minute < 31; minute++) {
      setTime(`2027-03-10T11:${minute}:00Z`);
      await runThrough(wallet, list);
    }
    setTime('2027-03-10T11:40:00Z');
    await wallet.services.checklists.startRun(list.id, null);
  });
  await tap('Unfinished', 'Discard run', 'Discard');
  expect(texts(/^Completed$/)).toHaveLength(20);
  await tap('Start run');
  expect(texts()).toContain(`No drone · ${NOON} · 0 of 3 ticked`);
});

test('the last 20 runs of this checklist are listed, newest first, and all stay stored', async () => {
  await openChecklist(async (wallet, list) => {
    const other = await addChecklist(wallet, 'Landing', ['Motors off']);
    for (let minute = 10; minute < 33; minute++) {
      setTime(`2027-03-10T11:${minute}:00Z`);
      await runThrough(wallet, minute === 32 ? other : list);
    }
  });
  const listed = Array.from(
    { length: 20 },
    (_, index) => `10 Mar 2027, 12:${31 - index}`,
  );
  expect(texts(/Mar 2027/)).toEqual(listed);
  await tap(listed[3], listed[5]);
  expect(texts(/Mar 2027/)).toEqual([listed[5], listed[5], ...listed]);
  await tap('Back');
  expect(pageTitle()).toBe('Checklist');
  expect(rowsOf('CHECKLIST_RUNS')).toHaveLength(23);
});
