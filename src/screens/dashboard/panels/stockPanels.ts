import { groupBy, isAwaitingDisposal, unitsByDrug } from '@vialtrail/core/stock/balances';
import { countables } from '@vialtrail/core/stock/deadlines';
import { unitsBelowPar } from '@vialtrail/core/stock/par';
import { earlier } from '@vialtrail/core/time';
import { agoText, whenText } from '@vialtrail/core/words/dates';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, quantityText } from '@vialtrail/core/words/quantities';
import { naturalOrder } from '@vialtrail/core/words/search';

import { inCustody } from '../../../navigation/places';
import { listShortfallDrugs } from '../../picking/pickWords';

import { earliest, firstRows, type Outlook, type PanelContent, rowOfItem } from './panel';

export function countsDue({ ledger, onHand, now }: Outlook): PanelContent {
  const { policy, timeZone } = ledger.company;
  const all = countables(
    { units: ledger.units.values(), kits: ledger.kits.values(), items: onHand },
    policy,
    now,
  );
  const due = all.filter(({ status }) => status !== 'counted');
  const next = all[0]?.dueAt;
  return {
    ...firstRows(due, ({ id, name, status, countedAt }) => {
      const tone = status === 'overdue' ? 'red' : 'amber';
      return {
        id,
        icon: 'eye',
        tone,
        title: name,
        subtitle: `Last counted ${whenText(countedAt, timeZone, now)}`,
        pill: { label: status === 'overdue' ? 'Overdue' : 'Due now', tone },
        place: inCustody({ screen: 'Counts', params: { placeId: id } }),
      };
    }),
    aside: `${all.length - due.length} of ${all.length} up to date`,
    allClear: next ? `None until ${whenText(next, timeZone, now)}` : 'No count is due',
    place: inCustody({ screen: 'Counts' }),
  };
}

export function belowPar({ ledger, onHand, today }: Outlook): PanelContent {
  return {
    ...firstRows(
      unitsBelowPar(ledger.units.values(), onHand, ledger.drugs, today),
      ({ unit, shortfalls }) => ({
        id: unit.id,
        icon: 'trending-down',
        tone: 'amber',
        title: unit.name,
        subtitle: listShortfallDrugs(shortfalls, ledger.drugs),
        pill: { label: `${countText(shortfalls.length, 'drug')} low`, tone: 'amber' },
        place: inCustody({ screen: 'Restock', params: { unitId: unit.id } }),
      }),
    ),
    allClear: 'No unit needs a delivery',
    place: inCustody({ screen: 'Restock' }),
  };
}

export function scheduleTwoBalances({ ledger, onHand, now }: Outlook): PanelContent {
  const totals = unitsByDrug(onHand);
  const stock = groupBy(onHand, (item) => item.drugId);
  const drugs = [...ledger.drugs.values()]
    .filter((drug) => drug.schedule === 'II' && totals.has(drug.id))
    .sort((a, b) => naturalOrder(drugLabel(a), drugLabel(b)));
  return {
    // No other screen totals by drug, so all of them are listed.
    rows: drugs.map((drug) => {
      const items = stock.get(drug.id) ?? [];
      const countedAt = items.map((item) => item.lastCountedAt).reduce(earlier, now);
      return {
        id: drug.id,
        title: drugLabel(drug),
        subtitle: dotted(countText(items.length, 'item'), `counted ${agoText(countedAt, now)}`),
        value: quantityText(totals.get(drug.id) ?? 0, drug.form),
        pill: items.some((item) => item.state === 'quarantined')
          ? { label: 'Discrepancy', tone: 'red' }
          : undefined,
        place: { screen: 'Inventory', params: { drugId: drug.id } },
      };
    }),
    total: drugs.length,
    aside: countText(drugs.length, 'drug'),
    allClear: 'No Schedule II stock on hand',
  };
}

export function awaitingDisposal({ ledger, onHand }: Outlook): PanelContent {
  const items = onHand.filter(isAwaitingDisposal).sort(earliest((item) => item.expiry));
  return {
    ...firstRows(items, (item) => ({ ...rowOfItem(item, ledger), icon: 'exit', tone: 'neutral' })),
    aside: countText(items.length, 'item'),
    allClear: 'Nothing awaits disposal',
    place: inCustody({ screen: 'Disposal' }),
  };
}
