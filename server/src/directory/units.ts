import type { NewUnit, Unit } from '@vialtrail/core/contract/directory';
import { locationKey } from '@vialtrail/core/records/locations';
import { UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { and, eq } from 'drizzle-orm';

import { editOf } from '../activity/changes';
import type { Edit } from '../activity/log';
import { companyById } from '../company/queries';
import { events } from '../custody/tables';
import { companyTable } from '../db/companyTable';
import type { Queryable } from '../db/connection';
import { found, invalidField } from '../http/errors';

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

/** Federal records group events by their unit's `deaNumber`, so a change would move its history. */
async function checkLocationUnchanged(tx: Queryable, before: Unit, after: Unit): Promise<void> {
  if (!before.deaNumber) return;
  const company = await companyById(tx, before.companyId);
  if (locationKey(company, before.deaNumber) === locationKey(company, after.deaNumber)) return;

  const [event] = await tx
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.companyId, company.id), eq(events.unitId, before.id)))
    .limit(1);
  if (!event) return;
  throw invalidField(
    'deaNumber',
    `This unit has records under ${before.deaNumber}. Add a unit with the new number, and transfer the stock to it.`,
    409,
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
  await checkLocationUnchanged(tx, before, after);
  await log(
    ...editOf(
      { topic: 'unit', name: after.name },
      { ...before, type: UNIT_TYPE_LABELS[before.type] },
      { ...after, type: UNIT_TYPE_LABELS[after.type] },
      LABELS,
    ),
  );
  return after;
}
