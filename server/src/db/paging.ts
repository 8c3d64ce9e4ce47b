import { calendarDate, id, instant, type Page, text } from '@vialtrail/core/contract/common';
import { LIMITS } from '@vialtrail/core/limits';
import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { invalidField } from '../http/errors';

export interface Keyset<Field extends string> {
  orderBy: SQL[];
  /** The condition for the rows past a cursor; none for the first page. */
  after(cursor: string | undefined): SQL | undefined;
  /** Takes the rows of a query limited to `limit + 1`. */
  page<Row extends Record<Field, unknown>>(rows: Row[], limit: number): Page<Row>;
}

function valueSchemaOf(column: PgColumn): z.ZodType {
  const type = column.getSQLType();
  if (type === 'uuid') return id;
  if (type === 'date') return calendarDate;
  if (type.startsWith('timestamp')) return instant.endsWith('Z');
  if (type.startsWith('big')) return z.int();
  return column.dataType === 'number' ? z.int32() : text(LIMITS.scan);
}

export function encodeCursor(keyValues: unknown[]): string {
  return Buffer.from(JSON.stringify(keyValues)).toString('base64url');
}

/** A list's order, by row field and column. No column is null, and together they are unique. */
export function keyset<Field extends string>(
  key: Record<Field, PgColumn>,
  direction: 'asc' | 'desc' = 'asc',
): Keyset<Field> {
  const fields = Object.keys(key) as Field[];
  const columns = fields.map((field) => key[field]);
  const schemas = columns.map(valueSchemaOf);
  const past = direction === 'asc' ? sql`>` : sql`<`;

  function decode(cursor: string): unknown[] {
    try {
      const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
      return schemas.map((schema, index) => schema.parse(values[index]));
    } catch {
      throw invalidField('cursor', 'This cursor is not from this list', 400);
    }
  }

  return {
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    after: (cursor) => (cursor ? sql`${columns} ${past} ${decode(cursor)}` : undefined),
    page(rows, limit) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      if (!last) return { rows, next: null };
      return { rows: rows.slice(0, limit), next: encodeCursor(fields.map((field) => last[field])) };
    },
  };
}
