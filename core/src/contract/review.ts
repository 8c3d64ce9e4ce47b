import { z } from 'zod';

import { LIMITS } from '../limits';
import { MEASURES, READINGS } from '../review/measures';
import { ROLES } from '../vocabulary';

import { id, text } from './common';
import { rangeQuery } from './reports';

const reading = z.enum(READINGS);

const figureSchema = z.object({
  measure: z.enum(MEASURES),
  hits: z.int(),
  occasions: z.int(),
  witnessId: id.nullable().describe('For `sameWitness`, whose signatures `hits` counts'),
  comparison: z
    .object({
      peers: z.int(),
      peerRate: z.number(),
      chance: z.number().describe('Of a figure this high; 1 for one that is not above the peers'),
    })
    .nullable(),
  reading,
});
export type ReviewFigure = z.infer<typeof figureSchema>;

export const reviewedPersonSchema = z.object({
  id,
  name: z.string(),
  role: z.enum(ROLES),
  reading: reading.describe('That of their most telling figure'),
  figures: z.array(figureSchema),
});
export type ReviewedPerson = z.infer<typeof reviewedPersonSchema>;

const onScreen = rangeQuery.safeExtend({ format: z.literal('json').default('json') });

export const reviewQuery = onScreen.safeExtend({
  search: text(LIMITS.name).default('').describe("Part of a person's name"),
});

export const figureEventsQuery = onScreen.safeExtend({
  staffId: id,
  measure: z.enum(MEASURES),
  witnessId: id.optional(),
});
export type FigureEventsQuery = z.infer<typeof figureEventsQuery>;
