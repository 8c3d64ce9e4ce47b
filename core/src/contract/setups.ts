import { z } from 'zod';

import { code, name, positiveQuantity } from './common';
import { policySchema } from './company';
import { drugSchema, unitSchema } from './directory';

const key = code.describe('Names this starter within its setup');
const starterPar = z.record(code, positiveQuantity).describe("Units to keep, by the drug's key");

const starterDrugSchema = drugSchema
  .pick({
    name: true,
    concentration: true,
    schedule: true,
    form: true,
    amountPerUnit: true,
    amountUnit: true,
    volumeMl: true,
  })
  .extend({ key });

const starterUnitSchema = unitSchema
  .pick({ name: true, type: true, countEveryHours: true })
  .extend({ key, par: starterPar });

const starterKitSchema = z.object({
  key,
  name,
  homeUnit: code.describe("Its unit's key"),
  par: starterPar,
});

/** One file of core/setups. */
export const setupFileSchema = z.object({
  title: name,
  summary: name,
  icon: code.describe('An Ionicons name'),
  order: z.int().describe('Its place in the list of setups'),
  policy: policySchema,
  units: z.array(starterUnitSchema),
  kits: z.array(starterKitSchema),
  drugs: z.array(starterDrugSchema),
});

export const setupSchema = setupFileSchema.extend({ id: code.describe("Its file's name") });
export type Setup = z.infer<typeof setupSchema>;
