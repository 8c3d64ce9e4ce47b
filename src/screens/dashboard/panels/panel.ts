import type { Item } from '@vialtrail/core/contract/stock';

import type { RowProps } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { atItem, type Place } from '../../../navigation/places';
import type { Ledger } from '../../../sync/ledger/ledger';

/** What a panel is worked out from. */
export interface Outlook {
  ledger: Ledger;
  onHand: Item[];
  now: string;
  today: string;
}

export interface PanelRow extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'value' | 'pill'
> {
  id: string;
  place: Place;
}

export interface PanelContent {
  aside?: string;
  rows: PanelRow[];
  /** How many rows there are in all. */
  total: number;
  /** Said when there are none. */
  allClear: string;
  /** Where the whole list is. */
  place?: Place;
}

export interface TitledPanel extends PanelContent {
  title: string;
}

const MOST_ROWS = 6;

/** Words only the rows that are shown, since there may be thousands. */
export function firstRows<Entry>(
  entries: readonly Entry[],
  rowOf: (entry: Entry) => PanelRow,
): Pick<PanelContent, 'rows' | 'total'> {
  return { rows: entries.slice(0, MOST_ROWS).map(rowOf), total: entries.length };
}

/** A comparison that puts the earliest date or instant first. */
export function earliest<Entry>(timeOf: (entry: Entry) => string): (a: Entry, b: Entry) => number {
  return (a, b) => Number(timeOf(a) > timeOf(b)) - Number(timeOf(a) < timeOf(b));
}

export function rowOfItem(item: Item, ledger: Ledger): PanelRow {
  return { id: item.id, ...itemWords(item, ledger), place: atItem(item.id) };
}
