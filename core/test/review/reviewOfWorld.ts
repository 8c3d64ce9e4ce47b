import { monthlySums } from '../../src/review/monthly';
import { reviewOf } from '../../src/review/review';
import { groupBy } from '../../src/stock/balances';
import type { World } from '../custody/world';

const summed = (rows, ...keys) =>
  Object.fromEntries(keys.map((key) => [key, rows.reduce((sum, row) => sum + row[key], 0)]));

/** The review of a world's whole history, with no database. */
export function reviewOfWorld({ events, company, staff, units }: World) {
  const by = (rows, key) => groupBy(rows ?? [], (row) => row[key]);
  const [byId, chains] = [by(events, 'id'), by(events, 'itemId')];
  const sums = monthlySums(by(events, 'actionId').values(), company.timeZone, {
    policy: company.policy,
    dose: (id) => byId.get(id)[0],
    chain: (id) => chains.get(id),
  });
  const [tallies, pairings] = [by(sums.tallies, 'staffId'), by(sums.pairings, 'staffId')];
  return reviewOf(
    [...staff.values()].map(({ id, name = id, role, unitId }) => ({
      ...{ id, name, role, unit: units.get(unitId) ?? null },
      tallies: Object.fromEntries(
        [...by(tallies.get(id), 'measure')].map(([measure, rows]) => [
          measure,
          summed(rows, 'hits', 'occasions'),
        ]),
      ),
      circle: {
        ...summed(pairings.get(id) ?? [], 'witnessed', 'routine'),
        pairings: [...by(pairings.get(id), 'otherId')].map(([otherId, rows]) => ({
          otherId,
          ...summed(rows, 'witnessed', 'routine'),
        })),
      },
    })),
  );
}
