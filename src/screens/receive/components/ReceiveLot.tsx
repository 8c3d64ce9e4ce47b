import { dateText } from '@vialtrail/core/words/dates';
import { RECEIPT_SOURCE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel, listText, midSentence } from '@vialtrail/core/words/phrases';
import { countText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { PrintLabelsButton } from '../../../components/labels/PrintLabelsButton';
import { Button } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { holderWords } from '../../transfer/shipments';
import { attest, plain, type Statement, useFlow, WitnessingFlow } from '../../witnessing';
import { useReceiving } from '../hooks/useReceiving';
import {
  type Bag,
  bagsOf,
  type Delivery,
  hasSupplier,
  type Packing,
  receiptEntries,
  shortfallOf,
  totalOf,
} from '../receiptFields';

import { DeliveryStep } from './DeliveryStep';
import { LotStep } from './LotStep';
import { PackingStep } from './PackingStep';
import { PackStep } from './PackStep';

const MOST_SEALS_NAMED = 4;

function keptAs(way: Packing['way'], bags: Bag[]): Statement {
  const seals = bags.flatMap(({ seal }) => seal ?? []);
  if (way === 'numbered') return attest`numbered ${seals[0]} to ${seals.at(-1)}`;
  if (way === 'unsealed') return attest`in ${countText(bags.length, 'container')}`;
  if (seals.length > MOST_SEALS_NAMED) return attest`in ${countText(seals.length, 'sealed bag')}`;
  return attest`under ${plain(seals.length > 1 ? 'seals' : 'seal')} ${listText(seals)}`;
}

interface Props {
  known: Partial<Delivery>;
  onAnother: (delivery: Delivery) => void;
}

/** Receives one lot of one drug, in any number of bags. */
export function ReceiveLot({ known, onAnother }: Props): ReactElement {
  const ledger = useLedger();
  const flow = useFlow();
  const { lot, packing, delivery, identify } = useReceiving(flow, known);
  const { drugId, lotNo, expiry, packCount } = lot.values;
  const { source, vendorId, toStaffId, toUnitId } = delivery.values;

  const drug = ledger.drugs.get(drugId ?? '');
  const drugForm = drug?.form ?? 'unit';
  const bags = bagsOf(packing.values);
  const total = totalOf(bags);
  const units = quantityText(total, drugForm);
  const shortBy = shortfallOf(delivery.values, total);
  const holder = holderWords(ledger, toStaffId, toUnitId);
  const supplier = hasSupplier(source) ? ledger.vendors.get(vendorId ?? '')?.name : undefined;
  const origin = supplier ? `from ${supplier}` : `(${midSentence(RECEIPT_SOURCE_LABELS[source])})`;
  const what = drug && `${units} of ${midSentence(drug.name)} ${drug.concentration}`;
  const needsLabels = packing.values.way !== 'sealed';

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Receive stock',
        subtitle: dotted(
          drug && drugLabel(drug),
          flow.passed.includes('lot') && `lot ${lotNo} · expires ${dateText(expiry)}`,
        ),
        steps: [
          {
            key: 'pack',
            title: 'Scan the pack',
            icon: 'barcode',
            summary: drug && drugLabel(drug),
            body: <PackStep onFound={identify} />,
          },
          {
            key: 'lot',
            title: 'Lot and expiry',
            icon: 'calendar',
            summary: dotted(lotNo, flow.passed.includes('lot') && dateText(expiry)),
            body: <LotStep form={lot} />,
          },
          {
            key: 'packing',
            title: needsLabels ? 'Quantity and labels' : 'Bags and seals',
            icon: 'cube',
            summary: units,
            body: <PackingStep form={packing} drugForm={drugForm} packCount={packCount} />,
          },
          {
            key: 'delivery',
            title: 'Source and custodian',
            icon: 'business',
            summary: holder,
            body: drug && <DeliveryStep form={delivery} drug={drug} received={total} />,
          },
        ],
        outline: [{ type: 'received' }],
        entries: receiptEntries(lot.values, packing.values, delivery.values, flow.idFor),
        actor: {
          role: 'Receiver',
          statement: () =>
            attest`I received ${what}, lot ${lotNo}, ${plain(origin)}, ${keptAs(packing.values.way, bags)}, into the custody of ${plain(holder)}.${
              shortBy > 0 && attest` The order came ${quantityText(shortBy, drugForm)} short.`
            }`,
        },
        confirmLabel: 'Receive stock',
        receipt: {
          title: `${units} received`,
          message: `Held by ${holder}.`,
          followUp: ({ items }) => (
            <>
              {needsLabels && <PrintLabelsButton items={items} />}
              <Button
                variant="secondary"
                icon="add"
                label="Receive more"
                onPress={() => onAnother(delivery.values)}
              />
            </>
          ),
        },
      }}
    />
  );
}
