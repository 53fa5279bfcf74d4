import type { ServiceContext } from '../context';
import type { Vault } from '../vault';

export function createBackup(_context: ServiceContext, _vault: Vault) {
  return {};
}
