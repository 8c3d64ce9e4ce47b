import { z } from 'zod';

import { LIMITS } from '../limits';
import { AMOUNT_UNITS, DRUG_FORMS, EVENT_FLAGS, EVENT_TYPES, ITEM_STATES } from '../vocabulary';

import { calendarDate, code, id, instant, pageQuery, text } from './common';
import { discrepancySchema, heldActionSchema } from './discrepancies';
import { custodyEventSchema } from './events';
import { doseSchema, itemSchema } from './stock';

const lotNo = code.describe('The whole lot number, in any letter case');

export const itemQuery = pageQuery.extend({
  unitId: id.optional(),
  drugId: id.optional(),
  custodianId: id.optional(),
  state: z.enum(ITEM_STATES).optional(),
  onHand: z.stringbool().optional().describe('Whether anything is left of it'),
  expiresBefore: calendarDate.optional().describe('Also orders the list, earliest expiry first'),
  receivedUntil: calendarDate.optional().describe('A company date, itself included'),
  lotNo: lotNo.optional(),
  search: text(LIMITS.name).optional().describe("Part of a seal, a lot number or a drug's name"),
});
export type ItemQuery = z.infer<typeof itemQuery>;

const bound = z
  .union([calendarDate, instant], 'Give a date such as 2027-01-07, or a time')
  .describe('A company date or a time, itself included');

export const eventQuery = pageQuery.extend({
  itemId: id.optional(),
  kitId: id.optional(),
  staffId: id.optional().describe('Signed it, gave the item up or received it'),
  actorId: id.optional(),
  witnessId: id.optional(),
  victimId: id.optional(),
  doseId: id.optional().describe('The dose and all that followed from it'),
  actionId: id.optional(),
  type: z.enum(EVENT_TYPES).optional(),
  flag: z.enum(EVENT_FLAGS).optional(),
  from: bound.optional(),
  to: bound.optional(),
});
export type EventQuery = z.infer<typeof eventQuery>;

export const wasteOwedQuery = pageQuery.extend({ staffId: id.optional() });
export type WasteOwedQuery = z.infer<typeof wasteOwedQuery>;

export const doseQuery = pageQuery.extend({
  itemId: id.optional(),
  victimId: id.optional(),
  lotNo: lotNo.optional(),
  drugId: id.optional(),
  reference: text(LIMITS.name).optional().describe('The whole incident, run, record or Rx number'),
  incomplete: z.stringbool().optional().describe('Whether its amount or paperwork is missing'),
});
export type DoseQuery = z.infer<typeof doseQuery>;

export const namedDoseSchema = doseSchema.extend({
  staffName: z.string(),
  unitName: z.string(),
  drugName: z.string(),
  concentration: z.string(),
  form: z.enum(DRUG_FORMS),
  amountUnit: z.enum(AMOUNT_UNITS).nullable(),
  lotNo: z.string(),
  bagSeal: z.string(),
  victimTag: z.string().nullable(),
  returned: z.boolean().describe('Whether the fill was returned to stock'),
});
export type NamedDose = z.infer<typeof namedDoseSchema>;

export const wasteOwedSchema = namedDoseSchema
  .pick({
    staffId: true,
    staffName: true,
    itemId: true,
    drugId: true,
    drugName: true,
    amountUnit: true,
    at: true,
  })
  .extend({ doseId: id, amount: z.number() });
export type WasteOwed = z.infer<typeof wasteOwedSchema>;

export const discrepancyQuery = pageQuery.extend({
  status: discrepancySchema.shape.status.optional(),
  itemId: id.optional(),
  victimId: id.optional().describe('Holds an action with a dose for this victim'),
});
export type DiscrepancyQuery = z.infer<typeof discrepancyQuery>;

export const listedDiscrepancySchema = discrepancySchema.extend({
  item: itemSchema.describe('As it is now'),
  resolvedByName: z.string().nullable(),
});
export type ListedDiscrepancy = z.infer<typeof listedDiscrepancySchema>;

const handlerSchema = z.object({
  staffId: id,
  name: z.string(),
  wasCustodian: z.boolean(),
  signed: z.array(z.enum(EVENT_TYPES)).describe('What they signed, as actor or witness'),
  lastAt: instant,
});
export type Handler = z.infer<typeof handlerSchema>;

export const discrepancyDetailSchema = listedDiscrepancySchema.extend({
  event: custodyEventSchema.nullable().describe('The event that opened it'),
  resolution: custodyEventSchema.nullable().describe('The event that resolved it'),
  held: heldActionSchema.extend({ items: z.array(itemSchema) }).nullable(),
  handlers: z.array(handlerSchema).describe('Who had the stock since its last good count'),
});
export type DiscrepancyDetail = z.infer<typeof discrepancyDetailSchema>;
