import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dotted, listText, midSentence } from '@vialtrail/core/words/phrases';
import { amountText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { missingText } from '../../components/doses/paperwork';
import { FollowUpButtons } from '../../components/stock/FollowUpButtons';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';
import { attest, plain, useFlow, useStock, whereabouts, WitnessingFlow } from '../witnessing';

import { DoseStep } from './components/DoseStep';
import { useDoseDraft } from './hooks/useDoseDraft';

export function RecordDoseScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'RecordDose'>): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { stock, step } = useStock(flow, params, { move: 'administered', kits: 'items' });
  const item = stock?.items[0];
  const earlier = ledger.doses.get(params?.doseId ?? '');
  const draft = useDoseDraft(item, earlier);
  const { drug, measure, paperwork, missing, draws, leftOver } = draft;

  const given = measure.values.given ?? 0;
  const howMuch = drug?.amountPerUnit
    ? amountText(given, drug)
    : quantityText(given, drug?.form ?? 'unit');
  const what = `${howMuch} of ${midSentence(drug?.name ?? '')}`;
  const sources = listText(draws.map((draw) => draw.item.bagSeal));
  const victim = ledger.victims.get(paperwork.values.victimId ?? '');
  const isIncomplete = missing.length > 0;
  const receiptSentences = [
    drug && leftOver > 0 && `That left ${amountText(leftOver, drug)} to waste before a witness.`,
    isIncomplete && `The record is missing ${missingText(missing, ledger.company.policy.words)}.`,
  ];

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: params?.doseId ? 'Repeat dose' : 'Record dose',
        subtitle: stock ? dotted(stock.name, whereabouts(ledger, stock)) : undefined,
        steps: [
          step,
          {
            key: `dose from ${item?.id}`,
            title: 'Dose and paperwork',
            icon: 'pulse',
            summary: dotted(
              howMuch,
              isIncomplete ? 'paperwork missing' : paperwork.values.reference.trim(),
            ),
            flagged: isIncomplete,
            body: item && drug && <DoseStep draft={draft} drug={drug} item={item} />,
          },
        ],
        outline: [{ type: 'administered' }],
        entries: draft.entries,
        actor: {
          role: 'Giver',
          asksForBadge: item && (earlier?.staffId ?? item.custodianId) !== ledger.account.id,
          statement: () =>
            attest`I gave ${what} from ${plain(sources)}${victim && attest` to victim ${victim.tag}`}.`,
        },
        confirmLabel: 'Save dose',
        receipt: {
          title: `${what} given`,
          message: receiptSentences.filter(Boolean).join(' '),
          // "Vault, 0 vials" for an emptied vial would read as the balance of the whole vault.
          lists: ({ qtyUnits }) => qtyUnits > 0,
          followUp: (changes) => <FollowUpButtons changes={changes} />,
        },
        dirty: measure.dirty || paperwork.dirty,
      }}
    />
  );
}
