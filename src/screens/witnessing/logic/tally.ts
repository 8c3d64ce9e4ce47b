// The blind count: by drug, once more where a total is off, then by item where it is still off.
import type { AbandonedCount } from '@vialtrail/core/contract/actions';
import type { LedgerEvent } from '@vialtrail/core/contract/events';
import { groupBy } from '@vialtrail/core/stock/balances';
import { drugLabel, listText, midSentence } from '@vialtrail/core/words/phrases';
import { countText, numberText, quantityText } from '@vialtrail/core/words/quantities';

import { sortedBy } from '../../../components/directory/sortedBy';

/** An item to count, with the balance that the book will give it. */
export type Expectation = Pick<
  LedgerEvent,
  'itemId' | 'drugId' | 'drugName' | 'concentration' | 'form' | 'balance'
> & { pile?: string };

export type Round = 'first' | 'again' | 'byItem';
/** By drug and pile, or in the last round by item id. */
export type Figures = Partial<Record<string, number>>;
export type Tally = Record<Round, Figures>;

export const NO_TALLY: Tally = { first: {}, again: {}, byItem: {} };

/** One figure to ask for. A drug's line names its first item. */
export interface CountLine extends Expectation {
  key: string;
}

export interface Question {
  round: Round;
  lines: CountLine[];
}

/** One line per drug and pile. Piles keep their order, and each pile's drugs are sorted by name. */
function drugLines(expected: Expectation[]): (CountLine & { items: Expectation[] })[] {
  const lines = [...groupBy(expected, ({ drugId, pile = '' }) => drugId + pile)].flatMap(
    ([key, items]) => {
      const balance = items.reduce((sum, item) => sum + item.balance, 0);
      return items[0] ? [{ ...items[0], key, balance, items }] : [];
    },
  );
  const piles = groupBy(lines, ({ pile }) => pile);
  return [...piles.values()].flatMap((pileLines) => sortedBy(pileLines, drugLabel));
}

/** What to ask next, or null once the count is over. It follows a book that moves meanwhile. */
export function nextQuestion(expected: Expectation[], tally: Tally): Question | null {
  const drugs = drugLines(expected);
  const off = drugs.filter(
    ({ key, balance }) => (tally.again[key] ?? tally.first[key]) !== balance,
  );
  const offItems = off
    .flatMap(({ items }) => (items.length > 1 ? items : []))
    .map((item) => ({ ...item, key: item.itemId }));

  const unanswered = (round: Round, all: CountLine[]): Question | null => {
    const lines = all.filter(({ key }) => tally[round][key] === undefined);
    return lines.length > 0 ? { round, lines } : null;
  };
  return unanswered('first', drugs) ?? unanswered('again', off) ?? unanswered('byItem', offItems);
}

export interface ItemCount extends Expectation {
  counted: number;
  /** The first figure, where this item was counted twice. */
  first?: number;
  /** The first total of a drug that spans items, which no one item's figure can hold. */
  recountNote?: string;
}

/** Each item's figure, by item id, from a finished count. */
export function itemCounts(expected: Expectation[], tally: Tally): Map<string, ItemCount> {
  const counts = drugLines(expected).flatMap(({ key, items, ...drug }): ItemCount[] => {
    const { [key]: first = drug.balance } = tally.first;
    const again = tally.again[key];
    if (again === undefined) return items.map((item) => ({ ...item, counted: item.balance }));
    if (items.length === 1) return [{ ...drug, counted: again, first }];

    const recountNote = `${drugLabel(drug)} in all: counted ${numberText(first)}, then ${numberText(again)}`;
    return items.map((item) => ({
      ...item,
      counted: again === drug.balance ? item.balance : (tally.byItem[item.itemId] ?? item.balance),
      recountNote,
    }));
  });
  return new Map(counts.map((count) => [count.itemId, count]));
}

/** The totals that stand different from the book, to log if the count is abandoned. */
export function mismatchesIn(expected: Expectation[], tally: Tally): AbandonedCount['counts'] {
  return drugLines(expected).flatMap(({ key, itemId, balance }) => {
    const counted = tally.again[key] ?? tally.first[key] ?? balance;
    return counted === balance ? [] : [{ itemId, expected: balance, counted }];
  });
}

const MOST_DRUGS_IN_A_SENTENCE = 8;

/** "9 vials of fentanyl", "4 fentanyl and 3 midazolam", "12 drugs" */
export function countedWords(counts: Iterable<ItemCount>): string {
  const drugs = drugLines([...counts].map((count) => ({ ...count, balance: count.counted })));
  if (drugs.length > MOST_DRUGS_IN_A_SENTENCE) return countText(drugs.length, 'drug');
  return listText(
    drugs.map(({ key, drugName, concentration, form, balance }) => {
      const sharesName = drugs.some((other) => other.key !== key && other.drugName === drugName);
      const name = midSentence(drugName) + (sharesName ? ` ${concentration}` : '');
      return drugs.length === 1 || form === 'mL'
        ? `${quantityText(balance, form)} of ${name}`
        : `${numberText(balance)} ${name}`;
    }),
  );
}

/** "Both seals match", "All 4 drugs match" */
export function getAllMatchText(count: number, pluralNoun: string): string {
  return `${count === 2 ? 'Both' : `All ${numberText(count)}`} ${pluralNoun} match`;
}

/** "Count matches", "All 4 drugs match", "1 drug doesn’t match" */
export function countVerdict(counts: ItemCount[]): string {
  const drugsIn = (some: ItemCount[]): number => new Set(some.map(({ drugId }) => drugId)).size;
  const off = drugsIn(counts.filter(({ counted, balance }) => counted !== balance));
  if (drugsIn(counts) === 1) return off ? 'Count doesn’t match' : 'Count matches';
  if (off === 0) return getAllMatchText(drugsIn(counts), 'drugs');
  return countText(off, 'drug doesn’t match', 'drugs don’t match');
}
