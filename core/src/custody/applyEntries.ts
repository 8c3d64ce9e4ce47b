import type { Entry } from '../contract/actions';

import { amend } from './entries/amendments';
import { giveDose, settleRemainder } from './entries/doses';
import { receive, split } from './entries/newItems';
import { pack } from './entries/packing';
import { confirmExpiry, dispose, writeOff } from './entries/removals';
import { replaceSeal } from './entries/sealing';
import { itemInHand, record } from './entries/steps';
import { accept, release } from './entries/transfers';
import type { Hearing } from './hearing';

function applyEntry(hearing: Hearing, entry: Entry): void {
  switch (entry.type) {
    case 'received':
      return receive(hearing, entry);
    case 'transfer_out':
      return release(hearing, entry);
    case 'transfer_in':
      return accept(hearing, entry);
    case 'administered':
    case 'dispensed':
      return giveDose(hearing, entry);
    case 'wasted':
    case 'lost':
      return entry.doseId
        ? settleRemainder(hearing, entry, entry.doseId)
        : writeOff(hearing, entry);
    case 'broken':
      return writeOff(hearing, entry);
    case 'expired':
      return confirmExpiry(hearing, entry);
    case 'seal_replaced':
      return replaceSeal(hearing, entry);
    case 'split':
      return split(hearing, entry);
    case 'packed':
      return pack(hearing, entry);
    case 'disposed':
      return dispose(hearing, entry);
    case 'amended':
      return amend(hearing, entry);
    case 'count':
      record(hearing, entry, itemInHand(hearing, entry));
  }
}

export function applyEntries(hearing: Hearing): void {
  for (const entry of hearing.action.entries) applyEntry(hearing, entry);
}

/** Runs after the last entry, so that a short count does not quarantine a bag in mid-hand-over. */
export function openDoubts({ draft, doubts, signing }: Hearing): void {
  for (const [itemId, { kind, event, reason = null }] of doubts) {
    draft.openDiscrepancy(draft.item(itemId), signing, {
      // The device knows this id too, so it can resolve the discrepancy before it has synced.
      id: event.id,
      eventId: event.id,
      kind,
      reason,
      expected: event.expectedQty ?? event.balance,
      counted: event.countedQty ?? event.balance,
    });
  }
}
