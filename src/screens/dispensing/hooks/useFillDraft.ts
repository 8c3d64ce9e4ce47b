import type { Entry, Paperwork } from '@vialtrail/core/contract/actions';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import { fillKey } from '@vialtrail/core/custody/fills';
import { type Drawing, drawUnits } from '@vialtrail/core/stock/drawing';

import { type FormFields, useFormFields } from '../../../components/shared';
import { useDoses } from '../../../hooks/doses/useDoses';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { placeOf } from '../../witnessing';
import { getDrawOrder } from '../shelf';

interface Prescription {
  reference: string;
  fillNo: number | null;
  qty: number | null;
  backCount: boolean;
}

export interface FillDraft extends Drawing {
  form: FormFields<Prescription>;
  fill: Paperwork;
  /** The same fill, if it is on the record already. */
  repeats: Dose | undefined;
  /** The bottles that the back-count covers. */
  counted: Item[];
  entries: Entry[];
}

export function useFillDraft(first: Item | undefined, bottles: Item[]): FillDraft {
  const { company, drugs } = useLedger();
  const { policy, timeZone } = company;
  const now = useNow();
  const form = useFormFields<Prescription>({
    reference: '',
    fillNo: 0,
    qty: null,
    backCount: true,
  });
  const { fillNo, qty, backCount } = form.values;
  const fill = { reference: form.values.reference.trim(), fillNo: fillNo ?? 0 };
  const key = fillKey(fill, now, timeZone);
  // Offline, the search by reference fails, so the cached unfiltered list is checked too.
  const knownFills = [...useDoses(fill.reference, key !== null).rows, ...useDoses().rows];

  const shelf = first ? getDrawOrder(first, bottles, drugs) : [];
  const { draws, lacking } = drawUnits(qty ?? 0, shelf);
  const drawnOn = draws.map(({ item }) => item);
  // Where a count takes a witness, one person's back-count covers only the bottles that they opened.
  const untouched = backCount && !policy.countNeedsWitness ? shelf.slice(drawnOn.length) : [];
  const entries = [
    ...draws.map((draw): Entry => ({
      type: 'dispensed',
      ...placeOf(draw.item),
      ...fill,
      qty: draw.qty,
    })),
    ...untouched.map((item): Entry => ({ type: 'count', ...placeOf(item) })),
  ];

  return {
    form,
    fill,
    draws,
    lacking,
    repeats: knownFills.find(
      (dose) => key && dose.fillKey === key && dose.drugId === first?.drugId,
    ),
    counted: backCount ? [...drawnOn, ...untouched] : [],
    entries: qty && lacking === 0 ? entries : [],
  };
}
