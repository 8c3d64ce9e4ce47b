import { z } from 'zod';

import { LIMITS } from '../limits';
import { INVENTORY_MOMENTS } from '../records/inventory';
import { rangeProblem } from '../records/ranges';
import { SCHEDULE_GROUPS } from '../records/schedules';

import { calendarDate, id, instant, pageQuery, text } from './common';

export const reportQuery = pageQuery.extend({
  limit: pageQuery.shape.limit.default(LIMITS.pageRows),
  format: z
    .enum(['json', 'csv', 'print'])
    .default('json')
    .describe('`json` is one page; `csv` and `print` hold every row'),
});
export type ReportQuery = z.infer<typeof reportQuery>;

export const rangeQuery = reportQuery
  .extend({
    from: calendarDate.describe("The company's date, included"),
    to: calendarDate.describe("The company's date, included"),
  })
  .superRefine((range, context) => {
    const message = rangeProblem(range);
    if (message) context.addIssue({ code: 'custom', path: ['to'], message });
  });
export type RangeQuery = z.infer<typeof rangeQuery>;

export const eventsReportQuery = rangeQuery.safeExtend({
  staffId: id.optional().describe('Only what this person signed or witnessed'),
});

const location = text(LIMITS.code)
  .default('')
  .describe("A unit's own DEA number; empty for the company's");
const registration = { location, schedule: z.enum(SCHEDULE_GROUPS).default('II') };

export const recordQuery = rangeQuery.safeExtend({ ...registration, drugId: id.optional() });
export type RecordQuery = z.infer<typeof recordQuery>;

export const inventoryRecordQuery = reportQuery.extend({
  inventoryId: id,
  schedule: registration.schedule,
});
export const itemRecordQuery = reportQuery.extend({ itemId: id });
export const dailyReportQuery = reportQuery.extend({ date: calendarDate });

const columnSchema = z.object({
  key: z.string(),
  label: z.string(),
  kind: z.enum(['text', 'number', 'date', 'time', 'picture']),
  width: z.number().describe('The least width on a screen, in points'),
  under: z.boolean().optional().describe("Shares the previous column's cell, except in a CSV"),
  quietZero: z.boolean().optional().describe('A zero says only that nothing happened'),
  prefix: z.string().optional().describe('Goes before the value, except in a CSV'),
  collapsedPrefix: z
    .string()
    .optional()
    .describe(
      'If set, a screen too narrow for the table shows the column as `under`, with this prefix',
    ),
});
export type ReportColumn = z.infer<typeof columnSchema>;

/** Beside these fields, a row has a value under each column's key. */
export const reportRowSchema = z.looseObject({
  id: z.string(),
  heading: z.string().optional().describe('Starts a new section'),
  strong: z.boolean().optional().describe('A total or a balance'),
  itemId: z.string().optional(),
  staffId: z.string().optional(),
  discrepancyId: z.string().optional(),
  lines: z.array(z.looseObject({})).optional().describe('The same columns for each drug'),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

const tableSchema = z.object({
  title: z.string(),
  note: z.string().optional(),
  columns: z.array(columnSchema),
  rows: z.array(reportRowSchema),
});
export type ReportTable = z.infer<typeof tableSchema>;

const chartSchema = z.object({
  title: z.string(),
  series: z.array(z.string()),
  isRanking: z.boolean().optional().describe('The bars go from the largest down, not through time'),
  bars: z.array(z.object({ label: z.string(), values: z.array(z.number()) })),
});
export type ReportChart = z.infer<typeof chartSchema>;

const factSchema = z.object({ label: z.string(), value: z.string() });
export type ReportFact = z.infer<typeof factSchema>;

const overviewSchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  fileName: z.string().describe('Without an extension'),
  issuer: z.object({ name: z.string(), lines: z.array(z.string()) }),
  citation: z.string().optional(),
  timeZone: z.string(),
  madeAt: instant,
  facts: z.array(factSchema),
  chart: chartSchema.optional(),
  summaries: z.array(tableSchema),
  table: tableSchema.omit({ rows: true }).extend({ empty: z.string() }),
});
export type ReportOverview = z.infer<typeof overviewSchema>;

export const reportPageSchema = z.object({
  rows: z.array(reportRowSchema),
  next: z.string().nullable(),
  overview: overviewSchema.optional().describe('On the first page'),
  pictures: z
    .record(z.string(), z.string())
    .optional()
    .describe('With `format=print`: a data URI for each picture that the rows name'),
});
export type ReportPage = z.infer<typeof reportPageSchema>;
export type PrintableReport = Required<ReportPage>;

const dayFigures = z.object({
  usage: z.number(),
  waste: z.number(),
  breakage: z.number(),
  expired: z.number(),
  lost: z.number(),
  discrepancies: z.number(),
});
export type DayFigures = z.infer<typeof dayFigures>;

const drugLineSchema = dayFigures.extend({
  drugId: id,
  drug: z.string(),
  remainders: z.string().nullable().describe('What was wasted or lost of opened units'),
});
export type DrugLine = z.infer<typeof drugLineSchema>;

export const dailyReportSchema = dayFigures.extend({
  id,
  companyId: id,
  date: calendarDate,
  lines: z.array(drugLineSchema),
  lateEntries: z.int().describe('Entries of earlier days that synced since the report before'),
  selfResolved: z.int().describe('Discrepancies resolved by someone involved in them'),
  checkpoint: z.string(),
  createdAt: instant,
  fileUrl: z.string(),
});
export type DailyReport = z.infer<typeof dailyReportSchema>;

export const newInventorySchema = z.object({
  location,
  moment: z.enum(INVENTORY_MOMENTS, 'Choose opening or close of business'),
});
export type NewInventory = z.input<typeof newInventorySchema>;

export const inventoriesQuery = pageQuery.extend({ location });

export const inventorySchema = z.object({
  id,
  location: z.string(),
  moment: z.enum(INVENTORY_MOMENTS),
  kind: z.enum(['initial', 'biennial']),
  date: calendarDate,
  nextDue: calendarDate,
  takenAt: instant,
  takenBy: id,
});
export type Inventory = z.infer<typeof inventorySchema>;
