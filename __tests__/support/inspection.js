import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { launchWith, perform } from './app';
import { setTime, toBackground, toForeground } from './handset';

/** Holds the exit button until the phone reports a long press. */
export const holdToExit = () =>
  perform(() => fireGestureHandler(getByGestureTestId('hold')));

/** Leaves the app for that many seconds, during which it is suspended. */
export async function stayAway(seconds) {
  await perform(toBackground);
  setTime(Date.now() + seconds * 1000);
  await perform(toForeground);
}

/** Launches with the lock on. `before` runs last, just ahead of the launch and its prompt. */
export const launchWithLock = (before = () => {}) =>
  launchWith(async wallet => {
    await wallet.addDrone({ name: 'Quad' });
    await wallet.services.lock.turnOn('Turn on');
    return before(wallet);
  });
