import { and, sql } from 'drizzle-orm';

import { picturesHash } from '../custody/hashing';
import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { media, mediaFiles } from '../media/tables';
import { staff } from '../staff/tables';

import { eventFault, type Findings, type Scope } from './findings';

/** Checks each file against its hash, and those hashes against the events. No file leaves PostgreSQL. */
export async function checkPictures(
  tx: Transaction,
  scope: Scope,
  findings: Findings,
): Promise<void> {
  const inScope = and(...equalIfGiven(events, scope, ['companyId', 'itemId']));
  // A company's evidence is all that is claimed, by held actions too, but for staff photos.
  const isEvidence = scope.itemId
    ? sql`action_id in (select action_id from ${events} where ${inScope})`
    : sql`company_id = ${scope.companyId} and action_id is not null
        and not exists (select from ${staff} where staff.id = action_id)`;
  const evidence = sql`(select id, sha256, action_id from ${media} where ${isEvidence}) evidence`;

  findings.pictures += await tx.$count(evidence);
  await findings.addEach<{ id: string; itemId: string | null }>(
    tx,
    sql`
      select id, (select item_id from ${events} where action_id = evidence.action_id and ${inScope} limit 1) as "itemId"
      from ${evidence} left join ${mediaFiles} on media_id = id
      where encode(sha256(content), 'hex') is distinct from evidence.sha256`,
    ({ id, itemId }) => ({
      record: 'picture',
      id,
      itemId,
      message: 'A signature or photo is not the one that was uploaded',
    }),
  );
  await findings.addEach<{ id: string; itemId: string; seq: number }>(
    tx,
    sql`
      select id, item_id as "itemId", seq from ${events}
      left join (select action_id, ${picturesHash} as found from ${evidence} group by action_id) pictures using (action_id)
      where ${inScope} and found is distinct from pictures_hash`,
    (event) =>
      eventFault(event, `A signature or photo of event ${event.seq} was swapped or removed`),
  );
}
