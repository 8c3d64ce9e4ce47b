// The steps that most entry types share.
import type { Entry } from '../../contract/actions';
import type { LedgerEvent } from '../../contract/events';
import type { Item } from '../../contract/stock';
import { later } from '../../time';
import type { EndState } from '../../vocabulary';
import { type Move, obstacleTo } from '../conditions';
import { isClockReset, mayPrecedeCorrection } from '../deviceClock';
import type { EventFields } from '../draft';
import { countFrom } from '../evidence';
import { flagsWhere, type FlagTests, type Hearing } from '../hearing';
import { type Holder, isHolderOnEntry } from '../holders';
import { refuse } from '../refusals';
import { sealKey } from '../seals';

type ItemEntry = Exclude<Entry, { type: 'received' }>;

/** A field account acts only on what its signers, or their units, answer for. */
export function checkReach(hearing: Hearing, itemId: string, inReach: boolean): void {
  if (hearing.facts.account.role !== 'admin' && !inReach) refuse('not_your_stock', { itemId });
}

/** Whether the scan matches one of these seals. An entry without a scan has nothing to mismatch. */
export function scanMatches(entry: ItemEntry, seals: (string | null | undefined)[]): boolean {
  if (!entry.scannedSeal) return true;
  const scanned = sealKey(entry.scannedSeal);
  return seals.some((seal) => seal && sealKey(seal) === scanned);
}

/** The seals that stand for an item, as the action found them or has since replaced them. */
export function sealsOf(
  { facts, draft }: Hearing,
  item: Item,
  move: Move,
): (string | null | undefined)[] {
  const own = [item.bagSeal, facts.items.get(item.id)?.bagSeal];
  const kitId = item.kitId ?? facts.items.get(item.id)?.kitId;
  if (!kitId) return own;
  const kitSeals = [draft.kit(kitId).seal, facts.kits.get(kitId)?.seal];
  // A vial's label says nothing about whether its box stayed shut.
  const movesSealedKit =
    (move === 'transfer_out' || move === 'transfer_in') && item.kitId && kitSeals[0];
  return movesSealedKit ? kitSeals : [...own, ...kitSeals];
}

/** The entry's item, checked against where the device believed it was, its state and its seal. */
export function itemInHand(hearing: Hearing, entry: ItemEntry, move: Move = entry.type): Item {
  const item = hearing.draft.item(entry.itemId);
  const obstacle = obstacleTo(move, item);
  // The device's belief counts here, so that a crew that acted on stale data is held, not shut out.
  const addressed =
    move === 'transfer_in' && obstacle ? true : hearing.concerns(item.toStaffId, item.toUnitId);
  checkReach(
    hearing,
    item.id,
    addressed ||
      hearing.concerns(entry.fromStaffId, entry.fromUnitId) ||
      hearing.concerns(item.custodianId, item.unitId),
  );

  // An emptied item has left its kit, and the device may have scanned that kit's seal for it.
  const checksSeal = move !== 'seal_replaced' && item.qtyUnits > 0;
  if (checksSeal && !scanMatches(entry, sealsOf(hearing, item, move)))
    hearing.object('wrong_seal', item.id);
  if (!isHolderOnEntry(item, entry)) hearing.object('holder_changed', item.id);
  if (obstacle) hearing.object(obstacle, item.id);
  return item;
}

/**
 * Who held the item when the entry was signed. A device's clock and its cached holder can each be
 * wrong, so this is an earlier holder only if the two agree.
 */
export function getHolderAtSigning(hearing: Hearing, entry: ItemEntry, item: Item): Holder {
  const earlierHolder = hearing.facts.earlierHolders.get(item.id);
  const isLate = hearing.delayed && !isClockReset(hearing.action.at);
  if (isLate && earlierHolder && isHolderOnEntry(earlierHolder, entry)) return earlierHolder;
  return { unitId: item.unitId, custodianId: item.custodianId };
}

/** The event fields that take units out of an item. */
export function takeUnits(
  hearing: Hearing,
  item: Item,
  qty: number,
): Pick<LedgerEvent, 'qty' | 'delta'> {
  if (qty === 0) return { qty, delta: 0 };
  if (qty > item.qtyUnits) hearing.object('below_zero', item.id);
  if (hearing.delayed && mayPrecedeCorrection(item, hearing.action.at, hearing.facts.now)) {
    hearing.object('before_last_resolution', item.id);
  }
  if (item.kitId) hearing.draft.kit(item.kitId).opened = true;
  // Else an older count's figures could match the item again, and pass for fresh.
  if (item.lastCountedQty === item.qtyUnits) item.lastCountedQty -= qty;
  return { qty, delta: -qty };
}

function weighCount(hearing: Hearing, item: Item, event: LedgerEvent, counted: number): void {
  const { effectiveAt } = event;
  event.countedQty = counted;
  event.expectedQty = event.balance - hearing.movedSince(item.id);

  if (!hearing.delayed || effectiveAt >= item.lastCountedAt) item.lastCountedQty = counted;
  item.lastCountedAt = later(item.lastCountedAt, effectiveAt);
  const shortBy = event.expectedQty - counted;
  if (shortBy === 0) {
    item.lastGoodCountAt = later(item.lastGoodCountAt, effectiveAt);
    return;
  }

  event.flags.push('count_mismatch');
  const alreadyOpen = hearing.facts.openDiscrepancies
    .get(item.id)
    ?.some((open) => open.kind !== 'held' && open.expected - open.counted === shortBy);
  if (!alreadyOpen)
    hearing.doubts.set(item.id, { kind: 'count', ...hearing.doubts.get(item.id), event });
}

interface Recording extends Omit<Partial<EventFields>, 'flags'> {
  flags?: FlagTests;
  ifEmptied?: EndState;
}

/** Writes the entry's event, and compares its count with the book. */
export function record(
  hearing: Hearing,
  entry: Entry,
  item: Item,
  recording: Recording = {},
): LedgerEvent {
  const onItem = entry.type === 'received' ? undefined : entry;
  const holder = onItem && getHolderAtSigning(hearing, onItem, item);
  const flags = flagsWhere({
    seal_typed: entry.sealTyped,
    for_absent_custodian: !hearing.signedBy((holder ?? item).custodianId),
    ...recording.flags,
  });
  const fields: EventFields = {
    id: entry.id,
    type: entry.type,
    note: entry.note,
    photoUrl: entry.photoUrl,
    fromUnitId: holder?.unitId,
    fromStaffId: holder?.custodianId,
    ...recording,
    details: {
      scannedSeal: onItem?.scannedSeal,
      firstCountedQty: onItem?.firstCountedQty,
      ...recording.details,
    },
    flags: [...hearing.flags, ...flags],
  };
  const event = hearing.draft.append(item, hearing.signing, fields, recording.ifEmptied);
  const counted = countFrom(hearing, entry);
  if (counted !== undefined) weighCount(hearing, item, event, counted);
  return event;
}
