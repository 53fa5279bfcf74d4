import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import type { OwnerCheck } from '../types/inspection';

declare const performance: { now(): number };

const service = 'app-lock';

/** Errors that mean the keychain entry is broken, so that reading it again would never succeed. */
const BROKEN_ENTRY: readonly unknown[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
];

const codeOf = (error: unknown) => (error as { code?: string }).code;

const entryAsking = (title: string): SetOptions => ({
  service,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: { title },
});

/** A missing entry, and on Android one in any other storage, is read without a prompt. */
async function readBehindPrompt(entry: SetOptions): Promise<boolean> {
  try {
    const found = await getGenericPassword(entry);
    return (
      found !== false &&
      (Platform.OS === 'ios' || found.storage === STORAGE_TYPE.AES_GCM)
    );
  } catch (error) {
    if (BROKEN_ENTRY.includes(codeOf(error))) {
      return false;
    }
    throw error;
  }
}

async function recreateAndRead(entry: SetOptions): Promise<boolean> {
  await resetGenericPassword({ service });
  await setGenericPassword('owner', 'not a secret', entry);
  return readBehindPrompt(entry);
}

/** The library has no call that only authenticates, so this reads an entry that needs the owner. */
export const ownerCheck: OwnerCheck = {
  async means() {
    if (!(await isPasscodeAuthAvailable())) {
      return 'none';
    }
    return (await getSupportedBiometryType()) ? 'biometrics' : 'passcode';
  },

  async verify(title) {
    if (!(await isPasscodeAuthAvailable())) {
      return 'noPasscode';
    }
    const entry = entryAsking(title);
    try {
      const passed =
        (await readBehindPrompt(entry)) || (await recreateAndRead(entry));
      return passed ? 'confirmed' : 'failed';
    } catch (error) {
      return codeOf(error) === ERROR_CODE.AUTH_CANCELED
        ? 'cancelled'
        : 'failed';
    }
  },

  uptime: () => performance.now(),
};
