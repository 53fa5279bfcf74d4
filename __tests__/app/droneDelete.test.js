import { screen } from '@testing-library/react-native';
import { shareSheet } from 'react-native-share';
import {
  alerts,
  field,
  fill,
  launchWith,
  pageTitle,
  pickFile,
  tap,
  texts,
  textsIn,
  type,
} from '../support/app';
import { addChecklist, runThrough } from '../support/checklists';
import { inDays } from '../support/handset';
import { faults } from '../support/phone/faults';
import { loseFileOf, rowsOf, walletOnDisk } from '../support/storage';
import { pdfFile } from '../support/wallet';

const NEEDS_DRONE = '1 insurance document needs a drone';

let cover;

beforeEach(() =>
  launchWith(async wallet => {
    const { id: droneId } = await wallet.addDrone({ name: 'Quad' });
    await wallet.addDrone({ name: 'Wing' });
    cover = await wallet.addDocument({
      title: 'Cover',
      type: 'insurance',
      droneId,
      expiryDate: inDays(100),
    });
    await wallet.addDocument({ title: 'Card', type: 'registration', droneId });
  }),
);

test('the question names the drone and counts what is kept, and Cancel changes nothing', async () => {
  const before = walletOnDisk();
  await tap('Quad', 'Delete drone');
  expect(texts().slice(0, 2)).toEqual([
    'Delete "Quad"?',
    '2 documents will be kept and unassigned.\n1 is insurance and will need another drone.',
  ]);
  await tap('Cancel');
  expect(walletOnDisk()).toEqual(before);
});

test('it counts the runs that are too old to be listed', async () => {
  await launchWith(async wallet => {
    const [, wing] = wallet.records().drones;
    const checklist = await addChecklist(wallet, 'Before take-off', ['Props']);
    for (let run = 0; run < 25; run++) {
      await runThrough(wallet, checklist, wing.id);
    }
  });
  await tap('Wing', 'Delete drone');
  expect(texts()[1]).toContain('25 checklist runs will be kept');
});

test('it names checklist runs, and counts only insurance that loses its last drone', async () => {
  await launchWith(async wallet => {
    const [quad, wing] = wallet.records().drones.map(({ id }) => id);
    await wallet.addDocument({
      title: 'Fleet',
      type: 'insurance',
      droneIds: [quad, wing],
    });
    const checklist = await addChecklist(wallet, 'Before take-off', ['Props']);
    for (const droneId of [wing, wing, quad]) {
      await runThrough(wallet, checklist, droneId);
    }
  });
  await tap('Wing', 'Delete drone');
  expect(texts()[1]).toBe(
    '1 document stays linked to its other drones.\n2 checklist runs will be kept without a drone.',
  );
  await tap('Delete');
  expect(texts(/needs? a drone/)).toEqual([]);
});

test('a drone without documents says so, and leaves no notice', async () => {
  await tap('Wing', 'Delete drone');
  expect(texts()).toContain('No documents are linked to it.');
  await tap('Delete');
  expect(texts(/^(Quad|Wing)$|needs? a drone/)).toEqual(['Quad']);
});

test('deleting from an editor with unsaved text leaves no screen of the drone', async () => {
  await tap('Quad', 'Edit');
  await type('Model', 'Half typed');
  await tap('Delete drone', 'Delete');
  expect(texts()).toContain(NEEDS_DRONE);
  const anywhere = { includeHiddenElements: true };
  expect(screen.queryAllByText('Quad', anywhere)).toEqual([]);
  expect(screen.queryAllByLabelText('Back', anywhere)).toEqual([]);
});

test('a delete that fails half way is explained and changes nothing', async () => {
  const before = walletOnDisk();
  faults.failAt(/DELETE FROM DRONES/);
  await tap('Quad', 'Delete drone', 'Delete');
  expect(pageTitle()).toBe('Could not save');
  await tap('Close');
  expect(pageTitle()).toBe('Quad');
  expect(textsIn('Cover')).toContain('Valid');
  expect(walletOnDisk()).toEqual(before);
});

describe('insurance that a deleted drone left', () => {
  beforeEach(() => tap('Quad', 'Delete drone', 'Delete'));

  test('is relinked from Home', async () => {
    expect(texts()).toContain(NEEDS_DRONE);
    await tap('Relink insurance', 'Choose a drone', 'Wing', 'Done');
    expect(texts()).not.toContain(NEEDS_DRONE);
    expect(textsIn('Wing')).toContain('Insurance to 18 Jun 2027');
  });

  test('is relinked to a new drone when none is left', async () => {
    await tap(
      'Wing',
      'Delete drone',
      'Delete',
      'Relink insurance',
      'Choose a drone',
      'Add drone',
    );
    await fill({ Name: 'Hexa' });
    await tap('Save', 'Done');
    expect(textsIn('Hexa')).toContain('Insurance to 18 Jun 2027');
  });

  test('reads No drone, and can be repaired, viewed and shared', async () => {
    await tap('Documents');
    expect(textsIn('Cover')).toContain('Insurance, No drone');
    loseFileOf(cover);
    await tap('Cover');
    await pickFile(pdfFile('Cover'));
    expect(texts()).toEqual(
      expect.arrayContaining(['Page 1 of 1', 'Insurance, No drone']),
    );
    await tap('Share file');
    expect(shareSheet.received).toMatchObject([pdfFile('Cover')]);
  });

  test('needs a drone when its form is next saved', async () => {
    await tap('Documents', 'Cover', 'Edit', 'Save');
    expect(alerts()).toEqual(['Choose a drone']);
    await tap(field('Drone'), 'Wing', 'Done', 'Save');
    expect(rowsOf('DOCUMENTS')).toContainEqual(
      expect.objectContaining({
        id: cover.id,
        droneId: rowsOf('DRONES')[0].id,
      }),
    );
  });
});
