import type { Unsubscribe } from '../types/device';
import type { LockState } from '../types/inspection';
import type { Settings } from '../types/records';
import { createSignal } from '../utils/signal';
import type { ServiceContext } from './context';

export function createLock(_context: ServiceContext, _settings: Settings) {
  const changed = createSignal<LockState>();
  return {
    current: (): LockState => ({ locked: false }),
    onChange: changed.subscribe,
    follow: (): Unsubscribe => () => undefined,
  };
}
