import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { isLoss } from '@vialtrail/core/custody/losses';
import { CAUSE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, midSentence } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Button } from '../../components/shared';
import { itemWords } from '../../components/stock/itemWords';
import { useLedger } from '../../hooks/ledger/useLedger';
import { inReports, useOpenPlace } from '../../navigation/places';
import type { RootRoutes } from '../../navigation/routes';
import {
  attest,
  FlowFrame,
  ownSteps,
  plain,
  signerOf,
  SignStep,
  standingPart,
  useFlow,
} from '../witnessing';

import { FindingsStep } from './components/FindingsStep';
import { useResolution } from './hooks/useResolution';

const WORDS = {
  resolve: {
    title: 'Resolve discrepancy',
    deed: 'resolve this discrepancy',
    effect: 'The discrepancy closes, and stays on the record with your note.',
    done: 'Discrepancy resolved',
  },
  apply: {
    title: 'Apply held action',
    deed: 'apply the held action, with its original time and signers',
    effect: 'The action goes on the record as it was signed.',
    done: 'Held action applied',
  },
  dismiss: {
    title: 'Dismiss held action',
    deed: 'dismiss the held action',
    effect: 'The action is kept as evidence, and moves no stock.',
    done: 'Held action dismissed',
  },
};

export function ResolveScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Resolve'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const open = useOpenPlace();
  const draft = useResolution(params);
  const { discrepancy, heldAction, form, fields, changes, refusal, correction, newHolder } = draft;
  const words = WORDS[params.heldAction ?? 'resolve'];
  const stock = discrepancy && itemWords(discrepancy.item, ledger);
  const cause = draft.recounts.length > 0 && CAUSE_LABELS[form.values.cause];
  const outcome = correction ? attest`will change ${correction}` : plain('keeps its balance');

  const part = standingPart(
    {
      party: 'actor',
      role: 'Reviewer',
      person: ledger.account,
      statement: attest`I reviewed ${discrepancy?.item.bagSeal} and ${plain(words.deed)}. The record ${outcome}.${newHolder && attest` The stock goes to ${newHolder}.`}${cause && attest` Cause: ${midSentence(cause)}.`}`,
      draft: flow.signers.actor,
    },
    fields,
  );
  const { signature } = part.draft;

  const save = (): void => {
    const signer = signerOf(part);
    if (!signer || !signature) return;
    const { signatureUrl, statement } = signer;
    const body = {
      ...fields,
      id: flow.workId,
      at: new Date().toISOString(),
      signatureUrl,
      statement,
    };
    void flow.save({ kind: 'resolution', discrepancyId: params.discrepancyId, body, heldAction }, [
      signature,
    ]);
  };

  const findings = {
    // A balance that moves sends the reviewer back to this step.
    key: `findings at ${fields.bookQty}`,
    title: 'Findings',
    icon: 'document-text',
    summary: dotted(cause, fields.note),
    body: (
      <FindingsStep
        draft={draft}
        effect={newHolder ? `${words.effect} The stock goes to ${newHolder}.` : words.effect}
      />
    ),
  } as const;
  const isOwnCase = changes?.discrepancies.some(({ selfResolved }) => selfResolved);

  return (
    <FlowFrame
      flow={flow}
      title={words.title}
      subtitle={dotted(stock?.title, stock?.subtitle)}
      steps={[
        ...ownSteps(flow, [findings], refusal),
        {
          key: 'sign',
          title: 'Reviewer signs',
          icon: 'create',
          summary: ledger.account.name,
          done: false,
          body: (
            <SignStep
              flow={flow}
              part={part}
              person={ledger.account}
              warning={
                isOwnCase ? 'You signed for or held this stock. The record will say so.' : null
              }
              confirmLabel={words.title}
              onConfirm={save}
            />
          ),
        },
      ]}
      levels={{
        scans: [],
        count: draft.recounts.length > 0 ? [flow.passed.includes(findings.key)] : [],
        photos: [],
        signatures: [signature !== undefined],
      }}
      changes={changes}
      receipt={{
        title: words.done,
        message: correction && `The record changed ${correction}.`,
        followUp: ({ events }) =>
          events.some(isLoss) && (
            <Button
              variant="secondary"
              label="Review the loss"
              onPress={() => open(inReports({ screen: 'LossCases' }))}
            />
          ),
      }}
      dirty={form.dirty}
    />
  );
}
