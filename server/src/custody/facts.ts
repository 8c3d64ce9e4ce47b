import { randomUUID } from 'node:crypto';

import {
  type Drug,
  drugSchema,
  type Unit,
  type Vendor,
  vendorSchema,
} from '@vialtrail/core/contract/directory';
import { type Discrepancy, discrepancySchema } from '@vialtrail/core/contract/discrepancies';
import {
  type Dose,
  doseSchema,
  type Item,
  itemSchema,
  type Kit,
  kitSchema,
} from '@vialtrail/core/contract/stock';
import type { Facts, FactsNeeded, Person } from '@vialtrail/core/custody/facts';
import type { Holder } from '@vialtrail/core/custody/holders';
import { groupBy } from '@vialtrail/core/stock/balances';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Caller } from '../auth/access';
import { companies } from '../company/tables';
import type { Transaction } from '../db/connection';
import {
  type Columns,
  columnsOf,
  fields,
  jsonRows,
  list,
  prepareVariants,
  selectByIds,
  unseen,
} from '../db/statements';
import { drugs, units, vendors } from '../directory/tables';
import { discrepancies } from '../discrepancies/tables';
import { media } from '../media/tables';
import type { Clock } from '../services';
import { staff } from '../staff/tables';
import { doses, items, kits, usedSeals } from '../stock/tables';

import { picturesHash } from './hashing';
import { writersLock } from './positions';
import { actions, events, type KeptAnswer } from './tables';

export type Sender = Pick<Caller, 'companyId' | 'staffId' | 'role'>;
type Upload = Pick<typeof media.$inferSelect, 'id' | 'inkSpan' | 'actionId'>;

export interface Needs extends Partial<FactsNeeded> {
  actionId: string;
  uploadIds: string[];
  /** The time of a queued or held action, for `Facts.movedSince` and `Facts.earlierHolders`. */
  signedAt?: string;
  heldActionId?: string;
}

/** The rules' facts, and what the server needs beside them to write the decision down. */
export interface Loaded {
  facts: Facts;
  /** An earlier request with the same id. */
  earlier: { contentHash: string; answer: KeptAnswer } | null;
  uploads: Upload[];
  /** By action id. */
  picturesHashes: Map<string | undefined, string | null>;
  /** By item id. */
  lastHashes: Map<string, string>;
}

interface Locked {
  items: (Item & { lastHash: string })[];
  kits: Kit[];
  doses?: Dose[];
  uploads: Upload[];
  picturesHash: string | null;
}

interface Context extends Pick<Loaded, 'earlier'> {
  company: Facts['company'];
  staff: Person[];
  units: Pick<Unit, 'id' | 'active'>[];
  vendors?: Vendor[];
  drugs: Drug[];
  discrepancies: Discrepancy[];
  fills?: Dose[];
  seals?: string[];
  moved?: { itemId: string; delta: number }[];
  earlierHolders?: (Holder & { itemId: string })[];
  heldPicturesHash?: string | null;
}

const companyId = sql.placeholder('companyId');

function lock(table: PgTable, columns: Columns, ids: SQL): SQL {
  return sql`${selectByIds(table, columns, ids)} order by id for no key update`;
}

const uploadColumns = {
  id: media.id,
  sha256: media.sha256,
  inkSpan: media.inkSpan,
  actionId: media.actionId,
};
const kitIds = sql`${list('kits')} || array(select "kitId" from locked_items)`;
const doseIds = sql`
  ${list('doses')} || array(select from_dose_id from ${doses} where id = any(${list('doses')}))`;
// A new fill has no row to lock. Keys share 32 locks, so an import cannot fill the lock table.
const lockFills = sql`
  select count(pg_advisory_xact_lock(hashtext(${companyId}), bucket))
  from (select distinct hashtext(unnest(${list('fills', 'text')})) & 31 as bucket order by 1) buckets`;

function toSelectList(parts: [string, SQL][]): SQL {
  return sql.join(
    parts.map(([name, value]) => sql`(${value}) as ${sql.identifier(name)}`),
    sql`, `,
  );
}

// Every writer locks in this order, and by id within each part.
const LOCKS = {
  writers: sql`pg_advisory_xact_lock_shared(${writersLock(companyId)})`,
  items: jsonRows(sql`table locked_items`),
  kits: sql`case cardinality(${kitIds}) when 0 then '[]'
    else ${jsonRows(lock(kits, columnsOf(kits, kitSchema), kitIds))} end`,
  doses: jsonRows(lock(doses, columnsOf(doses, doseSchema), doseIds)),
  fills: lockFills,
  uploads: jsonRows(sql`table locked_uploads`),
  picturesHash: sql`select ${picturesHash} from locked_uploads`,
};
const getLockStatement = prepareVariants<string, Locked>(
  'custody_lock',
  LOCKS,
  (parts) => sql`
    with
      locked_items as (${lock(items, { ...columnsOf(items, itemSchema), lastHash: items.lastHash }, list('items'))}),
      locked_uploads as (${lock(media, uploadColumns, list('uploads'))})
    select ${toSelectList(parts)}`,
);

const { role, unitId, active, badge } = staff;
const actionId = sql.placeholder('actionId');
// A person's id is taken too, because their staff photo is claimed under it.
const earlierRequest = sql`
  select json_build_object('contentHash', content_hash, 'answer', answer)
  from ${actions} where id = ${actionId}
  union all select '{"contentHash": ""}' from ${staff} where id = ${actionId}`;
