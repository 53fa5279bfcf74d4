import { openWallet, type Wallet } from './bootstrap';
import type { RecoveryChoice } from './services/recovery';
import { setDatabaseAside } from './services/setAside';
import type { Device } from './types/device';
import { createSerialQueue } from './utils/serialQueue';

/**
 * Keeps at most one wallet open in a process. When Android recreates the activity, JavaScript lives
 * on and the app mounts again, so the last wallet must finish its writes and close first.
 */
export function createWalletOpener(
  device: Device,
  report: (error: unknown) => void,
) {
  const inTurn = createSerialQueue();
  let current: Wallet | undefined;

  const afterClosing = <T>(work: () => Promise<T>): Promise<T> =>
    inTurn(async () => {
      await current?.close().catch(report);
      current = undefined;
      return work();
    });

  return {
    open: (recovery?: RecoveryChoice): Promise<Wallet> =>
      afterClosing(async () => {
        current = await openWallet(device, report, recovery);
        return current;
      }),

    close: (): Promise<void> => afterClosing(async () => undefined),

    setAside: (promptTitle: string) =>
      afterClosing(() => setDatabaseAside(device, promptTitle)),
  };
}

export type WalletOpener = ReturnType<typeof createWalletOpener>;
