import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dotted } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { useFormFields } from '../../components/shared';
import { FollowUpButtons } from '../../components/stock/FollowUpButtons';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import {
  attest,
  nameInSentence,
  plain,
  useFlow,
  useStock,
  whereabouts,
  WitnessingFlow,
} from '../witnessing';

import { LossStep } from './components/LossStep';
import { LOSS_KINDS, lossEntries, type LossFields } from './lossKinds';

export function RecordLossScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'RecordLoss'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  // Of the four kinds, going missing is the one that the most stock can suffer.
  const { stock, step } = useStock(flow, params, { move: 'lost', kits: 'items' });
  const form = useFormFields<LossFields>({
    type: params?.type ?? 'wasted',
    qty: null,
    note: '',
    manner: '',
    photo: null,
  });
  const { type, qty, photo } = form.values;
  const kind = LOSS_KINDS[type];
  const item = stock?.items[0];
  const drugForm = ledger.drugs.get(item?.drugId ?? '')?.form ?? 'unit';
  const units = quantityText((type === 'expired' ? item?.qtyUnits : qty) ?? 0, drugForm);
  const what = stock ? `${units} of ${nameInSentence(stock)}` : '';
  const reason = form.values.note.trim();

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Record loss',
        subtitle: stock ? dotted(stock.name, whereabouts(ledger, stock)) : undefined,
        steps: [
          step,
          {
            key: 'loss',
            title: 'What happened',
            icon: 'document-text',
            summary: `${units} ${kind.outcome}`,
            body: item && <LossStep form={form} item={item} drugForm={drugForm} />,
          },
        ],
        outline: [{ type }],
        entries: item ? lossEntries(item, form.values) : [],
        pictures: photo ? [photo] : [],
        count: {
          prompt: item?.kitId ? `Count what is left of ${item.bagSeal}` : 'Count what is left',
        },
        actor: {
          role: type === 'expired' ? 'Administrator' : 'Reporter',
          statement: () => attest`${kind.actor(what)}${reason && plain(` Reason: ${reason}`)}`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`${kind.witness?.(what, actorName)}${counted && attest` I counted ${counted} left.`}`,
        },
        confirmLabel: kind.confirmLabel,
        receipt: {
          title: `${units} ${kind.outcome}`,
          followUp: (changes) => <FollowUpButtons changes={changes} />,
        },
        dirty: form.dirty,
      }}
    />
  );
}
