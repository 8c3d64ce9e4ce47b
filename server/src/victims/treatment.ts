import type { HeldDose, TreatedVictim, Victim } from '@vialtrail/core/contract/victims';
import { toInstant } from '@vialtrail/core/time';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Caller } from '../auth/access';
import { actions } from '../custody/tables';
import type { Queryable } from '../db/connection';
import { discrepancies } from '../discrepancies/tables';
import { doses, items } from '../stock/tables';

async function heldDosesOf(
  db: Queryable,
  companyId: string,
): Promise<(HeldDose & { victimId: string })[]> {
  const reviews = await db
    .selectDistinctOn([actions.id], { discrepancyId: discrepancies.id, action: actions.held })
    .from(discrepancies)
    .innerJoin(actions, eq(actions.id, discrepancies.heldActionId))
    .where(
      and(
        eq(discrepancies.companyId, companyId),
        eq(discrepancies.status, 'open'),
        sql`${actions.held} @? '$.entries[*].victimId'`,
      ),
    );
  const itemIds = reviews.flatMap(
    ({ action }) => action?.entries.map(({ itemId }) => itemId) ?? [],
  );
  if (itemIds.length === 0) return [];
  const stock = await db
    .select({ id: items.id, drugId: items.drugId })
    .from(items)
    .where(and(eq(items.companyId, companyId), inArray(items.id, [...new Set(itemIds)])));
  const drugIds = new Map(stock.map(({ id, drugId }) => [id, drugId]));

  return reviews.flatMap(
    ({ discrepancyId, action }) =>
      action?.entries.flatMap((entry) => {
        const drugId = drugIds.get(entry.itemId);
        if (entry.type !== 'administered' && entry.type !== 'dispensed') return [];
        const { victimId, itemId, qty, amount: given = null } = entry;
        if (!victimId || !drugId) return [];
        const { staffId } = action.actor;
        return {
          discrepancyId,
          victimId,
          itemId,
          drugId,
          qty,
          given,
          staffId,
          at: toInstant(action.at),
        };
      }) ?? [],
  );
}

/** Adds the drugs given. A field account sees only the doses that it gave itself. */
export async function withTreatment(
  db: Queryable,
  caller: Caller,
  victims: Victim[],
): Promise<TreatedVictim[]> {
  const victimIds = victims.map(({ id }) => id);
  const [given, held] = await Promise.all([
    db
      .select()
      .from(doses)
      .where(and(eq(doses.companyId, caller.companyId), inArray(doses.victimId, victimIds)))
      .orderBy(doses.at),
    heldDosesOf(db, caller.companyId),
  ]);
  return victims.map((victim) => {
    const isShown = (dose: { victimId: string | null; staffId: string }): boolean =>
      dose.victimId === victim.id && (caller.role === 'admin' || dose.staffId === caller.staffId);
    return { ...victim, doses: given.filter(isShown), heldDoses: held.filter(isShown) };
  });
}
