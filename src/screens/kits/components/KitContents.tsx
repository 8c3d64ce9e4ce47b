import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy, unitsByDrug } from '@vialtrail/core/stock/balances';
import type { KitStatus } from '@vialtrail/core/stock/kitStatus';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, numberText, quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { ChoiceSheet, Row } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { atItem, useOpenPlace } from '../../../navigation/places';
import { shelfWords } from '../../picking/pickWords';

/** Each drug against its par. A row opens the item behind it. */
export function KitContents({
  status: { kit, items, shortfalls },
}: {
  status: KitStatus;
}): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const open = useOpenPlace();
  const [choosing, setChoosing] = useState<{ title: string; among: Item[] } | null>(null);
  const held = groupBy([...items].sort(byEarliestExpiry), ({ drugId }) => drugId);
  const totals = unitsByDrug(items);
  const par = new Map(kit.par.map(({ drugId, qty }) => [drugId, qty]));
  const drugs = [...ledger.drugs.values()].filter(({ id }) => held.has(id) || par.has(id));

  return (
    <>
      {sortedBy(drugs, drugLabel).map((drug) => {
        const title = drugLabel(drug);
        const among = held.get(drug.id) ?? [];
        const [earliest, another] = among;
        const [total, wanted] = [totals.get(drug.id) ?? 0, par.get(drug.id)];
        const low = shortfalls.find(({ drugId }) => drugId === drug.id);
        const warning = among
          .map((item) => itemPill(item, ledger.drugs, today))
          .find(({ tone }) => tone === 'red' || (tone === 'amber' && !low));
        return (
          <Row
            key={drug.id}
            title={title}
            subtitle={
              earliest &&
              dotted(
                another ? countText(among.length, 'item') : `Lot ${earliest.lotNo}`,
                `${another ? 'first expires' : 'expires'} ${dateText(earliest.expiry)}`,
              )
            }
            value={
              wanted
                ? `${numberText(total)} of ${quantityText(wanted, drug.form)}`
                : quantityText(total, drug.form)
            }
            pill={
              warning ??
              (low && items.length > 0
                ? { label: `Needs ${numberText(low.qty)}`, tone: 'amber' }
                : undefined)
            }
            onPress={
              earliest &&
              (() => (another ? setChoosing({ title, among }) : open(atItem(earliest.id))))
            }
          />
        );
      })}
      {choosing && (
        <ChoiceSheet
          title={choosing.title}
          options={choosing.among.map((item) => ({
            value: item.id,
            label: dotted(itemWords(item, ledger).value, itemPill(item, ledger.drugs, today).label),
            detail: shelfWords(item),
          }))}
          onChange={(itemId) => open(atItem(itemId))}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
