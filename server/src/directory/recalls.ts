import type { Drug, RecallChange } from '@vialtrail/core/contract/directory';
import { findRecall } from '@vialtrail/core/stock/recalls';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { and, eq } from 'drizzle-orm';

import type { Edit } from '../activity/log';
import type { Queryable } from '../db/connection';
import { invalidField } from '../http/errors';
import { isOfLot } from '../stock/items';
import { items } from '../stock/tables';

import { drugRecords } from './drugs';

/** Rejects a mistyped `lotNo`, which would otherwise succeed and match no item. */
async function checkLotExists(tx: Queryable, drug: Drug, lotNo: string): Promise<void> {
  const [item] = await tx
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.companyId, drug.companyId), eq(items.drugId, drug.id), isOfLot(lotNo)))
    .limit(1);
  if (!item) throw invalidField('lotNo', 'This drug has no such lot on the record');
}

/** Idempotent: a request that changes nothing keeps `recalledAt` and logs nothing. */
export async function setRecall(
  { tx, companyId, now, log }: Edit,
  drugId: string,
  { lotNo, recalled }: RecallChange,
): Promise<Drug> {
  const drug = await drugRecords.lock(tx, companyId, drugId);
  const existing = findRecall(drug, lotNo);
  if (recalled === Boolean(existing)) return drug;

  const lotName = `lot ${lotNo} of ${drugLabel(drug)}`;
  if (existing) {
    await log({ topic: 'stock', did: `lifted the recall of ${lotName}` });
    const recalls = drug.recalls.filter((recall) => recall !== existing);
    return drugRecords.update(tx, drugId, { recalls });
  }
  await checkLotExists(tx, drug, lotNo);
  await log({ topic: 'stock', did: `marked ${lotName} as recalled` });
  return drugRecords.update(tx, drugId, { recalls: [...drug.recalls, { lotNo, recalledAt: now }] });
}
