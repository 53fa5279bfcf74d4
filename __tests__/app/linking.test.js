import { screen, within } from '@testing-library/react-native';
import {
  alerts,
  control,
  field,
  fill,
  killApp,
  launchApp,
  launchWith,
  pageTitle,
  pickDate,
  pickFile,
  startImport,
  tap,
  texts,
  textsIn,
} from '../support/app';
import { inDays } from '../support/handset';
import { faults } from '../support/phone/faults';
import {
  rowsOf,
  storedHashes,
  walletOnDisk,
  withDatabase,
} from '../support/storage';
import { pdfFile } from '../support/wallet';

const TITLES = /^(Cover|Card|Licence|Manual)$/;

/** The name of the drone of each record with this title. */
function dronesOf(title) {
  const names = new Map(rowsOf('DRONES').map(({ id, name }) => [id, name]));
  return rowsOf('DOCUMENTS')
    .filter(record => record.title === title)
    .map(record => names.get(record.droneId) ?? null)
    .sort();
}

const ticked = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map(box => within(box).getByText(/./).props.children);

beforeEach(() =>
  launchWith(async wallet => {
    const quad = await wallet.addDrone({ name: 'Quad' });
    await wallet.addDrone({ name: 'Wing' });
    const add = (title, type, drone, days) =>
      wallet.addDocument({
        title,
        type,
        droneId: drone?.id ?? null,
        expiryDate: inDays(days),
      });
    await add('Cover', 'insurance', quad, 100);
    await add('Card', 'registration', quad, -1);
    await add('Licence', 'pilot_licence', null, 200);
    await add('Manual', 'other', null, 300);
  }),
);

test('every row of the list names its drone, or No drone', async () => {
  await tap('Documents');
  expect(textsIn('Cover')).toContain('Insurance, Quad');
  expect(textsIn('Manual')).toContain('Other, No drone');
});

test('Add document on a drone starts with that drone chosen', async () => {
  await tap('Wing');
  await startImport(pdfFile('New'));
  await tap('Insurance', 'Save');
  expect(dronesOf('scan')).toEqual(['Wing']);
});

