import type { Preferences } from '@vialtrail/core/contract/auth';
import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import { companyTable } from '../db/companyTable';
import type { Queryable } from '../db/connection';
import { found, HttpError } from '../http/errors';

import { staff } from './tables';

export type StaffRow = typeof staff.$inferSelect;

export const people = companyTable(staff, 'person');

/** User IDs compare without regard to case, since tablets capitalise the first letter. */
export function hasUserId(...userIds: string[]): SQL {
  return inArray(
    sql`lower(${staff.userId})`,
    userIds.map((userId) => userId.toLowerCase()),
  );
}

export async function staffById(db: Queryable, id: string): Promise<StaffRow> {
  return found(await db.select().from(staff).where(eq(staff.id, id)), 'person');
}

export async function savePreferences(
  db: Queryable,
  id: string,
  preferences: Preferences,
): Promise<void> {
  await db.update(staff).set(preferences).where(eq(staff.id, id));
}

export function requireAccount(person: StaffRow): StaffRow {
  if (person.deletedAt)
    throw new HttpError(409, 'account_deleted', 'This account has been deleted');
  return person;
}

export async function lockAccount(tx: Queryable, companyId: string, id: string): Promise<StaffRow> {
  return requireAccount(await people.lock(tx, companyId, id));
}
