import { toInstant } from '@vialtrail/core/time';
import { type HasDefault, type NotNull, sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as `Date.toISOString()` text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toInstant,
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });
const currentTransaction = sql`pg_current_xact_id()`;
const changedColumn = () => transactionId('changed');

/** The transaction that last wrote the row, by which a tablet asks for only what is new to it. */
export function changed(): HasDefault<NotNull<ReturnType<typeof changedColumn>>> {
  return changedColumn()
    .notNull()
    .default(currentTransaction)
    .$onUpdate(() => currentTransaction);
}
