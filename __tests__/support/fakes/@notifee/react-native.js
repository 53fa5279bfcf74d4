import { nativeCall } from '../../phone/faults';
import { onNewPhone, onProcessEnd, phone } from '../../phone/phone';

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};
export const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };
export const TriggerType = { TIMESTAMP: 0, INTERVAL: 1 };
export const AlarmType = { SET: 0, SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT: 2 };

const IOS_CAP = 64;
const ENTITIES = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };

// The app registers these as its modules load, which a test's restart does not repeat.
const observers = { foreground: [], background: null };

let triggers;
let channels;
let tray;
let initial;
/** The notification whose tap started Android's activity. It outlasts recreation, and a killed process. */
let launchedBy;
let running = false;

const onAndroid = () => phone.os === 'android';

/** Android draws the title and body as HTML. */
const drawn = text =>
  onAndroid()
    ? text.replace(/<[^>]*>/g, '').replace(/&\w+;/g, e => ENTITIES[e] ?? e)
    : text;

const seen = ({ notification, timestamp }) => ({
  id: notification.id,
  title: drawn(notification.title),
  body: drawn(notification.body),
  at: new Date(timestamp).toISOString(),
});

const mayShow = ({ android }) =>
  ['granted', 'provisional'].includes(notifications.permission) &&
  (!onAndroid() ||
    (channels.has(android?.channelId) && !notifications.channelBlocked));

function fireDue() {
  for (const [id, trigger] of triggers) {
    if (
      trigger.live &&
      trigger.timestamp + notifications.lateBy <= Date.now()
    ) {
      triggers.delete(id);
      if (mayShow(trigger.notification)) {
        tray.push(trigger);
      }
    }
  }
}

/** The system's side of notifications, and the user's. */
export const notifications = {
  /** 'undecided', 'granted', 'provisional' or 'denied'. */
  permission: 'undecided',
  /** What the user answers the system's prompt with, or a promise of it. */
  answer: 'granted',
  prompts: 0,
  channelBlocked: false,
  /** How long after its time an inexact alarm goes off. */
  lateBy: 0,
  /** The native calls so far, by name. */
  calls: [],
  /** A pattern for the names of the calls that reject. */
  failing: null,

  /** What will be shown, soonest first. */
  pending() {
    fireDue();
    return [...triggers.values()]
      .filter(({ live }) => live)
      .sort((a, b) => a.timestamp - b.timestamp)
      .map(seen);
  },

  /** Everything that has been shown. */
  shown() {
    fireDue();
    return tray.map(seen);
  },

  /** After a force stop, Android still lists the triggers whose alarms it dropped. */
  emptyQueue() {
    fireDue();
    triggers.forEach(trigger => (trigger.live = false));
    if (!onAndroid()) {
      triggers.clear();
    }
  },

  /** Taps the last one shown. When the app is not running, launch it next. */
  tap({ inBackground = false } = {}) {
    fireDue();
    const { notification } = tray.at(-1);
    if (onAndroid() && notification.android.pressAction?.id !== 'default') {
      return;
    }
    const detail = { notification, pressAction: { id: 'default' } };
    const event = { type: EventType.PRESS, detail };
    if (onAndroid()) {
      // Kept until it is asked for, even when the app was running.
      initial = detail;
      if (!running) {
        launchedBy = notification;
        return;
      }
    }
    if (inBackground) {
      observers.background(event);
    } else {
      observers.foreground.forEach(observer => observer(event));
    }
  },
};

onNewPhone(() => {
  triggers = new Map();
  channels = new Set();
  tray = [];
  initial = null;
  launchedBy = null;
  Object.assign(notifications, {
    permission: 'undecided',
    answer: 'granted',
    prompts: 0,
    channelBlocked: false,
    lateBy: 0,
    calls: [],
    failing: null,
  });
});

onProcessEnd(() => {
  running = false;
});

const native = (name, run) =>
  nativeCall(() => {
    running = true;
    notifications.calls.push(name);
    fireDue();
    if (notifications.failing?.test(name)) {
      throw new Error(`${name} failed`);
    }
    return run();
  });

/** Android cannot tell "never asked" from "denied". */
const settings = () => ({
  authorizationStatus: {
    undecided: onAndroid() ? 0 : -1,
    denied: 0,
    granted: 1,
    provisional: 2,
  }[notifications.permission],
});

function createTriggerNotification(notification, { timestamp, alarmManager }) {
  // The library's JavaScript throws this at once, before any promise exists.
  if (timestamp <= Date.now()) {
    throw new Error(
      "notifee.createTriggerNotification(*) 'trigger.timestamp' date must be in the future.",
    );
  }
  // Without the permission for it, an exact alarm is listed and never set.
  const exact = alarmManager && (alarmManager.type ?? AlarmType.SET_EXACT) >= 2;
  return native('createTriggerNotification', () => {
    const { id } = notification;
    if (onAndroid() || triggers.has(id) || triggers.size < IOS_CAP) {
      const live = !(onAndroid() && exact);
      triggers.set(id, { notification, timestamp, live });
    }
    return id;
  });
}

export default {
  createTriggerNotification,
  cancelTriggerNotification: id =>
    native('cancelTriggerNotification', () => {
      triggers.delete(id);
    }),
  getTriggerNotificationIds: () =>
    native('getTriggerNotificationIds', () => [...triggers.keys()]),
  getNotificationSettings: () => native('getNotificationSettings', settings),
  requestPermission: () =>
    native('requestPermission', async () => {
      if (notifications.permission === 'undecided') {
        notifications.prompts += 1;
        notifications.permission = await notifications.answer;
      }
      return settings();
    }),
  createChannel: ({ id }) =>
    native('createChannel', () => {
      channels.add(id);
      return onAndroid() ? id : '';
    }),
  isChannelBlocked: id =>
    native(
      'isChannelBlocked',
      () => onAndroid() && channels.has(id) && notifications.channelBlocked,
    ),
  getInitialNotification: () =>
    native('getInitialNotification', () => {
      const found = initial;
      initial = null;
      // Notifee.java falls back on the activity's intent, and takes only the notification from it.
      return found ?? (launchedBy && { notification: launchedBy });
    }),
  onForegroundEvent(observer) {
    observers.foreground.push(observer);
  },
  onBackgroundEvent(observer) {
    observers.background = observer;
  },
};
