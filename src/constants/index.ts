import type { DocumentType, MimeType, Status } from '../types/records';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_DRONE_NAME = 60;
export const MAX_SHORT_TEXT = 100;
export const MAX_NOTES = 2000;
export const MAX_FILE_NAME = 255;
export const MAX_WEIGHT_GRAMS = 25000;
export const MIN_LEAD_DAYS = 1;
export const MAX_LEAD_DAYS = 90;
export const DEFAULT_LEAD_DAYS = 30;

/** Lists of drones get a search field from this many. */
export const SEARCH_FROM_DRONES = 9;

export const DOCUMENT_TYPES: readonly DocumentType[] = [
  'insurance',
  'registration',
  'operator_certificate',
  'pilot_licence',
  'other',
];

export const STATUSES_WORST_FIRST: readonly Status[] = [
  'file_missing',
  'expired',
  'expiring',
  'no_expiry',
  'valid',
];

export const FILE_EXTENSIONS: Readonly<Record<MimeType, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};
