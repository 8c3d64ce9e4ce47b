import { LIMITS } from '@vialtrail/core/limits';
import type { Capability, ReceiptSource } from '@vialtrail/core/vocabulary';
import { choicesOf, paperworkLabels, RECEIPT_SOURCE_LABELS } from '@vialtrail/core/words/labels';
import { type ReactElement, useState } from 'react';

import { DateField } from '../../../components/capture/DateField';
import { sortedBy } from '../../../components/directory/sortedBy';
import { UnitSheet } from '../../../components/directory/UnitSheet';
import { VendorSheet } from '../../../components/directory/VendorSheet';
import {
  ChoiceChips,
  FieldRow,
  type FormFields,
  Select,
  TextField,
} from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { FormStep } from '../../witnessing';
import { useReturnErrors } from '../hooks/useReturnErrors';
import {
  type Delivery,
  getDistinctDrugs,
  hasSupplier,
  isValidOrderedQty,
  type ReceiptLine,
} from '../receiptFields';

import { OrderedQtyField } from './OrderedQtyField';
import { ShortOrderFields } from './ShortOrderFields';

const SOURCE_NEEDS: Partial<Record<ReceiptSource, Capability>> = {
  hospital_restock: 'hospitalRestock',
  return_to_stock: 'dispensing',
};

interface Props {
  form: FormFields<Delivery>;
  lines: ReceiptLine[];
}

export function DeliveryStep({ form, lines }: Props): ReactElement {
  const { company, vendors } = useLedger();
  const { units, people } = useHolderChoices();
  const [adding, setAdding] = useState<'vendor' | 'unit' | null>(null);
  const { source, vendorId, orderedQty, toUnitId } = form.values;
  const drugs = getDistinctDrugs(lines);
  const returnErrors = useReturnErrors(form.values, drugs);
  const orderedDrugs = source === 'vendor' ? drugs : [];
  const onlyOrderedDrug = orderedDrugs.length === 1 ? orderedDrugs[0] : undefined;
  const hasScheduleTwo = drugs.some(({ schedule }) => schedule === 'II');
  const supplier = source === 'hospital_restock' ? 'hospital' : 'vendor';
  const sources = choicesOf(RECEIPT_SOURCE_LABELS).filter(({ value }) => {
    const needs = SOURCE_NEEDS[value];
    return !needs || company.policy.capabilities.includes(needs);
  });

  const changeSource = (nextSource: ReceiptSource): void => {
    form.change({ source: nextSource });
    // A hospital restock has its own supplier and unit, so neither may carry over in either direction.
    if ((nextSource === 'hospital_restock') !== (source === 'hospital_restock'))
      form.change({ vendorId: null, toUnitId: null });
  };

  return (
    <FormStep
      title="From where, and to whom?"
      validate={() =>
        form.check({
          vendorId: hasSupplier(source) && !vendorId && `Choose the ${supplier}`,
          orderedQty:
            orderedDrugs.some(({ id }) => !isValidOrderedQty(orderedQty[id])) &&
            'Check this figure',
          ...returnErrors,
          toUnitId: !toUnitId && 'Choose where it is kept',
        })
      }
    >
      <ChoiceChips label="Source" options={sources} value={source} onChange={changeSource} />
      {hasSupplier(source) && (
        <>
          <Select
            label={supplier === 'hospital' ? 'Hospital' : 'Vendor'}
            options={sortedBy(vendors.values(), ({ name }) => name).map((vendor) => ({
              value: vendor.id,
              label: vendor.name,
              detail: vendor.registrationNo,
            }))}
            emptyMessage={`Add the ${supplier} that supplied it.`}
            action={{ label: `Add a ${supplier}`, icon: 'add', onPress: () => setAdding('vendor') }}
            {...form.field('vendorId')}
          />
          <FieldRow>
            <TextField
              label="Order number"
              optional
              hint={hasScheduleTwo ? 'For Schedule II, the Form 222 or CSOS number.' : undefined}
              autoCapitalize="characters"
              maxLength={LIMITS.name}
              {...form.field('orderNo')}
            />
            {onlyOrderedDrug && (
              <OrderedQtyField
                label="Quantity ordered"
                optional
                hint="Only if the delivery came short."
                form={form}
                lines={lines}
                drug={onlyOrderedDrug}
              />
            )}
          </FieldRow>
        </>
      )}
      {source === 'return_to_stock' && (
        <FieldRow>
          <TextField
            label={paperworkLabels(company.policy.words).reference}
            maxLength={LIMITS.name}
            {...form.field('reference')}
          />
          <DateField
            label="Fill date"
            hint="For a fill from before your records here began."
            {...form.field('fillDate')}
          />
        </FieldRow>
      )}
      <FieldRow>
        <Select
          label="Unit"
          options={units}
          emptyMessage="Add the place where it is kept."
          action={{ label: 'Add a unit', icon: 'add', onPress: () => setAdding('unit') }}
          {...form.field('toUnitId')}
        />
        <Select label="Custodian" options={people} {...form.field('toStaffId')} />
      </FieldRow>
      {orderedDrugs.length > 1 && <ShortOrderFields form={form} lines={lines} />}
      {adding === 'vendor' && (
        <VendorSheet
          onSaved={({ id }) => form.change({ vendorId: id })}
          onClose={() => setAdding(null)}
        />
      )}
      {adding === 'unit' && (
        <UnitSheet
          onSaved={({ id }) => form.change({ toUnitId: id })}
          onClose={() => setAdding(null)}
        />
      )}
    </FormStep>
  );
}
