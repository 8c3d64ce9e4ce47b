import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';
import { countText } from '@vialtrail/core/words/quantities';
import { useState } from 'react';

import type { Scan } from '../../components/capture/Scanner';
import { Button, Card, Row } from '../../components/shared';
import { itemWords } from '../../components/stock/itemWords';
import { useLedger } from '../../hooks/ledger/useLedger';
import { NewSealScanner, type OwnStep, placeOf, StepPane } from '../witnessing';

interface Resealing {
  step: OwnStep | null;
  entries: Entry[];
  newSeals: string[];
  /** What stays in a bag is counted apart from what was taken out. */
  pileOf: (itemId: string) => string | undefined;
}

/** Puts a new seal on each bag that an action cuts open, as part of that same action. */
export function useResealing(opened: Item[]): Resealing {
  const ledger = useLedger();
  /** By item id. Null leaves a bag under its old number. */
  const [seals, setSeals] = useState<Partial<Record<string, Scan | null>>>({});
  const next = opened.find(({ id }) => seals[id] === undefined);
  const newSeals = opened.flatMap(({ id }) => seals[id]?.code ?? []);
  const title = opened.length > 1 ? 'Reseal the bags' : 'Reseal the bag';
  const leaveTheRest = (): void =>
    setSeals({ ...Object.fromEntries(opened.map(({ id }) => [id, null])), ...seals });

  const step: OwnStep = {
    key: 'reseal bags',
    title,
    icon: 'bag-check',
    summary: newSeals.length > 0 ? countText(newSeals.length, 'new seal') : 'Left for later',
    done: !next,
    reopen: () => setSeals({}),
    body: next && (
      <StepPane
        title={title}
        hint={`Scan a new seal for what stays in ${next.bagSeal}. Put it on after the count.`}
        secondary={<Button variant="secondary" label="Reseal later" onPress={leaveTheRest} />}
      >
        <NewSealScanner
          compact
          label={`New seal for ${next.bagSeal}`}
          taken={newSeals}
          onSeal={(seal) => setSeals({ ...seals, [next.id]: seal })}
        />
        <Card flush>
          {opened.map((item) => (
            <Row
              key={item.id}
              title={itemWords(item, ledger).title}
              subtitle={`Was ${item.bagSeal}`}
              value={seals[item.id]?.code}
              selected={item === next}
            />
          ))}
        </Card>
      </StepPane>
    ),
  };

  return {
    step: opened.length > 0 ? step : null,
    newSeals,
    entries: opened.flatMap((item): Entry[] => {
      const seal = seals[item.id];
      if (!seal) return [];
      const note = 'Opened to take stock out';
      return [
        {
          type: 'seal_replaced',
          ...placeOf(item),
          newSeal: seal.code,
          sealTyped: seal.typed,
          note,
        },
      ];
    }),
    pileOf: (itemId) => {
      const bag = opened.find(({ id }) => id === itemId);
      return bag && `left in ${bag.bagSeal}`;
    },
  };
}
