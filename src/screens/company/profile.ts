import type { Company } from '@vialtrail/core/contract/company';

type Profile = Pick<
  Company,
  'name' | 'licenseNo' | 'deaNumber' | 'address' | 'timeZone' | 'reportTime'
>;
export type TypedProfile = Record<keyof Profile, string>;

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
