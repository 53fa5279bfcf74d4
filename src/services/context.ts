import type { Database } from '../database';
import type { Device } from '../types/device';
import { WalletError } from '../types/errors';
import type { Timestamp } from '../types/records';

/** What every service is handed. */
export type ServiceContext = {
  device: Device;
  database: Database;
  /** For a failure that must not undo or block what the user did. */
  report(error: unknown): void;
};

export const timestampOf = ({ clock }: Device): Timestamp =>
  new Date(clock.now()).toISOString();

/** The record, unless it was deleted since the screen last saw it. */
export function existing<R>(record: R | undefined): R {
  if (record === undefined) {
    throw new WalletError('recordGone');
  }
  return record;
}
