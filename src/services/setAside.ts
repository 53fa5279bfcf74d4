import type { Device } from '../types/device';
import type { Verdict } from '../types/inspection';

export type SetAsideOutcome = 'done' | Extract<Verdict, 'cancelled' | 'failed'>;

/**
 * Moves a damaged database out of the way, so that the next opening makes a new one. Asks for the
 * owner first, under `promptTitle`, unless the lock is known to have been off.
 */
export async function setDatabaseAside(
  device: Device,
  promptTitle: string,
): Promise<SetAsideOutcome> {
  const { flags, ownerCheck } = device;
  if ((await flags.get('lockEnabled')) !== false) {
    const verdict = await ownerCheck.verify(promptTitle);
    if (verdict === 'cancelled' || verdict === 'failed') {
      return verdict;
    }
    // Without a passcode there is no owner to ask. A lock that was on stays on, and its screen explains.
    if (verdict === 'confirmed') {
      await flags.set('lockEnabled', true);
    }
  }
  await (await device.openDatabase()).setAside(device.newId());
  return 'done';
}
