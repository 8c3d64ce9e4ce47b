import { and, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { discrepancies } from '../discrepancies/tables';

import { eventFault, type Findings, type Scope } from './findings';

/** Checks that no difference was closed, altered or removed without a signed resolution. */
export async function checkDiscrepancies(
  tx: Transaction,
  scope: Scope,
  findings: Findings,
): Promise<void> {
  const lacksResolution = sql`not exists (
    select from ${events} resolution
    where resolution.company_id = ${scope.companyId} and resolution.type = 'resolved'
      and resolution.item_id = discrepancies.item_id
      and resolution.details ->> 'discrepancyId' = discrepancies.id::text)`;
  const unsigned = sql`status <> 'open' and ${lacksResolution}`;
  await findings.addEach<{ id: string; itemId: string; isUnsigned: boolean }>(
    tx,
    sql`
      select discrepancies.id, discrepancies.item_id as "itemId", ${unsigned} as "isUnsigned"
      from ${discrepancies} left join ${events} on events.id = discrepancies.id
      where ${and(...equalIfGiven(discrepancies, scope, ['companyId', 'itemId']))}
        and (${unsigned} or expected <> expected_qty or counted <> counted_qty)`,
    ({ id, itemId, isUnsigned }) => ({
      record: 'discrepancy',
      id,
      itemId,
      message: isUnsigned
        ? 'A discrepancy was closed without a signed resolution'
        : 'A discrepancy’s figures are not those that were counted',
    }),
  );

  await findings.addEach<{ id: string; itemId: string; seq: number }>(
    tx,
    sql`
      select distinct on (item_id) id, item_id as "itemId", seq from ${events}
      where ${and(...equalIfGiven(events, scope, ['companyId', 'itemId']))}
        and flags <> '{}' and flags @> '{count_mismatch}'
        and not exists (
          select from ${events} later
          where later.item_id = events.item_id and later.seq >= events.seq
            and (later.type = 'resolved' or exists (select from ${discrepancies} where id = later.id)))
        and not exists (select from ${discrepancies} where item_id = events.item_id and ${lacksResolution})
      order by item_id, seq`,
    (event) => eventFault(event, `The discrepancy that event ${event.seq} opened is gone`),
  );
}
