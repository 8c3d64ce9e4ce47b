import type { Drug } from '@vialtrail/core/contract/directory';
import { LIMITS } from '@vialtrail/core/limits';
import type { Capability, ReceiptSource } from '@vialtrail/core/vocabulary';
import { choicesOf, paperworkLabels, RECEIPT_SOURCE_LABELS } from '@vialtrail/core/words/labels';
import { formNoun, quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { UnitSheet } from '../../../components/directory/UnitSheet';
import { VendorSheet } from '../../../components/directory/VendorSheet';
import {
  ChoiceChips,
  FieldRow,
  type FormFields,
  NumberField,
  Select,
  TextField,
} from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { FormStep } from '../../witnessing';
import { type Delivery, hasSupplier, shortfallOf } from '../receiptFields';

const SOURCE_NEEDS: Partial<Record<ReceiptSource, Capability>> = {
  hospital_restock: 'hospitalRestock',
  return_to_stock: 'dispensing',
};

interface Props {
  form: FormFields<Delivery>;
  drug: Drug;
  received: number;
}

export function DeliveryStep({ form, drug, received }: Props): ReactElement {
  const { company, vendors } = useLedger();
  const { units, people } = useHolderChoices();
  const [adding, setAdding] = useState<'vendor' | 'unit' | null>(null);
  const { source, vendorId, ordered, toUnitId } = form.values;
  const shortBy = shortfallOf(form.values, received);
  const supplier = source === 'hospital_restock' ? 'hospital' : 'vendor';
  const sources = choicesOf(RECEIPT_SOURCE_LABELS).filter(({ value }) => {
    const needs = SOURCE_NEEDS[value];
    return !needs || company.policy.capabilities.includes(needs);
  });

  return (
    <FormStep
      title="From where, and to whom?"
      problem={form.failure}
      validate={() =>
        form.check({
          vendorId: hasSupplier(source) && !vendorId && `Choose the ${supplier}`,
          ordered: (ordered ?? 0) > LIMITS.quantity && 'Check this figure',
          toUnitId: !toUnitId && 'Choose where it is kept',
        })
      }
    >
      <ChoiceChips label="Source" options={sources} {...form.field('source')} />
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
              hint={
                drug.schedule === 'II' ? 'For Schedule II, the Form 222 or CSOS number.' : undefined
              }
              autoCapitalize="characters"
              maxLength={LIMITS.name}
              {...form.field('orderNo')}
            />
            {source === 'vendor' && (
              <NumberField
                label="Quantity ordered"
                optional
                suffix={formNoun(drug.form)}
                hint={
                  shortBy > 0
                    ? `Recorded as ${quantityText(shortBy, drug.form)} short.`
                    : 'Only if the delivery came short.'
                }
                {...form.field('ordered')}
              />
            )}
          </FieldRow>
        </>
      )}
      {source === 'return_to_stock' && (
        <TextField
          label={paperworkLabels(company.policy.words).reference}
          optional
          hint="Of the fill that was not picked up."
          maxLength={LIMITS.name}
          {...form.field('reference')}
        />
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
