import type { CredentialedStaff, StaffChange } from '@vialtrail/core/contract/staff';
import { DELETED_USER } from '@vialtrail/core/vocabulary';
import { and, eq } from 'drizzle-orm';

import { type Deed, type Edit, editRecords, logActivity } from '../activity/log';
import type { Caller } from '../auth/access';
import { forgetGuesses } from '../auth/guesses';
import { newBadgeCode, temporaryCredentials, temporaryPasswordFrom } from '../auth/issue';
import { announceAccessChange, endSignInsOf } from '../auth/signIns';
import { credentials } from '../auth/tables';
import { lockCompany } from '../company/queries';
import type { Transaction } from '../db/connection';
import { unitRecords } from '../directory/units';
import { HttpError } from '../http/errors';
import type { Services } from '../services';

import { badgeOf } from './badges';
import { checkPhoto, discardUnusedPhoto } from './photos';
import { lockAccount, people, type StaffRow } from './queries';
import { staff } from './tables';
import { anonymousUserId } from './userIds';

async function applyChange(
  edit: Edit,
  id: string,
  changeOf: (person: StaffRow) => Partial<StaffRow>,
): Promise<{ before: StaffRow; after: StaffRow }> {
  const { tx, companyId } = edit;
  // One change at a time in a company, so two admins cannot each leave it to the other.
  await lockCompany(tx, companyId);
  const before = await lockAccount(tx, companyId, id);
  const after = await people.update(tx, id, changeOf(before));

  const admins = await tx.$count(
    staff,
    and(eq(staff.companyId, companyId), eq(staff.role, 'admin'), staff.active),
  );
  if (admins === 0) {
    throw new HttpError(
      409,
      'last_admin',
      'This is the last admin. Make someone else an admin first.',
    );
  }
  if (before.photoUrl) await discardUnusedPhoto(edit, before.photoUrl);
  if (after.active !== before.active) await endSignInsOf(tx, id);
  return { before, after };
}

function deedsOf(before: StaffRow, after: StaffRow, unitName = 'no unit'): Deed[] {
  const deeds = {
    name: { topic: 'staff', did: 'renamed', detail: `was ${before.name}` },
    role: {
      topic: 'access',
      did: 'changed the role of',
      detail: `from ${before.role} to ${after.role}`,
    },
    unitId: { topic: 'staff', did: 'moved', detail: `now at ${unitName}` },
    photoUrl: { topic: 'staff', did: 'changed the photo of' },
    active: { topic: 'access', did: after.active ? 'reactivated' : 'deactivated' },
  } satisfies Record<keyof StaffChange, Deed>;
  return (Object.keys(deeds) as (keyof StaffChange)[])
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ ...deeds[field], staffId: after.id }));
}

export async function changeStaff(
  services: Services,
  caller: Caller,
  id: string,
  change: StaffChange,
): Promise<StaffRow> {
  const { companyId } = caller;
  const person = await editRecords(services, caller, async (edit) => {
    const unit = change.unitId ? await unitRecords.get(edit.tx, companyId, change.unitId) : null;
    if (change.photoUrl) await checkPhoto(edit, change.photoUrl);
    const { before, after } = await applyChange(edit, id, () => change);
    await edit.log(...deedsOf(before, after, unit?.name));
    return after;
  });
  announceAccessChange(services, { companyId, staffId: id });
  return person;
}

export async function deleteAccount(services: Services, caller: Caller): Promise<void> {
  await editRecords(services, caller, async (edit) => {
    await applyChange(edit, caller.staffId, ({ name }) => ({
      name: DELETED_USER,
      retainedName: name,
      userId: anonymousUserId(),
      badge: newBadgeCode(),
      photoUrl: null,
      active: false,
      deletedAt: edit.now,
    }));
    await edit.tx.delete(credentials).where(eq(credentials.staffId, caller.staffId));
    await edit.log({ topic: 'access', did: 'deleted their account' });
  });
  announceAccessChange(services, caller);
}

/** Signs the person out everywhere. `adminId` is null for the admin command. */
export async function resetPassword(
  tx: Transaction,
  person: StaffRow,
  adminId: string | null,
  now: string,
): Promise<CredentialedStaff> {
  const { id, companyId } = person;
  const temporaryPassword = temporaryPasswordFrom();
  const issued = await temporaryCredentials(id, temporaryPassword, now);
  await tx.update(credentials).set(issued).where(eq(credentials.staffId, id));
  await endSignInsOf(tx, id);
  await forgetGuesses(tx, id);
  if (companyId) {
    await logActivity(tx, { companyId, staffId: adminId }, now, {
      topic: 'access',
      did: 'reset the password of',
      staffId: id,
    });
  }
  return { ...person, ...badgeOf(person, issued, now), temporaryPassword };
}
