import type { CustodyEvent } from '../contract/events';
import { getSigningUnit } from '../custody/holders';
import type { EventType } from '../vocabulary';

import { CAUSE_LABELS } from './labels';
import { capitalised, dotted, listText, midSentence } from './phrases';
import { amountText, countText, numberText, quantityText } from './quantities';

const VERBS: Record<EventType, string> = {
  received: 'received',
  transfer_out: 'sent',
  transfer_in: 'accepted',
  administered: 'given',
  dispensed: 'dispensed',
  wasted: 'wasted',
  broken: 'broken',
  lost: 'lost',
  expired: 'expired',
  count: 'counted',
  seal_replaced: 'resealed',
  split: 'split off',
  packed: 'packed',
  disposed: 'disposed of',
  amended: 'amended',
  resolved: 'resolved',
};

const LOSSES: readonly EventType[] = ['wasted', 'broken', 'lost'];
const WHOLE_KIT: readonly EventType[] = ['transfer_out', 'transfer_in', 'count', 'packed'];
const MOST_DRUGS_NAMED = 2;
const LONGEST_REASON_IN_HEADLINE = 48;

function verbOf({ type, details }: CustodyEvent): string {
  if (details.takenBack) return 'taken back';
  if (details.faceToFace) return 'handed over';
  return details.unpacked ? 'unpacked' : VERBS[type];
}

/** "50 mcg" of a dose, or "2 vials" */
export function measureOf(event: CustodyEvent): string {
  return event.amount === null
    ? quantityText(event.qty, event.form)
    : amountText(event.amount, event);
}

const isMiscount = (event: CustodyEvent): boolean => event.flags.includes('count_mismatch');

const isPackedIntoKit = ({ type, details }: CustodyEvent): boolean =>
  type === 'packed' && !details.unpacked;

/** A split has an event on each of its two items. This is the one on the new item. */
const isSplitOffPart = (event: CustodyEvent): boolean => event.type === 'split' && event.delta > 0;

/** "Counted 8", or "Counted 3 of 4" where the book said otherwise */
export function countedText(event: CustodyEvent): string {
  const counted = `Counted ${numberText(event.countedQty ?? event.balance)}`;
  return isMiscount(event)
    ? `${counted} of ${numberText(event.expectedQty ?? event.balance)}`
    : counted;
}

/** Whether the event's note is short enough that its headline carries it. */
export function hasReasonInHeadline({ type, note }: CustodyEvent): boolean {
  return LOSSES.includes(type) && !!note && note.length <= LONGEST_REASON_IN_HEADLINE;
}

/** What happened, where the item is already known: "2 vials wasted: caps damaged". */
export function eventHeadline(event: CustodyEvent): string {
  const { details, kitName } = event;
  const plain = `${measureOf(event)} ${verbOf(event)}`;
  const changesUnit = event.toUnitId !== null && event.toUnitId !== event.fromUnitId;
  const destination = changesUnit ? event.toUnitName : (event.toStaffName ?? event.unitName);

  switch (event.type) {
    case 'transfer_out':
    case 'transfer_in':
      if (details.takenBack) return `Taken back at ${event.unitName}`;
      if (details.faceToFace) return `Handed over to ${destination}`;
      return event.type === 'transfer_out'
        ? `Sent to ${destination}`
        : `Accepted at ${event.unitName}`;
    case 'count':
      return countedText(event);
    case 'seal_replaced':
      return details.newKitSeal
        ? `${kitName} ${details.previousSeal ? 'resealed' : 'sealed'} with ${details.newKitSeal}`
        : `Resealed with ${details.newSeal}`;
    case 'split':
      return isSplitOffPart(event) ? `${measureOf(event)} split from another item` : plain;
    case 'packed':
      return `${details.unpacked ? 'Taken out of' : 'Packed into'} ${kitName ?? 'its kit'}`;
    case 'amended':
      return event.doseId ? 'Dose record amended' : 'Record amended';
    case 'resolved':
      if (details.heldAction)
        return `Held action ${details.heldAction === 'apply' ? 'applied' : 'dismissed'}`;
      return `Discrepancy resolved${details.cause ? `: ${midSentence(CAUSE_LABELS[details.cause])}` : ''}`;
    default:
      return hasReasonInHeadline(event) ? `${plain}: ${midSentence(event.note ?? '')}` : plain;
  }
}

