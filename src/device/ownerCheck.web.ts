import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { OwnerCheck } from '../types/inspection';

const CREDENTIAL_KEY = 'lockCredential';
const NAME = 'Drone Wallet';
const ES256 = -7;
const RS256 = -257;
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0x04;

const challenge = () => crypto.getRandomValues(new Uint8Array(32));

const hasAuthenticator = () =>
  PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();

/** This function and the next give the authenticator data, which says whether the user was verified. */
async function enrol(): Promise<ArrayBuffer> {
  const credential = (await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name: NAME },
      // A fixed user, so that a new credential replaces the last one.
      user: { id: new Uint8Array([1]), name: NAME, displayName: NAME },
      pubKeyCredParams: [ES256, RS256].map(alg => ({
        type: 'public-key',
        alg,
      })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  localStorage.setItem(
    CREDENTIAL_KEY,
    toBase64(new Uint8Array(credential.rawId)),
  );
  return (
    credential.response as AuthenticatorAttestationResponse
  ).getAuthenticatorData();
}

async function assert(id: string): Promise<ArrayBuffer> {
  const credential = (await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [
        {
          type: 'public-key',
          id: fromBase64(id),
          transports: ['internal'],
        },
      ],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return (credential.response as AuthenticatorAssertionResponse)
    .authenticatorData;
}

export const ownerCheck: OwnerCheck = {
  // A browser does not say which of the two its authenticator will ask for.
  means: async () => ((await hasAuthenticator()) ? 'biometrics' : 'none'),

  async verify() {
    if (!(await hasAuthenticator())) {
      return 'noPasscode';
    }
    const id = localStorage.getItem(CREDENTIAL_KEY);
    try {
      const account = new DataView(await (id ? assert(id) : enrol()));
      // eslint-disable-next-line no-bitwise
      return account.getUint8(FLAGS_OFFSET) & USER_VERIFIED
        ? 'confirmed'
        : 'failed';
    } catch (error) {
      // A deleted credential looks the same as Cancel, so the next try makes a new one, behind the same check.
      localStorage.removeItem(CREDENTIAL_KEY);
      return (error as Error).name === 'NotAllowedError'
        ? 'cancelled'
        : 'failed';
    }
  },

  uptime: () => performance.now(),
};
