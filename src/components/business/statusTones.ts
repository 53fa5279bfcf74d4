import type { Condition } from '../../rules/attention';
import type { Tone } from '../../theme';
import type { Status } from '../../types/records';

/** A drone can also have no documents, which is never shown as valid. */
export type ShownStatus = Status | 'no_documents';

export const STATUS_TONES: Record<ShownStatus | Condition, Tone> = {
  valid: 'good',
  expiring: 'warning',
  expired: 'danger',
  not_started: 'warning',
  no_expiry: 'neutral',
  no_documents: 'neutral',
  file_missing: 'absent',
};

/** What has not started keeps its label, but is never green. */
export const toneOf = (status: ShownStatus, notStarted = false): Tone =>
  notStarted && status === 'valid' ? 'neutral' : STATUS_TONES[status];
