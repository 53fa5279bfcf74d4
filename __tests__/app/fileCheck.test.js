import { launchWith, pageTitle, tap, texts } from '../support/app';
import { inDays } from '../support/handset';
import { faults } from '../support/phone/faults';
import { loseFileOf } from '../support/storage';

const STATUS = /^(Valid|File missing)$/;

describe.each([
  ['the viewer', 'Documents', 'Repair document'],
  ["control mode's viewer", 'Control Mode', 'Document'],
])('%s', (_, from, repairTitle) => {
  let document;

  beforeEach(async () => {
    document = await launchWith(wallet =>
      wallet.addDocument({ title: 'Policy', expiryDate: inDays(100) }),
    );
    await tap(from);
  });

  test('shows no status while the file cannot be checked, and the true one on a retry', async () => {
    faults.failAt(new RegExp(document.fileHash));
    await tap('Policy');
    expect(texts(/^Could not check/)).toEqual(['Could not check the file']);
    expect(texts(STATUS)).toEqual([]);

    loseFileOf(document);
    await tap('Try again');
    expect(pageTitle()).toBe(repairTitle);
    expect(texts(STATUS)).toEqual(['File missing']);
  });
});
