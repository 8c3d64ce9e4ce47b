import { z } from 'zod';

import { id, instant } from './common';

const faultSchema = z.object({
  record: z.enum(['event', 'item', 'picture', 'checkpoint', 'dose', 'discrepancy', 'report']),
  id: z.string().describe("The record's id, a checkpoint's number, or the date of a day's totals"),
  itemId: id.nullable(),
  drug: z.string().nullable(),
  seal: z.string().nullable().describe('What the item is known by, if it still exists'),
  message: z.string(),
});
export type Fault = z.infer<typeof faultSchema>;

export const checkpointSchema = z.object({
  number: z.int(),
  at: instant,
  code: z.string().describe('To compare with a copy kept outside the database'),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const verificationSchema = z.object({
  sound: z.boolean(),
  at: instant,
  events: z.int(),
  items: z.int(),
  pictures: z.int(),
  lastCheckpoint: checkpointSchema.nullable(),
  faultCount: z.int(),
  faults: z.array(faultSchema).describe('The first thousand'),
});
export type Verification = z.infer<typeof verificationSchema>;

export const verificationStatusSchema = z.object({
  running: z.boolean(),
  interrupted: z.boolean().describe('The latest run stopped without a result'),
  last: verificationSchema.nullable().describe('The last run that finished'),
});
export type VerificationStatus = z.infer<typeof verificationStatusSchema>;
