import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../types/device';

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so the phone is asked each time.
  timeZone: () => getTimeZone(),
};
