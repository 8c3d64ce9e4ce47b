import type { Page } from '@vialtrail/core/contract/common';
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { found } from '../http/errors';

import type { Queryable } from './connection';
import { keyset } from './paging';

type NamedTable = PgTable & Record<'id' | 'companyId' | 'name', PgColumn>;

export interface CompanyTable<Row> {
  list(
    db: Queryable,
    companyId: string,
    query: { limit: number; cursor?: string },
  ): Promise<Page<Row>>;
  /** Another company's row is a 404. */
  get(db: Queryable, companyId: string, id: string): Promise<Row>;
  lock(tx: Queryable, companyId: string, id: string): Promise<Row>;
  update(tx: Queryable, id: string, change: Partial<Row>): Promise<Row>;
}

/** The queries that every list of a company's named things shares. */
export function companyTable<Table extends NamedTable>(
  typedTable: Table,
  what: string,
): CompanyTable<Table['$inferSelect']> {
  const table: NamedTable = typedTable;
  const order = keyset({ name: table.name, id: table.id });
  const one = (db: Queryable, companyId: string, id: string) =>
    db
      .select()
      .from(table)
      .where(and(eq(table.companyId, companyId), eq(table.id, id)));

  return {
    async list(db, companyId, { limit, cursor }) {
      const rows = await db
        .select()
        .from(table)
        .where(and(eq(table.companyId, companyId), order.after(cursor)))
        .orderBy(...order.orderBy)
        .limit(limit + 1);
      return order.page(rows as Record<'id' | 'name', string>[], limit);
    },
    get: async (db, companyId, id) => found(await one(db, companyId, id), what),
    lock: async (tx, companyId, id) =>
      found(await one(tx, companyId, id).for('no key update'), what),
    // The id is set to itself because an update must name at least one column.
    update: async (tx, id, change) =>
      found(
        await tx
          .update(table)
          .set({ ...change, id })
          .where(eq(table.id, id))
          .returning(),
        what,
      ),
  };
}
