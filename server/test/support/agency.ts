import type { Company, NewCompany } from '@vialtrail/core/contract/company';
import type {
  Drug,
  NewDrug,
  NewUnit,
  NewVendor,
  Unit,
  Vendor,
} from '@vialtrail/core/contract/directory';
import type { CredentialedStaff, NewStaff } from '@vialtrail/core/contract/staff';

import type { Services } from '../../src/services';
import { createFirstAdmin } from '../../src/staff/create';

import { clientOf } from './client';

export const PASSWORD = 'correct horse battery';

export const COMPANY = {
  name: 'Test Agency',
  licenseNo: 'LIC-1001',
  timeZone: 'America/Chicago',
  reportTime: '07:00',
};

/** Gives a new account its own password, and answers with a client signed in as that person. */
export async function enrolPerson(serverUrl: string, account: CredentialedStaff) {
  const { id, name, role, unitId, userId, badge, enrolToken, temporaryPassword } = account;
  const anonymous = clientOf(serverUrl);
  const { accessToken, refreshToken } = await anonymous.create('/auth/enrol', {
    enrolToken,
    temporaryPassword,
    newPassword: PASSWORD,
  });
  const signInAgain = async () =>
    (await anonymous.create('/auth/signin', { userId, password: PASSWORD })).accessToken;
  return Object.assign(clientOf(serverUrl, accessToken, signInAgain), {
    id,
    name,
    role,
    unitId,
    userId,
    badge,
    password: PASSWORD,
    refreshToken: refreshToken as string,
  });
}

/** A new company and its admin. All but the first admin is made through the public API. */
export async function arrangeAgency(
  server: Pick<Services, 'db' | 'clock'> & { url: string },
  companyFields: Partial<NewCompany> = {},
) {
  const admin = await enrolPerson(server.url, await createFirstAdmin(server, 'Avery Admin'));
  const company: Company = await admin.create('/company', { ...COMPANY, ...companyFields });
  let staffCount = 0;
  let unitCount = 0;

  return {
    company,
    admin,
    addStaff: async (fields: Partial<NewStaff> = {}) =>
      enrolPerson(
        server.url,
        await admin.create('/staff', { name: `Medic ${++staffCount}`, role: 'field', ...fields }),
      ),
    addUnit: (fields: Partial<NewUnit> = {}): Promise<Unit> =>
      admin.create('/units', { name: `Station ${++unitCount}`, type: 'station', ...fields }),
    addVendor: (fields: Partial<NewVendor> = {}): Promise<Vendor> =>
      admin.create('/vendors', {
        name: 'Test Wholesale',
        registrationNo: 'RW1234563',
        contactRole: 'Order desk',
        ...fields,
      }),
    addDrug: (fields: Partial<NewDrug> = {}): Promise<Drug> =>
      admin.create('/drugs', {
        name: 'Fentanyl',
        concentration: '100 mcg/2 mL',
        schedule: 'II',
        form: 'vial',
        amountPerUnit: 100,
        amountUnit: 'mcg',
        volumeMl: 2,
        ...fields,
      }),
  };
}

export type Agency = Awaited<ReturnType<typeof arrangeAgency>>;
export type Person = Awaited<ReturnType<typeof enrolPerson>>;
