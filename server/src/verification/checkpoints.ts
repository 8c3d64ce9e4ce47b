import type { Page } from '@vialtrail/core/contract/common';
import type { Checkpoint } from '@vialtrail/core/contract/verification';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { keyedDigest } from '../auth/digest';
import { settledPosition } from '../custody/positions';
import { events } from '../custody/tables';
import { type Database, inTransaction, type Queryable } from '../db/connection';
import { keyset } from '../db/paging';

import { addStoredRecordHeads } from './storedRecords';
import { checkpointHeads, checkpoints } from './tables';

type Row = typeof checkpoints.$inferSelect;

const newestFirst = keyset({ number: checkpoints.number }, 'desc');

export function headsHash(companyId: string, number: number | SQLWrapper): SQL<string> {
  const heads = sql`string_agg(item_id || ':' || seq || ':' || hash, ',' order by item_id)`;
  return sql`(
    select encode(sha256(convert_to(coalesce(${heads}, ''), 'UTF8')), 'hex')
    from ${checkpointHeads} head where head.company_id = ${companyId} and head.number = ${number})`;
}

export function macOf(
  secret: string,
  row: Omit<Row, 'mac'>,
  heads: string,
  previousMac = '',
): string {
  const content = [row.companyId, row.number, row.at, row.position, heads, previousMac];
  return keyedDigest(secret, 'checkpoint 1', JSON.stringify(content)).toString('hex');
}

/** Its code is as much of the MAC as people will compare by eye: "3F9A-1C07-55D2-E8B4". */
function shown({ number, at, mac }: Row): Checkpoint {
  return {
    number,
    at,
    code: mac
      .slice(0, 16)
      .toUpperCase()
      .replace(/(.{4})(?=.)/g, '$1-'),
  };
}

/** Vouches for every chain as it stands. It reads only the events since the last checkpoint. */
export async function addCheckpoint(
  db: Database,
  secret: string,
  companyId: string,
  at: string,
): Promise<Checkpoint> {
  const settled = await settledPosition(db, companyId);
  return inTransaction(db, async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`checkpoint ${companyId}`}, 0))`,
    );
    const [previous] = await tx
      .select()
      .from(checkpoints)
      .where(eq(checkpoints.companyId, companyId))
      .orderBy(desc(checkpoints.number))
      .limit(1);
    const covered = previous?.position ?? 0;
    const next = {
      companyId,
      number: (previous?.number ?? 0) + 1,
      at,
      position: Math.max(settled, covered),
    };

    await tx.execute(sql`
      insert into ${checkpointHeads} (company_id, number, item_id, seq, hash)
      select distinct on (item_id) company_id, ${next.number}::int, item_id, seq, hash from ${events}
      where company_id = ${companyId} and position > ${covered} and position <= ${next.position}
      order by item_id, seq desc`);
    await addStoredRecordHeads(tx, companyId, next.number);
    const { rows } = await tx.execute<{ heads: string }>(
      sql`select ${headsHash(companyId, next.number)} as heads`,
    );
    const row = { ...next, mac: macOf(secret, next, rows[0]?.heads ?? '', previous?.mac) };
    await tx.insert(checkpoints).values(row);
    return shown(row);
  });
}

export async function listCheckpoints(
  db: Queryable,
  companyId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Checkpoint>> {
  const rows = await db
    .select()
    .from(checkpoints)
    .where(and(eq(checkpoints.companyId, companyId), newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return newestFirst.page(rows.map(shown), limit);
}
