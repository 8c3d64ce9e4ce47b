import { drugLabel } from '@vialtrail/core/words/phrases';
import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { drugs } from '../directory/tables';

import { items } from './tables';

interface ItemLabel {
  drug: string;
  seal: string;
}

/** Maps item id to display text. An id that is unknown or belongs to another company is omitted. */
export async function loadItemLabels(
  db: Queryable,
  companyId: string,
  itemIds: string[],
): Promise<Map<string, ItemLabel>> {
  const rows = await db
    .select({
      id: items.id,
      bagSeal: items.bagSeal,
      name: drugs.name,
      concentration: drugs.concentration,
    })
    .from(items)
    .innerJoin(drugs, eq(drugs.id, items.drugId))
    .where(and(eq(items.companyId, companyId), inArray(items.id, itemIds)));
  return new Map(rows.map((row) => [row.id, { drug: drugLabel(row), seal: row.bagSeal }]));
}
