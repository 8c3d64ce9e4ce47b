import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { Facts } from '@vialtrail/core/custody/facts';
import { getSigningUnit } from '@vialtrail/core/custody/holders';
import { isLoss, suggestsLoss } from '@vialtrail/core/custody/losses';
import { deadlinesFrom } from '@vialtrail/core/lossCases/steps';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dateIn, earlier, toInstant } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { type ActionEvents, byAction, measureOf } from '@vialtrail/core/words/events';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { eq } from 'drizzle-orm';

import { andOthers } from '../custody/notices';
import { actions, events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import type { Notice } from '../notifications/notify';

import { type LossCaseRow, lossCases } from './tables';

/** When its count was signed, which may be days before it reached the server. */
async function foundAt(tx: Transaction, discrepancy: Discrepancy): Promise<string> {
  const { id, heldActionId, openedAt } = discrepancy;
  if (heldActionId) {
    const [action] = await tx.select().from(actions).where(eq(actions.id, heldActionId));
    return earlier(toInstant(action?.held?.at ?? openedAt), openedAt);
  }
  const [event] = await tx.select().from(events).where(eq(events.id, id));
  return event?.effectiveAt ?? openedAt;
}

async function caseOf(
  tx: Transaction,
  facts: Facts,
  losses: ActionEvents,
): Promise<Omit<LossCaseRow, 'companyId'>> {
  const [first] = losses;
  // The rest of an opened vial had left its item already, so that item says nothing about it.
  const itemIds = [...new Set(losses.filter(({ qty }) => qty > 0).map(({ itemId }) => itemId))];
  const items = itemIds.flatMap((id) => facts.items.get(id) ?? []);
  const warnings = itemIds
    .flatMap((id) => facts.openDiscrepancies.get(id) ?? [])
    .filter(suggestsLoss);

  // The clocks run from the first sign of the loss, however long it then took to write it off.
  let discoveredAt = first.effectiveAt;
  for (const warning of warnings) discoveredAt = earlier(discoveredAt, await foundAt(tx, warning));
  const deadlines = deadlinesFrom(dateIn(facts.company.timeZone, discoveredAt));

  return {
    id: first.id,
    status: 'open',
    unitId: getSigningUnit(first).id,
    eventIds: losses.map((event) => event.id),
    itemIds,
    stock: andOthers(`${measureOf(first)} of ${drugLabel(first)}`, [...losses]),
    units: losses.reduce((sum, event) => sum + event.qty, 0),
    inTransit: items.some((item) => item.releasedAt !== null),
    lastCountedAt: [...items, ...warnings]
      .map(({ lastGoodCountAt }) => lastGoodCountAt)
      .reduce(earlier, discoveredAt),
    discoveredAt,
    deadlines,
    dueOn: deadlines.notice,
    marks: {},
  };
}

/**
 * Opens a case for what each action lost at each unit, so that a stolen box is one case. The facts
 * are those from before the events. Gives an alert for each case.
 */
export async function openLossCases(
  tx: Transaction,
  companyId: string,
  facts: Facts,
  recorded: CustodyEvent[],
): Promise<Notice[]> {
  const byUnit = groupBy(recorded.filter(isLoss), (event) => getSigningUnit(event).id);
  const notices: Notice[] = [];
  for (const losses of [...byUnit.values()].flatMap(byAction)) {
    const opened = await caseOf(tx, facts, losses);
    await tx.insert(lossCases).values({ ...opened, companyId });
    notices.push({
      kind: 'loss_case',
      title: 'A loss case is open',
      body: `${opened.stock} at ${getSigningUnit(losses[0]).name}. If it is a theft or significant, written notice to the DEA is due by ${dateText(opened.dueOn, 'weekday')}.`,
      subject: { type: 'loss_case', id: opened.id },
      dedupeKey: opened.id,
    });
  }
  return notices;
}
