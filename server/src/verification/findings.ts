import type { Fault } from '@vialtrail/core/contract/verification';
import { type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../db/connection';

const FAULTS_KEPT = 1000;

export type Finding = Omit<Fault, 'drug' | 'seal'>;

/** A company's whole ledger, or one item of it. */
export interface Scope {
  companyId: string;
  itemId?: string;
}

/** What the checks of one verification have read and found. */
export class Findings {
  events = 0;
  items = 0;
  pictures = 0;
  faultCount = 0;
  readonly faults: Finding[] = [];

  add(fault: Finding): void {
    this.faultCount += 1;
    if (this.faults.length < FAULTS_KEPT) this.faults.push(fault);
  }

  /** Adds a fault for each row of a query, without reading more rows than can be kept. */
  async addEach<Row>(tx: Transaction, query: SQL, faultOf: (row: Row) => Finding): Promise<void> {
    // Materialized, or the limit makes the planner choose a fast start over a fast full scan.
    const { rows } = await tx.execute<{ total: number }>(sql`
      with faulty as materialized (${query})
      select *, count(*) over ()::int as total from faulty limit ${FAULTS_KEPT}`);
    for (const row of rows) this.add(faultOf(row as Row));
    this.faultCount += (rows[0]?.total ?? 0) - rows.length;
  }
}

export function itemFault(itemId: string, message: string): Finding {
  return { record: 'item', id: itemId, itemId, message };
}

export function eventFault(
  { id, itemId }: { id: string; itemId: string },
  message: string,
): Finding {
  return { record: 'event', id, itemId, message };
}
