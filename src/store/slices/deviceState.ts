import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { LockState } from '../../types/inspection';
import type { CalendarDate } from '../../types/records';
import type { ReminderState } from '../../types/reminders';

/** What the wallet has observed outside its database. */
export type DeviceState = {
  today: CalendarDate;
  timeZone: string;
  storedFiles: ReadonlySet<string>;
  disclaimerAccepted: boolean;
  lock: LockState;
  reminders: ReminderState;
};

export const deviceStateChanged = createAction<Partial<DeviceState>>(
  'deviceState/deviceStateChanged',
);

export function deviceStateReducer(first: DeviceState): Reducer<DeviceState> {
  return (state = first, action) =>
    deviceStateChanged.match(action) ? { ...state, ...action.payload } : state;
}
