import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import {
  attest,
  nameInSentence,
  placeOf,
  plain,
  type SignerPlan,
  useFlow,
  useStock,
  whereabouts,
  WitnessingFlow,
} from '../witnessing';

import { RECEIVER_STEP, ReceiverStep } from './components/ReceiverStep';
import { useDestination } from './hooks/useDestination';

const VERBS = {
  handOver: { title: 'Hand over', done: 'Handed over' },
  send: { title: 'Send', done: 'Sent' },
  checkOut: { title: 'Check out', done: 'Checked out' },
  checkIn: { title: 'Check in', done: 'Checked in' },
};

export function TransferScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Transfer'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { stock, step } = useStock(flow, params, {
    move: 'transfer_out',
    kits: 'whole',
    listsKitsOnly:
      params?.purpose !== undefined && ledger.company.policy.capabilities.includes('kits'),
  });
  const destination = useDestination(stock, params?.purpose);
  const { faceToFace, toStaffId, toUnitId, words: to } = destination;

  const custodian = ledger.staff.get(stock?.items[0].custodianId ?? '');
  const holder = plain(custodian?.name ?? '');
  const underSeal = stock?.seal && attest` under ${plain(stock.sealWord)} ${stock.seal}`;
  const verb = VERBS[faceToFace ? (params?.purpose ?? 'handOver') : 'send'];
  const types = faceToFace
    ? (['transfer_out', 'transfer_in'] as const)
    : (['transfer_out'] as const);

  const receiver: SignerPlan = {
    role: 'Receiver',
    expectedId: toStaffId ?? undefined,
    statement: ({ counted }) =>
      attest`I counted ${counted}${underSeal}, and I take responsibility for this stock from ${holder}.`,
  };
  const onlooker: SignerPlan = {
    role: 'Witness',
    statement: ({ actorName, counted }) =>
      attest`I counted ${counted}${underSeal}, and watched ${plain(actorName)} release this stock to ${to}.`,
  };
  const releaserId =
    flow.signers.actor.staffId ?? (custodian?.active ? custodian.id : ledger.account.id);
  const receiverSigns = faceToFace && toStaffId !== releaserId;

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: stock
          ? `${verb.title} ${nameInSentence(stock)}`
          : (params?.purpose && verb.title) || 'Transfer',
        subtitle: stock ? whereabouts(ledger, stock) : undefined,
        steps: [
          step,
          {
            key: RECEIVER_STEP,
            title: 'Who takes it',
            icon: 'person',
            summary: to,
            body: stock && <ReceiverStep flow={flow} destination={destination} stock={stock} />,
          },
        ],
        sealsBefore: RECEIVER_STEP,
        outline: [{ type: 'transfer_out' }],
        entries: types.flatMap((type) =>
          (stock?.items ?? []).map((item) => ({ type, ...placeOf(item), toUnitId, toStaffId })),
        ),
        actor: {
          role: 'Releaser',
          expectedId: custodian?.id,
          adminMayStandIn: true,
          statement: ({ actorId }) =>
            attest`I release ${stock && nameInSentence(stock)}${underSeal} to ${to}${
              actorId !== custodian?.id && attest`, acting for ${holder}, who is away`
            }.`,
        },
        witness: receiverSigns ? receiver : onlooker,
        confirmLabel: receiverSigns ? 'Accept custody' : 'Confirm release',
        receipt: {
          title: verb.done,
          message: `To ${to}.${faceToFace ? '' : ' Accept it, or take it back, from the Custody tab.'}`,
        },
        dirty: destination.form.dirty,
      }}
    />
  );
}
