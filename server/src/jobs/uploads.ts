import { dateIn } from '@vialtrail/core/time';

import { dropUnusedUploads } from '../media/unused';

import type { Job } from './job';

export const sweepUploads: Job = async ({ db, company, now, lastRanAt }) => {
  const isNewDay = dateIn(company.timeZone, now) > dateIn(company.timeZone, lastRanAt);
  if (isNewDay) await dropUnusedUploads(db, company.id, now);
  return [];
};
