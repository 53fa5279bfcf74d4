import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { CaptureProtection } from 'react-native-capture-protection';
import type { Display } from '../types/inspection';

/** Android has one flag for all capture, so there this blocks screenshots too. */
const SWITCHER = { appSwitcher: true };

export const display: Display = {
  brightness: () => getBrightnessLevel(),
  setBrightness: level => setBrightnessLevel(level),
  keepAwake: async on => (on ? activateKeepAwake() : deactivateKeepAwake()),
  blankInSwitcher: on =>
    on
      ? CaptureProtection.prevent(SWITCHER)
      : CaptureProtection.allow(SWITCHER),
};
