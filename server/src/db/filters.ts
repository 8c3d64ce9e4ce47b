import { eq, not, or, type SQL, sql } from 'drizzle-orm';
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

export function escapeLike(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** A case-insensitive substring match that a trigram index on `expression` can serve. */
export function containsText(expression: SQL, search: string): SQL | undefined {
  const prefix = `${escapeLike(search)}%`;
  // The index finds one or two characters only at the start of a word.
  const patterns = search.length < 3 ? [prefix, `% ${prefix}`] : [`%${prefix}`];
  return or(...patterns.map((pattern) => sql`${expression} ilike ${pattern}`));
}
