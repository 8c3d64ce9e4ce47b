import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { TimeField } from '../../../components/capture/TimeField';
import { AddressField, RegistrationField } from '../../../components/directory/RegistrantFields';
import { FieldRow, TextField } from '../../../components/shared';
import type { TypedProfile } from '../profile';

import { TimeZoneField } from './TimeZoneField';

interface Props {
  field: (name: keyof TypedProfile) => {
    value: string;
    onChange: (value: string) => void;
    error?: string;
  };
}

export function ProfileFields({ field }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Company name"
        autoCapitalize="words"
        maxLength={LIMITS.name}
        {...field('name')}
      />
      <FieldRow>
        <RegistrationField label="License number" {...field('licenseNo')} />
        <RegistrationField optional label="DEA number" {...field('deaNumber')} />
      </FieldRow>
      <AddressField {...field('address')} />
      <FieldRow>
        <TimeZoneField {...field('timeZone')} />
        <TimeField label="Daily report time" {...field('reportTime')} />
      </FieldRow>
    </>
  );
}
