import type { Drone, DocumentWithStatus } from '../types/records';

export type InspectionRow =
  | { kind: 'drone'; key: string; drone: Drone; bare: boolean }
  | { kind: 'unassigned'; key: string }
  | { kind: 'document'; key: string; rated: DocumentWithStatus };

/** Each drone followed by its documents, then those of no drone, which `byDrone` has under null. */
export function inspectionList(
  drones: readonly Drone[],
  byDrone: ReadonlyMap<string | null, readonly DocumentWithStatus[]>,
): InspectionRow[] {
  const documentsOf = (droneId: string | null) =>
    (byDrone.get(droneId) ?? []).map(
      (rated): InspectionRow => ({
        kind: 'document',
        key: rated.document.id,
        rated,
      }),
    );
  const fleet = drones.flatMap((drone): InspectionRow[] => {
    const documents = documentsOf(drone.id);
    const bare = documents.length === 0;
    return [
      { kind: 'drone', key: `drone ${drone.id}`, drone, bare },
      ...documents,
    ];
  });
  const unassigned = documentsOf(null);
  return unassigned.length > 0
    ? fleet.concat({ kind: 'unassigned', key: 'unassigned' }, unassigned)
    : fleet;
}
