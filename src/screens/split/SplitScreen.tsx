import { StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Entry } from '@vialtrail/core/contract/actions';
import { ownLabel } from '@vialtrail/core/custody/seals';
import { dotted } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import type { Scan } from '../../components/capture/Scanner';
import { Button, useFormFields } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import { NewLabelsButton } from '../picking/NewLabelsButton';
import { useResealing } from '../picking/useResealing';
import {
  attest,
  nameInSentence,
  NewSealScanner,
  placeOf,
  plain,
  StepPane,
  useFlow,
  useStock,
  whereabouts,
  WitnessingFlow,
} from '../witnessing';

import { type PartFields, PartStep } from './components/PartStep';

export function SplitScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Split'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { stock, step } = useStock(flow, params, { move: 'split', kits: 'items' });
  const form = useFormFields<PartFields>({ qty: null, unsealed: null });
  const [seal, setSeal] = useState<Scan>();
  const item = stock?.items[0];
  const bags = useResealing(item && !item.unsealed ? [item] : []);

  const { qty } = form.values;
  const unsealed = form.values.unsealed ?? item?.unsealed ?? true;
  const newItemId = flow.idFor('part');
  const newSeal = (!unsealed && seal?.code) || ownLabel(newItemId);
  const drugForm = ledger.drugs.get(item?.drugId ?? '')?.form ?? 'unit';
  const units = quantityText(qty ?? 0, drugForm);
  const sealWord = unsealed ? 'label' : 'seal';
  const moved = attest`${units} of ${plain(stock ? nameInSentence(stock) : '')} from ${item?.bagSeal} to ${plain(sealWord)} ${newSeal}`;
  const kit = ledger.kits.get(item?.kitId ?? '');

  const entries: Entry[] =
    item && qty
      ? [
          {
            type: 'split',
            ...placeOf(item),
            qty,
            newItemId,
            newSeal,
            unsealed,
            sealTyped: !unsealed && seal?.typed,
          },
          ...bags.entries,
        ]
      : [];

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Split stock',
        subtitle: stock ? dotted(stock.name, whereabouts(ledger, stock)) : undefined,
        steps: [
          step,
          {
            key: 'part',
            title: 'The new part',
            icon: 'git-branch',
            summary: units,
            body: <PartStep form={form} unsealed={unsealed} drugForm={drugForm} />,
          },
          bags.step,
          !unsealed && {
            key: 'new seal',
            title: 'Seal the new part',
            icon: 'lock-closed',
            summary: seal?.code,
            done: seal !== undefined,
            reopen: () => setSeal(undefined),
            body: (
              <StepPane
                title="Scan the new bag’s seal"
                hint={`The ${units} that you take out go under it.`}
              >
                <NewSealScanner label="New seal number" taken={bags.newSeals} onSeal={setSeal} />
              </StepPane>
            ),
          },
        ],
        sealsBefore: 'part',
        outline: [{ type: 'split' }],
        entries,
        count: {
          first: true,
          // Resealing requires a count, so the rail lists it before the new seal is scanned.
          always: bags.step?.done === false,
          prompt: 'Count what stays in the old bag',
        },
        actor: {
          role: 'Handler',
          statement: ({ counted }) =>
            attest`I moved ${moved}.${counted && attest` I counted ${counted} left.`}`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I watched ${plain(actorName)} move ${moved}.${counted && attest` I counted ${counted} left.`}`,
        },
        confirmLabel: 'Confirm split',
        receipt: {
          title: `${units} split off`,
          message: `Now under ${sealWord} ${newSeal}.`,
          // Listed together, the two parts would be totaled into the unchanged quantity.
          lists: ({ id }) => id !== newItemId,
          followUp: (changes) => (
            <>
              <NewLabelsButton changes={changes} />
              {kit && (
                <Button
                  variant="secondary"
                  label={`Reseal ${kit.name}`}
                  onPress={() =>
                    navigation.dispatch(StackActions.replace('ReplaceSeal', { kitId: kit.id }))
                  }
                />
              )}
            </>
          ),
        },
        dirty: form.dirty,
      }}
    />
  );
}
