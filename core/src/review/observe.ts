// What one action adds to each person's figures. It adds at most one to a figure, so that a dropped
// tray of 25 numbered vials is one accident.
import type { Policy } from '../contract/company';
import type { LedgerEvent } from '../contract/events';
import { isLoss } from '../custody/losses';
import { isWasteOverdue } from '../stock/deadlines';
import type { EventFlag } from '../vocabulary';

import type { Measure } from './measures';

export type ObservedEvent = Pick<
  LedgerEvent,
  | 'id'
  | 'itemId'
  | 'seq'
  | 'type'
  | 'delta'
  | 'amount'
  | 'countedQty'
  | 'doseId'
  | 'flags'
  | 'effectiveAt'
  | 'actorId'
  | 'witnessId'
  | 'fromStaffId'
  | 'actorPhotoUrl'
  | 'details'
>;

export interface Background {
  policy: Policy;
  /** The event of a dose whose remainder the action settles. */
  dose(id: string): ObservedEvent | undefined;
  /** In order, the events of an item that the action writes a loss on. */
  chain(itemId: string): readonly ObservedEvent[];
}

interface Occasion {
  staffId: string;
  measure: Measure;
  /** The event to show, if the thing that is measured happened. */
  hit?: ObservedEvent;
}

const flagged = (event: ObservedEvent, ...flags: EventFlag[]): boolean =>
  flags.some((flag) => event.flags.includes(flag));

const isGoodCount = (event: ObservedEvent): boolean =>
  event.seq === 1 || (event.countedQty !== null && !flagged(event, 'count_mismatch'));

const isWithdrawal = (event: ObservedEvent): boolean => event.delta < 0 && !isLoss(event);

/** Stock that is gone on nothing but the signers' word. */
export const restsOnWitness = ({ type }: ObservedEvent): boolean =>
  type === 'wasted' || type === 'broken' || type === 'lost';

/** Who held the stock or took from it between its last good count and the count that was off. */
function handlersBefore(loss: ObservedEvent, chain: readonly ObservedEvent[]): (string | null)[] {
  let handlers: (string | null)[] = [];
  let isFound = false;
  for (const event of chain.filter(({ seq }) => seq <= loss.seq)) {
    const isOnlyAboutDose = event.doseId !== null && event.delta === 0;
    if (event.seq < loss.seq && isGoodCount(event)) {
      handlers = [];
      isFound = false;
    } else if (!isFound && !isOnlyAboutDose) {
      handlers.push(event.fromStaffId, isWithdrawal(event) ? event.actorId : null);
      isFound = flagged(event, 'count_mismatch');
    }
  }
  return handlers;
}

export function occasionsIn(action: readonly ObservedEvent[], background: Background): Occasion[] {
  const occasions = new Map<string, Occasion>();

  for (const event of action) {
    const { type, delta, actorId, witnessId, fromStaffId, details } = event;
    const note = (measure: Measure, staffId: string | null, isHit: boolean): void => {
      const key = measure + staffId;
      if (staffId && !occasions.get(key)?.hit)
        occasions.set(key, { staffId, measure, hit: isHit ? event : undefined });
    };

    if (delta !== 0 && type !== 'resolved') {
      note('wholeWaste', actorId, type === 'wasted');
      note('breakage', actorId, type === 'broken');
    }

    const dose = event.doseId && restsOnWitness(event) && background.dose(event.doseId);
    if (dose) {
      const remainder = { at: dose.effectiveAt, owed: event.amount ?? 0 };
      const isLate = isWasteOverdue(remainder, background.policy, event.effectiveAt);
      note('lateWaste', dose.actorId, isLate || type === 'lost');
    }

    if (event.countedQty !== null && type !== 'resolved') note('shortages', fromStaffId, false);
    if (isWithdrawal(event)) note('shortages', actorId, false);
    if (isLoss(event) && delta < 0) {
      for (const handler of handlersBefore(event, background.chain(event.itemId)))
        note('shortages', handler, true);
    }

    // Which witness is "the same" depends on the range, so each is kept, and chosen when it is read.
    if (restsOnWitness(event)) note('sameWitness', actorId, true);

    const isTyped = flagged(event, 'seal_typed', 'actor_badge_typed', 'witness_badge_typed');
    if (isTyped || witnessId || details.scannedSeal || details.newSeal)
      note('typedCodes', actorId, isTyped);

    const isFromLibrary = flagged(event, 'actor_photo_from_library', 'witness_photo_from_library');
    if (isFromLibrary || event.actorPhotoUrl) note('libraryPhotos', actorId, isFromLibrary);

    if (type === 'resolved') note('selfResolved', actorId, flagged(event, 'self_resolved'));
  }
  return [...occasions.values()];
}
