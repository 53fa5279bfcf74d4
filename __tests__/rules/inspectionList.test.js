import fc from 'fast-check';
import { inspectionList } from '../../src/rules/inspectionList';

test('every document is listed once, under its drone or the last heading', () => {
  const owners = fc.array(fc.option(fc.nat(4)));
  fc.assert(
    fc.property(owners, indexes => {
      const drones = [0, 1, 2, 3, 4].map(index => ({ id: `${index}` }));
      const byDrone = new Map();
      indexes.forEach((owner, index) => {
        const droneId = drones[owner]?.id ?? null;
        const rated = { document: { id: `${index}`, droneId } };
        byDrone.set(droneId, [...(byDrone.get(droneId) ?? []), rated]);
      });

      const rows = inspectionList(drones, byDrone);

      const headings = [];
      const listed = [];
      for (const row of rows) {
        if (row.kind === 'document') {
          expect(row.rated.document.droneId).toBe(headings.at(-1));
          listed.push(Number(row.rated.document.id));
        } else {
          headings.push(row.drone?.id ?? null);
        }
      }
      expect(listed.sort((a, b) => a - b)).toEqual([...indexes.keys()]);
      expect(headings).toEqual([
        ...drones.map(({ id }) => id),
        ...(byDrone.has(null) ? [null] : []),
      ]);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
  );
});
