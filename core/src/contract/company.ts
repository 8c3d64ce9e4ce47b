import { z } from 'zod';

import { LIMITS } from '../limits';
import { CAPABILITIES, PANELS, PAPERWORK_FIELDS, UNIT_TYPES } from '../vocabulary';

import { code, id, instant, name, requiredText, text } from './common';

const hours = z
  .int('Enter whole hours')
  .min(1, 'Enter at least 1')
  .max(24 * 366 * 2);
export const countRhythm = hours.nullable().describe('Hours between counts; null for no schedule');

export const address = text(LIMITS.name * 3);
export const registrationNo = code;

/** A company's own, editable copy of its setup's defaults. */
export const policySchema = z.object({
  capabilities: z.array(z.enum(CAPABILITIES)).max(CAPABILITIES.length),
  panels: z.array(z.enum(PANELS)).max(PANELS.length).describe('Dashboard panels, the lead first'),
  unitTypes: z.array(z.enum(UNIT_TYPES)).max(UNIT_TYPES.length).describe('Offered first'),
  words: z.object({ kit: code, kits: code, reference: code }),
  countNeedsWitness: z.boolean(),
  kitCountEveryHours: countRhythm,
  dosePaperwork: z.array(z.enum(PAPERWORK_FIELDS)).max(PAPERWORK_FIELDS.length),
  wasteDueHours: hours,
});
export type Policy = z.infer<typeof policySchema>;

const companyFields = z.object({
  name,
  licenseNo: registrationNo,
  timeZone: requiredText(LIMITS.code),
  reportTime: z.iso.time({ precision: -1, error: 'Enter a time such as 07:00' }),
  address: address.nullable(),
  deaNumber: registrationNo.nullable(),
});

export const companySchema = companyFields.extend({
  id,
  setup: code,
  policy: policySchema,
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

const starterKeys = z.array(code).max(LIMITS.parLines).default([]);
const startersSchema = z
  .object({ units: starterKeys, kits: starterKeys, drugs: starterKeys })
  .describe("The keys of the setup's starters to create. Without them, none is.");
export type Starters = z.infer<typeof startersSchema>;

export const newCompanySchema = companyFields
  .partial({ address: true, deaNumber: true })
  .extend({ setup: code.default('general'), starters: startersSchema.optional() });
export type NewCompany = z.input<typeof newCompanySchema>;

export const companyChangeSchema = companyFields
  .extend({ policy: policySchema.partial() })
  .partial();
export type CompanyChange = z.input<typeof companyChangeSchema>;
