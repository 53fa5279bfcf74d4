import type { FileStore } from '../../types/device';
import { WalletError } from '../../types/errors';

/** For the manifest, the database and its journal. */
const SPARE_BYTES = 8 * 1024 * 1024;

/** Refuses before the work starts, so that the disk is never run full. */
export async function requireSpace(
  files: FileStore,
  bytes: number,
): Promise<void> {
  if ((await files.freeSpace()) < bytes + SPARE_BYTES) {
    throw new WalletError('noSpace');
  }
}
