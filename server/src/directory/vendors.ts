import type { NewVendor, Vendor } from '@vialtrail/core/contract/directory';

import { editOf } from '../activity/changes';
import type { Edit } from '../activity/log';
import { companyTable } from '../db/companyTable';
import { found } from '../http/errors';

import { checkDeaNumbers } from './checks';
import { vendors } from './tables';

const LABELS = {
  name: 'name',
  registrationNo: 'registration number',
  contactRole: 'contact',
  address: 'address',
};

export const vendorRecords = companyTable(vendors, 'vendor');

export async function addVendor({ tx, companyId, log }: Edit, fields: NewVendor): Promise<Vendor> {
  checkDeaNumbers({ registrationNo: fields.registrationNo });
  await log({ topic: 'vendor', did: `added the vendor ${fields.name}` });
  return found(
    await tx
      .insert(vendors)
      .values({ ...fields, companyId })
      .returning(),
    'vendor',
  );
}

export async function changeVendor(
  { tx, companyId, log }: Edit,
  id: string,
  change: Partial<NewVendor>,
): Promise<Vendor> {
  const before = await vendorRecords.lock(tx, companyId, id);
  checkDeaNumbers({ registrationNo: change.registrationNo });
  const after = await vendorRecords.update(tx, id, change);
  await log(...editOf({ topic: 'vendor', name: after.name }, before, after, LABELS));
  return after;
}
