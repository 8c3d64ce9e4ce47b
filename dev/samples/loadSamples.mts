import { randomUUID } from 'node:crypto';

import type { Setup } from '@vialtrail/core/contract/setups';
import type { CredentialedStaff } from '@vialtrail/core/contract/staff';
import { addDays, addHours } from '@vialtrail/core/time';
import type { Role } from '@vialtrail/core/vocabulary';

import { createAnnouncer } from '../../server/src/announcer';
import { buildServer } from '../../server/src/buildServer';
import { runCompanyJobs } from '../../server/src/jobs/runJobs';
import type { Services } from '../../server/src/services';
import { openAccounts } from '../../server/src/staff/create';
import { staff } from '../../server/src/staff/tables';
import { ApiClient } from '../crew/apiClient.mts';
import { portraitOf } from '../crew/pictures.mts';
import type { SimulatorOptions } from '../simulator/simulator.mts';

import { ems } from './ems.mts';
import { fire } from './fire.mts';
import { hospital } from './hospital.mts';
import { enrol, NEWCOMER, SAMPLE_PASSWORD, SIMULATED_CREW } from './logins.mts';
import { Organisation } from './organisation.mts';
import { pharmacy } from './pharmacy.mts';
import { DAYS_AGO, HISTORY_DAYS, type Plan, type Sample } from './sample.mts';

const SAMPLES = [fire, ems, hospital, pharmacy];
export const SAMPLE_ADMIN_USER_IDS = SAMPLES.map(({ admin }) => admin.userId);
const HOURS_INTO_SHIFT = 3;
const AFTER_REPORT_TIME = '13:00:30.000Z';

type Store = Pick<Services, 'db' | 'secret'>;
type PastServer = Pick<Services, 'db' | 'clock'> & { url: string };

export interface SampleLogin {
  organisation: string | null;
  role: Role;
  name: string;
  userId: string;
  password: string;
}

export interface Samples {
  logins: SampleLogin[];
  simulatedCrew: Omit<SimulatorOptions, 'serverUrl'>;
}

/** Undefined if an earlier run made the account. */
async function openAdmin(
  { db, clock }: PastServer,
  admin: Sample['admin'],
): Promise<CredentialedStaff | undefined> {
  const recruit = {
    ...admin,
    id: randomUUID(),
    companyId: null,
    role: 'admin',
    temporaryPassword: randomUUID(),
  } as const;
  return (await openAccounts(db, [recruit], clock.now()))[0];
}

async function found(
  server: PastServer,
  { company }: Sample,
  admin: CredentialedStaff,
): Promise<Organisation> {
  const api = new ApiClient(server.url, await enrol(server.url, admin));
  const setup = (await api.firstPage<Setup>('/setups')).find(({ id }) => id === company.setup);
  const keysOf = (starters: { key: string }[] = []): string[] => starters.map(({ key }) => key);
  await api.post('/company', {
    ...company,
    timeZone: 'America/Chicago',
    reportTime: '07:00',
    starters: {
      units: keysOf(setup?.units),
      kits: keysOf(setup?.kits),
      drugs: keysOf(setup?.drugs),
    },
  });
  const photoUrl = await api.upload(portraitOf(admin.name));
  await api.call('PATCH', `/staff/${admin.id}`, { photoUrl });
  return new Organisation(api, admin, server.clock, await api.call('GET', '/working-set'));
}

/** Lives through the month over the public API, on a server whose clock starts in the past. */
async function loadMissing({ db, secret }: Store): Promise<void> {
  const present = new Date().toISOString();
  const timeOf = (daysAgo: number, hour: number): string =>
    addHours(present, hour - HOURS_INTO_SHIFT - daysAgo * 24);
  let now = timeOf(HISTORY_DAYS, -1);
  const clock = { now: () => now };
  const steps: { at: string; run: () => Promise<unknown> }[] = [];
  const plan: Plan = (daysAgo, hour, run) => steps.push({ at: timeOf(daysAgo, hour), run });

  const services = { db, secret, clock, announcer: createAnnouncer() };
  const app = await buildServer({ ...services, scheduleJobs: false });
  try {
    const server = { db, clock, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
    const newcomer = await openAdmin(server, NEWCOMER);
    if (newcomer) await enrol(server.url, newcomer);
    for (const sample of SAMPLES) {
      const admin = await openAdmin(server, sample.admin);
      if (!admin) continue;
      const org = await found(server, sample, admin);
      await sample.prepare(org, plan);
      for (const daysAgo of DAYS_AGO) {
        const at = `${addDays(present.slice(0, 10), -daysAgo)}T${AFTER_REPORT_TIME}`;
        steps.push({ at, run: () => runCompanyJobs(services, org.company.id) });
      }
    }
    for (const step of steps
      .filter(({ at }) => at <= present)
      .sort((a, b) => a.at.localeCompare(b.at))) {
      now = step.at;
      await step.run();
    }
  } finally {
    await app.close();
  }
}

/** Loads each sample that the database lacks. Call it before the real server starts its jobs. */
export async function loadSamples(store: Store): Promise<Samples> {
  await loadMissing(store);
  const badges = await store.db.select({ userId: staff.userId, badge: staff.badge }).from(staff);
  const login = { role: 'admin', password: SAMPLE_PASSWORD } as const;
  return {
    logins: [
      ...SAMPLES.map(({ company, admin }) => ({ ...login, ...admin, organisation: company.name })),
      { ...login, ...NEWCOMER, organisation: null },
    ],
    simulatedCrew: {
      userId: SIMULATED_CREW.medic,
      password: SAMPLE_PASSWORD,
      partnerBadge: badges.find(({ userId }) => userId === SIMULATED_CREW.partner)?.badge,
    },
  };
}
