import { WalletError } from '../../types/errors';

/** After a reload, the page that is going away may hold the lock a moment longer. */
const HANDOVER_MS = 2000;

let ownsLock = false;

/** Makes this tab the wallet's only user until it closes. */
export async function claimWallet(): Promise<void> {
  if (ownsLock) {
    return;
  }
  const signal = AbortSignal.timeout(HANDOVER_MS);
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('drone-document-wallet', { signal }, () => {
        ownsLock = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(error =>
        reject(
          signal.aborted ? new WalletError('openElsewhere', error) : error,
        ),
      );
  });
}
