import { nativeCall } from '../phone/faults';
import { onNewPhone, onProcessEnd, phone } from '../phone/phone';

export const appSwitcher = {
  /** Whether the system's picture of the app is blank. */
  blank: false,
  /** Android refuses both calls while the app has no activity. */
  hasActivity: true,
};

onNewPhone(() => {
  appSwitcher.hasActivity = true;
});

onProcessEnd(() => {
  appSwitcher.blank = false;
});

const setting =
  blank =>
  (options = { appSwitcher: true }) =>
    nativeCall(() => {
      if (phone.os === 'android' && !appSwitcher.hasActivity) {
        throw new Error('Activity is null');
      }
      if (phone.os === 'android' || options.appSwitcher) {
        appSwitcher.blank = blank;
      }
    });

export const CaptureProtection = {
  prevent: setting(true),
  allow: setting(false),
};
