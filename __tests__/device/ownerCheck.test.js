import fs from 'fs';
import { keychain, STORAGE_TYPE } from 'react-native-keychain';
import { ownerCheck } from '../../src/device/ownerCheck';
import { freshPhone } from '../support/handset';
import { PLATFORMS } from '../support/phone/phone';

const verify = () => ownerCheck.verify('Unlock');
const entry = () => [...keychain.entries.values()][0];

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(async () => {
    freshPhone({ platform });
    await verify();
    keychain.prompts = 0;
  });

  test('a check straight after another prompts again, once', async () => {
    expect(await verify()).toBe('confirmed');
    expect(keychain.prompts).toBe(1);
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'failed'],
    ['E_AUTH_ERROR', 'failed'],
  ])('%s is %s, with no second prompt', async (code, verdict) => {
    keychain.answer = code;
    expect(await verify()).toBe(verdict);
    expect(keychain.prompts).toBe(1);
  });

  describe.each([
    ['missing', () => keychain.entries.clear()],
    ['invalidated', () => (entry().damage = 'E_AUTH_INVALIDATED')],
    ['restored without its key', () => (entry().damage = 'E_INTERNAL_ERROR')],
  ])('an entry that is %s', (_name, spoil) => {
    beforeEach(() => {
      spoil();
    });

    test('lets the owner in, after a prompt', async () => {
      expect(await verify()).toBe('confirmed');
      expect(keychain.prompts).toBeGreaterThan(0);
      expect(entry()).toMatchObject({ guarded: true });
      expect(entry().damage).toBeUndefined();
    });

    test('lets nobody else in', async () => {
      keychain.answer = 'E_AUTH_CANCELED';
      expect([await verify(), await verify()]).toEqual([
        'cancelled',
        'cancelled',
      ]);
    });
  });

  test('without biometrics the passcode is enough', async () => {
    expect(await ownerCheck.means()).toBe('biometrics');
    keychain.biometrics = false;
    expect(await ownerCheck.means()).toBe('passcode');
    expect(await verify()).toBe('confirmed');
  });

  test('without a passcode nobody is confirmed', async () => {
    keychain.passcode = false;
    expect(await ownerCheck.means()).toBe('none');
    expect(await verify()).toBe('noPasscode');
  });
});

describe('Android reads with no prompt', () => {
  beforeEach(() => freshPhone({ platform: 'android' }));

  test('an entry in unguarded storage, which never unlocks and is replaced when it can be', async () => {
    keychain.forcedStorage = STORAGE_TYPE.AES_GCM_NO_AUTH;
    expect(await verify()).toBe('failed');
    expect(keychain.prompts).toBe(0);

    keychain.forcedStorage = null;
    expect(await verify()).toBe('confirmed');
    expect(entry().storage).toBe(STORAGE_TYPE.AES_GCM);
  });

  test('for five seconds after any authentication, unless the installed library has its patch', () => {
    const source = fs.readFileSync(
      'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageKeystoreAesGcm.kt',
      'utf8',
    );
    expect(source).toMatch(
      /if \(requiresAuth\) throw UserNotAuthenticatedException\(\)\s+val results = CipherStorage.DecryptionResult/,
    );
  });
});
