// Inventories and daily reports are not chained. The first checkpoint after one stores its hash.
import { dateText } from '@vialtrail/core/words/dates';
import { type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../db/connection';
import { inventories, inventoryLines } from '../records/tables';
import { dailyReports } from '../reports/tables';

import type { Findings } from './findings';
import { checkpointHeads } from './tables';

/** The `seq` of a checkpoint head whose `itemId` is the id of a stored record. */
export const STORED_RECORD_SEQ = 0;

const toEpochMs = (column: string): SQL =>
  sql`(extract(epoch from ${sql.identifier(column)}) * 1000)::bigint`;

const hashValues = (values: SQL): SQL =>
  sql`encode(sha256(convert_to(jsonb_build_array(${values})::text, 'UTF8')), 'hex')`;

/** Stored hashes depend on these column lists and their order. */
function selectStoredRecords(companyId: string): SQL {
  const lines = sql`
    select jsonb_agg(jsonb_build_array(
      line, event_id, unit_id, bag_seal, lot_no, expiry, counted, on_hand, awaiting_disposal
    ) order by line)
    from ${inventoryLines} where inventory_id = inventories.id`;
  const inventoryValues = sql`location, kind, moment, date, ${toEpochMs('taken_at')}, taken_by, (${lines})`;
  const reportValues = sql`
    date, ${toEpochMs('starts_at')}, ${toEpochMs('ends_at')}, after_position, through_position,
    lines, late_entries, self_resolved, checkpoint, ${toEpochMs('created_at')}`;
  return sql`
    select id, 'inventory' as kind, date::text, ${hashValues(inventoryValues)} as hash
    from ${inventories} where company_id = ${companyId}
    union all
    select id, 'daily report', date::text, ${hashValues(reportValues)}
    from ${dailyReports} where company_id = ${companyId}`;
}

/** Adds a head to checkpoint `number` for each stored record that no checkpoint covers yet. */
export async function addStoredRecordHeads(
  tx: Transaction,
  companyId: string,
  number: number,
): Promise<void> {
  await tx.execute(sql`
    insert into ${checkpointHeads} (company_id, number, item_id, seq, hash)
    select ${companyId}, ${number}, id, ${STORED_RECORD_SEQ}, hash
    from (${selectStoredRecords(companyId)}) stored
    where not exists (
      select from ${checkpointHeads} where company_id = ${companyId} and item_id = stored.id)`);
}

interface ChangedRecord {
  id: string;
  number: number;
  /** Null, like `date`, if the record was deleted. */
  kind: string | null;
  date: string | null;
}

/** Checks each stored record that a checkpoint covers against the hash in that checkpoint. */
export async function checkStoredRecords(
  tx: Transaction,
  companyId: string,
  findings: Findings,
): Promise<void> {
  await findings.addEach<ChangedRecord>(
    tx,
    sql`
      select head.item_id as id, head.number, stored.kind, stored.date
      from ${checkpointHeads} head
      left join (${selectStoredRecords(companyId)}) stored on stored.id = head.item_id
      where head.company_id = ${companyId} and head.seq = ${STORED_RECORD_SEQ}
        and stored.hash is distinct from head.hash
      order by head.number, stored.kind`,
    ({ id, number, kind, date }) => ({
      record: 'report',
      id,
      itemId: null,
      message: date
        ? `The ${kind} of ${dateText(date)} was changed after checkpoint ${number}`
        : `An inventory or a daily report was removed after checkpoint ${number}`,
    }),
  );
}
