import { Platform } from 'react-native';
import Scheduler from 'scheduler';
import { emitAppState } from './phone/appState';
import { createPhone, endProcess, phone } from './phone/phone';

/** Noon in Berlin, where a fresh phone is. */
const START = '2027-03-10T11:00:00Z';
const TODAY = '2027-03-10';
const DAY_MS = 24 * 60 * 60 * 1000;

/** The calendar day that many days after a fresh phone's today. */
export const inDays = days =>
  new Date(Date.parse(TODAY) + days * DAY_MS).toISOString().slice(0, 10);

/**
 * Each test starts with one. Call it again for another `platform`, `zone` or `time`.
 * A module that reads `Platform` while it loads has seen iOS, and keeps that answer.
 */
export function freshPhone({ time = START, ...settings } = {}) {
  createPhone(settings);
  Platform.OS = phone.os;
  Platform.select = choices =>
    choices[[phone.os, 'native', 'default'].find(key => key in choices)];
  global.setEngineZone(phone.zone);
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Ends the app's process without warning. The files stay. */
export function quit() {
  endProcess();
  // Clearing the timers also winds the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  global.setEngineZone(phone.zone);
}

/** Moves the clock and fires no timer, like time that passes while the app is suspended. */
export const setTime = time => jest.setSystemTime(new Date(time));

/** As on Hermes, `Date` keeps the old zone until the app starts again. */
export function setZone(zone) {
  phone.zone = zone;
}

export function toBackground() {
  if (phone.os === 'ios') {
    emitAppState('inactive');
  }
  emitAppState('background');
}

export const toForeground = () => emitAppState('active');

let tasksScheduled = 0;
const { unstable_scheduleCallback: schedule } = Scheduler;
Scheduler.unstable_scheduleCallback = (...task) => {
  tasksScheduled += 1;
  return schedule(...task);
};

/** Waits for all native calls, which the fakes answer without timers, and for work that goes on in steps. */
export async function idle() {
  let before;
  do {
    before = tasksScheduled;
    await new Promise(setImmediate);
  } while (tasksScheduled !== before);
}
