// Puts the flow's evidence on a screen's entries.
import type { Entry, EntryOf } from '@vialtrail/core/contract/actions';
import type { LedgerEvent } from '@vialtrail/core/contract/events';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import { requirementsOf } from '@vialtrail/core/custody/requirements';
import { LIMITS } from '@vialtrail/core/limits';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';

import type { Ledger } from '../../../sync/ledger/ledger';

import type { FlowState } from './flowState';
import type { ActionPlan, CountPlan } from './plan';
import { type Stock, stockById } from './stock';
import { type Expectation, type ItemCount, itemCounts, nextQuestion, type Tally } from './tally';

type Seals = FlowState['seals'];

/** The stock whose seal stands for an item: its sealed kit, unless its own label will do and was scanned. */
function sealBearer(ledger: Ledger, seals: Seals, { type, itemId }: Entry): string {
  const kitId = ledger.items.get(itemId)?.kitId;
  if (!kitId || !ledger.kits.get(kitId)?.seal) return itemId;
  const moves = type === 'transfer_out' || type === 'transfer_in';
  return seals[itemId] && !seals[kitId] && !moves ? itemId : kitId;
}

/** The stock whose seals the rules want scanned, whether or not they have been. */
export function stockToScan(
  ledger: Ledger,
  seals: Seals,
  entries: Entry[],
  also?: ActionPlan['alsoScans'],
): Stock[] {
  const ids = entries
    .filter((entry) => also?.(entry) || requirementsOf([entry], ledger.company.policy).seal)
    .map((entry) => sealBearer(ledger, seals, entry));
  return [...new Set(ids)].flatMap((id) => stockById(ledger, id) ?? []);
}

export function withSeals(ledger: Ledger, seals: Seals, entries: Entry[]): Entry[] {
  const splitsByNewItemId = new Map(
    entries.flatMap((entry) => (entry.type === 'split' ? [[entry.newItemId, entry]] : [])),
  );
  return entries.map((entry) => {
    if (entry.type === 'received' || entry.scannedSeal) return entry;
    // A part that this action splits off is never scanned itself. Its evidence is its source's scan.
    const split = splitsByNewItemId.get(entry.itemId);
    const scan = seals[sealBearer(ledger, seals, split ?? entry)];
    return {
      ...entry,
      scannedSeal: split?.newSeal ?? scan?.code,
      sealTyped: entry.sealTyped || scan?.typed,
    };
  });
}

/** Only what was found can leave. Any shortage stays on the book, and so opens a discrepancy. */
function disposalOf(entry: EntryOf<'disposed'>, { counted, first, recountNote }: ItemCount): Entry {
  const recount =
    first !== undefined && `Counted ${numberText(first)}, then ${numberText(counted)}`;
  const qty = Math.min(entry.qty, counted);
  const found = {
    countedQty: counted - qty,
    note: dotted(entry.note, recountNote, recount).slice(0, LIMITS.note) || undefined,
  };
  return qty > 0 ? { ...entry, ...found, qty } : { ...entry, ...found, type: 'count' };
}

/** An item is counted once, so each of its entries gets its own balance plus that count's difference. */
function withCount(entry: Entry, balanceAfter: number, count: ItemCount): Entry {
  if (entry.type === 'received') return entry;
  if (entry.type === 'disposed') return disposalOf(entry, count);
  const shifted = (figure: number): number => Math.max(0, figure + balanceAfter - count.balance);
  return {
    ...entry,
    countedQty: shifted(count.counted),
    firstCountedQty: count.first === undefined ? undefined : shifted(count.first),
    note: dotted(entry.note, count.recountNote).slice(0, LIMITS.note) || undefined,
  };
}

/** What a count is to find, going by the entries' `events`, and once it is over, the entries with it. */
export function countOver(
  entries: Entry[],
  isCounted: (entry: Entry) => boolean,
  events: LedgerEvent[],
  tally: Tally,
  pileOf?: CountPlan['pileOf'],
): { expected: Expectation[]; counts: ItemCount[]; entries: Entry[] } {
  const countedIds = new Set(entries.filter(isCounted).map(({ id }) => id));
  const counted = events.filter(({ id }) => countedIds.has(id));
  const balances = new Map(counted.map(({ id, balance }) => [id, balance]));
  const expected = [...new Map(counted.map((event) => [event.itemId, event])).values()].map(
    (event) => ({
      ...event,
      // Stock that leaves the company is counted before it goes.
      balance: event.balance + (event.type === 'disposed' ? event.qty : 0),
      pile: pileOf?.(event.itemId),
    }),
  );
  const counts = itemCounts(nextQuestion(expected, tally) ? [] : expected, tally);
  return {
    expected,
    counts: [...counts.values()],
    entries: entries.map((entry) => {
      const [balance, count] = [balances.get(entry.id ?? ''), counts.get(entry.itemId)];
      return count && balance !== undefined ? withCount(entry, balance, count) : entry;
    }),
  };
}

/** Says which item a refusal is about, where the action has several. */
export function namingItem(refusal: Refusal, entries: Entry[], { items }: Ledger): Refusal {
  const item = items.get(refusal.itemId ?? '');
  if (!item || entries.every(({ itemId }) => itemId === item.id)) return refusal;
  return { ...refusal, message: `${item.bagSeal}: ${refusal.message}` };
}
