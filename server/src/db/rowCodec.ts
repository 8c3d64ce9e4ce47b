import { getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { toContractValue } from './statements';

// Unambiguous, because JSON escapes every tab, and no id, instant or number contains one.
const SEPARATOR = '\t';

interface Codec<Value> {
  encoded: SQLWrapper;
  decode: (text: string) => Value;
}

const parseJsonString = (json: string): string =>
  json.includes('\\') ? JSON.parse(json) : json.slice(1, -1);

function createColumnCodec(column: PgColumn): Codec<unknown> {
  const type = column.getSQLType();
  const value = toContractValue(column);
  if (type === 'uuid' || type.startsWith('timestamp')) return { encoded: value, decode: String };
  if (column.dataType === 'number') return { encoded: value, decode: Number };
  return {
    encoded: sql`to_json(${value})`,
    decode: type === 'text' ? parseJsonString : JSON.parse,
  };
}

/** Transfers a whole row as one text field. pg and Drizzle spend more time per field than per byte. */
export function createRowCodec<Table extends PgTable>(table: Table): Codec<Table['$inferSelect']> {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    ...createColumnCodec(column),
  }));
  const template = columns.map(() => '%s').join(SEPARATOR);
  const values = columns.map(({ encoded }) => encoded);
  // Spread, because V8 is slow to copy the dictionary-mode object that `fromEntries` returns.
  const nullRow = { ...Object.fromEntries(columns.map(({ field }) => [field, null])) };

  return {
    encoded: sql`format(${template}, ${sql.join(values, sql`, `)})`,
    decode(packed) {
      const row: Record<string, unknown> = { ...nullRow };
      const texts = packed.split(SEPARATOR);
      columns.forEach(({ field, decode }, index) => {
        // `format` writes null as an empty string.
        const text = texts[index];
        if (text) row[field] = decode(text);
      });
      return row;
    },
  };
}
