import { drugMatcher } from '@vialtrail/core/codes/catalogue';
import { readScan, type Scan, scanKeys } from '@vialtrail/core/codes/scan';
import { sealKey } from '@vialtrail/core/custody/seals';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { drugs } from '../directory/tables';
import { staff } from '../staff/tables';

import { items, kits, usedSeals } from './tables';

interface Sealed {
  id: string | null;
  seal: string | null;
}

/** A seal that has been replaced no longer stands for anything. */
function wearerOf(key: string, candidates: Sealed[]): string | undefined {
  return candidates.find(({ seal }) => seal && sealKey(seal) === key)?.id ?? undefined;
}

export async function identifyScan(db: Queryable, companyId: string, code: string): Promise<Scan> {
  const { seal, badge } = scanKeys(code);
  const [sealed, [person], catalogue] = await Promise.all([
    db
      .select({ id: items.id, seal: items.bagSeal })
      .from(usedSeals)
      .leftJoin(items, eq(items.id, usedSeals.itemId))
      .where(and(eq(usedSeals.companyId, companyId), eq(usedSeals.key, seal))),
    db
      .select({ id: staff.id })
      .from(staff)
      .where(and(eq(staff.companyId, companyId), eq(staff.badge, badge))),
    db.select().from(drugs).where(eq(drugs.companyId, companyId)),
  ]);
  const isKitSeal = sealed.some(({ id }) => id === null);
  const allKits = isKitSeal
    ? await db
        .select({ id: kits.id, seal: kits.seal })
        .from(kits)
        .where(eq(kits.companyId, companyId))
    : [];

  return readScan(code, {
    itemIdBySeal: (key) => wearerOf(key, sealed),
    kitIdBySeal: (key) => wearerOf(key, allKits),
    staffIdByBadge: () => person?.id,
    drugsFitting: drugMatcher(catalogue),
  });
}
