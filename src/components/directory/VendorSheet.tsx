import type { Vendor } from '@vialtrail/core/contract/directory';
import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { FieldRow, TextField, useFormFields } from '../shared';

import { RecordSheet, type SheetEvents } from './RecordSheet';
import { AddressField, RegistrationField } from './RegistrantFields';

interface Props extends SheetEvents<Vendor> {
  vendor?: Vendor;
}

export function VendorSheet({ vendor, ...events }: Props): ReactElement {
  const form = useFormFields({
    name: vendor?.name ?? '',
    registrationNo: vendor?.registrationNo ?? '',
    contactRole: vendor?.contactRole ?? '',
    address: vendor?.address ?? '',
  });
  const { name, registrationNo, address } = form.values;

  return (
    <RecordSheet
      {...events}
      resource="vendors"
      noun="vendor"
      record={vendor}
      form={form}
      problems={{
        name: !name.trim() && 'Enter a name',
        registrationNo: !registrationNo.trim() && 'Enter the number on their invoice',
      }}
      fields={{ ...form.values, address: address.trim() || null }}
    >
      <TextField
        autoFocus={!vendor}
        label="Name"
        autoCapitalize="words"
        maxLength={LIMITS.name}
        {...form.field('name')}
      />
      <FieldRow>
        <RegistrationField label="DEA or registration number" {...form.field('registrationNo')} />
        <TextField
          optional
          label="Contact role"
          placeholder="Account manager"
          maxLength={LIMITS.name}
          {...form.field('contactRole')}
        />
      </FieldRow>
      <AddressField
        hint="Printed on the federal record of each delivery."
        {...form.field('address')}
      />
    </RecordSheet>
  );
}
