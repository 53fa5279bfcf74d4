import type { Unsubscribe } from '../types/device';
import type { ReminderState } from '../types/reminders';
import { createSignal } from '../utils/signal';
import type { ServiceContext } from './context';
import type { Today } from './today';

export function createReminders(_context: ServiceContext, _today: Today) {
  const changed = createSignal<ReminderState>();
  return {
    current: (): ReminderState => ({}),
    onChange: changed.subscribe,
    follow: (): Unsubscribe => () => undefined,
  };
}
