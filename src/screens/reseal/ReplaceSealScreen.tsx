import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Entry } from '@vialtrail/core/contract/actions';
import { ownLabel, sealKey } from '@vialtrail/core/custody/seals';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import type { Scan } from '../../components/capture/Scanner';
import { PrintLabelsButton } from '../../components/labels/PrintLabelsButton';
import { Button, useFormFields } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import {
  attest,
  nameInSentence,
  NewSealScanner,
  placeOf,
  plain,
  StepPane,
  type Stock,
  useFlow,
  useStock,
  whereabouts,
  WitnessingFlow,
} from '../witnessing';

import { OldSealStep } from './components/OldSealStep';
import { type Reason, REASON_LABELS, type ReasonFields, ReasonStep } from './components/ReasonStep';

const isOpen = ({ seal, kit }: Stock): boolean => !seal || kit?.opened === true;

function likelyReason(stock: Stock, found: Scan | null | undefined): Reason | null {
  if (found && sealKey(found.code) !== sealKey(stock.seal ?? '')) return 'mismatch';
  if (isOpen(stock)) return 'opened';
  return found ? null : 'damaged';
}

export function ReplaceSealScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'ReplaceSeal'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { stock, step } = useStock(flow, params, { move: 'seal_replaced', kits: 'either' });
  const form = useFormFields<ReasonFields>({ reason: null, details: '' });
  const [oldSeal, setOldSeal] = useState<Scan | null>();
  const [newSeal, setNewSeal] = useState<Scan>();

  const scannedEarlier = flow.seals[stock?.id ?? ''] ?? flow.straySeal ?? params?.found;
  const found = scannedEarlier ?? oldSeal;
  const reason = form.values.reason ?? (stock && likelyReason(stock, found));
  const note = dotted(reason && REASON_LABELS[reason], form.values.details.trim());
  const sealWord = stock?.sealWord ?? 'seal';
  const sealed = attest`${plain(sealWord)} ${newSeal?.code} on ${stock && nameInSentence(stock)}`;

  const entries = (stock && newSeal ? stock.items : []).map((item): Entry => ({
    type: 'seal_replaced',
    ...placeOf(item),
    kitId: stock?.kit?.id,
    scannedSeal: found?.code,
    newSeal: newSeal?.code ?? '',
    sealTyped: found?.typed || newSeal?.typed,
    suspectTampering: reason === 'tampering',
    note,
  }));
  const makeLabel = (): void => setNewSeal({ code: ownLabel(flow.idFor('label')), typed: false });

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: `Replace ${sealWord}`,
        subtitle: stock ? dotted(stock.name, whereabouts(ledger, stock)) : undefined,
        steps: [
          step,
          stock &&
            !scannedEarlier &&
            !isOpen(stock) && {
              key: 'old seal',
              title: `Old ${sealWord}`,
              icon: 'lock-open',
              summary: oldSeal?.code ?? 'Missing or unreadable',
              done: oldSeal !== undefined,
              flagged: sealKey(oldSeal?.code ?? '') !== sealKey(stock.seal ?? ''),
              reopen: () => setOldSeal(undefined),
              body: <OldSealStep title={`Scan the old ${sealWord}`} onFound={setOldSeal} />,
            },
          {
            key: 'reason',
            title: 'Reason',
            icon: 'document-text',
            summary: note,
            body: <ReasonStep form={form} reason={reason} />,
          },
          {
            key: 'new seal',
            title: `New ${sealWord}`,
            icon: 'lock-closed',
            summary: newSeal?.code,
            done: newSeal !== undefined,
            reopen: () => setNewSeal(undefined),
            body: (
              <StepPane
                title={`Scan the new ${sealWord}`}
                hint="Put it on once you have both counted."
                secondary={
                  sealWord === 'label' && (
                    <Button
                      variant="secondary"
                      icon="qr-code-outline"
                      label="Make a label"
                      onPress={makeLabel}
                    />
                  )
                }
              >
                <NewSealScanner label="New seal number" taken={[found?.code]} onSeal={setNewSeal} />
              </StepPane>
            ),
          },
        ],
        outline: [{ type: 'seal_replaced' }],
        entries,
        count: { first: true, prompt: 'Count what is inside' },
        actor: {
          role: 'Sealer',
          statement: ({ counted }) =>
            attest`I counted ${counted} and put ${sealed}. Reason: ${plain(note)}`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName, counted }) =>
            attest`I counted ${counted}, and watched ${plain(actorName)} put ${sealed}.`,
        },
        confirmLabel: `Confirm new ${sealWord}`,
        receipt: {
          title: `Now under ${sealWord} ${newSeal?.code}`,
          followUp: ({ items }) => sealWord === 'label' && <PrintLabelsButton items={items} />,
        },
        dirty: form.dirty,
      }}
    />
  );
}
