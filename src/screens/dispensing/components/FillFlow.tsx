import { isRecalled } from '@vialtrail/core/stock/recalls';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { formatDrugQty, quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useMemo, useState } from 'react';

import type { Scan } from '../../../components/capture/Scanner';
import { Button } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { attest, hasSignedOrCounted, useFlow, WitnessingFlow } from '../../witnessing';
import { useFillDraft } from '../hooks/useFillDraft';
import { bottlesAmong } from '../shelf';

import { BottleStep } from './BottleStep';
import { PrescriptionStep } from './PrescriptionStep';

interface Props {
  itemId: string | undefined;
  onAnother: () => void;
}

export function FillFlow({ itemId, onAnother }: Props): ReactElement {
  const { drugs, items, units } = useLedger();
  const today = useToday();
  const flow = useFlow();
  const [firstId, setFirstId] = useState(itemId);
  const bottles = useMemo(() => bottlesAmong(items.values(), today), [items, today]);
  const first = bottles.find(({ id }) => id === firstId);
  const draft = useFillDraft(first, bottles);

  const { qty, backCount } = draft.form.values;
  const drug = drugs.get(first?.drugId ?? '');
  const howMany = quantityText(qty ?? 0, drug?.form ?? 'unit');
  const what = drug && formatDrugQty(qty ?? 0, drug);
  const name = fillName(draft.fill);
  const countScope =
    first && isRecalled(first, drugs) ? 'every usable or recalled bottle' : 'every usable bottle';
  const hasCounted = hasSignedOrCounted(flow);

  const choose = (id: string | undefined, label?: Scan): void => {
    setFirstId(id);
    flow.update(() => ({ passed: [], seals: id && label ? { [id]: label } : {} }));
  };

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Dispense',
        subtitle: drug && dotted(drugLabel(drug), units.get(first?.unitId ?? '')?.name),
        steps: [
          {
            key: 'bottle',
            title: 'Scan the bottle',
            icon: 'scan',
            summary: drug && drugLabel(drug),
            done: first !== undefined,
            reopen: hasCounted ? undefined : () => choose(undefined),
            body: <BottleStep bottles={bottles} onChoose={choose} />,
          },
          {
            key: 'prescription',
            title: 'Prescription',
            icon: 'receipt',
            summary: dotted(name, howMany),
            body: first && drug && (
              <PrescriptionStep
                firstBottle={first}
                draft={draft}
                drugForm={drug.form}
                hasCounted={hasCounted}
              />
            ),
          },
        ],
        outline: [{ type: 'dispensed' }],
        entries: draft.entries,
        count: {
          always: backCount,
          prompt: `Count what is left${draft.counted.length > 1 ? `, in ${countScope}` : ''}`,
        },
        actor: {
          role: 'Pharmacist',
          statement: ({ counted }) =>
            attest`I dispensed ${what} on ${name}${counted && attest`, and counted ${counted} left`}.`,
        },
        confirmLabel: 'Save fill',
        receipt: {
          title: `${howMany} dispensed`,
          message: name,
          followUp: () => (
            <Button variant="secondary" icon="add" label="Next fill" onPress={onAnother} />
          ),
        },
        dirty: draft.form.dirty,
      }}
    />
  );
}
