import type { Inventory } from '@vialtrail/core/contract/reports';
import { awaitsInventoryCount, nextInventoryDue } from '@vialtrail/core/records/inventory';
import { isAwaitingDisposal } from '@vialtrail/core/stock/balances';
import { dateIn } from '@vialtrail/core/time';
import { instantAt } from '@vialtrail/core/wallClock';
import { listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { and, eq, inArray, or } from 'drizzle-orm';

import type { Edit } from '../activity/log';
import { drugs, units } from '../directory/tables';
import { found, HttpError } from '../http/errors';
import { openScope } from '../reports/machinery/scope';
import { isOnHand } from '../stock/conditions';
import { items } from '../stock/tables';

import { lastCount } from './lastCount';
import { locationNumbered } from './registration';
import { inventories, inventoryLines } from './tables';

const LINES_PER_INSERT = 2000;
const UNITS_NAMED = 5;

export function toInventory(row: typeof inventories.$inferSelect): Inventory {
  return { ...row, nextDue: nextInventoryDue(row.date) };
}

function createCountRequiredError(reason: string, stock: { unitName: string }[]): HttpError {
  const names = [...new Set(stock.map((row) => row.unitName))];
  const others = names.splice(UNITS_NAMED).length;
  if (others > 0) names.push(countText(others, 'other unit'));
  return new HttpError(
    422,
    'count_required',
    `${reason}. Count the stock at ${listText(names)} first.`,
  );
}

/** Records all that a location holds, from today's signed counts. */
export async function takeInventory(
  { tx, companyId, now, log }: Edit,
  request: Pick<Inventory, 'location' | 'moment' | 'takenBy'>,
): Promise<Inventory> {
  const scope = await openScope(tx, companyId);
  const location = locationNumbered(scope, request.location);
  const { timeZone } = scope.company;
  const date = dateIn(timeZone, now);
  const stock = await tx
    .select({
      item: items,
      unitName: units.name,
      eventId: lastCount.eventId,
      counted: lastCount.counted,
      difference: lastCount.difference,
      lateDelta: lastCount.lateDelta,
      hasLaterImport: lastCount.hasLaterImport,
    })
    .from(items)
    .innerJoin(drugs, eq(drugs.id, items.drugId))
    .innerJoin(units, eq(units.id, items.unitId))
    .crossJoinLateral(lastCount)
    .where(
      and(
        eq(items.companyId, companyId),
        inArray(items.unitId, location.unitIds),
        or(isOnHand, eq(items.state, 'quarantined')),
      ),
    )
    .orderBy(drugs.name, drugs.concentration, units.name, items.bagSeal)
    .execute({ before: 'infinity' });
  const dayStart = instantAt(timeZone, date);
  const uncounted = stock.filter(({ item }) => awaitsInventoryCount(item, dayStart));
  if (uncounted.length > 0)
    throw createCountRequiredError('An inventory needs a count from today', uncounted);
  const outdated = stock.filter(
    ({ item, lateDelta, hasLaterImport }) =>
      item.qtyUnits > 0 && (lateDelta !== 0 || hasLaterImport),
  );
  if (outdated.length > 0)
    throw createCountRequiredError('Earlier entries have arrived since the last count', outdated);

  const earlier = await tx.$count(
    inventories,
    and(eq(inventories.companyId, companyId), eq(inventories.location, location.key)),
  );
  const kind = earlier > 0 ? 'biennial' : 'initial';
  const inventory = found(
    await tx
      .insert(inventories)
      .values({ ...request, companyId, location: location.key, kind, date, takenAt: now })
      .returning(),
    'inventory',
  );
  const lines = stock.map(({ item, eventId, counted, difference }, line) => ({
    inventoryId: inventory.id,
    line,
    eventId,
    unitId: item.unitId,
    bagSeal: item.bagSeal,
    lotNo: item.lotNo,
    expiry: item.expiry,
    counted,
    onHand: Math.max(item.qtyUnits + difference, 0),
    awaitingDisposal: isAwaitingDisposal(item),
  }));
  for (let start = 0; start < lines.length; start += LINES_PER_INSERT) {
    await tx.insert(inventoryLines).values(lines.slice(start, start + LINES_PER_INSERT));
  }
  await log({ topic: 'records', did: `took the ${kind} inventory`, detail: location.name });
  return toInventory(inventory);
}
