import type { Page } from '@vialtrail/core/contract/common';
import type { Kit, NewKit } from '@vialtrail/core/contract/stock';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { editOf } from '../activity/changes';
import type { Edit } from '../activity/log';
import type { Caller } from '../auth/access';
import { companyTable } from '../db/companyTable';
import type { Queryable } from '../db/connection';
import { keyset } from '../db/paging';
import { checkPar } from '../directory/checks';
import { unitRecords } from '../directory/units';
import { found, invalidField } from '../http/errors';

import { isOnHand } from './conditions';
import { visibleTo } from './items';
import { items, kits } from './tables';

const LABELS = { name: 'name', homeUnit: 'home unit', par: 'par levels', active: 'active' };

const kitRecords = companyTable(kits, 'kit');
const byName = keyset({ name: kits.name, id: kits.id });

/** A field account sees the kits at its unit, and those whose stock it sees. */
function kitsOf(db: Queryable, caller: Caller): SQL | undefined {
  const withOwnStock = db
    .select({ id: items.kitId })
    .from(items)
    .where(and(visibleTo(caller), isOnHand));
  const own = sql`(${kits.unitId} = ${caller.unitId} or ${inArray(kits.id, withOwnStock)})`;
  return and(eq(kits.companyId, caller.companyId), own.if(caller.role !== 'admin'));
}

export async function listKits(
  db: Queryable,
  caller: Caller,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Kit>> {
  const rows = await db
    .select()
    .from(kits)
    .where(and(kitsOf(db, caller), byName.after(cursor)))
    .orderBy(...byName.orderBy)
    .limit(limit + 1);
  return byName.page(rows, limit);
}

export async function kitById(db: Queryable, caller: Caller, id: string): Promise<Kit> {
  return found(
    await db
      .select()
      .from(kits)
      .where(and(eq(kits.id, id), kitsOf(db, caller))),
    'kit',
  );
}

export async function addKit({ tx, companyId, log }: Edit, fields: NewKit): Promise<Kit> {
  const home = await unitRecords.get(tx, companyId, fields.homeUnitId);
  await checkPar(tx, companyId, fields.par);
  await log({ topic: 'stock', did: `added the kit ${fields.name}` });
  return found(
    await tx
      .insert(kits)
      .values({ ...fields, companyId, unitId: home.id })
      .returning(),
    'kit',
  );
}

export async function changeKit(
  { tx, companyId, log }: Edit,
  id: string,
  change: Partial<NewKit>,
): Promise<Kit> {
  const before = await kitRecords.lock(tx, companyId, id);
  const isEmpty = before.itemIds.length === 0;
  if (change.active === false && !isEmpty)
    throw invalidField('active', 'Unpack everything in it first');
  const oldHome = await unitRecords.get(tx, companyId, before.homeUnitId);
  const home = await unitRecords.get(tx, companyId, change.homeUnitId ?? oldHome.id);
  await checkPar(tx, companyId, change.par);

  // Stock moves only by a signed transfer, but an empty kit goes to its new home at once.
  const unitId = isEmpty && home.id !== oldHome.id ? home.id : before.unitId;
  const after = await kitRecords.update(tx, id, { ...change, unitId });
  const deeds = editOf(
    { topic: 'stock', name: after.name },
    { ...before, homeUnit: oldHome.name },
    { ...after, homeUnit: home.name },
    LABELS,
  );
  await log(...deeds.map((deed) => ({ ...deed, did: `changed the kit ${after.name}` })));
  return after;
}
