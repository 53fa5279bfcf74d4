import { documentPicker } from '@react-native-documents/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { photoLibrary } from 'react-native-image-picker';
import {
  alerts,
  control,
  field,
  fill,
  focusedLabel,
  launchApp,
  launchWith,
  pageTitle,
  perform,
  pickDate,
  startImport,
  tap,
  texts,
  textsIn,
} from '../support/app';
import {
  freshPhone,
  setZone,
  toBackground,
  toForeground,
} from '../support/handset';
import { disk, DISK_BYTES } from '../support/phone/disk';
import { faults } from '../support/phone/faults';
import { PLATFORMS } from '../support/phone/phone';
import { makeJpeg, makePng, OPENINGS } from '../support/sampleBytes';
import { leftovers, rowsOf, storedHashes } from '../support/storage';
import { pdfFile } from '../support/wallet';

const EMPTY_LIST = 'No documents yet — import a PDF or image.';

function expectNothingKept() {
  expect(rowsOf('DOCUMENTS')).toEqual([]);
  expect([...storedHashes(), ...leftovers()]).toEqual([]);
}

async function openList(settings, seed) {
  freshPhone(settings);
  const seeded = await launchWith(seed);
  await tap('Documents');
  return seeded;
}

describe.each(PLATFORMS)('importing on %s', platform => {
  test('every field of the form is stored and shown', async () => {
    const quad = await openList({ platform }, wallet =>
      wallet.addDrone({ name: 'Quad' }),
    );
    await startImport({ ...pdfFile(), name: 'policy_2027.pdf' });
    expect(field('Title')).toHaveDisplayValue('policy 2027');
    await fill({
      Title: '  Liability  ',
      Issuer: 'Allianz',
      'Policy or reference number': '000-123',
      'Reminder lead days': '14',
    });
    await tap('Insurance', field('Drone'), 'Quad', 'Done');
    await pickDate('Issue date', '2027-01-01');
    await pickDate('Expiry date', '2027-12-31');
    await tap('Save');

    expect(rowsOf('DOCUMENTS')).toMatchObject([
      {
        title: 'Liability',
        type: 'insurance',
        droneId: quad.id,
        issuer: 'Allianz',
        referenceNumber: '000-123',
        issueDate: '2027-01-01',
        expiryDate: '2027-12-31',
        reminderLeadDays: 14,
        fileName: 'policy_2027.pdf',
      },
    ]);
    expect(texts()).toEqual(
      expect.arrayContaining([
        'Insurance, Quad',
        'Allianz',
        '000-123',
        '1 Jan 2027',
      ]),
    );
    await tap('Back');
    expect(textsIn('Liability')).toContain('Valid');
    expect(leftovers()).toEqual([]);
  });

  test.each([
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['Pacific/Kiritimati', 'Pacific/Kiritimati'],
    ['Pacific/Honolulu', 'Pacific/Kiritimati'],
  ])(
    'started in %s, 1 March picked in %s is 1 March in Auckland',
    async (zone, pickedIn) => {
      await openList({ platform, zone });
      setZone(pickedIn);
      await startImport(pdfFile());
      await pickDate('Expiry date', '2028-03-01');
      await tap('Other', 'Save');
      expect(rowsOf('DOCUMENTS')).toMatchObject([
        { expiryDate: '2028-03-01', reminderLeadDays: null },
      ]);

      setZone('Pacific/Auckland');
      await launchApp();
      await tap('Documents');
      expect(textsIn('scan')).toContain('Expires 1 Mar 2028');
    },
  );

  test.each([
    [{ bytes: OPENINGS.gif }, 'This file is not a PDF, JPEG, PNG or HEIC.'],
    [{ bytes: '' }, 'This file is empty.'],
    [{ size: 50 * 1024 * 1024 + 1 }, 'This file is larger than 50 MB.'],
  ])('refusal %# gives its cause on a second line', async (fault, cause) => {
    await openList({ platform });
    await startImport({ ...pdfFile(), ...fault });
    expect(texts()).toEqual(['Unsupported or too large', cause, 'Close']);
    await tap('Close');
    expect(texts()).toContain(EMPTY_LIST);
    expectNothingKept();
  });
});

