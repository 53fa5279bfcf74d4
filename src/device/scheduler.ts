import type { ReminderScheduler } from '../types/reminders';

export const scheduler: ReminderScheduler = {};