describe('Link existing document', () => {
  test('offers unassigned ones first, and links several without taking any from another drone', async () => {
    await tap('Wing', 'Link existing document');
    expect(texts(TITLES)).toEqual(['Licence', 'Manual', 'Card', 'Cover']);
    expect(control('Link documents')).toBeDisabled();

    await tap('Licence', 'Manual', 'Card', 'Manual', 'Link 2 documents');
    expect(texts(TITLES)).toEqual(['Card', 'Licence']);
    expect(dronesOf('Card')).toEqual(['Quad', 'Wing']);
    expect(dronesOf('Licence')).toEqual(['Wing']);

    await tap('Link existing document');
    expect(texts(TITLES)).toEqual(['Manual', 'Cover']);
  });

  test("leaves out the drone's own documents", async () => {
    await tap('Quad', 'Link existing document');
    expect(texts(TITLES)).toEqual(['Licence', 'Manual']);
  });

  test('keeps the choice when the write fails', async () => {
    const before = walletOnDisk();
    await tap('Wing', 'Link existing document', 'Licence', 'Card');
    faults.failAt(/COMMIT/);
    await tap('Link 2 documents', 'Close');
    expect(walletOnDisk()).toEqual(before);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe("the viewer's Drones", () => {
  test('unlinks a document and links it again, and Home follows', async () => {
    await tap('Documents', 'Card', 'Drones', 'Quad', 'Done');
    expect(texts()).toContain('Registration, No drone');
    expect(dronesOf('Card')).toEqual([null]);

    await tap('Drones', 'Wing', 'Done', 'Back', 'Home');
    expect(textsIn('Quad')).toContain('Valid');
    expect(textsIn('Wing')).toContain('Expired');
  });

  test('keeps at least one drone on insurance', async () => {
    await tap('Documents', 'Cover', 'Drones', 'Quad', 'Done');
    expect(alerts()).toEqual(['Choose a drone']);
    expect(dronesOf('Cover')).toEqual(['Quad']);
    await tap('Wing', 'Done');
    expect(dronesOf('Cover')).toEqual(['Wing']);
  });

  test('ticks and unticks all at once, and Cancel changes nothing', async () => {
    const before = walletOnDisk();
    await tap('Documents', 'Cover', 'Drones', 'All drones');
    expect(ticked()).toEqual(['All drones', 'Quad', 'Wing']);
    await tap('All drones');
    expect(ticked()).toEqual([]);
    await tap('Wing', 'Cancel');
    expect(walletOnDisk()).toEqual(before);
  });

  test('adds a drone and comes back with it ticked beside the others', async () => {
    await tap('Documents', 'Cover', 'Drones', 'Quad', 'Wing', 'Add drone');
    await tap('Back');
    expect(ticked()).toEqual(['Wing']);

    await tap('Add drone');
    await fill({ Name: 'Hexa' });
    await tap('Save');
    expect(ticked()).toEqual(['Hexa', 'Wing']);
    await tap('Done');
    expect(pageTitle()).toBe('Cover');
    expect(dronesOf('Cover')).toEqual(['Hexa', 'Wing']);
  });
});

test('the form adds a drone to a fleet without losing what was entered', async () => {
  await tap('Documents');
  await startImport(pdfFile('New'));
  await fill({ Title: 'Fleet' });
  await tap('Insurance', field('Drone'), 'All drones', 'Add drone');
  await fill({ Name: 'Hexa' });
  await tap('Save', 'Done');
  expect(texts()).toContain('Hexa, Quad, Wing');
  await tap('Save');
  expect(dronesOf('Fleet')).toEqual(['Hexa', 'Quad', 'Wing']);
});

test('an edit that makes two documents one leaves the viewer on that one', async () => {
  await tap('Documents');
  await startImport(pdfFile('Card'));
  await pickDate('Expiry date', inDays(-1));
  await tap('Registration', 'Save', 'Edit');
  await fill({ Title: 'Card' });
  await tap('Save');
  expect(texts()).toContain('Registration, Quad');
  expect(dronesOf('Card')).toEqual(['Quad']);
});

describe('a document for two drones', () => {
  let filesBefore;

  beforeEach(async () => {
    filesBefore = storedHashes();
    await tap('Documents', 'Cover', 'Drones', 'All drones', 'Done');
  });

  test('is one row and one file, with a record for each drone', async () => {
    expect(texts()).toContain('Quad, Wing');
    await tap('Back');
    expect(textsIn('Cover')).toContain('Insurance, 2 drones');
    expect(dronesOf('Cover')).toEqual(['Quad', 'Wing']);
    expect(storedHashes()).toEqual(filesBefore);
  });

  test.each([
    ['Quad', 'Wing'],
    ['Wing', 'Quad'],
  ])(
    'stays open and can be edited after %s is unticked',
    async (gone, kept) => {
      await tap('Drones', gone, 'Done');
      expect(texts()).toContain(`Insurance, ${kept}`);
      await tap('Edit');
      await fill({ Title: 'Edited' });
      await tap('Save');
      expect([pageTitle(), dronesOf('Edited')]).toEqual(['Edited', [kept]]);
    },
  );

  test('is edited and replaced for both', async () => {
    await tap('Edit');
    await fill({ Title: 'Fleet' });
    await tap('Save', 'Replace file');
    await pickFile(pdfFile('Rescan', { pages: 2 }));
    await tap('Use new file', 'Dates are right');
    expect(texts()).toEqual(
      expect.arrayContaining(['Insurance, 2 drones', 'Page 1 of 2']),
    );
    expect(dronesOf('Fleet')).toEqual(['Quad', 'Wing']);
  });

  test('says how many drones it covers before it is deleted for both', async () => {
    await tap('Delete');
    expect(texts(/^It covers 2 drones.*Its file is removed/)).toHaveLength(1);
    await tap('Delete');
    expect([pageTitle(), dronesOf('Cover')]).toEqual(['Documents', []]);
    expect(storedHashes()).toHaveLength(filesBefore.length - 1);
  });
});

test('a file that another document uses outlives a delete', async () => {
  await tap('Documents');
  await startImport(pdfFile('Cover'));
  await tap('Other', 'Save', 'Delete');
  expect(texts(/Its file stays/)).toHaveLength(1);
  await tap('Delete', 'Cover');
  expect(texts()).toEqual(expect.arrayContaining(['Page 1 of 1', 'Valid']));
});

describe('Relink insurance', () => {
  beforeEach(() => tap('Quad', 'Delete drone', 'Delete', 'Relink insurance'));

  test('opens the document, and is left once that has a drone', async () => {
    await tap('Cover');
    expect(texts()).toContain('Page 1 of 1');
    await tap('Drones', 'Wing', 'Done', 'Back');
    expect(textsIn('Wing')).toContain('Valid');
  });

  test('deletes the document', async () => {
    await tap('Delete', 'Delete');
    expect(dronesOf('Cover')).toEqual([]);
    expect(control('Control Mode')).toBeOnTheScreen();
  });
});

describe('a copy from a backup', () => {
  beforeEach(async () => {
    killApp();
    withDatabase(database =>
      database.exec(
        `UPDATE DOCUMENTS SET copiedAt = createdAt WHERE title = 'Cover'`,
      ),
    );
    await launchApp();
    await tap('Documents', 'Cover');
  });

  test('loses its mark when it is kept', async () => {
    expect(texts()).toContain('Copy from backup');
    await tap('Keep');
    expect(texts(/copy/i)).toEqual([]);
    expect(rowsOf('DOCUMENTS').filter(record => record.copiedAt)).toEqual([]);
  });

  test('can be deleted', async () => {
    await tap('Delete', 'Delete');
    expect(dronesOf('Cover')).toEqual([]);
  });
});
