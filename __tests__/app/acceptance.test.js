import { screen } from '@testing-library/react-native';
import {
  alerts,
  fill,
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
import { freshPhone, inDays } from '../support/handset';
import { network } from '../support/phone/network';
import { PLATFORMS } from '../support/phone/phone';
import { makeJpeg, sha256 } from '../support/sampleBytes';
import {
  leftovers,
  loseFileOf,
  rowsOf,
  storedHashes,
  walletOnDisk,
} from '../support/storage';
import { pdfFile } from '../support/wallet';

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => freshPhone({ platform }));

  test('acceptance check 1: empty install', async () => {
    await launchApp();
    expect(screen.getByText(/not a flight authorization/)).toBeOnTheScreen();
    expect(screen.getByText(/professional or legal checks/)).toBeOnTheScreen();
    expect(texts()).not.toContain('Add your first drone');

    await tap('Continue');
    expect(texts()).toContain('Add your first drone');
    await tap('Documents');
    expect(texts()).toContain('No documents yet — import a PDF or image.');
    expect(Object.values(walletOnDisk()).flat()).toEqual([]);

    await launchApp();
    expect(texts()).toContain('Add your first drone');
  });

  test('acceptance check 2: insurance needs a drone', async () => {
    await launchWith();
    await tap('Documents');
    await startImport(pdfFile());
    await tap('Insurance', 'Save');
    expect(alerts()).toEqual(['Choose a drone']);
    expect(rowsOf('DOCUMENTS')).toEqual([]);
  });

  test('acceptance check 3: undated document', async () => {
    await launchWith(wallet => wallet.addDrone({ name: 'Quad' }));
    await tap('Quad');
    await startImport(
      { name: 'IMG_1.jpg', bytes: makeJpeg() },
      'Photo library',
    );
    await fill({ Title: 'Registration card' });
    await tap('Registration', 'Save');

    // The viewer, the drone's page and Home.
    for (const next of [['Back'], ['Back'], []]) {
      expect(texts()).toContain('Validity not confirmed');
      expect(texts(/\bvalid\b|in date/i)).toEqual([]);
      await tap(...next);
    }
    expect(textsIn('Quad')).toContain('Validity not confirmed');
  });

  test('acceptance check 10: missing file repair', async () => {
    const policy = await launchWith(wallet =>
      wallet.addDocument({ expiryDate: inDays(100) }),
    );
    await tap('Documents');
    loseFileOf(policy);
    await tap('Policy');
    expect(pageTitle()).toBe('Repair document');
    expect(texts()).toContain('File missing');
    expect(texts()).not.toContain('Valid');

    await pickFile(pdfFile());
    expect(texts()).toEqual(expect.arrayContaining(['Page 1 of 1', 'Valid']));
    expect(rowsOf('DOCUMENTS')).toMatchObject([{ id: policy.id }]);
    expect(storedHashes()).toEqual([policy.fileHash]);
  });

  test('acceptance check 12: offline use', async () => {
    const file = pdfFile('Cover', { pages: 3 });
    await launchApp();
    await tap('Continue', 'Add drone');
    await fill({ Name: 'Quad' });
    await tap('Save');
    await startImport(file);
    await tap('Insurance');
    await pickDate('Expiry date', '2028-03-01');
    await tap('Save', 'Edit');
    await fill({ Title: 'Liability cover' });
    await tap('Save');

    await launchApp();
    await tap('Quad', 'Liability cover');
    expect(texts()).toEqual(
      expect.arrayContaining(['Page 1 of 3', 'Valid', 'Expires 1 Mar 2028']),
    );
    expect(storedHashes()).toEqual([sha256(file.bytes)]);
    expect(leftovers()).toEqual([]);
    expect(network.attempts).toEqual([]);
  });
});
