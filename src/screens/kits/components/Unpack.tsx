import type { Entry } from '@vialtrail/core/contract/actions';
import type { Kit } from '@vialtrail/core/contract/stock';
import { isUsable } from '@vialtrail/core/stock/balances';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { toggled } from '../../../components/directory/toggled';
import { Button, Card, Pill, useFormFields } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { TickRow } from '../../../components/stock/TickRow';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { drugsIn, shelfWords } from '../../picking/pickWords';
import { holderWords } from '../../transfer/shipments';
import {
  attest,
  FormStep,
  placeOf,
  plain,
  type Statement,
  stockById,
  useFlow,
  WitnessingFlow,
} from '../../witnessing';
import { useKitSeal } from '../hooks/useKitSeal';

export function Unpack({ kit }: { kit: Kit }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const flow = useFlow();
  const seal = useKitSeal(flow, kit);
  const inside = sortedBy(
    stockById(ledger, kit.id)?.items ?? [],
    (item) => itemWords(item, ledger).title,
  );
  const form = useFormFields({
    ids: inside.filter((item) => !isUsable(item, ledger.drugs, today)).map(({ id }) => id),
  });
  const { ids } = form.values;

  const leaving = inside.filter(({ id }) => ids.includes(id));
  const staying = inside.filter(({ id }) => !ids.includes(id));
  const holder = holderWords(ledger, kit.custodianId, kit.unitId);
  const taken = attest`${drugsIn(leaving, ledger)} out of ${plain(kit.name)}`;
  const rest = (counted: string | null): Statement =>
    counted
      ? attest`I counted ${counted} left, now under seal ${seal.code}.`
      : plain('It is now empty.');

  const choosing = (
    <FormStep
      title="What comes out?"
      hint={`It stays with ${holder}, as loose stock.`}
      problem={form.errors.ids}
      validate={() => form.check({ ids: leaving.length === 0 && 'Select what comes out' })}
      secondary={
        <Button
          variant="secondary"
          label="Select all"
          onPress={() => form.change({ ids: kit.itemIds })}
        />
      }
    >
      <Card flush>
        {inside.map((item) => (
          <TickRow
            key={item.id}
            label={itemWords(item, ledger).title}
            hint={shelfWords(item)}
            value={ids.includes(item.id)}
            onChange={(ticked) => form.change({ ids: toggled(ids, item.id, ticked) })}
          >
            {!isUsable(item, ledger.drugs, today) && (
              <Pill {...itemPill(item, ledger.drugs, today)} />
            )}
          </TickRow>
        ))}
      </Card>
    </FormStep>
  );

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: `Unpack ${kit.name}`,
        subtitle: `Held by ${holder}`,
        steps: [
          {
            key: 'leaving',
            title: 'What comes out',
            icon: 'list',
            summary: countText(leaving.length, 'item'),
            body: choosing,
          },
          staying.length > 0 && seal.opening,
          staying.length > 0 && seal.closing(),
        ],
        outline: [{ type: 'seal_replaced' }],
        // An emptied kit is not resealed, so its seal is checked as any other is.
        alsoScans: () => staying.length === 0 && seal.opening !== null,
        entries: [
          ...leaving.map((item): Entry => ({ type: 'packed', ...placeOf(item), kitId: null })),
          ...seal.entriesOver(leaving.length > 0 ? staying : [], 'Stock taken out'),
        ],
        count: { first: true, prompt: 'Count what stays inside' },
        actor: {
          role: 'Packer',
          statement: ({ counted }) => attest`I took ${taken}. ${rest(counted)}`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I watched ${plain(actorName)} take ${taken}. ${rest(counted)}`,
        },
        confirmLabel: 'Unpack',
        receipt: {
          title: `${countText(leaving.length, 'item')} unpacked`,
          message: `Held by ${holder}.`,
          lists: ({ kitId }) => kitId === null,
        },
        dirty: form.dirty,
      }}
    />
  );
}
