import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Entry } from '@vialtrail/core/contract/actions';
import { unitsBelowPar } from '@vialtrail/core/stock/par';
import { listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useMemo, useState } from 'react';

import { useStockOf } from '../../hooks/directory/useStockOf';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import type { RootRoutes } from '../../navigation/routes';
import { drawPicks } from '../picking/draw';
import { NewLabelsButton } from '../picking/NewLabelsButton';
import { useResealing } from '../picking/useResealing';
import { attest, placeOf, plain, StepPane, useFlow, WitnessingFlow } from '../witnessing';

import { DeliveryCards } from './components/DeliveryCards';
import { deliveriesFor } from './deliveries';

const MOST_UNITS_NAMED = 4;

export function SendRestockScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'SendRestock'>): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const flow = useFlow();
  const [reviewing, setReviewing] = useState(false);
  // The list holds still while someone is picking from it, though doses go on being given.
  const [low] = useState(() =>
    unitsBelowPar(
      params.toUnitIds.flatMap((id) => ledger.units.get(id) ?? []),
      ledger.items.values(),
      ledger.drugs,
      today,
    ),
  );
  const stock = useStockOf('unitId', params.fromUnitId);
  const deliveries = useMemo(
    () => deliveriesFor(low, stock, ledger.drugs, today),
    [low, stock, ledger.drugs, today],
  );
  const { splits, parts, opened } = drawPicks(
    deliveries.flatMap(({ picks }) => picks),
    flow.idFor,
  );
  const bags = useResealing(opened);

  const destinations = new Map(parts.map(({ item, want }) => [item.id, want.unit.name]));
  const names = [...new Set(destinations.values())];
  const from = ledger.units.get(params.fromUnitId)?.name ?? '';
  const to = names.length > MOST_UNITS_NAMED ? countText(names.length, 'unit') : listText(names);
  const what = countText(names.length, 'delivery', 'deliveries');

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Send a restock',
        subtitle: `From ${from} to ${to}`,
        steps: [
          {
            key: 'picks',
            title: 'Pick list',
            icon: 'list',
            summary: what,
            done: !reviewing,
            reopen: () => setReviewing(true),
            body: (
              <StepPane
                title="Take these from stock"
                primary={{ label: 'Continue', onPress: () => setReviewing(false) }}
              >
                <DeliveryCards deliveries={deliveries} />
              </StepPane>
            ),
          },
          bags.step,
        ],
        sealsBefore: bags.step?.key,
        outline: [{ type: 'transfer_out' }],
        entries: [
          ...splits,
          ...parts.map(({ item, want }): Entry => ({
            type: 'transfer_out',
            ...placeOf(item),
            toUnitId: want.unit.id,
          })),
          ...bags.entries,
        ],
        count: {
          first: true,
          pileOf: (itemId) =>
            destinations.has(itemId) ? `for ${destinations.get(itemId)}` : bags.pileOf(itemId),
        },
        actor: {
          role: 'Sender',
          statement: () =>
            attest`I counted ${what}, and I release this stock from ${plain(from)} to ${to}.`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName }) =>
            attest`I counted ${what}, and watched ${plain(actorName)} release this stock to ${to}.`,
        },
        confirmLabel: 'Confirm release',
        receipt: {
          title: `${what} sent`,
          message: `${splits.length > 0 ? 'Print the new labels and attach them. ' : ''}Each delivery is in transit until someone at its unit scans and accepts it.`,
          lists: ({ releasedAt }) => releasedAt !== null,
          followUp: (changes) => <NewLabelsButton changes={changes} />,
        },
      }}
    />
  );
}
