import type { Tone } from '../../theme';
import type { Status } from '../../types/records';

/** A drone can also have no documents, which is never shown as valid. */
export type ShownStatus = Status | 'no_documents';

export const STATUS_TONES: Record<ShownStatus, Tone> = {
  valid: 'good',
  expiring: 'warning',
  expired: 'danger',
  no_expiry: 'neutral',
  no_documents: 'neutral',
  file_missing: 'absent',
};
