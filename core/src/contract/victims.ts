import { z } from 'zod';

import { TRIAGES, VICTIM_STATUSES } from '../vocabulary';

import { code, id, instant, note } from './common';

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

export const victimChangeSchema = victimFields.partial();
export const newVictimSchema = victimFields.partial({ status: true }).extend({ id: id.optional() });
export type NewVictim = z.input<typeof newVictimSchema>;
