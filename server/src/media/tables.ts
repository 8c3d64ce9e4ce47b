import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { bytes, instant } from '../db/columns';
import { staff } from '../staff/tables';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    uploadedBy: uuid()
      .notNull()
      .references(() => staff.id),
    uploadedAt: instant().notNull(),
    /** Of the content, in hex. */
    sha256: text().notNull(),
    /** The longer side, in pixels, of the box around all that differs from the background. */
    inkSpan: integer().notNull(),
    /** The one action or resolution that this picture is evidence for. */
    actionId: uuid(),
  },
  (table) => [
    index('media_of_action').on(table.actionId).where(isNotNull(table.actionId)),
    index('media_unclaimed')
      .on(table.companyId, table.uploadedBy, table.uploadedAt)
      .where(isNull(table.actionId)),
  ],
);

/** Apart from `media`, so that claiming a picture for an action rewrites only a small row. */
export const mediaFiles = pgTable('media_files', {
  mediaId: uuid()
    .primaryKey()
    .references(() => media.id, { onDelete: 'cascade' }),
  contentType: text().notNull(),
  content: bytes().notNull(),
});
