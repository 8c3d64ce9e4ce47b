import { z } from 'zod';

import { LIMITS } from '../limits';
import { ROLES } from '../vocabulary';

import { id } from './common';
import { lineErrorSchema } from './imports';
import { credentialedStaffSchema } from './staff';

const key = id.describe('Send it back as it is: a row sent twice then creates one person');

const staffImportRowSchema = z.object({
  line: z.int(),
  key,
  name: z.string(),
  role: z.enum(ROLES),
  unit: z.string().describe("The unit's name; empty for none"),
  userId: z.string().nullable().describe('Null when the server is to make one'),
  exists: z.boolean().describe('Someone of this name is on the staff already'),
});
export type StaffImportRow = z.infer<typeof staffImportRowSchema>;

export const staffPreviewSchema = z.object({
  rows: z.array(staffImportRowSchema),
  errors: z.array(lineErrorSchema),
});
export type StaffPreview = z.infer<typeof staffPreviewSchema>;

// Cells are checked row by row, so that one bad row does not refuse the others.
const cell = z.string().max(LIMITS.note);
export const staffImportSchema = z.object({
  rows: z
    .array(
      z.object({
        line: z.int().optional(),
        key: key.optional(),
        name: cell,
        role: cell,
        unit: cell,
        userId: cell.nullish(),
      }),
    )
    .max(LIMITS.importRows, `Send at most ${LIMITS.importRows} rows`)
    .refine(
      (rows) => new Set(rows.map((row, index) => row.key ?? index)).size === rows.length,
      'Two rows have the same key',
    ),
});
export type StaffImport = z.infer<typeof staffImportSchema>;

export const staffImportedSchema = z.object({
  created: z.array(credentialedStaffSchema),
  errors: z.array(lineErrorSchema),
});
export type StaffImported = z.infer<typeof staffImportedSchema>;
