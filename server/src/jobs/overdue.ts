// Alerts name units and never people, since a stored alert would outlive a deleted account's name.
import { groupBy } from '@vialtrail/core/stock/balances';
import { isTransitOverdue, isWasteOverdue } from '@vialtrail/core/stock/deadlines';
import { dateTimeText } from '@vialtrail/core/words/dates';
import { midSentence } from '@vialtrail/core/words/phrases';
import { amountText, countText, quantityText } from '@vialtrail/core/words/quantities';
import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';

import { notifications } from '../notifications/tables';
import { namesOf } from '../reports/machinery/scope';
import { isOwed } from '../stock/conditions';
import { doses, items } from '../stock/tables';

import type { Job } from './job';

const WASTE_ALERTS_PER_RUN = 200;

/** One alert for each release, however many items it holds. */
export const alertOverdueTransfers: Job = async (run) => {
  const { db, company, now } = run;
  const inTransit = await db
    .select()
    .from(items)
    .where(and(eq(items.companyId, company.id), isNotNull(items.releasedAt)))
    .orderBy(items.id);
  const overdue = inTransit.filter((item) => isTransitOverdue(item, now));
  const names = await namesOf(
    run,
    overdue.flatMap((item) => [item.unitId, item.toUnitId]),
  );
  const releases = groupBy(overdue, (item) =>
    [item.releasedAt, item.unitId, item.toUnitId, item.toStaffId].join(' '),
  );

  return [...releases].flatMap(([dedupeKey, [item, ...others]]) => {
    if (!item?.releasedAt) return [];
    const { name, form } = run.drug(item.drugId);
    const stock =
      others.length > 0
        ? countText(others.length + 1, 'item')
        : `${quantityText(item.qtyUnits, form)} of ${midSentence(name)}`;
    const destination = item.toUnitId ? ` for ${names[item.toUnitId]}` : '';
    return {
      kind: 'transit_overdue',
      dedupeKey,
      title: 'A transfer has not been accepted',
      body: `${stock} left ${names[item.unitId]}${destination} on ${dateTimeText(item.releasedAt, company.timeZone, 'short')}.`,
      subject: { type: 'item', id: item.id },
    };
  });
};

export const alertOverdueWaste: Job = async (run) => {
  const { db, company, now } = run;
  const alerts = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.companyId, company.id),
        eq(notifications.kind, 'waste_overdue'),
        eq(notifications.dedupeKey, sql`${doses.id}::text`),
      ),
    );
  const owing = await db
    .select()
    .from(doses)
    .where(and(eq(doses.companyId, company.id), isOwed, notExists(alerts)))
    .orderBy(doses.at)
    .limit(WASTE_ALERTS_PER_RUN);
  const overdue = owing.filter((dose) => isWasteOverdue(dose, company.policy, now));
  const names = await namesOf(
    run,
    overdue.map((dose) => dose.unitId),
  );

  return overdue.map((dose) => {
    const drug = run.drug(dose.drugId);
    return {
      kind: 'waste_overdue',
      dedupeKey: dose.id,
      title: 'Waste is overdue',
      body: `${amountText(dose.owed, drug)} of ${midSentence(drug.name)} is still owed from a dose at ${names[dose.unitId]} on ${dateTimeText(dose.at, company.timeZone, 'short')}.`,
      subject: { type: 'dose', id: dose.id },
    };
  });
};
