import { isDatabaseUnavailable, withoutQuery } from './db/failures';

/** Ends a command with a line that its operator can act on. */
export function exitWithFailure(error: unknown): never {
  const cause = withoutQuery(error);
  const reason = cause instanceof Error ? cause.message : String(cause);
  console.error(
    isDatabaseUnavailable(error)
      ? `PostgreSQL is not reachable at DATABASE_URL. ${reason}`
      : reason,
  );
  process.exit(1);
}
