import type { Entry } from '@vialtrail/core/contract/actions';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import { sumAmounts, timesUnits } from '@vialtrail/core/custody/amounts';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { missingPaperwork } from '@vialtrail/core/custody/doseRecord';
import { type DoseDraw, drawAmount, type Drawing, drawUnits } from '@vialtrail/core/stock/drawing';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';

import {
  type PaperworkValues,
  paperworkValues,
  statedIn,
} from '../../../components/doses/paperwork';
import { type FormFields, useFormFields } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { placeOf } from '../../witnessing';

interface Measure {
  /** An amount, or whole units of a drug that is only counted. */
  given: number | null;
  /** The items to draw on once the first is used up. */
  furtherIds: string[];
}

export interface DoseDraft extends Drawing<DoseDraw> {
  drug: Drug | undefined;
  measure: FormFields<Measure>;
  paperwork: FormFields<PaperworkValues>;
  /** The required paperwork fields that are still blank. */
  missing: Dose['missing'];
  /** The other stock of the drug that is to hand. */
  nearby: Item[];
  units: number;
  leftOver: number;
  entries: Entry[];
}

export function useDoseDraft(item: Item | undefined, earlier: Dose | undefined): DoseDraft {
  const { company, drugs, items } = useLedger();
  const measure = useFormFields<Measure>({ given: null, furtherIds: [] });
  const paperwork = useFormFields(paperworkValues(earlier));
  const { given, furtherIds } = measure.values;
  const drug = drugs.get(item?.drugId ?? '');
  const perUnit = drug?.amountPerUnit;
  const remainder = earlier?.owed ?? 0;

  // An emptied vial has left its kit, so any stock at its unit may follow it.
  const isNearby = (other: Item): boolean =>
    other.drugId === item?.drugId &&
    other.id !== item.id &&
    other.unitId === item.unitId &&
    (other.kitId === item.kitId || item.qtyUnits === 0) &&
    isOffered('administered', other);
  const nearby = [...items.values()].filter(isNearby).sort(byEarliestExpiry);
  const further =
    nearby.length === 1
      ? nearby
      : furtherIds.flatMap((id) => nearby.find((other) => other.id === id) ?? []);

  const drawing = (): Drawing<DoseDraw> => {
    if (!item || !given) return { draws: [], lacking: 0 };
    return perUnit
      ? drawAmount(given, perUnit, [item, ...further], remainder)
      : drawUnits(given, [item, ...further]);
  };
  const { draws, lacking } = drawing();
  const units = draws.reduce((sum, { qty }) => sum + qty, lacking);
  const stated = statedIn(paperwork.values);

  return {
    drug,
    measure,
    paperwork,
    missing: missingPaperwork(
      { type: 'administered', paperwork: stated, victimId: paperwork.values.victimId },
      company.policy,
    ),
    nearby,
    draws,
    lacking,
    units,
    leftOver: perUnit && given ? sumAmounts(timesUnits(perUnit, units), remainder, -given) : 0,
    entries: (lacking > 0 ? [] : draws).map((draw) => ({
      type: 'administered',
      ...placeOf(draw.item),
      ...stated,
      qty: draw.qty,
      amount: draw.amount,
      doseId: draw.item.id === earlier?.itemId ? earlier.id : undefined,
    })),
  };
}
