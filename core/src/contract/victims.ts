import { z } from 'zod';

import { LIMITS } from '../limits';
import { TRIAGES, VICTIM_STATUSES } from '../vocabulary';

import { code, id, instant, note, pageQuery, text } from './common';
import { doseSchema } from './stock';

const victimFields = z.object({
  tag: code,
  triage: z.enum(TRIAGES),
  locationText: note,
  status: z.enum(VICTIM_STATUSES),
});

export const victimSchema = victimFields.extend({
  id,
  companyId: id,
  reportedBy: id,
  updatedAt: instant,
});
export type Victim = z.infer<typeof victimSchema>;

const heldDoseSchema = doseSchema
  .pick({ itemId: true, drugId: true, staffId: true, at: true, qty: true, given: true })
  .extend({ discrepancyId: id });
export type HeldDose = z.infer<typeof heldDoseSchema>;

export const treatedVictimSchema = victimSchema.extend({
  doses: z.array(doseSchema).describe('The drugs given, oldest first'),
  heldDoses: z.array(heldDoseSchema).describe('Reported, and awaiting review'),
});
export type TreatedVictim = z.infer<typeof treatedVictimSchema>;

export const victimQuery = pageQuery.extend({
  status: z
    .enum([...VICTIM_STATUSES, 'open'])
    .optional()
    .describe('`open` is all but closed'),
  search: text(LIMITS.name)
    .optional()
    .describe('Words that must each occur in the tag or the location'),
});

export const victimChangeSchema = victimFields.partial();
export const newVictimSchema = victimFields.partial({ status: true }).extend({ id: id.optional() });
