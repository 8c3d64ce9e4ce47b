import { randomUUID } from 'node:crypto';

import type {
  Company,
  CompanyChange,
  newCompanySchema,
  Policy,
} from '@vialtrail/core/contract/company';
import { and, eq, isNull } from 'drizzle-orm';
import type { z } from 'zod';

import { editOf } from '../activity/changes';
import { type Edit, editRecords } from '../activity/log';
import { checkDeaNumbers } from '../directory/checks';
import { found, HttpError, invalidField } from '../http/errors';
import type { Services } from '../services';
import { staff } from '../staff/tables';

import { lockCompany } from './queries';
import { SETUPS } from './setups';
import { createStarters } from './starters';
import { companies } from './tables';
import { isTimeZone } from './timeZones';

const LABELS = {
  name: 'name',
  licenseNo: 'license number',
  deaNumber: 'DEA number',
  address: 'address',
  timeZone: 'time zone',
  reportTime: 'report time',
  countNeedsWitness: 'witness for counts',
  kitCountEveryHours: 'hours between kit counts',
  wasteDueHours: 'hours allowed for waste',
  dosePaperwork: 'required dose details',
  capabilities: 'features',
  panels: 'dashboard panels',
  unitTypes: 'unit types',
  words: 'terms',
} satisfies Record<Exclude<keyof CompanyChange, 'policy'> | keyof Policy, string>;

function checkProfile({ licenseNo, deaNumber, timeZone }: CompanyChange): void {
  checkDeaNumbers({ licenseNo, deaNumber });
  if (timeZone && !isTimeZone(timeZone)) {
    throw invalidField('timeZone', 'Choose a time zone, such as America/Chicago');
  }
}

export function createCompany(
  services: Services,
  staffId: string,
  { starters, ...fields }: z.output<typeof newCompanySchema>,
): Promise<Company> {
  checkProfile(fields);
  const setup = SETUPS.find(({ id }) => id === fields.setup);
  if (!setup) throw invalidField('setup', `Choose one of ${SETUPS.map(({ id }) => id).join(', ')}`);

  return editRecords(services, { companyId: randomUUID(), staffId }, async (edit) => {
    const { tx, companyId, now } = edit;
    const values = { ...fields, id: companyId, policy: setup.policy, createdAt: now };
    const company = found(await tx.insert(companies).values(values).returning(), 'company');
    const { rowCount } = await tx
      .update(staff)
      .set({ companyId })
      .where(and(eq(staff.id, staffId), isNull(staff.companyId)));
    if (!rowCount) throw new HttpError(409, 'company_exists', 'Your company is already set up');
    if (starters) await createStarters(edit, setup, starters);
    await edit.log({ topic: 'company', did: `set up ${company.name}` });
    return company;
  });
}

export async function changeCompany(
  { tx, companyId, log }: Edit,
  change: CompanyChange,
): Promise<Company> {
  checkProfile(change);
  const before = await lockCompany(tx, companyId);
  const values = { ...change, policy: { ...before.policy, ...change.policy } };
  await tx.update(companies).set(values).where(eq(companies.id, companyId));
  const after = { ...before, ...values };
  await log(
    ...editOf(
      { topic: 'company', name: after.name },
      { ...before, ...before.policy },
      { ...after, ...after.policy },
      LABELS,
    ),
  );
  return after;
}
