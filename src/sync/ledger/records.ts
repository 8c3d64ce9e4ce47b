import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import type { WorkingSet } from '@vialtrail/core/contract/workingSet';
import { sealKey } from '@vialtrail/core/custody/seals';

const TABLES = [
  'units',
  'vendors',
  'drugs',
  'staff',
  'kits',
  'items',
  'discrepancies',
  'doses',
  'victims',
] as const;

/** The working set by id. A map keeps its identity until one of its rows changes. */
export type Records = Pick<WorkingSet, 'company'> & {
  [Table in (typeof TABLES)[number]]: ReadonlyMap<string, WorkingSet[Table][number]>;
} & {
  /** By seal key, the item last seen with it. Versions share it, so no change rebuilds it. */
  sealHints: Map<string, string>;
};

type StockRows = Pick<WorkingSet, 'kits' | 'items' | 'discrepancies' | 'doses'>;
type Stock = Pick<Records, keyof StockRows | 'sealHints'>;

function merge<Row extends { id: string }>(
  table: ReadonlyMap<string, Row> | undefined,
  rows: Row[],
  belongs: (row: Row) => boolean = () => true,
): ReadonlyMap<string, Row> {
  if (table && rows.length === 0) return table;
  const merged = new Map(table);
  for (const row of rows) {
    if (belongs(row)) merged.set(row.id, row);
    else merged.delete(row.id);
  }
  return merged;
}

/** An emptied item stays until the next whole set, since a receipt or a dose may still name it. */
export function mergeStock(stock: Stock | null, rows: StockRows): Stock {
  const sealHints = stock?.sealHints ?? new Map<string, string>();
  for (const { id, bagSeal } of rows.items) sealHints.set(sealKey(bagSeal), id);
  return {
    sealHints,
    kits: merge(stock?.kits, rows.kits),
    items: merge(stock?.items, rows.items),
    discrepancies: merge(stock?.discrepancies, rows.discrepancies, (row) => row.status === 'open'),
    doses: merge(stock?.doses, rows.doses, (dose) => dose.owed > 0 || dose.missing.length > 0),
  };
}

/** A drug from a 0.1.0 cache has no `recalls`. */
function addDrugDefaults({ recalls = [], ...drug }: Drug): Drug {
  return { ...drug, recalls };
}

export function mergeWorkingSet(before: Records | null, set: WorkingSet): Records {
  const records = set.complete ? null : before;
  const sameCompany = records && JSON.stringify(records.company) === JSON.stringify(set.company);
  if (sameCompany && rowCount(set) === 0) return records;
  return {
    company: sameCompany ? records.company : set.company,
    units: merge(records?.units, set.units),
    vendors: merge(records?.vendors, set.vendors),
    drugs: merge(records?.drugs, set.drugs.map(addDrugDefaults)),
    staff: merge(records?.staff, set.staff),
    victims: merge(records?.victims, set.victims, (victim) => victim.status !== 'closed'),
    ...mergeStock(records, set),
  };
}

export function itemBySeal({ items, sealHints }: Records, code: string): Item | undefined {
  const item = items.get(sealHints.get(sealKey(code)) ?? '');
  return item && sealKey(item.bagSeal) === sealKey(code) ? item : undefined;
}

export function rowCount(set: WorkingSet): number {
  return TABLES.reduce((sum, table) => sum + set[table].length, 0);
}
