import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The driver's own error. Drizzle's wrapper quotes the query's parameters, secrets included. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDenied(error: unknown): boolean {
  const cause = withoutQuery(error);
  return cause instanceof pg.DatabaseError && cause.code === '42501';
}

// Lost connections, deadlocks, exhausted resources and shutdowns, then Node's socket errors.
const PASSING_CODE = /^(08|40|53|55|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// pg gives these no code.
const PASSING_MESSAGE = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** Whether the same request may well succeed in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? PASSING_CODE.test(String(cause.code))
    : PASSING_MESSAGE.test(cause.message);
}
