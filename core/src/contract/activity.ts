import { z } from 'zod';

import { id, instant, pageQuery } from './common';

export const activitySchema = z.object({
  id: z.int(),
  at: instant,
  topic: z.enum(['staff', 'access', 'company', 'unit', 'vendor', 'drug', 'stock', 'records']),
  actorId: id.nullable().describe("Null for the server's admin command"),
  summary: z.string().describe('A whole sentence, with names as they read today'),
  actorName: z.string(),
  action: z.string().describe('What the actor did, such as "renamed Kim Lee"'),
  detail: z.string().nullable().describe('What follows the action in `summary`'),
});
export type Activity = z.infer<typeof activitySchema>;

export const activityQuery = pageQuery.extend({
  itemId: id.optional().describe('Only the abandoned counts of this item'),
});
