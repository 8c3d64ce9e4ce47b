import type { Entry } from '@vialtrail/core/contract/actions';
import { ownLabel } from '@vialtrail/core/custody/seals';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { PrintLabelsButton } from '../../../components/labels/PrintLabelsButton';
import type { DosePart } from '../../../hooks/doses/useFill';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { attest, plain, useFlow, WitnessingFlow } from '../../witnessing';

/** All that was dispensed goes back on the book and is counted, so a short return is a discrepancy. */
export function FillReturn({ parts }: { parts: [DosePart, ...DosePart[]] }): ReactElement {
  const { drugs, staff, units } = useLedger();
  const flow = useFlow();
  const { drugId, unitId, paperwork } = parts[0].dose;
  const drug = drugs.get(drugId);
  const name = fillName(paperwork);

  const entriesOf = ({ dose, item }: DosePart, actorId: string): Entry[] => {
    const keeperId = staff.get(item.custodianId)?.active ? item.custodianId : actorId;
    return [
      {
        type: 'received',
        source: 'return_to_stock',
        itemId: dose.id,
        drugId,
        gtin: item.gtin ?? undefined,
        lotNo: item.lotNo,
        expiry: item.expiry,
        bagSeal: ownLabel(flow.idFor(`label ${dose.id}`)),
        unsealed: true,
        qty: dose.qty,
        reference: paperwork.reference,
        toUnitId: dose.unitId,
        toStaffId: keeperId,
      },
      { type: 'count', itemId: dose.id, fromUnitId: dose.unitId, fromStaffId: keeperId },
    ];
  };

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Return to stock',
        subtitle: dotted(name, drug && drugLabel(drug)),
        steps: [],
        outline: [{ type: 'count' }],
        entries: (actorId) => parts.flatMap((part) => entriesOf(part, actorId)),
        count: { first: true, prompt: 'Count what came back' },
        actor: {
          role: 'Pharmacist',
          statement: ({ counted }) =>
            attest`${name}${drug && plain(` for ${drugLabel(drug)}`)} was not picked up. I counted ${counted} and returned it all to ${plain(units.get(unitId)?.name ?? 'stock')}.`,
        },
        confirmLabel: 'Confirm return',
        receipt: {
          title: 'Returned to stock',
          message:
            parts.length > 1
              ? 'What came from each bottle keeps its lot and expiry, under a new label.'
              : 'It keeps its lot and expiry, under a new label.',
          followUp: ({ items }) => <PrintLabelsButton items={items} />,
        },
      }}
    />
  );
}
