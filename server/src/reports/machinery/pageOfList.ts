import type { Page } from '@vialtrail/core/contract/common';
import type { ReportQuery } from '@vialtrail/core/contract/reports';

import { type HttpError, invalidField } from '../../http/errors';

export function foreignCursor(): HttpError {
  return invalidField('cursor', 'This cursor is not from this report', 400);
}

/** Pages a list that is short enough to work out whole. */
export function pageOfList<Row extends { id: string }>(
  rows: Row[],
  { cursor, limit }: ReportQuery,
): Page<Row> {
  const start = cursor ? rows.findIndex((row) => row.id === cursor) : 0;
  if (start < 0) throw foreignCursor();
  return { rows: rows.slice(start, start + limit), next: rows[start + limit]?.id ?? null };
}
