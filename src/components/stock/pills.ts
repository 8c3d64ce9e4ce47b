import type { Item } from '@vialtrail/core/contract/stock';
import { isExpiringSoon, isPastExpiry } from '@vialtrail/core/custody/expiry';
import type { KitCondition, KitStatus } from '@vialtrail/core/stock/kitStatus';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import type { ItemState } from '@vialtrail/core/vocabulary';
import { dateText } from '@vialtrail/core/words/dates';
import { ITEM_STATE_LABELS } from '@vialtrail/core/words/labels';
import { differenceText } from '@vialtrail/core/words/quantities';

import type { Ledger } from '../../sync/ledger/ledger';
import type { Tone } from '../../theme/theme';
import type { PillProps } from '../shared';

export const PENDING_PILL: PillProps = {
  label: 'Pending sync',
  tone: 'blue',
  icon: 'cloud-upload-outline',
};

export const RECALLED_PILL: PillProps = { label: 'Recalled', tone: 'red' };

const STATE_TONES: Partial<Record<ItemState, Tone>> = {
  in_stock: 'green',
  in_transit: 'blue',
  quarantined: 'red',
  expired: 'red',
};

export function expiryPill({ expiry }: Item, today: string): PillProps {
  return isPastExpiry(expiry, today)
    ? { label: 'Past expiry', tone: 'red' }
    : { label: `Expires ${dateText(expiry, 'short')}`, tone: 'amber' };
}

/** An item's state, or its recall or expiry where that matters more. */
export function itemPill(item: Item, drugs: Ledger['drugs'], today: string): PillProps {
  if ((item.state === 'in_stock' || item.state === 'in_transit') && isRecalled(item, drugs))
    return RECALLED_PILL;
  if (item.state === 'in_stock' && isExpiringSoon(item, today)) return expiryPill(item, today);
  if (item.state === 'in_transit' && isPastExpiry(item.expiry, today))
    return expiryPill(item, today);
  return { label: ITEM_STATE_LABELS[item.state], tone: STATE_TONES[item.state] };
}

const KIT_PILLS: Record<KitCondition, PillProps> = {
  discrepancy: { label: 'Discrepancy', tone: 'red' },
  recalled: { label: 'Recalled stock', tone: 'red' },
  overdue: { label: 'Hand-over overdue', tone: 'amber' },
  opened: { label: 'Needs a seal', tone: 'amber' },
  below_par: { label: 'Below par', tone: 'amber' },
  in_transit: { label: 'In transit', tone: 'blue' },
  in_order: { label: 'In order', tone: 'green' },
  empty: { label: 'Empty', tone: 'neutral' },
};

export function kitPill({ kit, condition, items }: KitStatus, ledger: Ledger): PillProps {
  const isInVault = ledger.units.get(kit.unitId ?? '')?.type === 'vault';
  if (condition === 'overdue' && isInVault) return { label: 'Count overdue', tone: 'amber' };

  const differences = items.flatMap((item) =>
    (ledger.openDiscrepancies.get(item.id) ?? [])
      .filter(({ kind }) => kind === 'count')
      .map(({ expected, counted }) =>
        differenceText(expected, counted, ledger.drugs.get(item.drugId)?.form ?? 'unit'),
      ),
  );
  const [only, another] = differences;
  return only && !another ? { label: only, tone: 'red' } : KIT_PILLS[condition];
}
