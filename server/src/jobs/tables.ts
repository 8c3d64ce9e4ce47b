import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';

/** When each company's jobs last ran. A server holds the row's lock while it runs them. */
export const jobRuns = pgTable('job_runs', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  ranAt: instant().notNull(),
});
