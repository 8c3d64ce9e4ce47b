import type { Action } from '../contract/actions';

import { applyEntries, openDoubts } from './applyEntries';
import type { Decision } from './decision';
import { Draft } from './draft';
import { checkEvidence } from './evidence';
import type { Facts } from './facts';
import { Hearing } from './hearing';
import { isClash, isImpossible, type Refusal, unlessRefused } from './refusals';

/** The first objection to each item on the record. One that names no such item falls on them all. */
function objectionsByItem({ facts, action, objections }: Hearing): Map<string, Refusal> {
  const onRecord = new Set(
    action.entries.map((entry) => entry.itemId).filter((id) => facts.items.get(id)),
  );
  const byItem = new Map<string, Refusal>();
  for (const objection of objections) {
    const { itemId } = objection;
    if (itemId && onRecord.has(itemId) && !byItem.has(itemId)) byItem.set(itemId, objection);
  }
  const general = objections.find(({ itemId }) => !itemId || byItem.size === 0);
  if (general) for (const itemId of onRecord) byItem.set(itemId, byItem.get(itemId) ?? general);
  return byItem;
}

function hold(hearing: Hearing, objection: Refusal, byItem: Map<string, Refusal>): Decision {
  const { facts, action, signing } = hearing;
  const counts = new Map(
    hearing.draft.events
      .filter((event) => event.countedQty !== null)
      .map((event) => [event.itemId, event.countedQty]),
  );
  const quarantine = new Draft(facts);
  for (const [itemId, { message }] of byItem) {
    const item = quarantine.item(itemId);
    quarantine.openDiscrepancy(item, signing, {
      id: facts.newId(),
      kind: 'held',
      heldActionId: action.id,
      reason: message,
      expected: item.qtyUnits,
      counted: counts.get(itemId) ?? item.qtyUnits,
    });
  }
  return { outcome: 'held', refusal: { ...objection, status: 409 }, changes: quarantine.changes() };
}

/**
 * Decides one action, all or none. The first that applies gives the answer:
 * 1. It is malformed, or lacks a witness or evidence: refused.
 * 2. Someone is waiting, and can put it right (too many, a wrong seal): refused.
 * 3. It disagrees with the record, or is queued and would have been refused at 2: held.
 * 4. Recorded.
 */
export function decideAction(facts: Facts, action: Action): Decision {
  return unlessRefused((): Decision => {
    const hearing = new Hearing(new Draft(facts), action);
    checkEvidence(hearing);
    applyEntries(hearing);

    const fixable = hearing.objections.find(({ code }) => !isClash(code));
    if (fixable && !action.queued) return { outcome: 'refused', refusal: fixable };

    const [objection] = hearing.objections;
    if (objection) {
      const byItem = objectionsByItem(hearing);
      if (byItem.size > 0) return hold(hearing, objection, byItem);
      // A receipt has no item to be held on, so its stock goes on the book, quarantined.
      for (const event of hearing.draft.events) {
        hearing.doubts.set(event.itemId, { kind: 'receipt', event, reason: objection.message });
      }
      const impossible = hearing.objections.find(({ code }) => isImpossible(code));
      if (impossible) return { outcome: 'refused', refusal: impossible };
    }
    openDoubts(hearing);
    return { outcome: 'recorded', changes: hearing.draft.changes() };
  });
}
