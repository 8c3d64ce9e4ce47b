import { timingSafeEqual } from 'node:crypto';

import { addHours } from '@vialtrail/core/time';
import { and, eq, gt, lte, ne } from 'drizzle-orm';

import { inTransaction, type Queryable } from '../db/connection';
import { found } from '../http/errors';
import type { Services } from '../services';
import { staff } from '../staff/tables';

import { signedOut } from './access';
import { keyedDigest } from './digest';
import { signIns } from './tables';

const IDLE_LIMIT_HOURS = 30 * 24;
/** A request repeated this soon gets the same token, whichever of the two arrives first. */
const REPEAT_WINDOW_MS = 60_000;

export type SignInRow = typeof signIns.$inferSelect;
type TokenName = Pick<SignInRow, 'id' | 'rotation'>;

export function refreshTokenOf(secret: string, { id, rotation }: TokenName): string {
  const name = `${id}.${rotation}`;
  return `${name}.${keyedDigest(secret, 'refresh token', name).toString('base64url')}`;
}

function readRefreshToken(secret: string, token: string): TokenName {
  const [id = '', rotation] = token.split('.');
  const name = { id, rotation: Number(rotation) };
  const given = Buffer.from(token);
  const genuine = Buffer.from(refreshTokenOf(secret, name));
  if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) throw signedOut();
  return name;
}

export async function startSignIn(
  db: Queryable,
  { staffId, mustChangePassword }: Pick<SignInRow, 'staffId' | 'mustChangePassword'>,
  now: string,
): Promise<SignInRow> {
  await db
    .delete(signIns)
    .where(
      and(eq(signIns.staffId, staffId), lte(signIns.rotatedAt, addHours(now, -IDLE_LIMIT_HOURS))),
    );
  const started = db.insert(signIns).values({ staffId, mustChangePassword, rotatedAt: now });
  return found(await started.returning(), 'sign-in');
}

/**
 * Replaces a refresh token. The token last presented still works, since its answer may have been
 * lost. Any other old token shows that two devices hold this sign-in, and ends it.
 */
async function rotate(
  tx: Queryable,
  signIn: SignInRow,
  presented: number,
  now: string,
): Promise<SignInRow | undefined> {
  const isRepeat = presented === signIn.spentRotation;
  if (isRepeat && Date.parse(now) - Date.parse(signIn.rotatedAt) < REPEAT_WINDOW_MS) return signIn;
  if (!isRepeat && presented !== signIn.rotation) {
    await endSignIn(tx, signIn.id);
    return undefined;
  }
  const next = { rotation: signIn.rotation + 1, spentRotation: presented, rotatedAt: now };
  await tx.update(signIns).set(next).where(eq(signIns.id, signIn.id));
  return { ...signIn, ...next };
}

export async function refreshSignIn(services: Services, token: string): Promise<SignInRow> {
  const { id, rotation } = readRefreshToken(services.secret, token);
  const now = services.clock.now();
  const { holder, refreshed } = await inTransaction(services.db, async (tx) => {
    const [row] = await tx
      .select({ signIn: signIns, holder: { staffId: staff.id, companyId: staff.companyId } })
      .from(signIns)
      .innerJoin(staff, eq(staff.id, signIns.staffId))
      .where(
        and(
          eq(signIns.id, id),
          staff.active,
          gt(signIns.rotatedAt, addHours(now, -IDLE_LIMIT_HOURS)),
        ),
      )
      .for('update', { of: signIns });
    if (!row) throw signedOut();
    return { holder: row.holder, refreshed: await rotate(tx, row.signIn, rotation, now) };
  });
  if (refreshed) return refreshed;
  announceAccessChange(services, holder);
  throw signedOut();
}

export async function endSignIn(db: Queryable, signInId: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, signInId));
}

export async function endSignInsOf(
  db: Queryable,
  staffId: string,
  exceptId?: string,
): Promise<void> {
  await db
    .delete(signIns)
    .where(and(eq(signIns.staffId, staffId), exceptId ? ne(signIns.id, exceptId) : undefined));
}

export function announceAccessChange(
  { announcer }: Services,
  { companyId, staffId }: { companyId: string | null; staffId: string },
): void {
  if (companyId) announcer.announce(companyId, { type: 'access.changed', staffId });
}
