import Joi from 'joi';
import { MAX_DRONE_NAME, MAX_NOTES, MAX_WEIGHT_GRAMS } from '../../constants';
import type { DroneProfile } from '../../types/records';
import { readWeight } from '../weight';
import { optional, optionalText, refuse, requiredText } from './fields';

/** A profile as it is stored and backed up. */
export const DRONE_FIELDS: Record<keyof DroneProfile, Joi.Schema> = {
  name: requiredText(
    MAX_DRONE_NAME,
    'drone.problems.nameRequired',
    'drone.problems.nameTooLong',
  ),
  manufacturer: optionalText(),
  model: optionalText(),
  serialNumber: optionalText(),
  registrationMark: optionalText(),
  weightGrams: optional(
    Joi.number().strict().integer().min(0).max(MAX_WEIGHT_GRAMS),
  ),
  notes: optionalText(MAX_NOTES, 'drone.problems.notesTooLong'),
};

const typedWeight = Joi.string().custom((typed: string, helpers) => {
  const reading = readWeight(typed);
  if ('grams' in reading) {
    return reading.grams;
  }
  return refuse(
    helpers,
    reading.refused === 'fraction'
      ? 'drone.problems.weightFraction'
      : 'drone.problems.weightRange',
  );
});

export type DroneFormValues = Record<keyof DroneProfile, string>;

/** Turns what was typed into a profile. */
export const droneForm = Joi.object<DroneProfile>({
  ...DRONE_FIELDS,
  weightGrams: optional(typedWeight),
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
