import { WalletError } from '../../types/errors';
import type { BytesWorker } from './bytes.worker';
import { connect } from './remote';

/** Copies and hashes in a worker of its own, so that a large file holds up neither the screen nor SQL. */
export const askBytesWorker = connect<BytesWorker>(
  new Worker(new URL('./bytes.worker.ts', import.meta.url), { type: 'module' }),
);

/** Chromium's estimate of free space is padded for privacy, so a full disk may show only when a write fails. */
export function explainFullDisk(error: Error): never {
  throw error.name === 'QuotaExceededError'
    ? new WalletError('noSpace', error)
    : error;
}
