import type { Item } from '@vialtrail/core/contract/stock';
import { isRecalled } from '@vialtrail/core/stock/recalls';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { Notice } from '../shared';

/** One warning for each recalled lot among the `items` that a dose or fill draws on. */
export function RecallNotice({ items }: { items: Item[] }): ReactElement[] {
  const { drugs } = useLedger();
  const lotNos = new Set(items.filter((item) => isRecalled(item, drugs)).map(({ lotNo }) => lotNo));
  return [...lotNos].map((lotNo) => (
    <Notice
      key={lotNo}
      tone="red"
      title={`Lot ${lotNo} is recalled`}
      message="Do not use it. If a patient has already had it, go on and record that."
    />
  ));
}
