import { z } from 'zod';

import { LIMITS } from '../limits';
import { AMOUNT_UNITS, DRUG_FORMS, SCHEDULES, UNIT_TYPES } from '../vocabulary';

import { amount, code, id, instant, name, positiveQuantity, requiredText, text } from './common';
import { address, countRhythm, registrationNo } from './company';

const owned = { id, companyId: id };

export const parSchema = z
  .array(z.object({ drugId: id, qty: positiveQuantity }))
  .max(LIMITS.parLines);
export type Par = z.infer<typeof parSchema>;

const unitFields = z.object({
  name,
  type: z.enum(UNIT_TYPES, 'Choose a type'),
  active: z.boolean(),
  deaNumber: registrationNo.nullable().describe("Null where the company's number applies"),
  address: address.nullable(),
  countEveryHours: countRhythm,
  par: parSchema,
});
export const unitSchema = unitFields.extend(owned);
export const unitChangeSchema = unitFields.partial();
export const newUnitSchema = unitChangeSchema.extend(
  unitFields.pick({ name: true, type: true }).shape,
);
export type Unit = z.infer<typeof unitSchema>;
export type NewUnit = z.input<typeof newUnitSchema>;

const vendorFields = z.object({
  name,
  registrationNo,
  contactRole: text(LIMITS.name),
  address: address.nullable(),
});
export const vendorSchema = vendorFields.extend(owned);
export const vendorChangeSchema = vendorFields.partial();
export const newVendorSchema = vendorFields.partial({ address: true });
export type Vendor = z.infer<typeof vendorSchema>;
export type NewVendor = z.input<typeof newVendorSchema>;

const drugFields = z.object({
  name,
  concentration: name,
  schedule: z.enum(SCHEDULES, 'Choose a schedule'),
  packageBarcode: text(LIMITS.scan).describe('Empty until a pack has been scanned'),
  barcodes: z
    .array(z.object({ code: requiredText(LIMITS.scan), packCount: positiveQuantity.nullable() }))
    .max(LIMITS.barcodesPerDrug)
    .describe('More pack codes, each with the units in one pack'),
  form: z.enum(DRUG_FORMS),
  amountPerUnit: amount.nullable(),
  amountUnit: z.enum(AMOUNT_UNITS).nullable(),
  volumeMl: amount.nullable(),
});

const recallSchema = z.object({ lotNo: code, recalledAt: instant });
export const recallChangeSchema = z.object({ lotNo: code, recalled: z.boolean() });
export type Recall = z.infer<typeof recallSchema>;
export type RecallChange = z.infer<typeof recallChangeSchema>;

export const drugSchema = drugFields.extend({
  ...owned,
  recalls: z.array(recallSchema).describe('Recalled lots. Lot numbers are case-insensitive'),
});
export const drugChangeSchema = drugFields.partial();
export const newDrugSchema = drugChangeSchema.extend(
  drugFields.pick({ name: true, concentration: true, schedule: true }).shape,
);
export type Drug = z.infer<typeof drugSchema>;
export type NewDrug = z.input<typeof newDrugSchema>;
