import type { Dashboard } from '@vialtrail/core/contract/dashboard';
import { EXPIRING_SOON_DAYS } from '@vialtrail/core/custody/expiry';
import { addDays, dateIn } from '@vialtrail/core/time';
import { and, eq, isNotNull, lte, not, type SQL } from 'drizzle-orm';

import { companyById } from '../company/queries';
import { companies } from '../company/tables';
import { discrepancies } from '../discrepancies/tables';
import { found } from '../http/errors';
import type { Services } from '../services';
import { victims } from '../victims/tables';

import { isOnHand } from './conditions';
import { items } from './tables';

export async function dashboardOf({ db, clock }: Services, companyId: string): Promise<Dashboard> {
  const { timeZone } = await companyById(db, companyId);
  const soon = addDays(dateIn(timeZone, clock.now()), EXPIRING_SOON_DAYS);
  const count = (
    table: typeof items | typeof discrepancies | typeof victims,
    ...conditions: SQL[]
  ) => db.$count(table, and(eq(table.companyId, companyId), ...conditions));

  const counts = await db
    .select({
      openDiscrepancies: count(discrepancies, eq(discrepancies.status, 'open')),
      expiringSoon: count(items, isOnHand, not(items.confirmedExpired), lte(items.expiry, soon)),
      activeVictims: count(victims, eq(victims.status, 'active')),
      inTransit: count(items, isNotNull(items.releasedAt)),
    })
    .from(companies)
    .where(eq(companies.id, companyId));
  return found(counts, 'company');
}
