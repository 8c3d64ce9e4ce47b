import { StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button } from '../../components/shared';
import { itemWords } from '../../components/stock/itemWords';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import { LOSS_KINDS } from '../loss/lossKinds';
import { drugsIn } from '../picking/pickWords';
import { placeOf, useFlow, WitnessingFlow } from '../witnessing';

export function ConfirmExpiryScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'ConfirmExpiry'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const items = params.itemIds.flatMap((id) => ledger.items.get(id) ?? []);
  const { actor, confirmLabel, outcome } = LOSS_KINDS.expired;
  const drugs = drugsIn(items, ledger);
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const quantity = onlyItem ? itemWords(onlyItem, ledger).value : countText(items.length, 'item');

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Confirm expiry',
        subtitle: drugs,
        steps: [],
        outline: [{ type: 'expired' }],
        entries: items.map((item) => ({ type: 'expired', ...placeOf(item) })),
        actor: { role: 'Administrator', statement: () => actor(`${quantity} of ${drugs}`) },
        confirmLabel,
        receipt: {
          title: `${quantity} ${outcome}`,
          message: 'Keep it apart from usable stock. It is counted until it is disposed of.',
          followUp: () => (
            <Button
              variant="secondary"
              icon="exit-outline"
              label="Dispose of it now"
              onPress={() => navigation.dispatch(StackActions.replace('Dispose', params))}
            />
          ),
        },
      }}
    />
  );
}
