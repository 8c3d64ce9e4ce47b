import type { Policy } from '@vialtrail/core/contract/company';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { findRecall } from '@vialtrail/core/stock/recalls';
import { useState } from 'react';

import { askToDiscard, type FormFields, useFormFields } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { newId } from '../../../sync/ids';
import type { Flow } from '../../witnessing';
import { type Lot, type Packing, type ReceiptLine, UNKNOWN_LOT } from '../receiptFields';

export interface ReceiptLines {
  /** What is signed for: the committed lines or, while there are none, the draft. */
  lines: ReceiptLine[];
  /** Whether any line is committed. */
  hasList: boolean;
  /** The line in the two forms. Null until its drug is known. */
  draft: ReceiptLine | null;
  lotForm: FormFields<Lot>;
  packingForm: FormFields<Packing>;
  /** Fills the draft from a pack's barcode, and passes the steps that it answers. */
  identifyLot: (lot: Lot) => void;
  /** Adds the draft to the list, or replaces the line that it was loaded from. */
  commitDraft: () => void;
  /** Returns to the list and leaves it unchanged. Asks first if the draft was edited. */
  cancelDraft: () => Promise<void>;
  editLine: (line: ReceiptLine) => void;
  removeLine: (line: ReceiptLine) => void;
}

function getDefaultWay({ capabilities }: Policy): Packing['way'] {
  if (capabilities.includes('numberedVials')) return 'numbered';
  return capabilities.includes('unsealedStock') ? 'unsealed' : 'sealed';
}

function createEmptyPacking(way: Packing['way']): Packing {
  return { way, sealed: [], unsealed: [{ key: 'first', qty: null }], firstNo: '', lastNo: '' };
}

export function useReceiptLines(flow: Flow): ReceiptLines {
  const { company, drugs } = useLedger();
  const today = useToday();
  const [committedLines, setCommittedLines] = useState<ReceiptLine[]>([]);
  const [draftKey, setDraftKey] = useState(newId);
  const lotForm = useFormFields(UNKNOWN_LOT);
  const packingForm = useFormFields(createEmptyPacking(getDefaultWay(company.policy)));

  const packing = packingForm.values;
  const drug = drugs.get(lotForm.values.drugId ?? '');
  const draft = drug ? { key: draftKey, drug, lot: lotForm.values, packing } : null;
  const hasList = committedLines.length > 0;

  const resetDraft = (): void => {
    setDraftKey(newId());
    lotForm.reset(UNKNOWN_LOT);
    packingForm.reset(createEmptyPacking(packing.way));
    flow.update(() => ({ passed: [] }));
  };

  return {
    lines: draft && !hasList ? [draft] : committedLines,
    hasList,
    draft,
    lotForm,
    packingForm,
    identifyLot(lot) {
      // On a rescan, quantities that equal the previous packCount take the new one.
      const unsealed = packing.unsealed.map((bag) =>
        bag.qty === lotForm.values.packCount ? { ...bag, qty: lot.packCount } : bag,
      );
      lotForm.reset(lot);
      packingForm.reset({ ...packing, unsealed });
      flow.pass('pack');
      flow.reopen('packing');
      // The delivery step validates a return to stock against the drug.
      if (lot.drugId !== drug?.id) flow.reopen('delivery');
      const hasWarning =
        isPastExpiry(lot.expiry, today) ||
        findRecall(drugs.get(lot.drugId ?? ''), lot.lotNo) !== undefined;
      if (lot.lotNo && !hasWarning) flow.pass('lot');
      else flow.reopen('lot');
    },
    commitDraft() {
      if (!draft) return;
      const isListed = committedLines.some(({ key }) => key === draftKey);
      setCommittedLines(
        isListed
          ? committedLines.map((line) => (line.key === draftKey ? draft : line))
          : [...committedLines, draft],
      );
      resetDraft();
    },
    async cancelDraft() {
      const isEdited = lotForm.dirty || packingForm.dirty;
      if (!isEdited || (await askToDiscard())) resetDraft();
    },
    editLine(line) {
      setDraftKey(line.key);
      lotForm.reset(line.lot);
      packingForm.reset(line.packing);
      flow.update(() => ({ passed: ['pack', 'lot'] }));
    },
    removeLine(line) {
      setCommittedLines((current) => current.filter(({ key }) => key !== line.key));
    },
  };
}
