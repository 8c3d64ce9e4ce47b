import { companySchema } from '@vialtrail/core/contract/company';
import { workingSetSchema } from '@vialtrail/core/contract/workingSet';
import { DAY_MS } from '@vialtrail/core/time';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { actions } from '../custody/tables';
import {
  columnsOf,
  fields,
  jsonRows,
  list,
  prepare,
  type Statement,
  unseen,
} from '../db/statements';
import { drugs, units, vendors } from '../directory/tables';
import { discrepancies } from '../discrepancies/tables';
import type { Services } from '../services';
import { staff } from '../staff/tables';
import { victims } from '../victims/tables';

import { isIncomplete, isOnHand, isOwed } from './conditions';
import { doses, items, kits } from './tables';

const TABLES = { units, vendors, drugs, staff, kits, items, discrepancies, doses, victims };
type Part = keyof typeof TABLES;

// A cursor is `<issued at>.<era>.<xmin>`. All that its snapshot did not see has an id from xmin on.
const CURSOR = /^(\d+)\.(\w+)\.([1-9]\d{0,17})$/;
// Past this, the changes may well be larger than the whole set.
const CURSOR_LIFE_MS = 2 * DAY_MS;
// After a restore or a failover, transaction ids and rows may both have gone back. Either changes this.
const era = sql`left(md5(concat(extract(epoch from pg_postmaster_start_time()), 'items'::regclass::oid)), 12)`;

const companyId = sql.placeholder('companyId');
const snapshotEnd = sql`pg_snapshot_xmax(pg_current_snapshot())`;
const since = unseen('xmin', 'xid8');
// The upper bound leaves out restored rows, whose ids may lie in this cluster's future.
const hasChanged = sql`changed >= ${since} and changed < ${snapshotEnd}`;
const taken = sql`
  select id from ${actions} where id = any(${list('unanswered')}) and company_id = ${companyId}`;

/** One statement, and so one snapshot, that gives the answer as finished JSON. */
function snapshot(
  complete: boolean,
  wanted: (part: Part) => SQL,
  usable: SQL,
): Statement<{ json: string | null }> {
  const ownRows = (part: Part): SQL =>
    sql`from ${TABLES[part]} where company_id = ${companyId} and (${wanted(part)})`;
  const parts = (Object.keys(TABLES) as Part[]).map((part) => {
    const columns = fields(
      columnsOf<PgTable, string>(TABLES[part], workingSetSchema.shape[part].element),
    );
    const rows =
      part === 'items'
        ? sql`from ${items} where id = any(array(select id ${ownRows(part)} union all select item_id ${ownRows('doses')}))`
        : ownRows(part);
    return sql`${jsonRows(sql`select ${columns} ${rows}`)} as ${sql.identifier(part)}`;
  });
  const company = sql`select ${fields(columnsOf(companies, companySchema))} from ${companies} where id = ${companyId}`;

  return prepare(
    complete ? 'working_set' : 'working_set_changes',
    sql`
      select (select to_json(answer)::text from (
        select
          concat_ws('.', ${sql.placeholder('now')}::bigint, ${era}, pg_snapshot_xmin(pg_current_snapshot())) as cursor,
          ${complete}::boolean as complete,
          array(${taken}) as taken,
          (select to_json(own) from (${company}) own) as company,
          ${sql.join(parts, sql`, `)}
        where ${usable}
      ) answer) as json`,
  );
}

const CURRENT: Partial<Record<Part, SQL>> = {
  items: sql`${isOnHand} or state = 'quarantined'`,
  discrepancies: sql`status = 'open'`,
  doses: sql`${isOwed} or ${isIncomplete}`,
  victims: sql`status in ('active', 'transported')`,
};
const readAll = snapshot(true, (part) => CURRENT[part] ?? sql`true`, sql`true`);
const readChanges = snapshot(
  false,
  () => hasChanged,
  sql`${era} = ${sql.placeholder('era')} and ${since} <= ${snapshotEnd}`,
);

/** The changes since the cursor as JSON text, or the whole set if the cursor cannot be trusted. */
export async function workingSetOf(
  { db, clock }: Services,
  companyId: string,
  cursor = '',
  unanswered: string[] = [],
): Promise<string | null> {
  const now = Date.parse(clock.now());
  const [, issuedAt, era, xmin] = CURSOR.exec(cursor) ?? [];
  const isRecent = now - Number(issuedAt) < CURSOR_LIFE_MS;
  const asked = { companyId, now, unanswered };
  const changes = isRecent ? await readChanges(db, { ...asked, era, xmin }) : undefined;
  return changes?.json ?? (await readAll(db, asked)).json;
}
