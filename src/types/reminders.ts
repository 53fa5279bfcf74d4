export interface ReminderScheduler {}

export type ReminderState = {};
