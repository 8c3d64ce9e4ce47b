import type { Unit } from '@vialtrail/core/contract/directory';
import { LIMITS } from '@vialtrail/core/limits';
import { UNIT_TYPES } from '@vialtrail/core/vocabulary';
import { UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { useStockOf } from '../../hooks/directory/useStockOf';
import { useLedger } from '../../hooks/ledger/useLedger';
import { FieldRow, Notice, Select, SwitchRow, TextField, useFormFields } from '../shared';

import { ParEditor, parProblem } from './ParEditor';
import { RecordSheet, type SheetEvents } from './RecordSheet';
import { AddressField, RegistrationField } from './RegistrantFields';
import { RhythmField } from './RhythmField';

export function UnitSheet({ unit, ...events }: SheetEvents<Unit> & { unit?: Unit }): ReactElement {
  const {
    company: { policy },
    units,
  } = useLedger();
  const form = useFormFields({
    name: unit?.name ?? '',
    type: unit?.type,
    countEveryHours: unit?.countEveryHours ?? null,
    deaNumber: unit?.deaNumber ?? '',
    address: unit?.address ?? '',
    par: unit?.par ?? [],
    active: unit?.active ?? true,
  });
  const { name, type, deaNumber, address, par, active } = form.values;
  const held = useStockOf('unitId', unit?.id);
  // A staff import finds a unit by its name.
  const isNamed = (other?: Unit): boolean =>
    other?.name.toLowerCase() === name.trim().toLowerCase();
  const isTaken = !isNamed(unit) && [...units.values()].some(isNamed);
  const types = [...new Set([...policy.unitTypes, ...UNIT_TYPES])];

  return (
    <RecordSheet
      {...events}
      resource="units"
      noun="unit"
      record={unit}
      form={form}
      problems={{
        name: isTaken ? 'Another unit has this name' : !name.trim() && 'Enter a name',
        type: !type && 'Choose a type',
        par: parProblem(par),
      }}
      fields={{
        ...form.values,
        deaNumber: deaNumber.trim() || null,
        address: address.trim() || null,
      }}
    >
      <TextField autoFocus={!unit} label="Name" maxLength={LIMITS.name} {...form.field('name')} />
      <FieldRow>
        <Select
          label="Type"
          options={types.map((value) => ({ value, label: UNIT_TYPE_LABELS[value] }))}
          {...form.field('type')}
        />
        <RhythmField label="Counted" {...form.field('countEveryHours')} />
      </FieldRow>
      <RegistrationField
        optional
        label="Its own DEA number"
        hint="Only for a location that is registered separately."
        {...form.field('deaNumber')}
      />
      <AddressField {...form.field('address')} />
      {policy.capabilities.includes('parLevels') && <ParEditor {...form.field('par')} />}
      {unit && (
        <SwitchRow
          label="Active"
          hint="An inactive unit keeps its history, and takes no more stock."
          {...form.field('active')}
        />
      )}
      {!active && held.length > 0 && (
        <Notice
          tone="amber"
          message={`It still holds ${countText(held.length, 'item')}, which you can transfer to another unit.`}
        />
      )}
    </RecordSheet>
  );
}
