import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { items } from '../stock/tables';

import { headsHash, macOf } from './checkpoints';
import { type Findings, itemFault, type Scope } from './findings';
import { checkStoredRecords, STORED_RECORD_SEQ } from './storedRecords';
import { checkpointHeads, checkpoints } from './tables';

interface LostHead {
  itemId: string;
  number: number;
  seq: number;
  hasItem: boolean;
  hasEvent: boolean;
}

function whatBecameOf({ number, seq, hasItem, hasEvent }: LostHead): string {
  if (hasEvent) return `Its history was rewritten after checkpoint ${number}`;
  if (hasItem) return `Its event ${seq} was removed after checkpoint ${number}`;
  return `The whole item was removed after checkpoint ${number}`;
}

/** Recomputing them all would read every item's heads, so one item gets its first and its last. */
function concerns({ companyId, itemId }: Scope): SQL {
  if (!itemId) return sql`true`;
  const received = sql`select min(recorded_at) from ${events} where item_id = ${itemId}`;
  return sql`checkpoints.number in (
    (select min(number) from ${checkpoints} later where company_id = ${companyId} and at >= (${received})),
    (select max(number) from ${checkpointHeads} where item_id = ${itemId}))`;
}

async function checkMacs(
  tx: Transaction,
  secret: string,
  scope: Scope,
  findings: Findings,
): Promise<void> {
  const heads = sql<
    string | null
  >`case when ${concerns(scope)} then ${headsHash(scope.companyId, sql`checkpoints.number`)} end`;
  const rows = await tx
    .select({ ...getTableColumns(checkpoints), heads })
    .from(checkpoints)
    .where(eq(checkpoints.companyId, scope.companyId))
    .orderBy(checkpoints.number);

  const fail = (number: number, message: string): void =>
    findings.add({ record: 'checkpoint', id: String(number), itemId: null, message });
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    if (row.number !== (previous?.number ?? 0) + 1) {
      fail(row.number - 1, `Checkpoint ${row.number - 1} is missing`);
    } else if (row.heads && macOf(secret, row, row.heads, previous?.mac) !== row.mac) {
      fail(
        row.number,
        `Checkpoint ${row.number} was changed, or was made with another server secret`,
      );
    }
  });
}

/** Checks that the checkpoints are genuine, and that all that they cover is unchanged. */
export async function checkCheckpoints(
  tx: Transaction,
  secret: string,
  scope: Scope,
  findings: Findings,
): Promise<void> {
  await checkMacs(tx, secret, scope, findings);
  await findings.addEach<LostHead>(
    tx,
    sql`
      select distinct on (item_id)
        item_id as "itemId", number, seq, events.id is not null as "hasEvent",
        exists (select from ${items} where items.id = item_id) as "hasItem"
      from ${checkpointHeads} left join ${events} using (company_id, item_id, seq)
      where ${and(...equalIfGiven(checkpointHeads, scope, ['companyId', 'itemId']))}
        and seq <> ${STORED_RECORD_SEQ} and events.hash is distinct from ${checkpointHeads.hash}
      order by item_id, number`,
    (head) => itemFault(head.itemId, whatBecameOf(head)),
  );
  if (!scope.itemId) await checkStoredRecords(tx, scope.companyId, findings);
}
