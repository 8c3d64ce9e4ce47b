import { getTableColumns } from 'drizzle-orm';

import type { generateYear } from '../../../core/test/review/year';
import { events } from '../../src/custody/tables';
import { insertGiven, prepare } from '../../src/db/statements';
import { drugs, units } from '../../src/directory/tables';
import { staff } from '../../src/staff/tables';
import { items } from '../../src/stock/tables';

import type { TestServer } from './server';

/** Stores what the rules decided for a generated year, unhashed. Signing it over HTTP would take minutes. */
export async function storeYear(
  { db }: TestServer,
  companyId: string,
  { world }: ReturnType<typeof generateYear>,
) {
  const own = (rows, fields = {}) =>
    [...rows.values()].map((row) => ({ ...row, ...fields, companyId }));
  await db.insert(units).values(own(world.units));
  await db.insert(drugs).values(own(world.drugs));
  await db
    .insert(staff)
    .values(own(world.staff).map((person) => ({ ...person, userId: person.id.slice(-12) })));
  await db.insert(items).values(own(world.items, { lastHash: '' }));

  const { position, ...columns } = getTableColumns(events);
  await prepare('store_year', insertGiven('rows', events, columns))(db, {
    rows: JSON.stringify(own(world.events, { picturesHash: '', hashVersion: 1, hash: '' })),
  });
}
