import type { ServiceContext } from './context';

export function createChecklists(_context: ServiceContext) {
  return {};
}
