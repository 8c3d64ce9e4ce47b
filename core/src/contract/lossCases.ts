import { z } from 'zod';

import { FILINGS, LOSS_STEPS } from '../lossCases/steps';

import { calendarDate, id, instant, note, pageQuery } from './common';
import { custodyEventSchema } from './events';
import { reportQuery } from './reports';

const step = z.enum(LOSS_STEPS);
const status = z.enum(['open', 'closed']);

const markSchema = z.object({
  doneOn: calendarDate,
  note: z.string(),
  staffId: id,
  at: instant.describe('When it was marked'),
});

export const newLossMarkSchema = z.object({
  step,
  doneOn: calendarDate.optional().describe('Today, unless given'),
  note: note.default('').describe('Required for `notSignificant`'),
});
export type NewLossMark = z.infer<typeof newLossMarkSchema>;

export const lossCaseSchema = z.object({
  id: id.describe("Its first event's id"),
  status,
  unitId: id,
  stock: z.string().describe('What was lost, in words'),
  units: z.int(),
  unitsBack: z.int().describe('Units that later resolutions put back on the book'),
  inTransit: z.boolean(),
  lastCountedAt: instant.describe('When the stock last matched the book'),
  discoveredAt: instant,
  deadlines: z.record(z.enum(FILINGS), calendarDate).describe('The last day for each filing'),
  marks: z.partialRecord(step, markSchema),
});
export type LossCase = z.infer<typeof lossCaseSchema>;

const lostStockSchema = z.object({
  event: custodyEventSchema,
  quantity: z.string(),
  ndc: z.string().nullable(),
  container: z.string(),
  lotNo: z.string(),
  bagSeal: z.string(),
  unitsBack: z.int(),
});
export type LostStock = z.infer<typeof lostStockSchema>;

export const lossCaseDetailSchema = lossCaseSchema.extend({
  registrant: z.object({
    name: z.string(),
    address: z.string().nullable(),
    deaNumber: z.string().nullable(),
  }),
  facts: z.array(z.object({ label: z.string(), value: z.string() })),
  lines: z.array(lostStockSchema),
});
export type LossCaseDetail = z.infer<typeof lossCaseDetailSchema>;

export const lossCaseQuery = pageQuery.extend({ status: status.default('open') });
export type LossCaseQuery = z.infer<typeof lossCaseQuery>;

export const lossMarkParams = z.object({ id, step });
export const lossRecordQuery = reportQuery.extend({ caseId: id });
