import { nativeCall } from '../phone/faults';
import { onNewPhone, phone } from '../phone/phone';
import {
  ACCESS_CONTROL,
  STORAGE_TYPE,
} from '../../../node_modules/react-native-keychain/src/enums';

export * from '../../../node_modules/react-native-keychain/src/enums';

/** How long an Android key stays usable after an authentication. */
const GRACE_MS = 5000;

export const keychain = {
  passcode: true,
  biometrics: true,
  /** How prompts end: 'pass', an error code, or a function that gives one of those later. */
  answer: 'pass',
  prompts: 0,
  /** Service to `{ username, password, storage, guarded, damage }`. `damage` is the error code of a read. */
  entries: new Map(),
  /** Set to a storage type to have Android use it whatever is asked for. */
  forcedStorage: null,
};

let authenticatedAt;

onNewPhone(() => {
  Object.assign(keychain, {
    passcode: true,
    biometrics: true,
    answer: 'pass',
    prompts: 0,
    entries: new Map(),
    forcedStorage: null,
  });
  authenticatedAt = -Infinity;
});

const failure = code => Object.assign(new Error(code), { code });

async function prompt() {
  if (!keychain.passcode) {
    throw failure(phone.os === 'ios' ? 'E_AUTH_ERROR' : 'E_INTERNAL_ERROR');
  }
  keychain.prompts += 1;
  const { answer } = keychain;
  const given = typeof answer === 'function' ? await answer() : answer;
  if (given !== 'pass') {
    throw failure(given);
  }
  authenticatedAt = Date.now();
}

function placeOnIos({ accessControl }) {
  if (accessControl && !keychain.passcode) {
    throw failure('E_PASSCODE_NOT_SET');
  }
  return { storage: 'keychain', guarded: Boolean(accessControl) };
}

async function placeOnAndroid({ accessControl, storage: asked }) {
  const guardable =
    keychain.passcode &&
    accessControl &&
    accessControl !== ACCESS_CONTROL.USER_PRESENCE;
  const storage =
    keychain.forcedStorage ??
    asked ??
    (guardable ? STORAGE_TYPE.AES_GCM : STORAGE_TYPE.AES_GCM_NO_AUTH);
  const guarded = storage === STORAGE_TYPE.AES_GCM;
  if (guarded && Date.now() - authenticatedAt > GRACE_MS) {
    await prompt();
  }
  return { storage, guarded };
}

export const setGenericPassword = (username, password, options) =>
  nativeCall(async () => {
    const { service } = options;
    // Android keeps using an entry's key until the entry is reset.
    const { damage } = keychain.entries.get(service) ?? {};
    if (phone.os === 'android' && damage === 'E_AUTH_INVALIDATED') {
      throw failure(damage);
    }
    const place = await (phone.os === 'ios' ? placeOnIos : placeOnAndroid)(
      options,
    );
    keychain.entries.set(service, { username, password, ...place });
    return { service, storage: place.storage };
  });

export const getGenericPassword = ({ service }) =>
  nativeCall(async () => {
    if (!keychain.entries.has(service)) {
      return false;
    }
    const { guarded, damage, ...credentials } = keychain.entries.get(service);
    // Also within Android's grace, as the library is patched to do.
    if (guarded) {
      await prompt();
    }
    if (damage) {
      throw failure(damage);
    }
    return { service, ...credentials };
  });

export const resetGenericPassword = ({ service }) =>
  nativeCall(() => {
    keychain.entries.delete(service);
    return true;
  });

export const isPasscodeAuthAvailable = () =>
  nativeCall(() => keychain.passcode);

export const getSupportedBiometryType = () =>
  nativeCall(() => {
    const kind = phone.os === 'ios' ? 'FaceID' : 'Fingerprint';
    return keychain.passcode && keychain.biometrics ? kind : null;
  });
