import type { Display } from '../types/inspection';

let wakeLock: WakeLockSentinel | undefined;

/** A page has no say over the brightness or the system's picture of it. */
export const display: Display = {
  brightness: async () => 1,
  setBrightness: async () => undefined,
  async keepAwake(on) {
    await wakeLock?.release();
    wakeLock = on ? await navigator.wakeLock.request('screen') : undefined;
  },
  blankInSwitcher: async () => undefined,
};
