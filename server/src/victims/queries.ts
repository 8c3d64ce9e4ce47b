import type { Page } from '@vialtrail/core/contract/common';
import type { Victim, victimQuery } from '@vialtrail/core/contract/victims';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Caller } from '../auth/access';
import type { Queryable } from '../db/connection';
import { containsText } from '../db/filters';
import { keyset } from '../db/paging';
import { found } from '../http/errors';

import { victims } from './tables';

const newestFirst = keyset({ updatedAt: victims.updatedAt, id: victims.id }, 'desc');

export function visibleTo({ companyId, role, staffId }: Caller): SQL | undefined {
  return and(
    eq(victims.companyId, companyId),
    eq(victims.reportedBy, staffId).if(role !== 'admin'),
  );
}

export async function listVictims(
  db: Queryable,
  caller: Caller,
  { status, search, cursor, limit }: z.infer<typeof victimQuery>,
): Promise<Page<Victim>> {
  const ofStatus =
    status && inArray(victims.status, status === 'open' ? ['active', 'transported'] : [status]);
  const wordConditions = (search?.match(/\S+/g) ?? []).map((word) =>
    containsText(sql`(${victims.tag} || ' ' || ${victims.locationText})`, word),
  );
  const rows = await db
    .select()
    .from(victims)
    .where(and(visibleTo(caller), ofStatus, ...wordConditions, newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return newestFirst.page(rows, limit);
}

export async function victimById(db: Queryable, caller: Caller, id: string): Promise<Victim> {
  return found(
    await db
      .select()
      .from(victims)
      .where(and(visibleTo(caller), eq(victims.id, id))),
    'victim',
  );
}
