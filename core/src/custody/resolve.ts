import type { Action, Resolution } from '../contract/actions';
import type { Discrepancy, HeldAction } from '../contract/discrepancies';
import type { Signing } from '../contract/events';
import type { Item } from '../contract/stock';
import { later } from '../time';

import { applyEntries, openDoubts } from './applyEntries';
import type { Decision } from './decision';
import { mayPrecedeCorrection } from './deviceClock';
import { Draft } from './draft';
import type { Facts } from './facts';
import { flagsWhere, Hearing, signingOf } from './hearing';
import { found, isImpossible, refuse, unlessRefused } from './refusals';

/** Whether the discrepancy's count is out of date, so that resolving it takes a fresh one. */
export function needsRecount(discrepancy: Discrepancy, item: Item): boolean {
  if (discrepancy.kind === 'held') return false;
  return item.qtyUnits !== discrepancy.expected || item.lastCountedQty !== discrepancy.counted;
}

type Held = Pick<HeldAction, 'action' | 'receivedAt'>;

/**
 * By item id, the units that a held action takes from stock that was corrected after it was signed.
 * The correction may have written them off already, so applying it takes a recount of each.
 */
export function recountsToApply(
  { action, receivedAt }: Held,
  items: Facts['items'],
): Map<string, number> {
  const taken = new Map<string, number>();
  for (const entry of action.entries) {
    const item = items.get(entry.itemId);
    if (!item || !('qty' in entry) || entry.qty === 0) continue;
    if (!mayPrecedeCorrection(item, action.at, receivedAt)) continue;
    taken.set(entry.itemId, (taken.get(entry.itemId) ?? 0) + entry.qty);
  }
  return taken;
}

interface Review {
  draft: Draft;
  signing: Signing;
  resolution: Resolution;
  /** The discrepancies that it settles, by item id. */
  settles: Map<string, Discrepancy>;
  recounts: Map<string, number>;
}

function isOwnCase({ draft, settles }: Review, itemId: string): boolean {
  const { account, items } = draft.facts;
  return (
    items.get(itemId)?.custodianId === account.id ||
    (settles.get(itemId)?.involvedIds.includes(account.id) ?? false)
  );
}

function adjust(review: Review, item: Item, delta: number, countedQty?: number): void {
  const { note, cause = 'unexplained', heldAction, queued } = review.resolution;
  const discrepancy = review.settles.get(item.id);
  item.writtenOff = Math.max(0, item.writtenOff - delta);
  review.draft.append(item, review.signing, {
    type: 'resolved',
    qty: Math.abs(delta),
    delta,
    fromUnitId: item.unitId,
    fromStaffId: item.custodianId,
    countedQty,
    expectedQty: item.qtyUnits,
    note,
    details: {
      discrepancyId: discrepancy?.id,
      cause,
      heldAction: discrepancy?.heldActionId ? heldAction : undefined,
    },
    flags: flagsWhere({ queued, self_resolved: isOwnCase(review, item.id) }),
  });
}

function applyHeld(review: Review, held: Held): void {
  const { draft, recounts } = review;
  for (const [itemId, taken] of recountsToApply(held, draft.facts.items)) {
    const counted = recounts.get(itemId) ?? refuse('recount_required', { itemId });
    // Units that were written off as missing come back first, to leave as what they really were.
    const item = draft.item(itemId);
    if (taken > item.qtyUnits + item.writtenOff) refuse('below_zero', { itemId });
    // With the recount, or an item that still holds stock would run empty and drop out of its kit.
    const lacking = taken + counted - item.qtyUnits;
    if (taken >= item.qtyUnits && lacking > 0) adjust(review, item, lacking);
  }

  const hearing = new Hearing(draft, held.action, true);
  applyEntries(hearing);
  const impossible = hearing.objections.find(({ code }) => isImpossible(code));
  if (impossible) refuse(impossible.code, impossible);
  for (const itemId of recounts.keys()) hearing.doubts.delete(itemId);
  openDoubts(hearing);
}

