import { eq, not, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** An equality for each of these fields that the query gives. */
export function equalIfGiven<Field extends string>(
  table: Record<NoInfer<Field>, PgColumn>,
  query: Partial<Record<NoInfer<Field>, string>>,
  fields: Field[],
): SQL[] {
  return fields.flatMap((field) =>
    query[field] === undefined ? [] : eq(table[field], query[field]),
  );
}

/** The condition for true, its opposite for false, and no condition if the query does not say. */
export function whether(wanted: boolean | undefined, condition: SQL): SQL | undefined {
  if (wanted === undefined) return undefined;
  return wanted ? condition : not(condition);
}
