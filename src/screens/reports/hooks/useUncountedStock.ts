import { awaitsInventoryCount } from '@vialtrail/core/records/inventory';
import type { RegisteredLocation } from '@vialtrail/core/records/locations';
import { groupBy } from '@vialtrail/core/stock/balances';
import { instantAt } from '@vialtrail/core/wallClock';
import { countText } from '@vialtrail/core/words/quantities';

import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import type { RootRoutes } from '../../../navigation/routes';

interface Uncounted {
  key: string;
  name: string;
  detail: string;
  target: RootRoutes['Count'];
}

/** What a location has still to count today, as the counts that would cover it. */
export function useUncountedStock({ unitIds }: RegisteredLocation): Uncounted[] {
  const { company, items, kits, units } = useLedger();
  const today = useToday();
  const dayStart = instantAt(company.timeZone, today);
  const here = new Set(unitIds);
  const uncounted = [...items.values()].filter(
    (item) => here.has(item.unitId) && awaitsInventoryCount(item, dayStart),
  );
  // A count of a unit or a kit leaves out what is in transit, so that is counted by itself.
  const counts = groupBy(uncounted, (item) =>
    item.releasedAt ? item.id : (item.kitId ?? item.unitId),
  );

  return [...counts].map(([key, held]) => {
    const place = kits.get(key) ?? units.get(key);
    if (!place)
      return { key, name: held[0]?.bagSeal ?? '', detail: 'In transit', target: { itemId: key } };
    const target = kits.has(key) ? { kitId: key } : { unitId: key };
    return { key, name: place.name, detail: countText(held.length, 'item'), target };
  });
}
