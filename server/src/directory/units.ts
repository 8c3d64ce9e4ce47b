import type { NewUnit, Unit } from '@vialtrail/core/contract/directory';

import { editOf } from '../activity/changes';
import type { Edit } from '../activity/log';
import { companyTable } from '../db/companyTable';
import { found } from '../http/errors';

import { checkDeaNumbers, checkPar } from './checks';
import { units } from './tables';

const LABELS = {
  name: 'name',
  type: 'type',
  active: 'active',
  deaNumber: 'DEA number',
  address: 'address',
  countEveryHours: 'hours between counts',
  par: 'par levels',
};

export const unitRecords = companyTable(units, 'unit');

export async function addUnit({ tx, companyId, log }: Edit, fields: NewUnit): Promise<Unit> {
  checkDeaNumbers({ deaNumber: fields.deaNumber });
  await checkPar(tx, companyId, fields.par);
  await log({ topic: 'unit', did: `added the unit ${fields.name}` });
  return found(
    await tx
      .insert(units)
      .values({ ...fields, companyId })
      .returning(),
    'unit',
  );
}

export async function changeUnit(
  { tx, companyId, log }: Edit,
  id: string,
  change: Partial<NewUnit>,
): Promise<Unit> {
  const before = await unitRecords.lock(tx, companyId, id);
  checkDeaNumbers({ deaNumber: change.deaNumber });
  await checkPar(tx, companyId, change.par);
  const after = await unitRecords.update(tx, id, change);
  await log(...editOf({ topic: 'unit', name: after.name }, before, after, LABELS));
  return after;
}
