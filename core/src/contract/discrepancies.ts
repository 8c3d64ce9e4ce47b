import { z } from 'zod';

import { CAUSES, DISCREPANCY_KINDS } from '../vocabulary';

import { actionSchema } from './actions';
import { id, instant } from './common';
import { custodyEventSchema } from './events';
import { doseSchema, itemSchema, kitSchema } from './stock';

export const discrepancySchema = z.object({
  id,
  kind: z.enum(DISCREPANCY_KINDS),
  itemId: id,
  eventId: id.nullable(),
  heldActionId: id.nullable(),
  reason: z.string().nullable().describe('Why it opened, where the figures do not say'),
  expected: z.int(),
  counted: z.int(),
  status: z.enum(['open', 'resolved']),
  openedAt: instant,
  lastGoodCountAt: instant,
  involvedIds: z.array(id).describe('The signers and the custodian'),
  resolutionNote: z.string().nullable(),
  resolvedBy: id.nullable(),
  resolvedAt: instant.nullable(),
  cause: z.enum(CAUSES).nullable(),
  adjustment: z.int().nullable().describe('What resolving added to the balance'),
  heldOutcome: z.enum(['apply', 'dismiss']).nullable(),
  selfResolved: z.boolean(),
});
export type Discrepancy = z.infer<typeof discrepancySchema>;

export const heldActionSchema = z.object({ action: actionSchema, sentBy: id, receivedAt: instant });
export type HeldAction = z.infer<typeof heldActionSchema>;

/** What an action or a resolution changed. */
export const recordedSchema = z.object({
  events: z.array(custodyEventSchema),
  items: z.array(itemSchema),
  discrepancies: z.array(discrepancySchema),
  kits: z.array(kitSchema),
  doses: z.array(doseSchema),
});
export type Recorded = z.infer<typeof recordedSchema>;