/** Makes the book match the recount, if there is one, and closes the item's discrepancy. */
function settle(review: Review, itemId: string): void {
  const { draft, signing, resolution } = review;
  const item = draft.item(itemId);
  const counted = review.recounts.get(itemId);
  adjust(review, item, (counted ?? item.qtyUnits) - item.qtyUnits, counted);
  if (counted !== undefined) {
    const countedAt = later(
      item.lastCountedAt,
      resolution.queued ? signing.effectiveAt : signing.recordedAt,
    );
    Object.assign(item, {
      lastCountedQty: counted,
      lastCountedAt: countedAt,
      lastGoodCountAt: countedAt,
      correctedAt: countedAt,
    });
  }

  const discrepancy = review.settles.get(itemId);
  if (!discrepancy) return;
  const adjustments = draft.events.filter(
    (event) => event.itemId === itemId && event.type === 'resolved',
  );
  item.openDiscrepancies -= 1;
  draft.discrepancies.unshift({
    ...discrepancy,
    status: 'resolved',
    resolutionNote: resolution.note,
    resolvedBy: signing.actorId,
    resolvedAt: signing.effectiveAt,
    cause: resolution.cause ?? 'unexplained',
    adjustment: adjustments.reduce((sum, event) => sum + event.delta, 0),
    heldOutcome: (discrepancy.heldActionId && resolution.heldAction) || null,
    selfResolved: isOwnCase(review, itemId),
  });
}

/** A recount is good only against the balance that the resolver saw. */
function checkBook(item: Item, bookQty = item.qtyUnits): void {
  if (bookQty !== item.qtyUnits) refuse('recount_required', { itemId: item.id });
}

/** One choice settles every discrepancy that a held action opened. */
function reviewHeld(review: Review, action: Action, receivedAt: string): void {
  const { draft, resolution } = review;
  if (!resolution.heldAction) refuse('choice_required');
  const itemIds = new Set(action.entries.map((entry) => entry.itemId));
  for (const itemId of itemIds) {
    const opened = draft.facts.openDiscrepancies
      .get(itemId)
      ?.find((open) => open.heldActionId === action.id);
    if (opened) review.settles.set(itemId, opened);
  }
  for (const { itemId, countedQty, bookQty } of resolution.recounts ?? []) {
    if (!itemIds.has(itemId))
      refuse('not_found', { message: 'A recount names an item that is not in the held action' });
    checkBook(draft.item(itemId), bookQty);
    review.recounts.set(itemId, countedQty);
  }
  if (resolution.heldAction === 'apply') applyHeld(review, { action, receivedAt });
}

/**
 * Decides a resolution. The facts hold the discrepancy's item with its drug, kit and open
 * discrepancies and, for a held action, all that the action needs.
 */
export function decideResolution(
  facts: Facts,
  discrepancy: Discrepancy,
  resolution: Resolution,
  heldAction?: Action,
): Decision {
  return unlessRefused((): Decision => {
    const { itemId } = discrepancy;
    const {
      id = facts.newId(),
      at = facts.now,
      deviceId = 'server',
      signatureUrl,
      statement,
    } = resolution;
    if (facts.account.role !== 'admin') refuse('admin_required');
    if ((resolution.madeBy ?? facts.account.id) !== facts.account.id) refuse('account_must_sign');
    if (discrepancy.status !== 'open') refuse('already_resolved');
    if (!resolution.note.trim()) refuse('reason_required');

    const draft = new Draft(facts);
    const item = draft.item(itemId);
    checkBook(item, resolution.bookQty);
    if (resolution.countedQty === undefined && needsRecount(discrepancy, item))
      refuse('recount_required', { itemId });

    const counted =
      resolution.countedQty ?? (discrepancy.kind === 'held' ? undefined : discrepancy.counted);
    const review: Review = {
      draft,
      resolution,
      signing: signingOf(facts, {
        id,
        at,
        deviceId,
        actor: { staffId: facts.account.id, signatureUrl, statement },
      }),
      settles: new Map([[itemId, discrepancy]]),
      recounts: new Map(counted === undefined ? [] : [[itemId, counted]]),
    };
    if (discrepancy.kind === 'held')
      reviewHeld(review, found(heldAction, 'held action'), discrepancy.openedAt);
    for (const settledId of new Set([...review.settles.keys(), ...review.recounts.keys()]))
      settle(review, settledId);
    return { outcome: 'recorded', changes: draft.changes() };
  });
}
