import { appSwitcher } from 'react-native-capture-protection';
import { keychain, STORAGE_TYPE } from 'react-native-keychain';
import { launchApp, launchWith, startImport, tap, texts } from '../support/app';
import { freshPhone, inDays } from '../support/handset';
import { launchWithLock } from '../support/inspection';
import { moveToNewPhone } from '../support/newPhone';
import { PLATFORMS } from '../support/phone/phone';
import { leftovers, walletOnDisk } from '../support/storage';
import { pdfFile } from '../support/wallet';

const LOCKED = 'Drone Wallet is locked';

test('Android brings the records, their files and the flags, and no staged copy', async () => {
  freshPhone({ platform: 'android' });
  await launchWith(wallet => wallet.addDocument({ expiryDate: inDays(200) }));
  await tap('Documents');
  await startImport(pdfFile('Never saved'));
  const before = walletOnDisk();
  expect(leftovers()).not.toEqual([]);

  moveToNewPhone();
  expect(leftovers()).toEqual([]);
  expect(walletOnDisk()).toEqual(before);
  await launchApp();
  await tap('Documents');
  expect(texts()).toContain('Policy');
  expect(texts('Valid')).toHaveLength(2); // The filter and the badge.
});

describe.each(PLATFORMS)('the lock on a new %s phone', platform => {
  beforeEach(async () => {
    freshPhone({ platform });
    await launchWithLock();
    moveToNewPhone();
  });

  async function expectWalletOpen() {
    // The flag that the disclaimer was accepted does not reach a new iPhone.
    if (platform === 'ios') {
      await tap('Continue');
    }
    expect(texts()).toContain('Quad');
  }

  test.each([
    ['no keychain entry', () => {}],
    [
      'an entry without its key',
      () =>
        keychain.entries.set('app-lock', {
          storage: STORAGE_TYPE.AES_GCM,
          guarded: true,
          damage: 'E_INTERNAL_ERROR',
        }),
    ],
  ])('with %s, opens for the owner alone', async (_name, prepare) => {
    prepare();
    keychain.answer = 'E_AUTH_CANCELED';
    await launchApp();
    await tap('Unlock');
    expect(texts()).toContain(LOCKED);
    expect(texts(/Quad|Continue|Turn off/)).toEqual([]);
    expect(appSwitcher.blank).toBe(true);

    keychain.answer = 'pass';
    await tap('Unlock');
    await expectWalletOpen();

    keychain.answer = 'E_AUTH_CANCELED';
    await launchApp();
    expect(texts()).toContain(LOCKED);
  });

  test('with no passcode, says so and can be turned off', async () => {
    keychain.passcode = false;
    await launchApp();
    expect(texts()).toContain(LOCKED);
    expect(texts(/has no passcode/)).toHaveLength(1);
    await tap('Turn off app lock');
    await expectWalletOpen();
    await launchApp();
    expect(texts()).toContain('Quad');
  });
});
