import { randomUUID } from 'node:crypto';

import type { CredentialedStaff, NewStaff } from '@vialtrail/core/contract/staff';

import { type Deed, editRecords } from '../activity/log';
import type { Caller } from '../auth/access';
import { newBadgeCode, temporaryCredentials, temporaryPasswordFrom } from '../auth/issue';
import { credentials } from '../auth/tables';
import { inTransaction, type Queryable } from '../db/connection';
import { unitRecords } from '../directory/units';
import { found, invalidField } from '../http/errors';
import type { Services } from '../services';

import { badgeOf } from './badges';
import { checkPhoto } from './photos';
import type { StaffRow } from './queries';
import { staff } from './tables';
import { suggestUserId } from './userIds';

const ATTEMPTS = 6;

interface Recruit extends NewStaff {
  id: string;
  companyId: string | null;
  temporaryPassword: string;
}

async function insertStaff(tx: Queryable, recruits: Recruit[]): Promise<Map<string, StaffRow>> {
  const inserted = new Map<string, StaffRow>();
  let waiting = recruits;
  for (let clashes = 0; waiting.length > 0 && clashes < ATTEMPTS; clashes++) {
    const values = waiting.map(({ temporaryPassword, ...person }) => ({
      ...person,
      userId: person.userId ?? suggestUserId(person.name, clashes),
      badge: newBadgeCode(),
    }));
    const rows = await tx.insert(staff).values(values).onConflictDoNothing().returning();
    for (const row of rows) inserted.set(row.id, row);
    waiting = waiting.filter(({ id }) => !inserted.has(id));
  }
  return inserted;
}

/** Leaves out anyone whose chosen user ID is taken. */
export async function openAccounts(
  tx: Queryable,
  recruits: Recruit[],
  now: string,
): Promise<CredentialedStaff[]> {
  const inserted = await insertStaff(tx, recruits);
  const accounts = await Promise.all(
    recruits.flatMap(({ id, temporaryPassword }) => {
      const person = inserted.get(id);
      if (!person) return [];
      return temporaryCredentials(id, temporaryPassword, now).then((issued) => ({
        person,
        issued,
        temporaryPassword,
      }));
    }),
  );
  if (accounts.length > 0)
    await tx.insert(credentials).values(accounts.map(({ issued }) => issued));
  return accounts.map(({ person, issued, temporaryPassword }) => ({
    ...person,
    ...badgeOf(person, issued, now),
    temporaryPassword,
  }));
}

export function additionOf({ id, role }: CredentialedStaff, did: string): Deed {
  return { topic: 'staff', did, staffId: id, detail: `${role} account` };
}

function recruit(companyId: string | null, fields: NewStaff): Recruit {
  return { ...fields, id: randomUUID(), companyId, temporaryPassword: temporaryPasswordFrom() };
}

export function createStaff(
  services: Services,
  caller: Caller,
  fields: NewStaff,
): Promise<CredentialedStaff> {
  return editRecords(services, caller, async (edit) => {
    const { tx, companyId, now } = edit;
    if (fields.unitId) await unitRecords.get(tx, companyId, fields.unitId);
    if (fields.photoUrl) await checkPhoto(edit, fields.photoUrl);
    const [person] = await openAccounts(tx, [recruit(companyId, fields)], now);
    if (!person) throw invalidField('userId', 'This user ID is taken', 409);
    await edit.log(additionOf(person, 'added'));
    return person;
  });
}

/** An admin with no company, who sets one up after signing in. */
export function createFirstAdmin(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  name: string,
): Promise<CredentialedStaff> {
  return inTransaction(db, async (tx) =>
    found(await openAccounts(tx, [recruit(null, { name, role: 'admin' })], clock.now()), 'person'),
  );
}
