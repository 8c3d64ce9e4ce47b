import { drugMatcher } from '@vialtrail/core/codes/catalogue';
import { scannedText } from '@vialtrail/core/codes/gs1';
import { readScan } from '@vialtrail/core/codes/scan';
import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { Scanner } from '../../../components/capture/Scanner';
import { Sheet } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Ledger } from '../../../sync/ledger/ledger';
import { type InventoryView, WHOLE_INVENTORY } from '../hooks/useInventoryView';

function viewFor(code: string, ledger: Ledger): Partial<InventoryView> {
  const scan = readScan(code, {
    itemIdBySeal: (seal) => ledger.itemBySeal(seal)?.id,
    kitIdBySeal: (seal) => ledger.kitBySeal(seal)?.id,
    staffIdByBadge: (badge) => ledger.staffByBadge(badge)?.id,
    drugsFitting: drugMatcher([...ledger.drugs.values()]),
  });
  if (scan.kind === 'badge') return { filters: { custodianId: scan.id } };
  if (scan.kind === 'package' && (scan.drugId ?? scan.lot)) {
    return { filters: { drugId: scan.drugId ?? undefined }, search: scan.lot ?? '' };
  }
  return {
    search: scannedText(code).slice(0, LIMITS.code),
    itemId: scan.kind === 'item' ? scan.id : undefined,
  };
}

interface Props {
  onFound: (view: InventoryView) => void;
  onClose: () => void;
}

export function FindByScanSheet({ onFound, onClose }: Props): ReactElement {
  const ledger = useLedger();
  return (
    <Sheet
      title="Find by scanning"
      subtitle="A seal opens its item. A pack or a badge lists its stock."
      onClose={onClose}
    >
      <Scanner
        label="Seal, pack or badge code"
        onScan={({ code }) => {
          onFound({ ...WHOLE_INVENTORY, ...viewFor(code, ledger) });
          onClose();
        }}
      />
    </Sheet>
  );
}
