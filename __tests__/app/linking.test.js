import { screen } from '@testing-library/react-native';
import {
  control,
  launchWith,
  pageTitle,
  pickFile,
  startImport,
  tap,
  texts,
  textsIn,
} from '../support/app';
import { inDays } from '../support/handset';
import { faults } from '../support/phone/faults';
import { rowsOf, storedHashes, walletOnDisk } from '../support/storage';
import { pdfFile } from '../support/wallet';

const NO_INSURANCE = 'No insurance is linked to this drone.';
const TITLES = /^(Cover|Card|Licence|Manual)$/;

let quad;
let wing;
let cover;

const droneIdsOf = title =>
  rowsOf('DOCUMENTS')
    .filter(document => document.title === title)
    .map(document => document.droneId);

beforeEach(() =>
  launchWith(async wallet => {
    quad = await wallet.addDrone({ name: 'Quad' });
    wing = await wallet.addDrone({ name: 'Wing' });
    const add = (title, type, drone, days) =>
      wallet.addDocument({
        title,
        type,
        droneId: drone?.id ?? null,
        expiryDate: inDays(days),
      });
    cover = await add('Cover', 'insurance', quad, 100);
    await add('Card', 'registration', quad, -1);
    await add('Licence', 'pilot_licence', null, 200);
    await add('Manual', 'other', null, 300);
  }),
);

test('a drone shows its documents grouped by type, each with badge and date', async () => {
  await tap('Quad');
  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual(['Drone', 'Insurance', 'Registration']);
  expect(texts(TITLES)).toEqual(['Cover', 'Card']);
  expect(textsIn('Card')).toEqual(
    expect.arrayContaining(['Quad', 'Expired', 'Expired on 9 Mar 2027']),
  );
  expect(texts()).not.toContain(NO_INSURANCE);
});

test('every row of the list names its drone, or No drone', async () => {
  await tap('Documents');
  expect(textsIn('Cover')).toContain('Quad');
  expect(textsIn('Licence')).toContain('No drone');
});

test('Add document on a drone starts with that drone chosen', async () => {
  await tap('Wing');
  expect(texts()).toContain(NO_INSURANCE);
  await startImport(pdfFile('New'));
  await tap('Insurance', 'Save', 'Back');
  expect(droneIdsOf('scan')).toEqual([wing.id]);
  expect(texts()).not.toContain(NO_INSURANCE);
});

describe('Link existing document', () => {
  test('offers unassigned ones first, says which will move, and links several', async () => {
    await tap('Wing', 'Link existing document');
    expect(texts(TITLES)).toEqual(['Licence', 'Manual', 'Card', 'Cover']);
    expect(textsIn('Card')).toContain('Will move from "Quad"');
    expect(control('Link documents')).toBeDisabled();

    await tap('Licence', 'Manual', 'Card', 'Manual', 'Link 2 documents');
    expect(texts(TITLES)).toEqual(['Card', 'Licence']);
    await tap('Back');
    expect(textsIn('Wing')).toContain('1 expired, 1 valid');
    expect(textsIn('Quad')).toContain('1 valid');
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

test('a document is unlinked and linked again from its viewer, and Home follows', async () => {
  await tap('Quad', 'Card', 'Unlink from drone');
  expect(texts()).toContain('No drone');
  expect(droneIdsOf('Card')).toEqual([null]);

  await tap('Link to a drone', 'Wing', 'Back', 'Back');
  expect(textsIn('Quad')).toContain('Valid');
  expect(textsIn('Wing')).toContain('Expired');
});

test('insurance can be moved but not unlinked', async () => {
  await tap('Quad', 'Cover', 'Unlink from drone');
  expect(pageTitle()).toBe('Choose a drone');
  expect(droneIdsOf('Cover')).toEqual([quad.id]);

  await tap('Close', 'Move to another drone', 'Wing');
  expect(texts()).toContain('Wing');
  expect(droneIdsOf('Cover')).toEqual([wing.id]);
  await tap('Back');
  expect(texts()).toContain(NO_INSURANCE);
});

describe('a copy on another drone', () => {
  let filesBefore;

  beforeEach(async () => {
    filesBefore = storedHashes();
    await tap('Quad', 'Cover', 'Copy to another drone', 'Wing', 'Close');
  });

  async function expectCopyReadable() {
    await tap('Wing', 'Cover');
    expect(texts()).toEqual(expect.arrayContaining(['Page 1 of 1', 'Valid']));
    expect(storedHashes()).toContain(cover.fileHash);
  }

  test('is a second record of the same stored file', () => {
    expect(droneIdsOf('Cover').sort()).toEqual([quad.id, wing.id].sort());
    expect(storedHashes()).toEqual(filesBefore);
  });

  test('outlives the original', async () => {
    await tap('Delete');
    expect(texts(/Its file stays/)).toHaveLength(1);
    await tap('Delete', 'Back');
    await expectCopyReadable();
  });

  test("keeps its file when the original's is replaced", async () => {
    await tap('Replace file');
    await pickFile(pdfFile('Renewal', { pages: 2 }));
    await tap('Dates are right', 'Back', 'Back');
    await expectCopyReadable();
  });
});
