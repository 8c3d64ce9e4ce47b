import { isDatabaseUnavailable, isDenied, withoutQuery } from './db/failures';

/** Ends a command with words that its operator can act on. */
export function exitWithFailure(error: unknown): never {
  const cause = withoutQuery(error);
  console.error(cause instanceof Error ? cause.message : String(cause));
  if (isDatabaseUnavailable(error)) console.error('PostgreSQL is not reachable at DATABASE_URL.');
  if (isDenied(error)) {
    console.error("As the database's owner, run `admin migrate`, then server/least-rights.sql.");
  }
  process.exit(1);
}
