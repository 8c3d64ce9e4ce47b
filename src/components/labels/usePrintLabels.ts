import type { Item } from '@vialtrail/core/contract/stock';

import { useLedger } from '../../hooks/ledger/useLedger';
import { LABEL_SIDE_MARGIN, labelSheet } from '../../print/labels';
import { usePrint } from '../../print/usePrint';

export function usePrintLabels(): (items: Item[]) => void {
  const { drugs, units } = useLedger();
  const { print } = usePrint();
  return (items) => print(() => labelSheet(items, drugs, units), LABEL_SIDE_MARGIN);
}
