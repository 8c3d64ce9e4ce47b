import type { Item } from '@vialtrail/core/contract/stock';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { Pill, Row, type RowProps } from '../shared';

import { itemWords } from './itemWords';
import { itemPill, PENDING_PILL } from './pills';

export function ItemRow({
  item,
  ...row
}: { item: Item } & Partial<Omit<RowProps, 'children'>>): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  return (
    <Row {...itemWords(item, ledger)} pill={itemPill(item, ledger.drugs, today)} {...row}>
      {ledger.pendingItemIds.has(item.id) && <Pill {...PENDING_PILL} />}
    </Row>
  );
}
