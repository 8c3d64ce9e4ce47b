import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { Item } from '@vialtrail/core/contract/stock';
import { createExpiringSoonFilter } from '@vialtrail/core/custody/expiry';
import { groupBy } from '@vialtrail/core/stock/balances';
import { isTransitOverdue } from '@vialtrail/core/stock/deadlines';
import { DISCREPANCY_KIND_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { differenceText } from '@vialtrail/core/words/quantities';

import type { IconName, PillProps } from '../../../components/shared';
import { expiryPill } from '../../../components/stock/pills';
import { inCustody } from '../../../navigation/places';

import { wasteOwed } from './dosePanels';
import {
  earliest,
  firstRows,
  type Outlook,
  type PanelContent,
  type PanelRow,
  rowOfItem,
} from './panel';

/** For a company that has chosen no panels. */
export function needsAttention(outlook: Outlook): PanelContent {
  const { ledger, onHand, now, today } = outlook;
  const flagged = (item: Item, icon: IconName, pill: PillProps): PanelRow => ({
    ...rowOfItem(item, ledger),
    id: `${icon} ${item.id}`,
    value: undefined,
    icon,
    tone: pill.tone,
    pill,
  });
  const rowOfDiscrepancy = ({
    id,
    kind,
    expected,
    counted,
    item,
  }: Discrepancy & { item: Item }): PanelRow => {
    const form = ledger.drugs.get(item.drugId)?.form ?? 'unit';
    const label =
      kind === 'count' ? differenceText(expected, counted, form) : DISCREPANCY_KIND_LABELS[kind];
    return {
      ...flagged(item, 'alert-circle', { label, tone: 'red' }),
      id,
      place: inCustody({ screen: 'Discrepancies', params: { discrepancyId: id } }),
    };
  };
  const discrepancies = [...ledger.discrepancies.values()].flatMap((discrepancy) => {
    const item = ledger.items.get(discrepancy.itemId);
    return item ? { ...discrepancy, item } : [];
  });

  const parts = [
    firstRows(discrepancies.sort(earliest(({ openedAt }) => openedAt)), rowOfDiscrepancy),
    firstRows(
      onHand.filter((item) => isTransitOverdue(item, now)),
      (item) => flagged(item, 'navigate', { label: 'Not yet accepted', tone: 'amber' }),
    ),
    firstRows(
      onHand.filter(createExpiringSoonFilter(today)).sort(earliest((item) => item.expiry)),
      (item) => flagged(item, 'time', expiryPill(item, today)),
    ),
    wasteOwed(outlook),
  ];
  return {
    rows: parts.flatMap((part) => part.rows),
    total: parts.reduce((sum, part) => sum + part.total, 0),
    allClear: 'Nothing needs attention',
  };
}

export function heldByLeavers({ ledger, onHand }: Outlook): PanelContent {
  const stranded = onHand.filter(
    (item) => !item.releasedAt && ledger.staff.get(item.custodianId)?.active === false,
  );
  const oneOfEachKit = [...groupBy(stranded, (item) => item.kitId ?? item.id).values()].flatMap(
    (items) => items.slice(0, 1),
  );
  return {
    ...firstRows(oneOfEachKit, (item) => {
      const row = rowOfItem(item, ledger);
      const kit = ledger.kits.get(item.kitId ?? '');
      return {
        ...row,
        icon: 'person-remove',
        tone: 'amber',
        title: kit?.name ?? row.title,
        subtitle: dotted(ledger.staff.get(item.custodianId)?.name, !kit && row.subtitle),
        value: undefined,
        pill: { label: 'Needs a holder', tone: 'amber' },
      };
    }),
    allClear: 'All stock is held by current staff',
  };
}
