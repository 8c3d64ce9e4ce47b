import { isMistypedDeaNumber, MISTYPED_DEA_NUMBER } from '@vialtrail/core/codes/dea';
import type { Par } from '@vialtrail/core/contract/directory';
import { and, eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { invalidField } from '../http/errors';

import { drugs } from './tables';

export function checkDeaNumbers(fields: Record<string, string | null | undefined>): void {
  for (const [field, value] of Object.entries(fields)) {
    if (value && isMistypedDeaNumber(value)) throw invalidField(field, MISTYPED_DEA_NUMBER);
  }
}

export async function checkPar(db: Queryable, companyId: string, par: Par = []): Promise<void> {
  if (par.length === 0) return;
  const drugIds = par.map(({ drugId }) => drugId);
  const known = await db.$count(
    drugs,
    and(eq(drugs.companyId, companyId), inArray(drugs.id, drugIds)),
  );
  if (known < par.length) {
    throw invalidField('par', 'Each par level must name a different drug from your catalog');
  }
}
