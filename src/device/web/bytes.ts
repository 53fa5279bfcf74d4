import type { BytesWorker } from './bytes.worker';
import { connect } from './remote';

/** Copies and hashes in a worker of its own, so that a large file holds up neither the screen nor SQL. */
export const askBytesWorker = connect<BytesWorker>(
  new Worker(new URL('./bytes.worker.ts', import.meta.url), { type: 'module' }),
);
