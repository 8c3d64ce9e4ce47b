import type { Drug } from '@vialtrail/core/contract/directory';
import { formNoun, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { type FieldProps, type FormFields, NumberField } from '../../../components/shared';
import { type Delivery, getShortfall, isValidOrderedQty, type ReceiptLine } from '../receiptFields';

interface Props extends Pick<FieldProps, 'label' | 'optional' | 'hint'> {
  form: FormFields<Delivery>;
  lines: ReceiptLine[];
  drug: Drug;
}

export function OrderedQtyField({ form, lines, drug, hint, ...field }: Props): ReactElement {
  const { orderedQty } = form.values;
  const qty = orderedQty[drug.id] ?? null;
  const shortBy = getShortfall(lines, form.values, drug.id);
  return (
    <NumberField
      {...field}
      suffix={formNoun(drug.form)}
      hint={shortBy > 0 ? `Recorded as ${quantityText(shortBy, drug.form)} short.` : hint}
      value={qty}
      malformedValue={0}
      error={isValidOrderedQty(qty) ? undefined : form.errors.orderedQty}
      onChange={(value) => form.change({ orderedQty: { ...orderedQty, [drug.id]: value } })}
    />
  );
}
