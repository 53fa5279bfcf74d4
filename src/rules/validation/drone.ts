import Joi from 'joi';
import { MAX_DRONE_NAME, MAX_NOTES } from '../../constants';
import type { DroneProfile } from '../../types/records';
import { readWeight } from '../weight';
import {
  optional,
  optionalCode,
  optionalText,
  refuse,
  requiredText,
} from './fields';

const typedWeight = Joi.string().custom((typed: string, helpers) => {
  const reading = readWeight(typed);
  return 'grams' in reading
    ? reading.grams
    : refuse(helpers, `drone.problems.weight.${reading.refused}`);
});

export type DroneFormValues = Record<keyof DroneProfile, string>;

/** Turns what was typed into a profile. */
export const droneForm = Joi.object<DroneProfile>({
  name: requiredText(
    MAX_DRONE_NAME,
    'drone.problems.nameRequired',
    'drone.problems.nameTooLong',
  ),
  manufacturer: optionalText(),
  model: optionalText(),
  serialNumber: optionalCode,
  registrationMark: optionalCode,
  weightGrams: optional(typedWeight),
  notes: optionalText(MAX_NOTES, 'drone.problems.notesTooLong'),
});

export function droneFormValues(drone?: DroneProfile): DroneFormValues {
  return {
    name: drone?.name ?? '',
    manufacturer: drone?.manufacturer ?? '',
    model: drone?.model ?? '',
    serialNumber: drone?.serialNumber ?? '',
    registrationMark: drone?.registrationMark ?? '',
    weightGrams: drone?.weightGrams?.toString() ?? '',
    notes: drone?.notes ?? '',
  };
}
