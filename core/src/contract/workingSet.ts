import { z } from 'zod';

import { LIMITS } from '../limits';

import { id } from './common';
import { companySchema } from './company';
import { drugSchema, unitSchema, vendorSchema } from './directory';
import { discrepancySchema } from './discrepancies';
import { badgedStaffSchema } from './staff';
import { doseSchema, itemSchema, kitSchema } from './stock';
import { victimSchema } from './victims';

export const workingSetQuery = z.object({
  since: z.string().optional().describe('The cursor of the last answer'),
  unanswered: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(LIMITS.unansweredActions))
    .optional()
    .describe('Ids, separated by commas, of actions that were sent and not answered'),
});

/**
 * What a tablet needs to work offline. With `since`, only the rows that changed after that cursor,
 * among them rows that have left the set, such as emptied items.
 */
export const workingSetSchema = z.object({
  cursor: z.string(),
  complete: z.boolean().describe('True when this is the whole set, not the changes'),
  taken: z.array(id).describe('Those of the unanswered actions that these rows show'),
  company: companySchema,
  units: z.array(unitSchema),
  vendors: z.array(vendorSchema),
  drugs: z.array(drugSchema),
  staff: z.array(badgedStaffSchema),
  kits: z.array(kitSchema),
  items: z.array(itemSchema).describe('On hand, quarantined, or named by a dose below'),
  discrepancies: z.array(discrepancySchema).describe('Open'),
  doses: z.array(doseSchema).describe('With waste owed or paperwork missing'),
  victims: z.array(victimSchema).describe('Not closed'),
});
export type WorkingSet = z.infer<typeof workingSetSchema>;
