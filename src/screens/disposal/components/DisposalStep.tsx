import type { Item } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import type { DisposalMethod } from '@vialtrail/core/vocabulary';
import { choicesOf, DISPOSAL_METHOD_LABELS } from '@vialtrail/core/words/labels';
import { midSentence } from '@vialtrail/core/words/phrases';
import { formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { VendorSheet } from '../../../components/directory/VendorSheet';
import {
  ChoiceChips,
  FieldRow,
  type FormFields,
  NumberField,
  Select,
  TextField,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { FormStep } from '../../witnessing';
import type { DisposalFields } from '../disposalFields';

const PARTIES: Partial<Record<DisposalMethod, string>> = {
  reverse_distributor: 'Distributor',
  return_to_vendor: 'Vendor',
  other_registrant: 'Registrant',
};

export function DisposalStep({
  form,
  items,
}: {
  form: FormFields<DisposalFields>;
  items: Item[];
}): ReactElement {
  const { vendors, drugs } = useLedger();
  const [adding, setAdding] = useState(false);
  const { method, vendorId, orderNo, manner, place, qty } = form.values;
  const party = PARTIES[method];
  const hasScheduleTwo = items.some(({ drugId }) => drugs.get(drugId)?.schedule === 'II');
  const onlyDrug = items.length === 1 ? drugs.get(items[0]?.drugId ?? '') : undefined;

  return (
    <FormStep
      title="Where does it go?"
      hint={
        party
          ? 'The record keeps their name, address and registration number.'
          : 'With the drug, lot, date and both signatures, these are the facts that Form 41 asks for.'
      }
      validate={(refusal) =>
        form.check({
          vendorId: party && !vendorId && `Choose the ${midSentence(party)}`,
          orderNo:
            party &&
            hasScheduleTwo &&
            !orderNo.trim() &&
            'Schedule II needs their Form 222 or CSOS number',
          manner: !party && !manner.trim() && 'Say how it is destroyed',
          place: !party && !place.trim() && 'Say where it is destroyed',
          qty: qty === 0 ? 'Enter at least 1' : refusal?.code === 'below_zero' && refusal.message,
        })
      }
    >
      <ChoiceChips
        label="How"
        options={choicesOf(DISPOSAL_METHOD_LABELS)}
        {...form.field('method')}
      />
      {party ? (
        <FieldRow>
          <Select
            label={party}
            options={sortedBy(vendors.values(), ({ name }) => name).map((vendor) => ({
              value: vendor.id,
              label: vendor.name,
              detail: vendor.registrationNo,
            }))}
            emptyMessage="Add whoever takes it."
            action={{
              label: `Add a ${midSentence(party)}`,
              icon: 'add',
              onPress: () => setAdding(true),
            }}
            {...form.field('vendorId')}
          />
          <TextField
            label="Order number"
            optional={!hasScheduleTwo}
            hint={
              hasScheduleTwo ? 'Their Form 222 or CSOS number.' : 'Their return or invoice number.'
            }
            autoCapitalize="characters"
            maxLength={LIMITS.name}
            {...form.field('orderNo')}
          />
        </FieldRow>
      ) : (
        <>
          <TextField
            label="Method of destruction"
            placeholder="Such as: chemical digestion"
            maxLength={LIMITS.name}
            {...form.field('manner')}
          />
          <TextField
            label="Place of destruction"
            maxLength={LIMITS.name}
            {...form.field('place')}
          />
        </>
      )}
      {onlyDrug && (
        <NumberField
          optional
          label="Quantity"
          placeholder="All of it"
          malformedValue={0}
          suffix={formNoun(onlyDrug.form)}
          {...form.field('qty')}
        />
      )}
      <TextField optional label="Note" maxLength={LIMITS.note} {...form.field('note')} />
      {adding && (
        <VendorSheet
          onSaved={({ id }) => form.change({ vendorId: id })}
          onClose={() => setAdding(false)}
        />
      )}
    </FormStep>
  );
}
