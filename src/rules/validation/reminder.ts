import Joi from 'joi';
import { typedLeadDays } from './fields';

export const leadForm = Joi.object<{ defaultLeadDays: number }>({
  defaultLeadDays: typedLeadDays.required(),
});
