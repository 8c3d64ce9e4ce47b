import { discrepancySchema } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent, LedgerEvent } from '@vialtrail/core/contract/events';
import { doseSchema, itemSchema, kitSchema } from '@vialtrail/core/contract/stock';
import type { Changes } from '@vialtrail/core/custody/decision';
import { sealKey } from '@vialtrail/core/custody/seals';
import { getTableColumns, sql } from 'drizzle-orm';

import type { Transaction } from '../db/connection';
import { columnsOf, insertGiven, list, prepareVariants, updateGiven } from '../db/statements';
import { discrepancies } from '../discrepancies/tables';
import { media } from '../media/tables';
import { doses, items, kits, usedSeals } from '../stock/tables';

import type { Loaded } from './facts';
import { CHAIN_START, type ChainedEvent, HASH_VERSION, hashEvent } from './hashing';
import { namedIds, nameEvent, type Names, selectNames } from './names';
import { actions, events } from './tables';

const { position, ...eventColumns } = getTableColumns(events);
const itemColumns = { ...columnsOf(items, itemSchema), lastHash: items.lastHash };
const doseColumns = columnsOf(doses, doseSchema);
const discrepancyColumns = columnsOf(discrepancies, discrepancySchema);

// New rows are never upserted: an id that is taken, in any company, must fail and not overwrite.
const WRITES = {
  newActions: insertGiven('newActions', actions, getTableColumns(actions)),
  newEvents: insertGiven('newEvents', events, eventColumns),
  newSeals: insertGiven('newSeals', usedSeals, getTableColumns(usedSeals)),
  newItems: insertGiven('newItems', items, { ...itemColumns, companyId: items.companyId }),
  newDoses: insertGiven('newDoses', doses, { ...doseColumns, companyId: doses.companyId }),
  opened: insertGiven('opened', discrepancies, {
    ...discrepancyColumns,
    companyId: discrepancies.companyId,
  }),
  changedItems: updateGiven('changedItems', items, itemColumns),
  changedDoses: updateGiven('changedDoses', doses, doseColumns),
  changedKits: updateGiven('changedKits', kits, columnsOf(kits, kitSchema)),
  resolved: updateGiven('resolved', discrepancies, discrepancyColumns),
};
type Part = keyof typeof WRITES;
const PARTS = Object.keys(WRITES) as Part[];

const getWriteStatement = prepareVariants<Part, { names: Names }>(
  'custody_write',
  WRITES,
  (parts) => {
    const writes = parts.map(([part, write]) => sql`${sql.identifier(part)} as (${write})`);
    return sql`
    with ${sql.join(writes, sql`, `)}, claimed as (
      update ${media} set action_id = ${sql.placeholder('actionId')}
      where id = any(${list('uploads')})
    )
    ${selectNames(list('named'))}`;
  },
);

/** Hashes each event onto its item's chain, and moves `lastHashes` on. */
export function chain(
  events: LedgerEvent[],
  companyId: string,
  { picturesHashes, lastHashes }: Pick<Loaded, 'picturesHashes' | 'lastHashes'>,
): ChainedEvent[] {
  return events.map((event) => {
    const picturesHash = picturesHashes.get(event.actionId) ?? '';
    const chained = { companyId, picturesHash, hashVersion: HASH_VERSION, hash: '', ...event };
    chained.hash = hashEvent(chained, lastHashes.get(event.itemId) ?? CHAIN_START);
    lastHashes.set(event.itemId, chained.hash);
    return chained;
  });
}

/** Writes a request and all that it changed in one round trip, and gives back its events, named. */
export async function writeChanges(
  tx: Transaction,
  action: typeof actions.$inferInsert,
  changes: Changes,
  loaded: Loaded,
): Promise<CustodyEvent[]> {
  const { companyId } = action;
  const { facts, lastHashes } = loaded;
  const chained = chain(changes.events, companyId, loaded);
  const itemRows = changes.items.map((item) => ({ lastHash: lastHashes.get(item.id), ...item }));
  const itemIdBySeal = new Map(itemRows.map((item) => [sealKey(item.bagSeal), item.id]));

  const rows: Record<Part, { id?: string; key?: string }[]> = {
    newActions: [action],
    newEvents: chained,
    // Sorted, so that two writers who want the same seals cannot each hold one.
    newSeals: changes.seals.toSorted().map((key) => ({ key, itemId: itemIdBySeal.get(key) })),
    newItems: itemRows.filter(({ id }) => !facts.items.get(id)),
    newDoses: changes.doses.filter(({ id }) => !facts.doses.get(id)),
    opened: changes.discrepancies.filter(({ status }) => status === 'open'),
    changedItems: itemRows.filter(({ id }) => facts.items.get(id)),
    changedDoses: changes.doses.filter(({ id }) => facts.doses.get(id)),
    changedKits: changes.kits,
    resolved: changes.discrepancies.filter(({ status }) => status === 'resolved'),
  };
  const parts = PARTS.filter((part) => rows[part].length > 0);
  const values: Record<string, unknown> = {
    actionId: action.id,
    uploads: loaded.uploads.map(({ id }) => id),
    named: namedIds(chained),
  };
  for (const part of parts) {
    values[part] = JSON.stringify(rows[part].map((row) => ({ companyId, ...row })));
    values[`${part}Ids`] = rows[part].map(({ id }) => id);
  }

  const { names } = await getWriteStatement((part) => parts.includes(part))(tx, values);
  return chained.map((event) => nameEvent(event, names));
}
