import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PermissionState, ReminderScheduler } from '../types/reminders';
import { flags } from './flags';
import { onNotificationTap } from './notificationEvents';

const CHANNEL = 'expiry';

/** Android draws a notification's text as HTML. */
const literal = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

async function permissionState(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await notifee.isChannelBlocked(CHANNEL)) ? 'denied' : 'granted';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undecided';
    default:
      // Android reports "denied" also before it has ever asked for permission.
      return Platform.OS === 'android' &&
        !(await flags.isSet('notificationsAsked'))
        ? 'undecided'
        : 'denied';
  }
}

/** A notification has its document's id, so setting it again replaces it. */
export const scheduler: ReminderScheduler = {
  async schedule(documentId, fireAt, { title, body }) {
    if ((await permissionState()) !== 'granted') {
      return null;
    }
    await notifee.createChannel({
      id: CHANNEL,
      name: i18n.t('reminder.notification.channel'),
      vibration: false,
    });
    return notifee.createTriggerNotification(
      {
        id: documentId,
        title: literal(title),
        body: literal(body),
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        // An exact alarm needs a permission, and without it is silently not set.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  pending: () => notifee.getTriggerNotificationIds(),
  permissionState,
  async requestPermission() {
    await notifee.requestPermission();
    await flags.set('notificationsAsked');
  },
  // notifee's own call does nothing on iOS.
  openSettings: () => Linking.openSettings(),
  firesWhenClosed: true,
  onTap: onNotificationTap,
};
