import { type KitStatus, kitStatuses } from '@vialtrail/core/stock/kitStatus';
import { type LowUnit, unitsBelowPar } from '@vialtrail/core/stock/par';
import { useMemo, useState } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow, useToday } from '../../../hooks/useNow';
import { type Source, useSource } from '../../picking/useSource';
import { deliveriesFor, type Delivery } from '../deliveries';

// As many as one trip from the vault takes.
const TICKED_AT_FIRST = 8;

interface Restock {
  source: Source;
  /** The units that the source could refill. */
  low: LowUnit[];
  lowStore: LowUnit | undefined;
  lowKits: KitStatus[];
  /** One for each unit that is ticked. */
  deliveries: Delivery[];
  tick: (unitId: string, ticked: boolean) => void;
}

/** What is low and how to refill it. The first units start ticked, unless a link named one. */
export function useRestock(linkedUnitId: string | undefined): Restock {
  const ledger = useLedger();
  const { units, items, drugs } = ledger;
  const now = useNow();
  const today = useToday();
  const source = useSource();
  const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({});

  const belowPar = useMemo(
    () =>
      sortedBy(
        unitsBelowPar(units.values(), items.values(), drugs, today),
        ({ unit }) => unit.name,
      ),
    [units, items, drugs, today],
  );
  const lowStore = belowPar.find(({ unit }) =>
    source.unitId ? unit.id === source.unitId : unit.type === 'vault',
  );
  const low = belowPar.filter((each) => each !== lowStore);
  const linked = low.find(({ unit }) => unit.id === linkedUnitId);
  const ticked = low.filter(
    (each, place) => ticks[each.unit.id] ?? (linked ? each === linked : place < TICKED_AT_FIRST),
  );

  return {
    source,
    low,
    lowStore,
    lowKits: kitStatuses(ledger, now).filter(
      ({ kit, shortfalls }) => shortfalls.length > 0 && !kit.inTransit,
    ),
    deliveries: deliveriesFor(ticked, source.stock, drugs, today),
    tick: (unitId, value) => setTicks({ ...ticks, [unitId]: value }),
  };
}