const companyRules = sql`
  select json_build_object('timeZone', time_zone, 'policy', policy)
  from ${companies} where id = ${companyId}`;
const openDiscrepancies = sql`
  select ${fields(columnsOf(discrepancies, discrepancySchema))} from ${discrepancies}
  where item_id = any(${list('items')}) and status = 'open'`;
const recordedFills = sql`
  select ${fields(columnsOf(doses, doseSchema))} from ${doses}
  where company_id = ${companyId} and fill_key = any(${list('fills', 'text')})`;
const sealsInUse = sql`
  select key from ${usedSeals}
  where company_id = ${companyId} and key = any(${list('seals', 'text')})`;
const isAfterSigning = sql`
  item_id = any(${list('items')}) and effective_at > ${unseen('signedAt', 'timestamptz')}`;
// Nothing can come before an item's first event, whatever a slow clock says.
const movedSince = sql`
  select item_id as "itemId", sum(delta) as delta from ${events}
  where ${isAfterSigning} and seq > 1
  group by item_id`;
const earlierHolders = sql`
  select distinct on (item_id)
    item_id as "itemId", from_unit_id as "unitId", from_staff_id as "custodianId"
  from ${events}
  where ${isAfterSigning} and type = 'transfer_in'
  order by item_id, seq`;
const heldPicturesHash = sql`
  select ${picturesHash} from ${media} where action_id = ${unseen('heldActionId', 'uuid')}`;

const CONTEXT = {
  earlier: earlierRequest,
  company: companyRules,
  staff: jsonRows(selectByIds(staff, { id: staff.id, role, unitId, active, badge }, list('staff'))),
  units: jsonRows(selectByIds(units, { id: units.id, active: units.active }, list('units'))),
  vendors: jsonRows(selectByIds(vendors, columnsOf(vendors, vendorSchema), list('vendors'))),
  drugs: jsonRows(selectByIds(drugs, columnsOf(drugs, drugSchema), list('drugs'))),
  discrepancies: jsonRows(openDiscrepancies),
  fills: jsonRows(recordedFills),
  seals: sql`array(${sealsInUse})`,
  moved: jsonRows(movedSince),
  earlierHolders: jsonRows(earlierHolders),
  heldPicturesHash,
};
// A statement of its own, so that it sees all that was committed while the locks were awaited.
const getContextStatement = prepareVariants<string, Context>(
  'custody_context',
  CONTEXT,
  (parts) => sql`select ${toSelectList(parts)}`,
);

function byId<Row extends { id: string }>(rows: Row[] = []): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Locks all that the request may change, then reads the rest of what the rules need. */
export async function lockAndLoad(
  tx: Transaction,
  clock: Clock,
  sender: Sender,
  needs: Needs,
): Promise<Loaded> {
  const { companyId } = sender;
  const { actionId, signedAt, heldActionId } = needs;
  const keys = (kind: keyof FactsNeeded): string[] => [...(needs[kind] ?? [])];
  const optionalParts: Record<string, boolean> = {
    doses: keys('doses').length > 0,
    fills: keys('fills').length > 0,
    vendors: keys('vendors').length > 0,
    seals: keys('seals').length > 0,
    moved: signedAt !== undefined,
    earlierHolders: signedAt !== undefined,
    heldPicturesHash: heldActionId !== undefined,
  };
  const isNeeded = (part: string): boolean => optionalParts[part] ?? true;

  const locked = await getLockStatement(isNeeded)(tx, {
    companyId,
    items: keys('items'),
    kits: keys('kits'),
    doses: keys('doses'),
    fills: keys('fills'),
    uploads: needs.uploadIds,
  });
  const itemIds = locked.items.map((item) => item.id);
  const context = await getContextStatement(isNeeded)(tx, {
    companyId,
    actionId,
    signedAt,
    heldActionId,
    items: itemIds,
    staff: keys('staff'),
    units: keys('units'),
    vendors: keys('vendors'),
    drugs: [...keys('drugs'), ...new Set(locked.items.map((item) => item.drugId))],
    fills: keys('fills'),
    seals: keys('seals'),
  });

  return {
    facts: {
      now: clock.now(),
      account: { id: sender.staffId, role: sender.role },
      company: context.company,
      staff: byId(context.staff),
      units: byId(context.units),
      vendors: byId(context.vendors),
      drugs: byId(context.drugs),
      items: byId(locked.items.map(({ lastHash, ...item }) => item)),
      kits: byId(locked.kits),
      doses: byId(locked.doses),
      openDiscrepancies: groupBy(context.discrepancies, (open) => open.itemId),
      fills: groupBy(context.fills ?? [], (fill) => fill.fillKey),
      usedSeals: new Set(context.seals),
      movedSince: new Map(context.moved?.map(({ itemId, delta }) => [itemId, delta])),
      earlierHolders: new Map(
        context.earlierHolders?.map(({ itemId, ...holder }) => [itemId, holder]),
      ),
      newId: randomUUID,
    },
    earlier: context.earlier,
    uploads: locked.uploads,
    picturesHashes: new Map([
      [heldActionId, context.heldPicturesHash ?? null],
      [actionId, locked.picturesHash],
    ]),
    lastHashes: new Map(locked.items.map((item) => [item.id, item.lastHash])),
  };
}
