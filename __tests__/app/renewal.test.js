import { screen } from '@testing-library/react-native';
import {
  alerts,
  field,
  launchWith,
  pageTitle,
  pickDate,
  pickFile,
  tap,
  texts,
  textsIn,
} from '../support/app';
import { makePng } from '../support/sampleBytes';
import { leftovers, rowsOf, walletOnDisk } from '../support/storage';
import { pdfFile } from '../support/wallet';

const offers = name => screen.queryByRole('button', { name }) !== null;

/** Opens last year's policy for Quad and Wing. `seed` may add more with `insure`. */
async function openPolicy({ expiryDate = '2027-03-31', seed } = {}) {
  await launchWith(async wallet => {
    const quad = await wallet.addDrone({ name: 'Quad' });
    const wing = await wallet.addDrone({ name: 'Wing' });
    const insure = fields =>
      wallet.addDocument({
        type: 'insurance',
        droneIds: [quad.id, wing.id],
        expiryDate: '2028-03-31',
        ...fields,
      });
    const old = await insure({
      title: 'Cover',
      issuer: 'Allianz',
      referenceNumber: 'P-1',
      issueDate: '2026-01-01',
      expiryDate,
      reminderLeadDays: 45,
    });
    await seed?.({ insure, old, quad, wing });
  });
  await tap('Documents', 'Cover');
}

async function expectBadges(quad, wing) {
  while (offers('Back')) {
    await tap('Back');
  }
  await tap('Home');
  expect(textsIn('Quad')).toContain(quad);
  expect(textsIn('Wing')).toContain(wing);
}

test.each([
  ['Choose file', pdfFile('2028')],
  ['Photo library', { name: 'card.png', bytes: makePng() }],
])(
  'with %s the form starts from the old document, and only the date is left to give',
  async (source, file) => {
    await openPolicy();
    const old = rowsOf('DOCUMENTS');
    await tap('Renew');
    await pickFile(file, source);
    expect(pageTitle()).toBe('Renew document');
    await pickDate('Expiry date', '2028-03-31');
    await tap('Save');

    expect(texts()).toEqual(
      expect.arrayContaining(['Expires 31 Mar 2028', 'Renews "Cover"']),
    );
    expect(rowsOf('DOCUMENTS')).toHaveLength(4);
    expect(rowsOf('DOCUMENTS')).toEqual(
      expect.arrayContaining([
        ...old,
        ...old.map(({ id, droneId }) =>
          expect.objectContaining({
            renewsId: id,
            droneId,
            title: 'Cover',
            type: 'insurance',
            issuer: 'Allianz',
            referenceNumber: 'P-1',
            reminderLeadDays: 45,
            issueDate: null,
            expiryDate: '2028-03-31',
          }),
        ),
      ]),
    );
    await expectBadges('Valid', 'Valid');
  },
);

test('the new expiry date is required and must be later, and leaving keeps nothing', async () => {
  await openPolicy();
  const before = walletOnDisk();
  await tap('Renew');
  await pickFile(pdfFile('2028'));
  await tap('Save');
  expect(alerts()).toEqual(['Enter the new expiry date']);
  await pickDate('Expiry date', '2027-03-31');
  expect(alerts()).toEqual(['A renewal must expire later than the old one']);
  await pickDate('Expiry date', '2027-04-01');
  expect(alerts()).toEqual([]);

  await tap('Back', 'Discard changes');
  expect(walletOnDisk()).toEqual(before);
  expect(leftovers()).toEqual([]);
});

test('a drone that the renewal leaves out still goes by the old document, which says so', async () => {
  await openPolicy();
  await tap('Renew');
  await pickFile(pdfFile('2028'));
  await pickDate('Expiry date', '2028-03-31');
  await tap(field('Drone'), 'Wing', 'Done', 'Save', 'Renews "Cover"');
  expect(texts()).toContain('This one still counts for Wing');
  expect(offers('Renew')).toBe(true);
  await expectBadges('Valid', 'Expiring');
});

describe('Already in the wallet', () => {
  test('offers only documents of the same type that expire later', async () => {
    await openPolicy({
      async seed({ insure }) {
        await insure({ title: 'Paper later' });
        await insure({ title: 'Paper same day', expiryDate: '2027-03-31' });
        await insure({ title: 'Paper undated', expiryDate: null });
        await insure({ title: 'Paper of another type', type: 'other' });
      },
    });
    await tap('Renew', 'Already in the wallet');
    expect(texts(/^Paper/)).toEqual(['Paper later']);

    await tap('Paper later');
    expect(pageTitle()).toBe('Paper later');
    await tap('Renews "Cover"');
    expect(pageTitle()).toBe('Cover');
    expect(texts()).toEqual(
      expect.arrayContaining(['Expiring', 'Renewed by "Paper later"']),
    );
    expect(offers('Renew')).toBe(false);
  });

  test('says what to do when there is none', async () => {
    await openPolicy();
    await tap('Renew', 'Already in the wallet');
    expect(texts()).toContain('Nothing here can renew it');
  });
});

test('an undated document cannot be renewed, and a valid one can', async () => {
  await openPolicy({ expiryDate: '2030-01-01' });
  expect(offers('Renew')).toBe(true);
  await tap('Edit');
  await tap(screen.getAllByLabelText('Clear date')[0], 'Save');
  expect(texts()).toContain('Validity not confirmed');
  expect(offers('Renew')).toBe(false);
});

describe('an expired document that was renewed', () => {
  beforeEach(() =>
    openPolicy({
      expiryDate: '2027-02-28',
      seed: ({ insure, old }) => insure({ title: 'Next', renews: old }),
    }),
  );

  test('stands last in the list, under Renewed, and once for both drones', async () => {
    await tap('Back');
    expect(texts(/^(Cover|Next|Renewed)$/)).toEqual([
      'Next',
      'Renewed',
      'Cover',
      'Renewed',
    ]);
    expect(textsIn('Cover')).toEqual(
      expect.arrayContaining(['Insurance, 2 drones', 'Expired']),
    );
    await expectBadges('Valid', 'Valid');
  });

  test.each([
    ['its own screen', []],
    ["the new one's", ['Renewed by "Next"']],
  ])('counts again after Undo renewal on %s', async (_where, way) => {
    await tap(...way, 'Undo renewal');
    expect(texts(/^Renew(s|ed)/)).toEqual([]);
    await expectBadges('Expired', 'Expired');
    expect(rowsOf('DOCUMENTS')).toHaveLength(4);
  });

  test('counts again when the new one is deleted, and the question says so', async () => {
    await tap('Renewed by "Next"', 'Delete');
    expect(texts(/will count again/)).toHaveLength(1);
    await tap('Delete');
    expect([pageTitle(), offers('Renew')]).toEqual(['Cover', true]);
    await expectBadges('Expired', 'Expired');
  });

  test('leaves no empty screen behind when it is deleted two links further on', async () => {
    await tap('Renewed by "Next"', 'Renews "Cover"', 'Delete', 'Delete');
    expect(pageTitle()).toBe('Next');
    await tap('Back');
    expect(pageTitle()).toBe('Documents');
  });
});