/** Who did it: "Captain E, witnessed by Medic A". */
export function eventByline(event: CustodyEvent): string {
  const { actorName, witnessName, fromStaffName, toStaffName } = event;
  if (!event.details.faceToFace) {
    return witnessName
      ? `${actorName}, witnessed by ${witnessName}`
      : `${actorName} at ${getSigningUnit(event).name}`;
  }
  const standsIn = ![event.actorId, event.witnessId].includes(event.fromStaffId);
  return `${standsIn ? `${actorName}, for ${fromStaffName},` : fromStaffName} to ${toStaffName ?? witnessName}`;
}

/** The events of one action. */
export type ActionEvents = readonly [CustodyEvent, ...CustodyEvent[]];

/** Groups events by action, in the order in which each action first appears. */
export function byAction(events: readonly CustodyEvent[]): ActionEvents[] {
  const actions = new Map<string, [CustodyEvent, ...CustodyEvent[]]>();
  for (const event of events) {
    const known = actions.get(event.actionId);
    if (known) known.push(event);
    else actions.set(event.actionId, [event]);
  }
  return [...actions.values()];
}

// Steps that serve another entry of the same action, the least telling last.
const SUPPORTING: readonly EventType[] = [
  'wasted',
  'transfer_out',
  'packed',
  'split',
  'seal_replaced',
  'count',
];

/** The event that says most about its action. A count that is off outranks everything. */
function leadEvent(events: ActionEvents): CustodyEvent {
  const lead = events.reduce((best, event) =>
    SUPPORTING.indexOf(event.type) < SUPPORTING.indexOf(best.type) ? event : best,
  );
  // Topping up a kit transfers the stock only in order to pack it.
  const topUp = lead.type === 'transfer_in' ? events.find(isPackedIntoKit) : undefined;
  return events.find(isMiscount) ?? topUp ?? lead;
}

/** A whole action, naming the stock: "10 vials of midazolam sent", "Medic 1 box resealed". */
export function actionHeadline(events: ActionEvents): string {
  const lead = leadEvent(events);
  const drug = midSentence(lead.drugName);
  const verb = verbOf(lead);
  const alike = events.filter(
    (event) => event.type === lead.type && verbOf(event) === verb && !isSplitOffPart(event),
  );
  const ofKit = WHOLE_KIT.includes(lead.type) || lead.details.newKitSeal !== undefined;

  if (lead.type === 'resolved') return `${lead.drugName} discrepancy resolved`;
  if (isMiscount(lead) && lead.type !== 'disposed') return `${countedText(lead)} ${drug}`;
  if (lead.type === 'amended') return `${lead.drugName} record amended`;
  if (ofKit && lead.kitName && alike.every((event) => event.kitId === lead.kitId))
    return `${lead.kitName} ${verb}`;
  if (alike.some((event) => event.drugId !== lead.drugId)) {
    const names = [...new Set(alike.map((event) => midSentence(event.drugName)))].sort();
    const drugs =
      names.length > MOST_DRUGS_NAMED ? countText(names.length, 'drug') : listText(names);
    return `${capitalised(drugs)} ${verb}`;
  }

  const total = (field: 'qty' | 'amount'): number =>
    alike.reduce((sum, event) => sum + (event[field] ?? 0), 0);
  return alike.every((event) => event.amount !== null)
    ? `${amountText(total('amount'), lead)} ${drug} ${verb}`
    : `${quantityText(total('qty'), lead.form)} of ${drug} ${verb}`;
}

/** Who and where, under an action's headline. */
function actionByline(events: ActionEvents): string {
  const lead = leadEvent(events);
  const { type, details } = lead;
  if (type === 'received') {
    const oneLot = events.every((event) => event.details.lotNo === details.lotNo);
    return dotted(eventByline(lead), oneLot && `lot ${details.lotNo}`);
  }
  if (
    !details.faceToFace &&
    (type === 'transfer_out' || type === 'transfer_in') &&
    !details.takenBack
  ) {
    return dotted(`${lead.fromUnitName} to ${lead.toUnitName ?? lead.toStaffName}`, lead.actorName);
  }
  return eventByline(lead);
}

export interface ActionSummary {
  lead: CustodyEvent;
  headline: string;
  byline: string;
}

/** `partial` says that these are only some of the action's events, so no total can be given. */
export function summaryOf(events: ActionEvents, partial = false): ActionSummary {
  const lead = leadEvent(events);
  return partial
    ? { lead, headline: `Many items ${verbOf(lead)}`, byline: eventByline(lead) }
    : { lead, headline: actionHeadline(events), byline: actionByline(events) };
}
