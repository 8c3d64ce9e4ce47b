import type { Company } from '@vialtrail/core/contract/company';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { type RegisteredLocation, registeredLocations } from '@vialtrail/core/records/locations';
import { and, eq, isNotNull } from 'drizzle-orm';

import { companyById } from '../../company/queries';
import { loadNames, namedIds, nameEvent, type Names } from '../../custody/names';
import type { events } from '../../custody/tables';
import type { Queryable } from '../../db/connection';
import { drugs, units } from '../../directory/tables';
import { notFound } from '../../http/errors';
import { staff } from '../../staff/tables';

/** One company, as a report reads it. */
export interface Scope {
  db: Queryable;
  company: Company;
  locations: RegisteredLocation[];
  drug(id: string): Drug;
  /** True only in an export of a federal record. */
  namesDeletedUsers: boolean;
}

export async function openScope(
  db: Queryable,
  companyId: string,
  namesDeletedUsers = false,
): Promise<Scope> {
  const company = await companyById(db, companyId);
  const places = await db
    .select({ id: units.id, name: units.name, address: units.address, deaNumber: units.deaNumber })
    .from(units)
    .where(eq(units.companyId, companyId));
  const catalogue = await db.select().from(drugs).where(eq(drugs.companyId, companyId));
  const drugsById = new Map(catalogue.map((drug) => [drug.id, drug]));
  return {
    db,
    company,
    namesDeletedUsers,
    locations: registeredLocations(company, places),
    drug(id) {
      const drug = drugsById.get(id);
      if (!drug) throw notFound('drug');
      return drug;
    },
  };
}

/** The names of staff, units and kits, by id. */
export async function namesOf(
  { db, company, namesDeletedUsers }: Scope,
  ids: (string | null)[],
): Promise<Names> {
  const names = await loadNames(
    db,
    [...new Set(ids)].filter((id) => id !== null),
  );
  if (!namesDeletedUsers) return names;
  const deleted = await db
    .select()
    .from(staff)
    .where(and(eq(staff.companyId, company.id), isNotNull(staff.retainedName)));
  for (const { id, name, retainedName } of deleted) names[id] = retainedName ?? name;
  return names;
}

type StoredEvent = typeof events.$inferSelect;

/** Gives each row's event its names. */
export async function withNamedEvents<Row extends { event: StoredEvent }>(
  scope: Scope,
  rows: Row[],
): Promise<(Omit<Row, 'event'> & { event: CustodyEvent })[]> {
  const names = await namesOf(scope, namedIds(rows.map((row) => row.event)));
  return rows.map((row) => ({ ...row, event: nameEvent(row.event, names) }));
}
