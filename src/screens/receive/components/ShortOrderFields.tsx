import { drugLabel } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { type FormFields, SwitchRow } from '../../../components/shared';
import { type Delivery, getDistinctDrugs, type ReceiptLine } from '../receiptFields';

import { OrderedQtyField } from './OrderedQtyField';

interface Props {
  form: FormFields<Delivery>;
  lines: ReceiptLine[];
}

/** The ordered quantity of each drug on a receipt of several. Turning the switch off clears them. */
export function ShortOrderFields({ form, lines }: Props): ReactElement {
  const drugs = getDistinctDrugs(lines);
  const isShort = Object.keys(form.values.orderedQty).length > 0;
  const blankQuantities = Object.fromEntries(drugs.map(({ id }) => [id, null]));

  return (
    <>
      <SwitchRow
        label="The order came short"
        hint={isShort ? 'Enter the quantity ordered of each drug that did.' : undefined}
        value={isShort}
        onChange={(isOn) => form.change({ orderedQty: isOn ? blankQuantities : {} })}
      />
      {isShort &&
        drugs.map((drug) => (
          <OrderedQtyField
            key={drug.id}
            label={`${drugLabel(drug)} ordered`}
            form={form}
            lines={lines}
            drug={drug}
          />
        ))}
    </>
  );
}
