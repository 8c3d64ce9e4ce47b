import { EXPIRING_SOON_DAYS, isExpiringSoon, isPastExpiry } from '@vialtrail/core/custody/expiry';
import { addDays, dateIn } from '@vialtrail/core/time';
import { countText } from '@vialtrail/core/words/quantities';
import { and, eq, lte } from 'drizzle-orm';

import { isOnHand } from '../stock/conditions';
import { items } from '../stock/tables';

import type { Job } from './job';

/** Once a night, while stock is past its date or when more comes near it. Only an admin expires stock. */
export const flagExpiry: Job = async ({ db, company, now, lastRanAt }) => {
  const today = dateIn(company.timeZone, now);
  const lastRanOn = dateIn(company.timeZone, lastRanAt);
  if (today <= lastRanOn) return [];

  const nearDate = await db
    .select({
      expiry: items.expiry,
      qtyUnits: items.qtyUnits,
      confirmedExpired: items.confirmedExpired,
    })
    .from(items)
    .where(
      and(
        eq(items.companyId, company.id),
        isOnHand,
        lte(items.expiry, addDays(today, EXPIRING_SOON_DAYS)),
      ),
    );
  const flagged = nearDate.filter((item) => isExpiringSoon(item, today));
  const past = flagged.filter((item) => isPastExpiry(item.expiry, today)).length;
  if (past === 0 && flagged.every((item) => isExpiringSoon(item, lastRanOn))) return [];

  const soon = flagged.length - past;
  const nearing = `${countText(soon, 'item expires', 'items expire')} within ${EXPIRING_SOON_DAYS} days`;
  const words =
    past > 0
      ? {
          title: `${countText(past, 'item is past its', 'items are past their')} expiry date`,
          body: `Take the stock out of use and confirm that it has expired.${soon > 0 ? ` Another ${nearing}.` : ''}`,
        }
      : { title: nearing, body: 'Use this stock first, or arrange to replace it.' };
  return [{ kind: 'expiry', dedupeKey: today, subject: { type: 'expiring', id: today }, ...words }];
};
