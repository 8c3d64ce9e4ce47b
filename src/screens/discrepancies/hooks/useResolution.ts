import type { Action, Resolution } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';
import type { Changes } from '@vialtrail/core/custody/decision';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import { decideResolution, needsRecount, recountsToApply } from '@vialtrail/core/custody/resolve';
import type { Cause } from '@vialtrail/core/vocabulary';
import { listText } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';

import { type FormFields, useFormFields } from '../../../components/shared';
import {
  type DiscrepancyOnItem,
  useDiscrepancy,
} from '../../../hooks/discrepancies/useDiscrepancies';
import { useFacts } from '../../../hooks/ledger/useFacts';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../../navigation/routes';
import { holderWords } from '../../transfer/shipments';
import { verdictOf } from '../../witnessing';

interface Findings {
  note: string;
  cause: Cause;
  counts: Partial<Record<string, number | null>>;
}

export interface Recount {
  key: string;
  item: Item;
  qty: number | null;
}

export interface ResolutionDraft {
  discrepancy: DiscrepancyOnItem | undefined;
  heldAction: Action | undefined;
  form: FormFields<Findings>;
  recounts: Recount[];
  /** The figure that opened it will not do. */
  needsFreshCount: boolean;
  fields: Omit<Resolution, 'signatureUrl'>;
  changes: Changes | null;
  refusal: Refusal | null;
  /** "from 10 to 9". Empty where no balance changes. */
  correction: string;
  /** "Ann at Medic 1". Empty where no item changes custodian or unit. */
  newHolder: string;
}

export function useResolution({
  discrepancyId,
  heldAction: choice,
}: RootRoutes['Resolve']): ResolutionDraft {
  const ledger = useLedger();
  const facts = useFacts()();
  const { open, detail } = useDiscrepancy(discrepancyId);
  const form = useFormFields<Findings>({ note: '', cause: 'unexplained', counts: {} });
  const held = detail?.held;
  // A held action can name stock that has since left the working set.
  const items = {
    get: (id: string) => facts.items.get(id) ?? held?.items.find((item) => item.id === id),
  };

  const itemsToCount = (): Item[] => {
    if (open && open.kind !== 'held') return [open.item];
    if (!held || choice !== 'apply') return [];
    return [...recountsToApply(held, items).keys()].flatMap((id) => items.get(id) ?? []);
  };
  const standing =
    open?.kind !== 'held' && open && !needsRecount(open, open.item) ? open.counted : null;
  const recounts = itemsToCount().map((item) => {
    // A figure is forgotten when the balance moves under it.
    const key = `${item.id} ${item.qtyUnits}`;
    const { [key]: qty = standing } = form.values.counts;
    return { key, item, qty };
  });

  const counted = recounts.flatMap(({ item, qty }) =>
    qty === null ? [] : [{ itemId: item.id, countedQty: qty, bookQty: item.qtyUnits }],
  );
  const fields = {
    note: form.values.note.trim(),
    cause: form.values.cause,
    heldAction: choice,
    bookQty: open?.item.qtyUnits,
    countedQty: counted.find(({ itemId }) => itemId === open?.itemId)?.countedQty,
    recounts: counted.filter(({ itemId }) => itemId !== open?.itemId),
  };
  const unsigned = { ...fields, note: 'rehearsal', signatureUrl: 'rehearsal' };
  const verdict = verdictOf(
    open ? decideResolution({ ...facts, items }, open, unsigned, held?.action) : null,
  );

  const moves = (verdict.changes?.items ?? []).flatMap(({ id, qtyUnits, bagSeal }, _, all) => {
    const before = items.get(id)?.qtyUnits ?? 0;
    const words = `from ${numberText(before)} to ${numberText(qtyUnits)}`;
    return before === qtyUnits ? [] : [all.length > 1 ? `${words} for ${bagSeal}` : words];
  });

  const newHolders = (verdict.changes?.items ?? [])
    .filter(({ id, custodianId, unitId }) => {
      const before = items.get(id);
      return before && (before.custodianId !== custodianId || before.unitId !== unitId);
    })
    .map(({ custodianId, unitId }) => holderWords(ledger, custodianId, unitId));

  return {
    ...verdict,
    discrepancy: open,
    heldAction: held?.action,
    form,
    recounts,
    needsFreshCount: recounts.length > 0 && standing === null,
    fields,
    correction: listText(moves),
    newHolder: listText([...new Set(newHolders)]),
  };
}
