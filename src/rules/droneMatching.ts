import type { Drone } from '../types/records';

/** Ignores letter case, spaces and hyphens. */
const squeeze = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-‐-―−]/g, '');

const tidyName = (text: string): string =>
  text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');

/** As `squeeze`, and accents too. */
const searchable = (text: string): string =>
  squeeze(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

function finderBy(
  drones: readonly Drone[],
  field: 'name' | 'serialNumber',
  fold: (text: string) => string,
) {
  const known = new Map(drones.map(drone => [fold(drone[field] ?? ''), drone]));
  known.delete('');
  return (typed: string): Drone | undefined => known.get(fold(typed));
}

/** Finds which of the other drones already has a name or a serial number. */
export function repeatFinder(others: readonly Drone[]) {
  return {
    name: finderBy(others, 'name', tidyName),
    serialNumber: finderBy(others, 'serialNumber', squeeze),
  };
}

/** The drones in whose name, model, serial number or mark every typed word occurs. */
export function searchDrones(
  drones: readonly Drone[],
  query: string,
): readonly Drone[] {
  const words = query.split(/\s+/).map(searchable).filter(Boolean);
  if (words.length === 0) {
    return drones;
  }
  return drones.filter(({ name, model, serialNumber, registrationMark }) => {
    const fields = [name, model, serialNumber, registrationMark].map(field =>
      searchable(field ?? ''),
    );
    return words.every(word => fields.some(field => field.includes(word)));
  });
}
