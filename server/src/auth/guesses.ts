import { addHours } from '@vialtrail/core/time';
import { and, gt, inArray, like, lte, sql } from 'drizzle-orm';

import { inTransaction, type Queryable } from '../db/connection';
import { TooManyRequests } from '../http/errors';
import type { Services } from '../services';

import { passwordMatches, type StoredPassword } from './passwords';
import { passwordGuesses } from './tables';

const WINDOW_HOURS = 0.25;
/** Wrong passwords allowed in one window. Right ones never count, so a busy station is not slowed. */
export const GUESS_LIMITS = { accountFromAddress: 10, account: 100, address: 500 };

interface Guess {
  /** The staff id or, where there is no such account, a digest of what was typed. */
  account: string;
  address: string;
  password: string;
}

function limitsOf({ account, address }: Guess): Map<string, number> {
  return new Map([
    [`${account}@${address}`, GUESS_LIMITS.accountFromAddress],
    [`${account}@`, GUESS_LIMITS.account],
    [`@${address}`, GUESS_LIMITS.address],
  ]);
}

async function refusePastLimit(
  db: Queryable,
  limits: Map<string, number>,
  now: string,
): Promise<void> {
  const counters = await db
    .select()
    .from(passwordGuesses)
    .where(
      and(inArray(passwordGuesses.key, [...limits.keys()]), gt(passwordGuesses.expiresAt, now)),
    );
  const full = counters.find(({ key, count }) => count >= (limits.get(key) ?? 0));
  if (!full) return;
  const waitMs = Date.parse(full.expiresAt) - Date.parse(now);
  throw new TooManyRequests('too_many_guesses', 'Too many wrong passwords', waitMs);
}

async function dropLapsedCounts(db: Queryable, now: string): Promise<void> {
  const lapsed = db
    .select({ key: passwordGuesses.key })
    .from(passwordGuesses)
    .where(lte(passwordGuesses.expiresAt, now))
    .for('update', { skipLocked: true });
  await db.delete(passwordGuesses).where(inArray(passwordGuesses.key, lapsed));
}

async function countWrongGuess(db: Queryable, keys: string[], now: string): Promise<void> {
  await db
    .insert(passwordGuesses)
    .values(keys.map((key) => ({ key, count: 1, expiresAt: addHours(now, WINDOW_HOURS) })))
    .onConflictDoUpdate({
      target: passwordGuesses.key,
      set: { count: sql`${passwordGuesses.count} + 1` },
    });
}

/** Checks a password. The counts are in the database, so every server process shares them. */
export async function isRightGuess(
  { db, clock }: Services,
  stored: StoredPassword | undefined,
  guess: Guess,
): Promise<boolean> {
  const limits = limitsOf(guess);
  const now = clock.now();
  await refusePastLimit(db, limits, now);
  const isRight = await passwordMatches(stored, guess.password);
  if (!isRight) await dropLapsedCounts(db, now);
  // Guesses sent all at once pass the first check together, so each is judged again in its turn.
  await inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`guess ${guess.account}`}))`);
    await refusePastLimit(tx, limits, now);
    if (!isRight) await countWrongGuess(tx, [...limits.keys()], now);
  });
  return isRight;
}

export async function forgetGuesses(db: Queryable, staffId: string): Promise<void> {
  await db.delete(passwordGuesses).where(like(passwordGuesses.key, `${staffId}@%`));
}
