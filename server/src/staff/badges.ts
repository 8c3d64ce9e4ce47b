import type { Badge } from '@vialtrail/core/contract/staff';
import { badgeQr } from '@vialtrail/core/custody/badges';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Edit } from '../activity/log';
import { type CredentialsRow, newBadgeCode, newEnrolToken } from '../auth/issue';
import { credentials } from '../auth/tables';
import type { Queryable } from '../db/connection';
import { found } from '../http/errors';

import { lockAccount, people, type StaffRow } from './queries';

export function badgeOf({ badge }: StaffRow, issued: CredentialsRow, now: string): Badge {
  const canEnrol = issued.enrolTokenExpires !== null && issued.enrolTokenExpires > now;
  const enrolToken = canEnrol ? issued.enrolToken : null;
  const enrolTokenExpires = canEnrol ? issued.enrolTokenExpires : null;
  return { qr: badgeQr(badge, enrolToken), badge, enrolToken, enrolTokenExpires };
}

export async function currentBadge(db: Queryable, person: StaffRow, now: string): Promise<Badge> {
  const issued = await db.select().from(credentials).where(eq(credentials.staffId, person.id));
  return badgeOf(person, found(issued, 'account'), now);
}

export async function replaceBadge({ tx, companyId, now, log }: Edit, id: string): Promise<Badge> {
  await lockAccount(tx, companyId, id);
  const person = await people.update(tx, id, { badge: newBadgeCode() });
  // The lost badge carries the enrolment token too.
  await tx
    .update(credentials)
    .set({ enrolToken: newEnrolToken() })
    .where(and(eq(credentials.staffId, id), isNotNull(credentials.enrolToken)));
  await log({ topic: 'access', did: 'replaced the badge of', staffId: id });
  return currentBadge(tx, person, now);
}
