import type { Company } from '@vialtrail/core/contract/company';
import { type Drug, drugSchema, type Unit } from '@vialtrail/core/contract/directory';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { type RegisteredLocation, registeredLocations } from '@vialtrail/core/records/locations';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { companies } from '../../company/tables';
import { loadNames, namedIds, nameEvent, type Names } from '../../custody/names';
import type { events } from '../../custody/tables';
import type { Database, Queryable, Transaction } from '../../db/connection';
import { type Columns, columnsOf, fields, jsonRows, prepare } from '../../db/statements';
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

const unitColumns = {
  id: units.id,
  name: units.name,
  address: units.address,
  deaNumber: units.deaNumber,
};
const selectOwnRows = (table: PgTable, columns: Columns): SQL =>
  jsonRows(sql`select ${fields(columns)} from ${table} where company_id = company.id`);

// One prepared statement, because an export opens a scope for each batch.
const readDirectory = prepare<
  | { company: Company; places: Pick<Unit, keyof typeof unitColumns>[]; catalogue: Drug[] }
  | undefined
>(
  'report_scope',
  sql`
    select to_json(company) as company,
      ${selectOwnRows(units, unitColumns)} as places,
      ${selectOwnRows(drugs, columnsOf(drugs, drugSchema))} as catalogue
    from (select ${fields(getTableColumns(companies))} from ${companies}) company
    where company.id = ${sql.placeholder('companyId')}`,
);

export async function openScope(
  db: Database | Transaction,
  companyId: string,
  namesDeletedUsers = false,
): Promise<Scope> {
  const directory = await readDirectory(db, { companyId });
  if (!directory) throw notFound('company');
  const { company, places, catalogue } = directory;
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
