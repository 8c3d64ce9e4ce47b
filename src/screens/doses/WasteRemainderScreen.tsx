import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Entry } from '@vialtrail/core/contract/actions';
import { sumAmounts } from '@vialtrail/core/custody/amounts';
import { whenText } from '@vialtrail/core/words/dates';
import { dotted, drugLabel, midSentence } from '@vialtrail/core/words/phrases';
import { amountText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { useFormFields } from '../../components/shared';
import { FollowUpButtons } from '../../components/stock/FollowUpButtons';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';
import type { RootRoutes } from '../../navigation/routes';
import { attest, placeOf, plain, useFlow, WitnessingFlow } from '../witnessing';

import { RemainderStep, USUAL_WASTE } from './components/RemainderStep';
import { useAmountStep } from './hooks/useAmountStep';

export function WasteRemainderScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'WasteRemainder'>): ReactElement {
  const { company, doses, drugs, items, staff } = useLedger();
  const now = useNow();
  const flow = useFlow();
  const { doseId } = params;
  const dose = doses.get(doseId);
  const item = items.get(dose?.itemId ?? '');
  const drug = drugs.get(dose?.drugId ?? '');
  const giver = staff.get(dose?.staffId ?? '');
  const owed = dose?.owed ?? 0;
  // The flow logs `mismatches` if it is left unsaved.
  const trackMismatch = (counted: number): void => {
    if (!item || !drug?.amountUnit) return;
    const mismatch = { itemId: item.id, expected: owed, counted, amountUnit: drug.amountUnit };
    flow.update(() => ({ mismatches: counted === owed ? [] : [mismatch] }));
  };
  const reading = useAmountStep(drug, owed, trackMismatch);
  const form = useFormFields(USUAL_WASTE);

  const { isLost, otherManner, wasteReason, lossReason } = form.values;
  const type = isLost ? 'lost' : 'wasted';
  const amount = isLost ? owed : (reading.amount ?? 0);
  const manner = isLost ? undefined : (form.values.manner ?? otherManner.trim());
  const reason = (isLost ? lossReason : wasteReason).trim();
  const note = dotted(
    reason,
    drug &&
      reading.firstAmount !== null &&
      `First read as ${amountText(reading.firstAmount, drug)}`,
  );
  const entries: Entry[] =
    item && amount > 0 ? [{ type, ...placeOf(item), qty: 0, doseId, amount, manner, note }] : [];

  const what = drug && `${amountText(amount, drug)} of ${midSentence(drug.name)}`;
  const stillOwed = sumAmounts(owed, -amount);
  const shortageWarning =
    stillOwed > 0 && attest` This is ${'less than the record shows'}, and the rest stays owed.`;
  const deed = isLost
    ? attest`I report ${what} as lost`
    : attest`I wasted ${what} (${plain(midSentence(manner ?? ''))})`;

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: isLost ? 'Report a lost remainder' : 'Waste the rest',
        subtitle: dotted(
          drug && drugLabel(drug),
          item?.bagSeal,
          dose && `given by ${giver?.name}, ${whenText(dose.at, company.timeZone, now)}`,
        ),
        steps: [
          dose && {
            key: 'remainder',
            title: 'What becomes of it',
            icon: 'trash',
            summary: manner ?? 'Lost',
            body: <RemainderStep form={form} />,
          },
        ],
        outline: [{ type, doseId }],
        entries,
        count: dose && !isLost ? { step: reading.step } : undefined,
        actor: {
          role: 'Giver',
          expectedId: giver?.id,
          adminMayStandIn: true,
          statement: ({ actorId }) =>
            attest`${deed}${actorId !== giver?.id && plain(`, acting for ${giver?.name}, who is away`)}.${shortageWarning} Reason: ${plain(reason)}`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName }) =>
            isLost
              ? attest`I confirm with ${plain(actorName)} that ${what} cannot be found.`
              : attest`I saw ${what}, and watched ${plain(actorName)} waste it.${shortageWarning}`,
        },
        confirmLabel: isLost ? 'Report lost' : 'Record waste',
        receipt: {
          title: `${what} ${isLost ? 'reported lost' : 'wasted'}`,
          message:
            drug && stillOwed > 0
              ? `${amountText(stillOwed, drug)} is still owed. Waste it, or report it lost.`
              : 'Nothing more is owed on this dose.',
          lists: () => false,
          followUp: (changes) => <FollowUpButtons changes={changes} />,
        },
        dirty: form.dirty,
      }}
    />
  );
}
