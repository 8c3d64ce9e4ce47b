import { packsOf } from '@vialtrail/core/codes/catalogue';
import type { Drug } from '@vialtrail/core/contract/directory';
import { LIMITS } from '@vialtrail/core/limits';
import { groupBy } from '@vialtrail/core/stock/balances';
import { AMOUNT_UNITS, type DrugForm, SCHEDULES } from '@vialtrail/core/vocabulary';
import { choicesOf, DRUG_FORM_LABELS } from '@vialtrail/core/words/labels';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { ChoiceChips, FieldRow, NumberField, Select, TextField, useFormFields } from '../shared';

import { BarcodeEditor } from './BarcodeEditor';
import { RecordSheet, type SheetEvents } from './RecordSheet';
import { StrengthSuggestion } from './StrengthSuggestion';

/** Tablets in a pharmacy, vials on an ambulance. */
function usualForm(drugs: Iterable<Drug>): DrugForm {
  const byForm = [...groupBy(drugs, (drug) => drug.form)];
  return byForm.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? 'vial';
}

interface Props extends SheetEvents<Drug> {
  drug?: Drug;
  /** The code that a new drug starts with. */
  barcode?: string;
}

export function DrugSheet({ drug, barcode = '', ...events }: Props): ReactElement {
  const { drugs } = useLedger();
  const form = useFormFields({
    name: drug?.name ?? '',
    concentration: drug?.concentration ?? '',
    schedule: drug?.schedule,
    form: drug?.form ?? usualForm(drugs.values()),
    amountPerUnit: drug?.amountPerUnit ?? null,
    amountUnit: drug?.amountUnit ?? null,
    volumeMl: drug?.volumeMl ?? null,
    barcodes: packsOf(drug ?? { packageBarcode: barcode, barcodes: [] }),
  });
  const { values } = form;

  return (
    <RecordSheet
      {...events}
      resource="drugs"
      noun="drug"
      record={drug}
      form={form}
      problems={{
        name: !values.name.trim() && 'Enter a name',
        concentration: !values.concentration.trim() && 'Enter it as the label gives it',
        schedule: !values.schedule && 'Choose a schedule',
        barcodes:
          values.barcodes.some(({ packCount }) => packCount === 0) &&
          'Give each pack a count above 0, or leave it empty',
      }}
      fields={{ ...values, packageBarcode: values.barcodes[0]?.code ?? '' }}
    >
      <FieldRow>
        <TextField autoFocus={!drug} label="Name" maxLength={LIMITS.name} {...form.field('name')} />
        <TextField
          label="Concentration"
          placeholder="Such as 100 mcg/2 mL"
          autoCapitalize="none"
          maxLength={LIMITS.name}
          {...form.field('concentration')}
        />
      </FieldRow>
      <FieldRow>
        <ChoiceChips
          label="Schedule"
          options={SCHEDULES.map((value) => ({ value, label: value }))}
          {...form.field('schedule')}
        />
        <Select
          label="Counted in"
          hint="Fixed once you have received some."
          options={choicesOf(DRUG_FORM_LABELS)}
          {...form.field('form')}
        />
      </FieldRow>
      {/* Waits for `schedule`, so that it does not flicker while `concentration` is typed. */}
      {values.schedule && <StrengthSuggestion values={values} onAccept={form.change} />}
      <FieldRow>
        <NumberField
          optional
          decimal
          malformedValue={0}
          label={`Amount in one ${values.form}`}
          hint="Used to calculate waste after a partial dose."
          suffix={values.amountUnit ?? undefined}
          {...form.field('amountPerUnit')}
        />
        <ChoiceChips
          label="That amount is in"
          options={AMOUNT_UNITS.map((value) => ({ value, label: value }))}
          disabled={values.amountPerUnit === null}
          {...form.field('amountUnit')}
        />
      </FieldRow>
      <NumberField
        optional
        decimal
        malformedValue={0}
        label="Volume"
        suffix="mL"
        {...form.field('volumeMl')}
      />
      <BarcodeEditor drugForm={values.form} {...form.field('barcodes')} />
    </RecordSheet>
  );
}
