/** A ledger table is replaced whenever it changes, so its identity is a sound cache key. */
export function memoizeByTable<Table extends object, Result extends object>(
  compute: (table: Table) => Result,
): (table: Table) => Result {
  const cache = new WeakMap<Table, Result>();
  return (table) => {
    const result = cache.get(table) ?? compute(table);
    cache.set(table, result);
    return result;
  };
}
