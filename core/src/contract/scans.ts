import { z } from 'zod';

import type { Scan } from '../codes/scan';
import { LIMITS } from '../limits';

import { id, requiredText } from './common';

export const scanRequestSchema = z.object({ code: requiredText(LIMITS.scan) });

const ifPresent = z.string().nullable();

export const scanSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('package'),
    gtin: ifPresent,
    lot: ifPresent,
    expiry: ifPresent,
    serial: ifPresent,
    drugId: id.nullable().describe('Set when exactly one drug fits'),
    packCount: z.int().nullable(),
    drugIds: z.array(id).describe('Every drug that fits'),
  }),
  z.object({ kind: z.literal(['item', 'kit', 'badge']), id }),
  z.object({ kind: z.literal('unknown') }),
]) satisfies z.ZodType<Scan>;
