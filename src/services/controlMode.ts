import type { ServiceContext } from './context';

export function createControlMode(_context: ServiceContext) {
  return {};
}
