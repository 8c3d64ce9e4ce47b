import type { Item } from '@vialtrail/core/contract/stock';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { CHAIN_START, type ChainedEvent, hashEvent } from '../custody/hashing';
import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { fields } from '../db/statements';
import { items } from '../stock/tables';

import { eventFault, type Findings, itemFault, type Scope } from './findings';

// Small, because requests wait while a batch is hashed.
const BATCH_ROWS = 250;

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

interface Batch {
  events: ChainedEvent[];
  rows: Map<string, Standing>;
}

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

async function readBatch(tx: Transaction, companyId: string): Promise<Batch> {
  const { rows: batch } = await tx.$client.query<ChainedEvent>(`fetch ${BATCH_ROWS} from chains`);
  const itemIds = [...new Set(batch.map((event) => event.itemId))];
  const {
    id,
    eventCount,
    lastHash,
    qtyUnits,
    drugId,
    unitId,
    custodianId,
    lotNo,
    expiry,
    bagSeal,
  } = items;
  const rows = await tx
    .select({
      id,
      eventCount,
      lastHash,
      qtyUnits,
      drugId,
      unitId,
      custodianId,
      lotNo,
      expiry,
      bagSeal,
    })
    .from(items)
    .where(and(sql`${id} = any(${sql.param(itemIds)})`, eq(items.companyId, companyId)));
  return { events: batch, rows: new Map(rows.map((row) => [row.id, row])) };
}

/** Recomputes each chain, and replays it against its item's row, a batch at a time. */
export async function checkChains(
  tx: Transaction,
  scope: Scope,
  findings: Findings,
): Promise<void> {
  const { companyId, itemId } = scope;
  // A year BC prints as the same year AD, so an event hidden there must count as missing.
  const inOurEra = sql`least(at, recorded_at, effective_at) > '1000-01-01'`;
  await tx.execute(sql`
    declare chains no scroll cursor for
    select ${fields(getTableColumns(events))} from ${events}
    where ${and(...equalIfGiven(events, scope, ['companyId', 'itemId']), inOurEra)}
    order by item_id, seq`);

  let current: { chain: Standing; row?: Standing } | undefined;
  function finishChain(): void {
    if (!current) return;
    findings.items += 1;
    for (const message of differences(current.chain, current.row))
      findings.add(itemFault(current.chain.id, message));
  }

  let batch = await readBatch(tx, companyId);
  while (batch.events.length > 0) {
    // PostgreSQL reads the next batch while this one is hashed.
    const next = readBatch(tx, companyId);
    for (const event of batch.events) {
      if (current?.chain.id !== event.itemId) {
        finishChain();
        current = {
          chain: { id: event.itemId, eventCount: 0, lastHash: CHAIN_START },
          row: batch.rows.get(event.itemId),
        };
      }
      replay(current.chain, event, findings);
    }
    findings.events += batch.events.length;
    batch = await next;
  }
  finishChain();

  await findings.addEach<{ id: string }>(
    tx,
    sql`
      select id from ${items}
      where ${and(...equalIfGiven(items, { companyId, id: itemId }, ['companyId', 'id']))}
        and not exists (select from ${events} where item_id = items.id and company_id = ${companyId})`,
    ({ id }) => itemFault(id, 'It has no events'),
  );
}
