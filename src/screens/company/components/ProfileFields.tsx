import type { Company } from '@vialtrail/core/contract/company';
import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { TimeField } from '../../../components/capture/TimeField';
import { AddressField, RegistrationField } from '../../../components/directory/RegistrantFields';
import { FieldRow, TextField } from '../../../components/shared';

import { TimeZoneField } from './TimeZoneField';

type Profile = Pick<
  Company,
  'name' | 'licenseNo' | 'deaNumber' | 'address' | 'timeZone' | 'reportTime'
>;
type TypedProfile = Record<keyof Profile, string>;

export function profileProblems({
  name,
  licenseNo,
  reportTime,
}: TypedProfile): Partial<Record<keyof Profile, string | false>> {
  return {
    name: !name.trim() && 'Enter a name',
    licenseNo: !licenseNo.trim() && 'Enter the license number',
    reportTime: !reportTime && 'Choose a time',
  };
}

export function toProfile({
  name,
  licenseNo,
  deaNumber,
  address,
  timeZone,
  reportTime,
}: TypedProfile): Profile {
  return {
    name,
    licenseNo,
    timeZone,
    reportTime,
    deaNumber: deaNumber.trim() || null,
    address: address.trim() || null,
  };
}

interface Props {
  field: (name: keyof Profile) => {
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
