import { z } from 'zod';

import { LIMITS } from '../limits';

import { actionSchema } from './actions';
import { calendarDate, code, id, name, positiveQuantity, quantity } from './common';
import { lineErrorSchema } from './imports';

const unitId = id.optional().describe('The only unit to take stock from');

export const fillPreviewQuery = z.object({
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional().describe('How to read 01/02/2027'),
  unitId,
});
export type FillPreviewQuery = z.infer<typeof fillPreviewQuery>;
export type DateOrder = NonNullable<FillPreviewQuery['dateOrder']>;

const fillRowSchema = z.object({
  line: z.int(),
  fillDate: calendarDate,
  reference: name.describe('The Rx number'),
  fillNo: quantity,
  ndc: code,
  qty: positiveQuantity,
  despiteCount: z.boolean().optional().describe('Deduct it although its standing is `counted`'),
});
export type FillRow = z.infer<typeof fillRowSchema>;

const previewedFillSchema = fillRowSchema.extend({
  drugId: id,
  standing: z
    .enum(['new', 'repeated', 'counted'])
    .describe('Only `new` is deducted. `counted`: the balance was set to a count after this fill'),
  reason: z.string().nullable().describe('Why it is not deducted'),
});
export type PreviewedFill = z.infer<typeof previewedFillSchema>;

const fillErrorSchema = lineErrorSchema.extend({
  unknownNdc: z.string().optional().describe('Linking this to a drug puts the row right'),
});
export type FillError = z.infer<typeof fillErrorSchema>;

const dateQuestionSchema = z.object({
  line: z.int(),
  text: z.string(),
  monthFirst: calendarDate,
  dayFirst: calendarDate,
});
export type DateQuestion = z.infer<typeof dateQuestionSchema>;

export const fillPreviewSchema = z.object({
  rows: z.array(previewedFillSchema),
  errors: z.array(fillErrorSchema),
  dateQuestion: dateQuestionSchema
    .nullable()
    .describe('A date that reads two ways. There are no rows until `dateOrder` answers it'),
});
export type FillPreview = z.infer<typeof fillPreviewSchema>;

export const fillImportSchema = actionSchema
  .pick({ id: true, deviceId: true, at: true, actor: true })
  .extend({
    unitId,
    rows: z
      .array(fillRowSchema)
      .min(1)
      .max(LIMITS.importRows, `Send at most ${LIMITS.importRows} rows`),
  });
export type FillImport = z.infer<typeof fillImportSchema>;

export const fillsImportedSchema = z.object({
  imported: z.int().describe('The fills that were deducted under this id'),
  errors: z.array(fillErrorSchema),
});
export type FillsImported = z.infer<typeof fillsImportedSchema>;
