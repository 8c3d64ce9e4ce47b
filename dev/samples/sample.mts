import type { NewCompany } from '@vialtrail/core/contract/company';

import type { Organisation } from './organisation.mts';

export const HISTORY_DAYS = 30;

/** From the day after the first delivery to today. */
export const DAYS_AGO = Array.from(
  { length: HISTORY_DAYS },
  (_, index) => HISTORY_DAYS - 1 - index,
);

/** Plans a step, `hour` hours into the shift that began `daysAgo`. One that is still to come is skipped. */
export type Plan = (daysAgo: number, hour: number, step: () => Promise<unknown>) => void;

export interface Sample {
  company: Pick<NewCompany, 'name' | 'licenseNo' | 'deaNumber' | 'address'> & { setup: string };
  admin: { name: string; userId: string };
  /** Adds the staff and plans the month. */
  prepare(org: Organisation, plan: Plan): Promise<void>;
}
