import { nativeCall } from '../../phone/faults';
import { onNewPhone, onProcessEnd, phone } from '../../phone/phone';

const FOLLOW_SYSTEM = -1;

/** iOS changes the system's level. Android sets one for the app's window alone. */
export const backlight = {
  system: 0.5,
  window: FOLLOW_SYSTEM,
  /** What the user sees. */
  level() {
    return this.window === FOLLOW_SYSTEM ? this.system : this.window;
  },
};

onNewPhone(() => {
  backlight.system = 0.5;
});

onProcessEnd(() => {
  backlight.window = FOLLOW_SYSTEM;
});

const owned = () => (phone.os === 'ios' ? 'system' : 'window');

export async function setBrightnessLevel(level) {
  const resets = phone.os === 'android' && level === FOLLOW_SYSTEM;
  if ((level < 0 || level > 1) && !resets) {
    throw new Error('BrightnessLevel value must betweens 0 to 1');
  }
  await nativeCall(() => {
    backlight[owned()] = level;
  });
}

export const getBrightnessLevel = () => nativeCall(() => backlight[owned()]);