describe('importing', () => {
  beforeEach(() => openList({ platform: 'android' }));

  test.each(['Cancel', 'Choose file', 'Photo library'])(
    'cancelling at %s shows no error',
    async choice => {
      await tap('Add document', choice);
      expect(texts()).toContain(EMPTY_LIST);
    },
  );

  test.each([
    ['Choose file', documentPicker],
    ['Photo library', photoLibrary],
  ])('a failure of %s is explained', async (choice, picker) => {
    picker.fail('others');
    await tap('Add document', choice);
    expect(pageTitle()).toBe('Could not copy the file');
  });

  test('a disk too full for the copy is explained', async () => {
    disk.free = 100;
    await startImport(pdfFile());
    expect(texts(/free space/)).toHaveLength(1);
    expectNothingKept();
  });

  test('progress shows while the file is copied', async () => {
    faults.killAt(/^cp /);
    await startImport(pdfFile());
    expect(screen.getAllByLabelText('Copying the file')).not.toHaveLength(0);
  });

  test('a leftover filter does not hide the new document', async () => {
    await startImport(pdfFile('First'));
    await tap('Other', 'Save', 'Back', 'Expired');
    await startImport({ ...pdfFile('Second'), name: 'Second.pdf' });
    await tap('Other', 'Save', 'Back');
    expect(textsIn('Second')).toContain('Validity not confirmed');
  });

  test.each([
    ['a.pdf', pdfFile().bytes.subarray(0, 300), 'Cannot display'],
    ['a.png', makePng().subarray(0, -20), 'This picture is incomplete'],
    ['a.jpg', makeJpeg().subarray(0, -20), 'This picture is incomplete'],
  ])(
    'the form warns of half of %s, and saves it',
    async (name, bytes, warning) => {
      await startImport({ name, bytes });
      expect(
        screen.getByText(warning, { includeHiddenElements: true }),
      ).toBeOnTheScreen();
      expect(texts()).toContain(
        'Check the original. You can still save this copy.',
      );
      await tap('Other', 'Save');
      expect(rowsOf('DOCUMENTS')).toHaveLength(1);
    },
  );

  describe('with the form open', () => {
    beforeEach(() => startImport(pdfFile()));

    test('the file opens to the whole screen, and the form waits as it was', async () => {
      await fill({ Title: 'Liability' });
      await tap('View full screen');
      expect(texts()).toContain('Page 1 of 1');
      await tap('Back', 'Other', 'Save');
      expect(rowsOf('DOCUMENTS')).toMatchObject([{ title: 'Liability' }]);
    });

    test.each([
      ['Save without the secret part', 'DEU87astrdge12kc'],
      ['Keep as typed', 'DEU87astrdge12kc-xyz'],
    ])(
      'a secret part in the title and the number: %s',
      async (answer, saved) => {
        await fill({
          Title: 'e-ID DEU87astrdge12kc-xyz',
          'Policy or reference number': '\u202dDEU87astrdge12kc\u2013xyz',
        });
        await tap('Other', 'Save', 'Cancel');
        expect(rowsOf('DOCUMENTS')).toEqual([]);
        await tap('Save', answer);
        expect(rowsOf('DOCUMENTS')).toMatchObject([
          { title: `e-ID ${saved}`, referenceNumber: saved },
        ]);
      },
    );

    test('a year of another calendar is refused', async () => {
      await pickDate('Expiry date', '2569-03-01');
      await tap('Other', 'Save');
      expect(alerts()).toEqual([expect.stringMatching(/^Check the year/)]);
    });

    test('errors stand beside their fields, keep what was typed and clear when fixed', async () => {
      await fill({ Title: ' ', Issuer: 'Allianz', 'Reminder lead days': '91' });
      await pickDate('Issue date', '2027-03-02');
      await pickDate('Expiry date', '2027-03-01');
      await tap('Save');
      expect(alerts()).toEqual([
        'Enter a title',
        'Choose a type',
        'Expiry must not be before the issue date',
        'Enter a whole number of days from 1 to 90',
      ]);
      expect(focusedLabel()).toBe('Title');
      expect(field('Issuer')).toHaveDisplayValue('Allianz');
      expect(rowsOf('DOCUMENTS')).toEqual([]);

      await fill({ Title: 'Licence', 'Reminder lead days': '90' });
      await tap('Pilot licence');
      await pickDate('Issue date', '2027-03-01');
      expect(alerts()).toEqual([]);
    });

    test('"Choose a drone" goes when the type no longer needs one', async () => {
      await tap('Insurance', 'Save');
      expect(alerts()).toEqual(['Choose a drone']);
      await tap('Other');
      expect(alerts()).toEqual([]);
    });

    test('a first drone can be added without losing what was typed', async () => {
      await fill({ Title: 'Liability' });
      await tap('Insurance', 'Save', 'Add drone');
      await fill({ Name: 'Quad' });
      await tap('Save');
      expect(field('Title')).toHaveDisplayValue('Liability');
      expect(alerts()).toEqual([]);

      await tap('Save');
      expect(rowsOf('DOCUMENTS')).toMatchObject([
        { title: 'Liability', droneId: rowsOf('DRONES')[0].id },
      ]);
      expect(texts()).toContain('Page 1 of 1');
    });

    test('a save that meets a full disk keeps the form, and works later', async () => {
      await fill({ Title: 'Liability' });
      disk.free = 0;
      await tap('Other', 'Save');
      expect(pageTitle()).toBe('Could not save');
      expect(rowsOf('DOCUMENTS')).toEqual([]);

      disk.free = DISK_BYTES;
      await tap('Close', 'Save');
      expect(rowsOf('DOCUMENTS')).toMatchObject([{ title: 'Liability' }]);
      expect(texts()).toContain('Page 1 of 1');
    });

    test('a double tap on Save makes one document', async () => {
      await tap('Other');
      const save = control('Save');
      await perform(() =>
        [save, save].forEach(tapped => fireEvent.press(tapped)),
      );
      expect(rowsOf('DOCUMENTS')).toHaveLength(1);
      expect(pageTitle()).toBe('scan');
    });

    test('a trip to the background loses neither the text nor the file', async () => {
      await fill({ Title: 'Liability' });
      await perform(toBackground);
      await perform(toForeground);
      await tap('Other', 'Save');
      expect(texts()).toEqual(
        expect.arrayContaining(['Liability', 'Page 1 of 1']),
      );
    });

    test('leaving asks first, and then leaves nothing behind', async () => {
      await tap('Back', 'Keep editing');
      expect(leftovers()).toHaveLength(1);
      await tap('Back', 'Discard changes');
      expect(texts()).toContain(EMPTY_LIST);
      expectNothingKept();
    });

    test('a kill leaves nothing behind after the next start', async () => {
      expect(leftovers()).toHaveLength(1);
      await launchApp();
      expectNothingKept();
    });
  });
});
