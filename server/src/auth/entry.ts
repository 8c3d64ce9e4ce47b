import type { Enrolment, PasswordChange, SignIn } from '@vialtrail/core/contract/auth';
import { badgeKey } from '@vialtrail/core/custody/badges';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';

import { logActivity } from '../activity/log';
import { inTransaction, type Queryable } from '../db/connection';
import { HttpError, invalidField } from '../http/errors';
import type { Services } from '../services';
import { hasUserId } from '../staff/queries';
import { staff } from '../staff/tables';

import { type Account, signedOut } from './access';
import { keyedDigest } from './digest';
import { isRightGuess } from './guesses';
import { hashChosenPassword, wrongPassword } from './passwords';
import { announceAccessChange, endSignInsOf, type SignInRow, startSignIn } from './signIns';
import { credentials, signIns } from './tables';

type Holder = typeof credentials.$inferSelect & { companyId: string | null; active: boolean };

async function findHolder(db: Queryable, condition: SQL | undefined): Promise<Holder | undefined> {
  const [holder] = await db
    .select({ ...getTableColumns(credentials), companyId: staff.companyId, active: staff.active })
    .from(credentials)
    .innerJoin(staff, eq(staff.id, credentials.staffId))
    .where(condition);
  return holder;
}

/** A password is checked outside any transaction, and may have been reset meanwhile. */
function isUnchanged({ staffId, passwordHash }: Holder): SQL | undefined {
  return and(eq(credentials.staffId, staffId), eq(credentials.passwordHash, passwordHash));
}

/** A temporary password is printed on a slip, which may turn up long after it was forgotten. */
function checkNotLapsed({ passwordExpires }: Holder, field: string, now: string): void {
  if (passwordExpires && passwordExpires <= now) {
    throw wrongPassword(field, 'This temporary password has expired. Ask your admin to reset it.');
  }
}

export async function signIn(
  services: Services,
  { userId, badge = '', password }: SignIn,
  address: string,
): Promise<SignInRow> {
  const { db, clock, secret } = services;
  const typed = userId?.toLowerCase() ?? badgeKey(badge);
  const holder = await findHolder(db, userId ? hasUserId(userId) : eq(staff.badge, typed));
  const account = holder?.staffId ?? keyedDigest(secret, 'unknown account', typed).toString('hex');
  const isRight = await isRightGuess(services, holder, { account, address, password });
  const refusal = wrongPassword('password', `Wrong ${userId ? 'user ID' : 'badge'} or password`);
  if (!holder || !isRight) throw refusal;
  if (!holder.active) {
    throw new HttpError(401, 'deactivated', 'This account is deactivated. Ask your admin.');
  }
  checkNotLapsed(holder, 'password', clock.now());

  return inTransaction(db, async (tx) => {
    const [current] = await tx.select().from(credentials).where(isUnchanged(holder)).for('share');
    if (!current) throw refusal;
    return startSignIn(tx, current, clock.now());
  });
}

/** Asks a signed-in person for their password again. */
export async function confirmPassword(
  services: Services,
  { staffId }: Account,
  { password, address, field }: { password: string; address: string; field: string },
): Promise<Holder> {
  const holder = await findHolder(services.db, eq(staff.id, staffId));
  const isRight = await isRightGuess(services, holder, { account: staffId, address, password });
  if (!holder || !isRight) throw wrongPassword(field);
  checkNotLapsed(holder, field, services.clock.now());
  return holder;
}

function hashNewPassword(newPassword: string, oldPassword: string): Promise<string> {
  if (newPassword === oldPassword) {
    throw invalidField('newPassword', 'Choose a password that differs from the old one');
  }
  return hashChosenPassword(newPassword);
}

async function storePassword(
  tx: Queryable,
  holder: Holder,
  passwordHash: string,
  now: string,
): Promise<boolean> {
  const { companyId, staffId, mustChangePassword } = holder;
  const [stored] = await tx
    .update(credentials)
    .set({
      passwordHash,
      mustChangePassword: false,
      passwordExpires: null,
      enrolToken: null,
      enrolTokenExpires: null,
    })
    .where(isUnchanged(holder))
    .returning({ staffId: credentials.staffId });
  if (stored && companyId) {
    const did = mustChangePassword ? 'set their own password' : 'changed their password';
    await logActivity(tx, { companyId, staffId }, now, { topic: 'access', did });
  }
  return stored !== undefined;
}

/** This device stays signed in, and every other is signed out. */
export async function changePassword(
  services: Services,
  account: Account,
  { currentPassword: password, newPassword }: PasswordChange,
  address: string,
): Promise<SignInRow> {
  const holder = await confirmPassword(services, account, {
    password,
    address,
    field: 'currentPassword',
  });
  const passwordHash = await hashNewPassword(newPassword, password);
  const kept = await inTransaction(services.db, async (tx) => {
    if (!(await storePassword(tx, holder, passwordHash, services.clock.now()))) {
      throw wrongPassword('currentPassword');
    }
    await endSignInsOf(tx, account.staffId, account.signInId);
    const [row] = await tx
      .update(signIns)
      .set({ mustChangePassword: false })
      .where(eq(signIns.id, account.signInId))
      .returning();
    if (!row) throw signedOut();
    return row;
  });
  announceAccessChange(services, account);
  return kept;
}

export async function enrol(
  services: Services,
  { enrolToken, temporaryPassword: password, newPassword }: Enrolment,
  address: string,
): Promise<SignInRow> {
  const now = services.clock.now();
  const gone = new HttpError(
    410,
    'enrolment_gone',
    'This enrollment code has been used or has expired. Sign in with your user ID, or ask your admin.',
  );
  const holder = await findHolder(
    services.db,
    and(
      eq(credentials.enrolToken, enrolToken),
      gt(credentials.enrolTokenExpires, now),
      staff.active,
    ),
  );
  if (!holder) throw gone;
  if (!(await isRightGuess(services, holder, { account: holder.staffId, address, password }))) {
    throw wrongPassword('temporaryPassword');
  }

  const passwordHash = await hashNewPassword(newPassword, password);
  return inTransaction(services.db, async (tx) => {
    if (!(await storePassword(tx, holder, passwordHash, now))) throw gone;
    await endSignInsOf(tx, holder.staffId);
    return startSignIn(tx, { staffId: holder.staffId, mustChangePassword: false }, now);
  });
}
