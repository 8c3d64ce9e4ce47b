import type { Page } from '@vialtrail/core/contract/common';
import type {
  DoseQuery,
  NamedDose,
  WasteOwed,
  WasteOwedQuery,
} from '@vialtrail/core/contract/history';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Caller } from '../auth/access';
import type { Queryable } from '../db/connection';
import { equalIfGiven, whether } from '../db/filters';
import { keyset } from '../db/paging';
import { drugs, units } from '../directory/tables';
import { found } from '../http/errors';
import { staff } from '../staff/tables';
import { victims } from '../victims/tables';

import { isIncomplete, isOwed } from './conditions';
import { isOfLot } from './items';
import { doses, items, searchable } from './tables';

const newestFirst = keyset({ at: doses.at, id: doses.id }, 'desc');
const oldestFirst = keyset({ at: doses.at, id: doses.id });
// A returned fill becomes an item with the fill's id. A subquery plans faster than one more join.
const isReturned = sql<boolean>`exists (
  select from ${items} returned
  where returned.id = ${doses.id} and returned.company_id = ${doses.companyId})`;

function selectNamedDoses(db: Queryable) {
  return (
    db
      .select({
        ...getTableColumns(doses),
        staffName: staff.name,
        unitName: units.name,
        drugName: drugs.name,
        concentration: drugs.concentration,
        form: drugs.form,
        amountUnit: drugs.amountUnit,
        lotNo: items.lotNo,
        bagSeal: items.bagSeal,
        victimTag: victims.tag,
        returned: isReturned,
      })
      .from(doses)
      .innerJoin(items, eq(items.id, doses.itemId))
      .innerJoin(staff, eq(staff.id, doses.staffId))
      .innerJoin(units, eq(units.id, doses.unitId))
      .innerJoin(drugs, eq(drugs.id, doses.drugId))
      // A dose may arrive before its victim does, so its victim's id has never been checked.
      .leftJoin(
        victims,
        and(eq(victims.id, doses.victimId), eq(victims.companyId, doses.companyId)),
      )
  );
}

export async function listDoses(
  db: Queryable,
  companyId: string,
  query: DoseQuery,
): Promise<Page<NamedDose>> {
  const rows = await selectNamedDoses(db)
    .where(
      and(
        eq(doses.companyId, companyId),
        query.lotNo ? and(eq(items.companyId, companyId), isOfLot(query.lotNo)) : undefined,
        ...equalIfGiven(doses, query, ['itemId', 'victimId', 'drugId']),
        eq(
          searchable(sql`${doses.paperwork} ->> 'reference'`),
          searchable(sql`${query.reference}`),
        ).if(query.reference),
        whether(query.incomplete, isIncomplete),
        newestFirst.after(query.cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(query.limit + 1);
  return newestFirst.page(rows, query.limit);
}

export async function doseById(db: Queryable, companyId: string, id: string): Promise<NamedDose> {
  return found(
    await selectNamedDoses(db).where(and(eq(doses.id, id), eq(doses.companyId, companyId))),
    'dose',
  );
}

export async function listWasteOwed(
  db: Queryable,
  caller: Caller,
  query: WasteOwedQuery,
): Promise<Page<WasteOwed>> {
  const owing = await selectNamedDoses(db)
    .where(
      and(
        eq(doses.companyId, caller.companyId),
        isOwed,
        eq(doses.staffId, caller.staffId).if(caller.role !== 'admin'),
        ...equalIfGiven(doses, query, ['staffId']),
        oldestFirst.after(query.cursor),
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(query.limit + 1);
  const { rows, next } = oldestFirst.page(owing, query.limit);
  return { rows: rows.map((dose) => ({ ...dose, doseId: dose.id, amount: dose.owed })), next };
}
