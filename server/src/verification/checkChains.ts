import { type Item, itemSchema } from '@vialtrail/core/contract/stock';
import { and, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { CHAIN_START, type ChainedEvent, hashEvent } from '../custody/hashing';
import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { createRowCodec } from '../db/rowCodec';
import { columnsOf, jsonRows, list, prepare, selectByIds } from '../db/statements';
import { items } from '../stock/tables';

import { eventFault, type Findings, itemFault, type Scope } from './findings';

// Small, because requests wait while a batch is hashed.
const BATCH_ROWS = 400;

const REPLAYED = {
  qtyUnits: 'balance',
  drugId: 'drug',
  unitId: 'unit',
  custodianId: 'custodian',
  lotNo: 'lot',
  expiry: 'expiry',
  bagSeal: 'seal',
} as const;
type Field = keyof typeof REPLAYED;

/** An item's row, or what its events so far say that the row should be. */
type Standing = Partial<Pick<Item, Field>> & { id: string; eventCount: number; lastHash: string };

/** A condition on an item id. */
type Partition = (itemId: PgColumn) => SQL;

const UUID_MIDPOINT = '80000000-0000-0000-0000-000000000000';
/** One for each connection, because a single cursor yields events more slowly than they are hashed. */
export const ITEM_PARTITIONS: Partition[] = [
  (itemId: PgColumn): SQL => lt(itemId, UUID_MIDPOINT),
  (itemId: PgColumn): SQL => gte(itemId, UUID_MIDPOINT),
];

function missing(first: number, last: number): string {
  return first === last
    ? `Its event ${first} is missing`
    : `Its events ${first} to ${last} are missing`;
}

function replay(chain: Standing, event: ChainedEvent, findings: Findings): void {
  // Spread, since an edited row may hold any JSON here.
  const { lotNo, expiry, newSeal } = (event.details = { ...event.details });
  if (event.seq > chain.eventCount + 1) {
    findings.add(itemFault(chain.id, missing(chain.eventCount + 1, event.seq - 1)));
  } else if (hashEvent(event, chain.lastHash) !== event.hash) {
    findings.add(eventFault(event, `Event ${event.seq} is not as it was recorded`));
  } else if ((chain.qtyUnits ?? 0) + event.delta !== event.balance) {
    findings.add(eventFault(event, `The balance after event ${event.seq} does not add up`));
  }

  // It goes on from what is stored, so that one bad event is named alone.
  chain.eventCount = event.seq;
  chain.lastHash = event.hash;
  chain.qtyUnits = event.balance;
  chain.drugId = event.drugId;
  chain.unitId = event.unitId;
  chain.custodianId = event.custodianId;
  chain.lotNo = lotNo ?? chain.lotNo;
  chain.expiry = expiry ?? chain.expiry;
  chain.bagSeal = newSeal ?? chain.bagSeal;
}

function differences(chain: Standing, row: Standing | undefined): string[] {
  if (!row) return ['It has events, but the item itself is gone'];
  if (row.eventCount > chain.eventCount) return [missing(chain.eventCount + 1, row.eventCount)];
  if (row.eventCount < chain.eventCount || row.lastHash !== chain.lastHash) {
    return ['Its last event is not the one that was recorded'];
  }
  return (Object.keys(REPLAYED) as Field[])
    .filter((field) => row[field] !== chain[field])
    .map((field) =>
      field.endsWith('Id')
        ? `Its ${REPLAYED[field]} is not the one that its events give`
        : `Its ${REPLAYED[field]} is ${row[field]}, but its events give ${chain[field]}`,
    );
}

const standingSchema = itemSchema.pick({
  id: true,
  eventCount: true,
  qtyUnits: true,
  drugId: true,
  unitId: true,
  custodianId: true,
  lotNo: true,
  expiry: true,
  bagSeal: true,
});
const standingColumns = { ...columnsOf(items, standingSchema), lastHash: items.lastHash };
const readStandings = prepare<{ rows: Standing[] }>(
  'verification_items',
  sql`select ${jsonRows(selectByIds(items, standingColumns, list('itemIds')))} as rows`,
);

const eventCodec = createRowCodec(events);

async function fetchBatch(tx: Transaction): Promise<{ packed: string }[]> {
  return (await tx.$client.query(`fetch ${BATCH_ROWS} from chains`)).rows;
}

async function compareWithItems(
  tx: Transaction,
  companyId: string,
  chains: Standing[],
  findings: Findings,
): Promise<void> {
  const { rows } = await readStandings(tx, { companyId, itemIds: chains.map(({ id }) => id) });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  findings.items += chains.length;
  for (const chain of chains) {
    for (const message of differences(chain, rowsById.get(chain.id)))
      findings.add(itemFault(chain.id, message));
  }
}

/** Recomputes each chain of the partition, and replays it against its item's row, a batch at a time. */
export async function checkChains(
  tx: Transaction,
  scope: Scope,
  findings: Findings,
  inPartition: Partition,
): Promise<void> {
  const { companyId, itemId } = scope;
  // A year BC prints as the same year AD, so an event hidden there must count as missing.
  const inOurEra = sql`least(at, recorded_at, effective_at) > '1000-01-01'`;
  await tx.execute(sql`
    declare chains no scroll cursor for
    select ${eventCodec.encoded} as packed from ${events}
    where ${and(...equalIfGiven(events, scope, ['companyId', 'itemId']), inOurEra)}
      and ${inPartition(events.itemId)}
    order by item_id, seq`);

  const chains: Standing[] = [];
  function replayEvent(event: ChainedEvent): void {
    let chain = chains.at(-1);
    if (chain?.id !== event.itemId) {
      chain = { id: event.itemId, eventCount: 0, lastHash: CHAIN_START };
      chains.push(chain);
    }
    replay(chain, event, findings);
    findings.events += 1;
  }

  let batch = await fetchBatch(tx);
  while (batch.length > 0) {
    // PostgreSQL reads the next batch while this one is hashed.
    const nextBatch = fetchBatch(tx);
    for (const { packed } of batch) replayEvent(eventCodec.decode(packed));
    batch = await nextBatch;
    // The last chain may continue in the next batch.
    await compareWithItems(tx, companyId, chains.splice(0, chains.length - 1), findings);
  }
  await compareWithItems(tx, companyId, chains, findings);

  await findings.addEach<{ id: string }>(
    tx,
    sql`
      select id from ${items}
      where ${and(...equalIfGiven(items, { companyId, id: itemId }, ['companyId', 'id']))}
        and ${inPartition(items.id)}
        and not exists (select from ${events} where item_id = items.id and company_id = ${companyId})`,
    ({ id }) => itemFault(id, 'It has no events'),
  );
}
