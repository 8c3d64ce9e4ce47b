import { z } from 'zod';

import {
  AMOUNT_UNITS,
  CAUSES,
  DISPOSAL_METHODS,
  DRUG_FORMS,
  EVENT_FLAGS,
  EVENT_TYPES,
  RECEIPT_SOURCES,
  SCHEDULES,
} from '../vocabulary';

import { paperworkSchema } from './actions';
import { calendarDate, id, instant, quantity } from './common';

/** What only some event types carry. */
const eventDetailsSchema = paperworkSchema
  .extend({
    scannedSeal: z.string(),
    previousSeal: z.string(),
    newSeal: z.string().describe("The item's own seal or label from this event on"),
    newKitSeal: z.string(),
    lotNo: z.string().describe("The item's lot from this event on"),
    expiry: calendarDate.describe("The item's expiry from this event on"),
    previousLotNo: z.string(),
    previousExpiry: calendarDate,
    firstCountedQty: quantity,
    source: z.enum(RECEIPT_SOURCES),
    vendorId: id,
    vendorName: z.string(),
    vendorRegistrationNo: z.string(),
    vendorAddress: z.string(),
    gtin: z.string(),
    shortBy: quantity,
    linkedItemId: id.describe('The other half of a split'),
    takenBack: z.boolean(),
    faceToFace: z.boolean(),
    unpacked: z.boolean(),
    suspectTampering: z.boolean(),
    method: z.enum(DISPOSAL_METHODS),
    manner: z.string(),
    place: z.string(),
    discrepancyId: id,
    cause: z.enum(CAUSES),
    heldAction: z.enum(['apply', 'dismiss']),
  })
  .partial();
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/** The part of an event that all the events of one action share. */
const signingSchema = z.object({
  actionId: id,
  actorId: id,
  signatureUrl: z.string(),
  actorPhotoUrl: z.string().nullable(),
  actorStatement: z.string().nullable(),
  witnessId: id.nullable(),
  witnessSignatureUrl: z.string().nullable(),
  witnessPhotoUrl: z.string().nullable(),
  witnessStatement: z.string().nullable(),
  at: instant.describe("The device's time"),
  recordedAt: instant.describe("The server's time"),
  effectiveAt: instant.describe('What reports use: `at`, or `recordedAt` if the clock was wrong'),
  recordedBy: id,
  deviceId: z.string(),
});
export type Signing = z.infer<typeof signingSchema>;

const ledgerEventSchema = signingSchema.extend({
  id,
  itemId: id,
  seq: z.int().describe("Its place in the item's chain, from 1"),
  type: z.enum(EVENT_TYPES),
  qty: z.int().describe('The units it concerns'),
  delta: z.int().describe('What it adds to the balance'),
  balance: z.int(),
  drugId: id,
  drugName: z.string(),
  concentration: z.string(),
  schedule: z.enum(SCHEDULES),
  form: z.enum(DRUG_FORMS),
  unitId: id.describe('Where the item is after it'),
  custodianId: id.describe('Who holds the item after it'),
  kitId: id.nullable(),
  fromUnitId: id.nullable().describe('Where the item was when it was signed'),
  fromStaffId: id.nullable().describe('Who held the item when it was signed'),
  toUnitId: id.nullable(),
  toStaffId: id.nullable(),
  countedQty: quantity.nullable(),
  expectedQty: z.int().nullable(),
  amount: z.number().nullable(),
  amountUnit: z.enum(AMOUNT_UNITS).nullable(),
  doseId: id.nullable(),
  victimId: id.nullable(),
  note: z.string().nullable(),
  photoUrl: z.string().nullable(),
  details: eventDetailsSchema,
  flags: z.array(z.enum(EVENT_FLAGS)),
});
/** An event as the rules make it, before it is hashed and named. */
export type LedgerEvent = z.infer<typeof ledgerEventSchema>;

export const custodyEventSchema = ledgerEventSchema.extend({
  hash: z.string(),
  actorName: z.string(),
  witnessName: z.string().nullable(),
  fromStaffName: z.string().nullable(),
  toStaffName: z.string().nullable(),
  unitName: z.string(),
  fromUnitName: z.string().nullable(),
  toUnitName: z.string().nullable(),
  kitName: z.string().nullable(),
});
export type CustodyEvent = z.infer<typeof custodyEventSchema>;
