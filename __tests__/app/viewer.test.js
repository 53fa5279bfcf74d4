import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { pdfRenderer } from 'react-native-pdf';
import { shareSheet } from 'react-native-share';
import { launchWith, pageTitle, tap, texts, textsIn } from '../support/app';
import { inDays } from '../support/handset';
import { faults } from '../support/phone/faults';
import { makePdf, makePng, OPENINGS } from '../support/sampleBytes';
import {
  loseFileOf,
  rowsOf,
  storedFileOf,
  storedHashes,
  walletOnDisk,
} from '../support/storage';
import { pdfFile } from '../support/wallet';

const CANNOT_DISPLAY = 'Cannot display; share to open elsewhere.';
const picture = { name: 'card.png', bytes: makePng() };

async function open(file = pdfFile(), beforeOpening = () => {}) {
  const document = await launchWith(wallet =>
    wallet.addDocument({ file, expiryDate: inDays(100) }),
  );
  beforeOpening(document);
  await tap('Documents', 'Policy');
  return document;
}

test('a PDF is drawn from storage, and a thumbnail turns to its page', async () => {
  const document = await open(pdfFile('Cover', { pages: 4 }));
  expect(screen.getByTestId('pdf')).toHaveProp('source', {
    uri: `file://${storedFileOf(document)}`,
  });
  expect(texts()).toEqual(
    expect.arrayContaining(['Page 1 of 4', 'Other, No drone']),
  );
  await tap('Go to page 3');
  expect(texts()).toContain('Page 3 of 4');
});

test('an image is drawn from storage', async () => {
  const document = await open(picture);
  expect(screen.getByLabelText('Policy')).toHaveProp('source', {
    uri: `file://${storedFileOf(document)}`,
  });
});

test.each([
  ['a PDF cut in half', { bytes: makePdf().subarray(0, 300) }, () => {}],
  [
    'a PDF with a user password',
    { bytes: makePdf() },
    () => Object.assign(pdfRenderer, { asksForPassword: true }),
  ],
  [
    'an image that the phone cannot decode',
    { bytes: OPENINGS.heic },
    () => NativeModules.ImageLoader.getSize.mockRejectedValueOnce(new Error()),
  ],
])(
  '%s is kept, says so and can be shared',
  async (_what, { bytes }, arrange) => {
    await open({ name: 'paper', bytes }, arrange);
    expect(texts()).toContain(CANNOT_DISPLAY);
    await tap('Share file');
    expect(shareSheet.received).toMatchObject([{ bytes }]);
  },
);

test('a screen that crashes says so, and trying again opens the wallet', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await open(picture, () =>
    NativeModules.ImageLoader.getSize.mockImplementationOnce(() => {
      throw new Error('The native module is gone');
    }),
  );
  log.mockRestore();
  expect(pageTitle()).toBe('Something went wrong');
  await tap('Try again', 'Documents');
  expect(textsIn('Policy')).toContain('Valid');
});

test('a cancelled share says nothing, and a failed one is explained', async () => {
  await open();
  shareSheet.outcome = 'cancel';
  await tap('Share file');
  expect(pageTitle()).toBe('Policy');
  shareSheet.outcome = 'fail';
  await tap('Share file');
  expect(pageTitle()).toBe('Could not share the file');
});

test('clearing the expiry date takes Valid away, in the list too', async () => {
  await open();
  await tap('Edit', 'Clear date', 'Save');
  expect(texts()).toContain('Validity not confirmed');
  await tap('Back');
  expect(textsIn('Policy')).toContain('Validity not confirmed');
});

describe('deleting', () => {
  test.each([
    ['the viewer', () => {}],
    ['the repair screen', loseFileOf],
  ])(
    'from %s asks first, then removes record and file',
    async (_where, arrange) => {
      await open(pdfFile(), arrange);
      await tap('Delete', 'Cancel');
      expect(rowsOf('DOCUMENTS')).toHaveLength(1);
      await tap('Delete', 'Delete');
      expect(texts()).toContain('No documents yet — import a PDF or image.');
      expect([...rowsOf('DOCUMENTS'), ...storedHashes()]).toEqual([]);
    },
  );

  test('that fails is explained, and the document stays', async () => {
    await open();
    const before = walletOnDisk();
    faults.failAt(/COMMIT/);
    await tap('Delete', 'Delete');
    expect(pageTitle()).toBe('Could not save');
    await tap('Close');
    expect(texts()).toContain('Page 1 of 1');
    expect(walletOnDisk()).toEqual(before);
  });
});
