import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Item } from '@vialtrail/core/contract/stock';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import { attest, placeOf, plain, type SignerPlan, useFlow, WitnessingFlow } from '../witnessing';

import { contentsOf, holderWords } from './shipments';

/** Anyone can accept for a unit. What is sent to a person alone is for them to accept. */
function whoAccepts(item: Item | undefined, accountId: string): Partial<SignerPlan> {
  return item?.toUnitId
    ? { asksForBadge: item.toStaffId !== accountId }
    : { expectedId: item?.toStaffId ?? undefined };
}

export function AcceptTransferScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'AcceptTransfer'>): ReactElement {
  const { itemIds, takeBack } = params;
  const ledger = useLedger();
  const flow = useFlow();
  const items = itemIds.flatMap((id) => ledger.items.get(id) ?? []);
  const [first] = items;
  const from = holderWords(ledger, first?.custodianId, first?.unitId);
  const to = holderWords(ledger, first?.toStaffId, first?.toUnitId);

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: takeBack ? 'Take back a transfer' : 'Accept a transfer',
        subtitle: first && dotted(contentsOf(items, ledger), `from ${from} to ${to}`),
        steps: [],
        outline: [{ type: 'transfer_in' }],
        entries: (actorId) =>
          items.map((item) => ({
            type: 'transfer_in',
            ...placeOf(item),
            toUnitId: takeBack ? item.unitId : item.toUnitId,
            toStaffId: actorId,
          })),
        count: { first: true },
        actor: takeBack
          ? {
              role: 'Sender',
              expectedId: first?.custodianId,
              adminMayStandIn: true,
              statement: ({ counted }) =>
                attest`I counted ${counted}, and I take this stock back instead of sending it to ${plain(to)}.`,
            }
          : {
              ...whoAccepts(first, ledger.account.id),
              role: 'Receiver',
              statement: ({ counted }) =>
                attest`I counted ${counted}, and I take responsibility for this stock from ${plain(from)}.`,
            },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I counted ${counted}, and watched ${actorName} take custody.`,
        },
        confirmLabel: takeBack ? 'Take back' : 'Accept custody',
        receipt: takeBack
          ? { title: 'Taken back' }
          : { title: 'Accepted', message: `From ${from}.` },
      }}
    />
  );
}
