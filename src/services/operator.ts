import type { ServiceContext } from './context';

export function createOperator(_context: ServiceContext) {
  return {};
}
