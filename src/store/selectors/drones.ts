import type { Drone } from '../../types/records';
import type { WalletState } from '../store';
import { memoized } from './memoized';

export const selectDrones = (state: WalletState): readonly Drone[] =>
  state.records.drones;

const selectDronesById = memoized(
  [selectDrones],
  drones => new Map(drones.map(drone => [drone.id, drone])),
);

export const selectDrone = (
  state: WalletState,
  id: string | null | undefined,
): Drone | undefined => (id ? selectDronesById(state).get(id) : undefined);
