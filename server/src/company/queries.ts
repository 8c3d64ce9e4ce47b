import type { Company } from '@vialtrail/core/contract/company';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { found } from '../http/errors';

import { companies } from './tables';

const byId = (db: Queryable, id: string) => db.select().from(companies).where(eq(companies.id, id));

export async function companyById(db: Queryable, id: string): Promise<Company> {
  return found(await byId(db, id), 'company');
}

/** Custody writes, which only refer to the company, do not wait for this lock. */
export async function lockCompany(tx: Queryable, id: string): Promise<Company> {
  return found(await byId(tx, id).for('no key update'), 'company');
}
