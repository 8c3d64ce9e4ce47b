import type { Item, Kit } from '@vialtrail/core/contract/stock';
import { obstacleTo } from '@vialtrail/core/custody/conditions';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { refusal } from '@vialtrail/core/custody/refusals';
import { byEarliestExpiry, type Picked } from '@vialtrail/core/stock/picking';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import { dotted } from '@vialtrail/core/words/phrases';
import { formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { CountLine } from '../../../components/directory/CountLine';
import { sortedBy } from '../../../components/directory/sortedBy';
import { Button, type Choice, ChoiceSheet } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { shelfWords } from '../../picking/pickWords';
import { asSeal, useFlow } from '../../witnessing';

import { PackingFlow } from './PackingFlow';

export function PackChosen({ kit }: { kit: Kit }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const flow = useFlow();
  /** By item id. Null takes all of it. */
  const [chosen, setChosen] = useState<Record<string, number | null>>({});
  const [problem, setProblem] = useState<string | null>(null);
  const [listing, setListing] = useState(false);

  const picks = Object.entries(chosen).flatMap(([id, typed]): Picked[] => {
    const item = ledger.items.get(id);
    if (!item) return [];
    const qty = typed ?? item.qtyUnits;
    return [{ want: { drugId: item.drugId, qty }, item, qty, whole: qty === item.qtyUnits }];
  });

  const objectionTo = (item: Item): string | null => {
    const obstacle = obstacleTo('packed', item);
    if (obstacle) return refusal(obstacle).message;
    if (item.kitId) return `That is in ${ledger.kits.get(item.kitId)?.name} already`;
    if (isPastExpiry(item.expiry, today)) return 'That is past its expiry date';
    if (isRecalled(item, ledger.drugs)) return `Lot ${item.lotNo} is recalled`;
    return item.id in chosen ? `You have added ${item.bagSeal} already` : null;
  };
  const put = (id: string, qty: number | null = null): void => {
    setChosen({ ...chosen, [id]: qty });
    setProblem(null);
  };
  const remove = (id: string): void => setChosen(({ [id]: _, ...others }) => others);
  const read = (raw: Scan): void => {
    const scan = asSeal(raw);
    const item = ledger.itemBySeal(scan.code);
    const objection = item
      ? objectionTo(item)
      : `No stock on hand has the seal or label ${scan.code}`;
    if (!item || objection) return setProblem(objection);
    put(item.id);
    flow.update(({ seals }) => ({ seals: { ...seals, [item.id]: scan } }));
  };
  const validate = (): boolean => {
    if (picks.length === 0) setProblem('Scan what goes in, or choose it from the list');
    else if (picks.some(({ qty }) => qty === 0))
      setProblem('Take at least 1 of each, or remove it');
    else return true;
    return false;
  };
  const choices = (): Choice<string>[] =>
    [...ledger.items.values()]
      .filter((item) => !objectionTo(item))
      .sort(byEarliestExpiry)
      .map((item) => ({
        value: item.id,
        label: itemWords(item, ledger).title,
        detail: dotted(ledger.units.get(item.unitId)?.name, shelfWords(item)),
      }));

  return (
    <PackingFlow
      flow={flow}
      kit={kit}
      title={`Pack ${kit.name}`}
      picks={picks}
      note="Stock added"
      dirty={picks.length > 0}
      choosing={{
        title: 'Scan what goes in',
        hint: 'Each goes in whole, unless you say how many.',
        secondary: (
          <Button
            variant="secondary"
            icon="list"
            label="Choose from a list"
            onPress={() => setListing(true)}
          />
        ),
        validate,
        children: (
          <>
            <Scanner compact label="Seal or label" error={problem} onScan={read} />
            {picks.map(({ item }) => (
              <CountLine
                key={item.id}
                label={dotted(itemWords(item, ledger).title, item.bagSeal)}
                suffix={formNoun(ledger.drugs.get(item.drugId)?.form ?? 'unit')}
                placeholder="All of it"
                malformedValue={0}
                value={chosen[item.id] ?? null}
                onChange={(qty) => put(item.id, qty)}
                onRemove={() => remove(item.id)}
              />
            ))}
            {listing && (
              <ChoiceSheet
                title="Choose the stock"
                options={sortedBy(choices(), ({ label }) => label)}
                emptyMessage="There is no loose stock to pack. Receive some first."
                onChange={(id) => put(id)}
                onClose={() => setListing(false)}
              />
            )}
          </>
        ),
      }}
    />
  );
}
