import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LockState } from '../../types/inspection';
import type { CalendarDate } from '../../types/records';
import type { ReminderState } from '../../types/reminders';

/** What the wallet knows that is not in its database. */
export type DeviceState = {
  today: CalendarDate;
  timeZone: string;
  storedFiles: ReadonlySet<string>;
  /** The browser has refused persistent storage. */
  storageErasable: boolean;
  disclaimerAccepted: boolean;
  lock: LockState;
  reminders: ReminderState;
};

export const deviceStateSlice = createSlice({
  name: 'deviceState',
  // Never read: the store is created with the checked state.
  initialState: {} as DeviceState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      // Immer skips what is frozen, and would otherwise walk thousands of names.
      Object.freeze(action.payload.storedFiles);
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceStateChanged } = deviceStateSlice.actions;
