import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  AMOUNT_UNITS,
  CAUSES,
  DISPOSAL_METHODS,
  ORDER_TYPES,
  RECEIPT_SOURCES,
} from '../vocabulary';

import {
  amount,
  calendarDate,
  code,
  id,
  instant,
  note,
  positiveQuantity,
  quantity,
  requiredText,
  text,
} from './common';

const mediaUrl = requiredText(LIMITS.scan);
const shortText = text(LIMITS.name);

const signerSchema = z.object({
  staffId: id,
  badge: text(LIMITS.scan).optional().describe("The badge's code, or the whole text of its QR"),
  badgeTyped: z.boolean().optional(),
  signatureUrl: mediaUrl,
  photoUrl: mediaUrl.optional(),
  photoFromLibrary: z.boolean().optional(),
  statement: note.optional().describe('The sentence shown above the pad'),
});
export type Signer = z.infer<typeof signerSchema>;

export const paperworkSchema = z
  .object({
    reference: shortText.describe('Incident, run, record or Rx number'),
    orderNo: shortText,
    patientRef: shortText,
    authorisedBy: shortText,
    orderType: z.enum(ORDER_TYPES),
    fillNo: quantity,
    fillDate: calendarDate,
    ndc: text(LIMITS.code),
  })
  .partial();
export type Paperwork = z.infer<typeof paperworkSchema>;

const anyEntry = z.object({
  id: id.optional().describe('The id that its event gets'),
  itemId: id,
  note: note.optional(),
  photoUrl: mediaUrl.optional(),
  sealTyped: z.boolean().optional(),
});

// Which optional evidence an entry needs is a custody rule: see custody/requirements.ts.
const onItem = anyEntry.extend({
  fromUnitId: id,
  fromStaffId: id,
  scannedSeal: text(LIMITS.code).optional(),
  countedQty: quantity.optional().describe('What is in the bag after the entry'),
  firstCountedQty: quantity.optional().describe('The first figure, where they counted again'),
});

const received = anyEntry.extend({
  type: z.literal('received'),
  drugId: id,
  vendorId: id.nullish(),
  lotNo: code,
  expiry: calendarDate,
  bagSeal: code,
  unsealed: z.boolean().optional().describe('bagSeal is a label on open stock'),
  qty: positiveQuantity,
  toUnitId: id,
  toStaffId: id,
  source: z.enum(RECEIPT_SOURCES).optional(),
  gtin: text(LIMITS.code).optional(),
  orderNo: shortText.optional().describe('Form 222, CSOS or invoice number'),
  shortBy: positiveQuantity.optional().describe('Units ordered that did not come'),
  reference: shortText.optional().describe('The Rx number of a fill that returns to stock'),
});

const transfer = onItem.extend({
  type: z.literal(['transfer_out', 'transfer_in']),
  toUnitId: id.nullish(),
  toStaffId: id.nullish(),
});

const drawn = {
  qty: quantity,
  amount: amount.optional(),
  doseId: id.optional().describe('The dose whose remainder this draws on'),
};

const dose = onItem.extend({
  type: z.literal(['administered', 'dispensed']),
  ...drawn,
  victimId: id.optional(),
  ...paperworkSchema.shape,
});

const manner = shortText.optional().describe('How it was made unusable');
const wastedOrLost = onItem.extend({ type: z.literal(['wasted', 'lost']), ...drawn, manner });
const broken = onItem.extend({ type: z.literal('broken'), qty: positiveQuantity });
const expired = onItem.extend({ type: z.literal('expired') });
const count = onItem.extend({ type: z.literal('count') });

const sealReplaced = onItem.extend({
  type: z.literal('seal_replaced'),
  newSeal: code,
  kitId: id.optional().describe("Given when the kit's seal is replaced, not the item's own"),
  suspectTampering: z.boolean().optional(),
});

const split = onItem.extend({
  type: z.literal('split'),
  qty: positiveQuantity,
  newItemId: id,
  newSeal: code,
  unsealed: z.boolean().optional(),
});

const packed = onItem.extend({
  type: z.literal('packed'),
  kitId: id.nullable().describe('Null takes the item out of its kit'),
});

const disposed = onItem.extend({
  type: z.literal('disposed'),
  qty: positiveQuantity,
  method: z.enum(DISPOSAL_METHODS),
  vendorId: id.optional().describe('Who took it; not needed when it was destroyed'),
  orderNo: shortText.optional(),
  manner,
  place: shortText.optional(),
});

const amended = onItem.extend({
  type: z.literal('amended'),
  lotNo: code.optional(),
  expiry: calendarDate.optional(),
  doseId: id.optional(),
  amount: amount.optional(),
  victimId: id.optional(),
  ...paperworkSchema.omit({ fillNo: true, fillDate: true, ndc: true }).shape,
});

const entrySchema = z.discriminatedUnion('type', [
  received,
  transfer,
  dose,
  wastedOrLost,
  broken,
  expired,
  count,
  sealReplaced,
  split,
  packed,
  disposed,
  amended,
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends Entry['type']> = Entry & { type: Type };

const sentFromDevice = z.object({
  id,
  deviceId: code,
  at: instant,
  queued: z.boolean().optional().describe('True when nobody is waiting for the answer any more'),
  madeBy: id.optional().describe('The account that was signed in, if another one sends it'),
});

export const actionSchema = sentFromDevice.extend({
  actor: signerSchema,
  witness: signerSchema.nullish(),
  entries: z.array(entrySchema).min(1).max(LIMITS.entriesPerAction),
});
export type Action = z.infer<typeof actionSchema>;

const bookQty = quantity
  .optional()
  .describe('The balance that the resolver saw; refused if it moved');

export const resolutionSchema = sentFromDevice.partial().extend({
  note: requiredText(LIMITS.note),
  signatureUrl: mediaUrl,
  statement: note.optional(),
  cause: z.enum(CAUSES).optional(),
  countedQty: quantity.optional(),
  bookQty,
  heldAction: z.enum(['apply', 'dismiss']).optional(),
  recounts: z
    .array(z.object({ itemId: id, countedQty: quantity, bookQty }))
    .max(LIMITS.entriesPerAction)
    .optional()
    .describe("Recounts of a held action's other items"),
});
export type Resolution = z.infer<typeof resolutionSchema>;

const countMismatchSchema = z.object({ itemId: id, expected: quantity, counted: quantity });
const remainderMismatchSchema = z.object({
  itemId: id,
  expected: amount,
  counted: amount,
  amountUnit: z.enum(AMOUNT_UNITS),
});

export const abandonedCountSchema = sentFromDevice.extend({
  counts: z
    .array(z.union([remainderMismatchSchema, countMismatchSchema]))
    .min(1)
    .max(LIMITS.entriesPerAction),
});
export type AbandonedCount = z.infer<typeof abandonedCountSchema>;
