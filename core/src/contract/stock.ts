import { z } from 'zod';

import { END_STATES, ITEM_STATES, PAPERWORK_FIELDS } from '../vocabulary';

import { paperworkSchema } from './actions';
import { calendarDate, code, id, instant, name, quantity } from './common';
import { parSchema } from './directory';

export const itemSchema = z.object({
  id,
  drugId: id,
  vendorId: id.nullable(),
  gtin: z.string().nullable(),
  lotNo: code,
  expiry: calendarDate,
  bagSeal: code,
  unsealed: z.boolean(),
  qtyUnits: quantity,
  state: z.enum(ITEM_STATES),
  unitId: id,
  custodianId: id,
  kitId: id.nullable(),
  releasedAt: instant.nullable().describe('Set while it is in transit, whatever its state'),
  toUnitId: id.nullable(),
  toStaffId: id.nullable(),
  confirmedExpired: z.boolean(),
  endedAs: z.enum(END_STATES).nullable(),
  openDiscrepancies: z.int(),
  lastCountedQty: quantity.describe('Once it agrees with the book, it follows the book'),
  lastCountedAt: instant.describe('A receipt counts as the first count'),
  lastGoodCountAt: instant,
  correctedAt: instant.nullable().describe('When a resolution last set the book to a count'),
  writtenOff: z.int().describe('Units that resolutions took and have not given back'),
  receivedAt: instant,
  eventCount: z.int(),
});
export type Item = z.infer<typeof itemSchema>;

const kitFields = z.object({
  name,
  homeUnitId: id.describe('Where it is kept when it is not checked out'),
  par: parSchema,
  active: z.boolean(),
});
export const kitSchema = kitFields.extend({
  id,
  unitId: id,
  custodianId: id.nullable(),
  seal: code.nullable(),
  opened: z.boolean().describe('Something went in or out since it was last sealed'),
  inTransit: z.boolean(),
  itemIds: z.array(id),
  handedOverAt: instant.nullable(),
});
export const kitChangeSchema = kitFields.partial();
export const newKitSchema = kitFields.partial({ par: true, active: true });
export type Kit = z.infer<typeof kitSchema>;
export type NewKit = z.input<typeof newKitSchema>;

/** One dose or fill. Amounts are in the drug's unit: drawn = given + redosed + wasted + lost + owed. */
export const doseSchema = z.object({
  id: id.describe("Its event's id"),
  type: z.enum(['administered', 'dispensed']),
  actionId: id,
  itemId: id,
  drugId: id,
  unitId: id,
  staffId: id,
  victimId: id.nullable(),
  fromDoseId: id.nullable().describe('The earlier dose whose remainder it drew on'),
  at: instant,
  qty: quantity,
  drawn: z.number().nullable().describe('Null for a drug that is only counted'),
  given: z.number().nullable(),
  redosed: z.number(),
  wasted: z.number(),
  lost: z.number(),
  owed: z.number(),
  paperwork: paperworkSchema,
  fillKey: z.string().nullable(),
  missing: z.array(z.enum(['amount', ...PAPERWORK_FIELDS])),
});
export type Dose = z.infer<typeof doseSchema>;
