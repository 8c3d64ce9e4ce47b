import type { Item } from '@vialtrail/core/contract/stock';
import {
  EXPIRING_SOON_DAYS,
  createExpiringSoonFilter,
  isPastExpiry,
} from '@vialtrail/core/custody/expiry';
import { addDays } from '@vialtrail/core/time';
import { END_STATES, type ItemState } from '@vialtrail/core/vocabulary';
import { choicesOf, ITEM_STATE_LABELS } from '@vialtrail/core/words/labels';
import { drugLabel } from '@vialtrail/core/words/phrases';

import type { Choice } from '../../components/shared';
import type { Ledger } from '../../sync/ledger/ledger';

const QUARTER_DAYS = 90;

type ItemFilter = (item: Item) => boolean;

const EXPIRY_FILTERS = {
  past: (today) => (item) => isPastExpiry(item.expiry, today),
  soon: createExpiringSoonFilter,
  quarter(today) {
    const lastDate = addDays(today, QUARTER_DAYS);
    return (item) => !item.confirmedExpired && item.expiry <= lastDate;
  },
} satisfies Record<string, (today: string) => ItemFilter>;

export interface StockFilters {
  unitId?: string;
  drugId?: string;
  custodianId?: string;
  /** Without one, all that is on hand. */
  state?: ItemState | 'ended';
  expiry?: keyof typeof EXPIRY_FILTERS;
}

const STATE_LABELS = { ...ITEM_STATE_LABELS, ended: 'No longer on hand' };
export const STATE_CHOICES = choicesOf(STATE_LABELS);

const EXPIRY_LABELS = {
  past: 'Past expiry',
  soon: `Expiring in ${EXPIRING_SOON_DAYS} days`,
  quarter: `Expiring in ${QUARTER_DAYS} days`,
};
export const EXPIRY_CHOICES = choicesOf(EXPIRY_LABELS);

/** Ended items are not on the device, so the server lists them. */
export function isEnded(state: StockFilters['state']): boolean {
  return state === 'ended' || END_STATES.some((ended) => ended === state);
}

/** Stock stays in transit, or expired, while a discrepancy is what its state shows. */
function isIn(state: StockFilters['state'], item: Item): boolean {
  if (state === 'in_transit') return item.releasedAt !== null;
  return state === 'expired' ? item.confirmedExpired : item.state === state;
}

export function createItemFilter(filters: StockFilters, today: string): ItemFilter {
  const { unitId, drugId, custodianId, state, expiry } = filters;
  const matchesExpiry = expiry && EXPIRY_FILTERS[expiry](today);
  return (item) =>
    (!unitId || item.unitId === unitId) &&
    (!drugId || item.drugId === drugId) &&
    (!custodianId || item.custodianId === custodianId) &&
    (!state || isIn(state, item)) &&
    (!matchesExpiry || matchesExpiry(item));
}

/** The filters that are set, in words. */
export function activeFilters(filters: StockFilters, ledger: Ledger): Choice<keyof StockFilters>[] {
  const drug = ledger.drugs.get(filters.drugId ?? '');
  const { state, expiry } = filters;
  return choicesOf<keyof StockFilters>({
    unitId: ledger.units.get(filters.unitId ?? '')?.name ?? '',
    drugId: drug ? drugLabel(drug) : '',
    custodianId: ledger.staff.get(filters.custodianId ?? '')?.name ?? '',
    state: state ? STATE_LABELS[state] : '',
    expiry: expiry ? EXPIRY_LABELS[expiry] : '',
  }).filter(({ label }) => label);
}
