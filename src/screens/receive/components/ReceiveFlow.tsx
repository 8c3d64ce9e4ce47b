import { dateText } from '@vialtrail/core/words/dates';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { PrintLabelsButton } from '../../../components/labels/PrintLabelsButton';
import { Button } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { getLotText } from '../../picking/pickWords';
import { holderWords } from '../../transfer/shipments';
import { useFlow, WitnessingFlow } from '../../witnessing';
import { useDeliveryForm } from '../hooks/useDeliveryForm';
import { useReceiptLines } from '../hooks/useReceiptLines';
import { buildReceiptEntries, type Delivery } from '../receiptFields';
import { buildReceiptStatement, formatLotCount, formatReceiptTotal } from '../receiptText';

import { DeliveryStep } from './DeliveryStep';
import { LotStep } from './LotStep';
import { PackingStep } from './PackingStep';
import { PackStep } from './PackStep';

interface Props {
  defaults: Partial<Delivery>;
  onReceiveMore: (delivery: Delivery) => void;
}

/** Receives one or more lots, from one source into one unit, under one signature. */
export function ReceiveFlow({ defaults, onReceiveMore }: Props): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const receipt = useReceiptLines(flow);
  const deliveryForm = useDeliveryForm(defaults);
  const { lines, hasList, draft, lotForm, packingForm } = receipt;
  const delivery = deliveryForm.values;
  const lot = lotForm.values;

  const holder = holderWords(ledger, delivery.toStaffId, delivery.toUnitId);
  const supplier = ledger.vendors.get(delivery.vendorId ?? '')?.name;
  const isLotEntered = flow.passed.includes('lot');
  const showsDraftSteps = draft !== null || !hasList;
  const draftName = draft ? drugLabel(draft.drug) : undefined;
  const listSummary = hasList ? `${formatLotCount(lines)} on this receipt` : undefined;

  const finishLines = (stepKey: 'pack' | 'packing'): void => {
    if (!flow.passed.includes('delivery')) deliveryForm.suggestUnit(lines);
    flow.pass(stepKey);
  };

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Receive stock',
        subtitle: draft ? dotted(draftName, isLotEntered && getLotText(lot)) : listSummary,
        steps: [
          {
            key: 'pack',
            title: hasList ? 'Scan the packs' : 'Scan the pack',
            icon: 'barcode',
            summary: listSummary ?? draftName,
            reopen: hasList ? receipt.cancelDraft : () => flow.reopen('pack'),
            body: <PackStep receipt={receipt} onContinue={() => finishLines('pack')} />,
          },
          showsDraftSteps && {
            key: 'lot',
            title: 'Lot and expiry',
            icon: 'calendar',
            summary: dotted(lot.lotNo, isLotEntered && dateText(lot.expiry)),
            body: <LotStep form={lotForm} onCancel={hasList ? receipt.cancelDraft : undefined} />,
          },
          showsDraftSteps && {
            key: 'packing',
            title: packingForm.values.way === 'sealed' ? 'Bags and seals' : 'Quantity and labels',
            icon: 'cube',
            summary: formatReceiptTotal(lines),
            body: draft && (
              <PackingStep
                receipt={receipt}
                draft={draft}
                onContinue={() => finishLines('packing')}
              />
            ),
          },
          {
            key: 'delivery',
            title: 'Source and custodian',
            icon: 'business',
            summary: holder,
            body: <DeliveryStep form={deliveryForm} lines={lines} />,
          },
        ],
        outline: [{ type: 'received' }],
        entries: buildReceiptEntries(lines, delivery, flow.idFor),
        actor: {
          role: 'Receiver',
          statement: () => buildReceiptStatement(lines, delivery, { supplier, holder }),
        },
        confirmLabel: 'Receive stock',
        receipt: {
          title: `${formatReceiptTotal(lines)} received`,
          message: `Held by ${holder}.`,
          followUp: ({ items }) => {
            const unsealedItems = items.filter(({ unsealed }) => unsealed);
            return (
              <>
                {unsealedItems.length > 0 && <PrintLabelsButton items={unsealedItems} />}
                <Button
                  variant="secondary"
                  icon="add"
                  label="Receive more"
                  onPress={() => onReceiveMore(delivery)}
                />
              </>
            );
          },
        },
      }}
    />
  );
}
