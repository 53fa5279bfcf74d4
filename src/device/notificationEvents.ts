// The entry file loads this, because notifee drops the events that come before it has handlers.
import notifee, { EventType, type Event } from '@notifee/react-native';
import type { Unsubscribe } from '../types/unsubscribe';

type Listener = (notificationId: string) => void;

let listener: Listener | undefined;
/** A tap that came before the wallet was open. */
let unheard: string | undefined;

function tapped(notificationId: string | undefined): void {
  unheard = listener ? undefined : notificationId;
  if (notificationId) {
    listener?.(notificationId);
  }
}

/** Android keeps each tap until it is asked for. Failing to read one only leaves the user where they are. */
const takeKeptTap = () => notifee.getInitialNotification().catch(() => null);

async function handle({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    tapped(detail.notification?.id);
    // Or it would open the document again when the activity is next created.
    takeKeptTap();
  }
}

notifee.onForegroundEvent(handle);
notifee.onBackgroundEvent(handle);

/** The tap that starts the app is an event on iOS, and has to be asked for on Android. */
export function onNotificationTap(next: Listener): Unsubscribe {
  listener = next;
  tapped(unheard);
  takeKeptTap().then(kept => kept && tapped(kept.notification.id));
  return () => {
    if (listener === next) {
      listener = undefined;
    }
  };
}
