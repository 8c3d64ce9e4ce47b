import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy, isUsable, unitsByDrug } from '@vialtrail/core/stock/balances';
import type { UnitType } from '@vialtrail/core/vocabulary';
import { countText } from '@vialtrail/core/words/quantities';
import { useMemo, useState } from 'react';

import type { Choice } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';

const STORES: readonly UnitType[] = ['vault', 'pharmacy', 'hq'];
const NO_STOCK: Item[] = [];

export interface Source {
  /** Undefined while no unit has loose stock. */
  unitId: string | undefined;
  stock: Item[];
  options: Choice<string>[];
  choose: (unitId: string) => void;
}

/** The unit to pick from. Until one is chosen, it is the store with the most loose, usable stock. */
export function useSource(): Source {
  const { items, units, drugs } = useLedger();
  const today = useToday();
  const [chosenId, choose] = useState<string>();

  const shelves = useMemo(() => {
    const byUnit = groupBy(items.values(), (item) =>
      !item.kitId && !item.releasedAt && isUsable(item, drugs, today) ? item.unitId : null,
    );
    return [...units.values()]
      .map((unit) => {
        const stock = byUnit.get(unit.id) ?? NO_STOCK;
        const total = stock.reduce((sum, { qtyUnits }) => sum + qtyUnits, 0);
        return { unit, stock, total, rank: STORES.includes(unit.type) ? 0 : 1 };
      })
      .filter(({ total }) => total > 0)
      .sort((a, b) => a.rank - b.rank || b.total - a.total);
  }, [items, units, drugs, today]);

  const shelf = shelves.find(({ unit }) => unit.id === chosenId) ?? shelves[0];
  return {
    unitId: shelf?.unit.id,
    stock: shelf?.stock ?? NO_STOCK,
    options: shelves.map(({ unit, stock }) => ({
      value: unit.id,
      label: unit.name,
      detail: `${countText(unitsByDrug(stock).size, 'drug')} in stock`,
    })),
    choose,
  };
}
