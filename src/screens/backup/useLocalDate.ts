import { dayIn, showDate } from '../../rules/calendar';
import { useWallet } from '../../store/hooks';
import type { Timestamp } from '../../types/records';

/** Shows an instant as the day that it fell on where the device is now. */
export function useLocalDate(): (instant: Timestamp) => string {
  const timeZone = useWallet(state => state.deviceState.timeZone);
  return instant => showDate(dayIn(timeZone, Date.parse(instant)));
}
