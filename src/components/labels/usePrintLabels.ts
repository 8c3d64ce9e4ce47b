import type { Item } from '@vialtrail/core/contract/stock';

import { useDevice } from '../../device/useDevice';
import { useLedger } from '../../hooks/ledger/useLedger';
import { labelSheet } from '../../print/labels';
import { showToast } from '../shared';

export function usePrintLabels(): (items: Item[]) => Promise<void> {
  const { documents } = useDevice();
  const { drugs } = useLedger();
  return async (items) => {
    try {
      await documents.print({ html: await labelSheet(items, drugs) });
    } catch {
      showToast('The labels did not print. Check the printer and try again.', 'red');
    }
  };
}
