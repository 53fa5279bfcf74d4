import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { LockState } from '../../types/inspection';
import type { CalendarDate } from '../../types/records';
import type { ReminderState } from '../../types/reminders';

/** What the wallet has observed outside its database. */
export type Surroundings = {
  today: CalendarDate;
  timeZone: string;
  storedFiles: ReadonlySet<string>;
  disclaimerAccepted: boolean;
  lock: LockState;
  reminders: ReminderState;
};

export const observed = createAction<Partial<Surroundings>>(
  'surroundings/observed',
);

export function surroundingsReducer(
  first: Surroundings,
): Reducer<Surroundings> {
  return (state = first, action) =>
    observed.match(action) ? { ...state, ...action.payload } : state;
}
