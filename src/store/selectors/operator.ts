import type { OperatorId } from '../../types/records';
import type { WalletState } from '../store';

export const selectOperator = (state: WalletState): OperatorId | undefined =>
  state.records.operatorIds[0];
