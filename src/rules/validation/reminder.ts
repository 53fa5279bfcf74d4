import Joi from 'joi';
import type { ReminderSettings } from '../../types/reminders';
import { typedLeadDays } from './fields';

export const reminderForm = Joi.object<ReminderSettings>({
  remindersEnabled: Joi.boolean().required(),
  defaultLeadDays: typedLeadDays.required(),
});
