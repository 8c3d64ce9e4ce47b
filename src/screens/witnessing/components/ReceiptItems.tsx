import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { Card, Row } from '../../../components/shared';
import { getLocationText, itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';

const MAX_ROW_COUNT = 4;

/** One row for items of the same drug, location and state. */
function ItemGroupRow({ items }: { items: Item[] }): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const [first] = items;
  if (!first) return null;

  const total = items.reduce((sum, item) => sum + item.qtyUnits, 0);
  return (
    <Row
      title={itemWords(first, ledger).title}
      subtitle={dotted(
        items.length > 1 ? countText(items.length, 'item') : first.bagSeal,
        getLocationText(first, ledger),
      )}
      value={quantityText(total, ledger.drugs.get(first.drugId)?.form ?? 'unit')}
      pill={itemPill(first, ledger.drugs, today)}
    />
  );
}

/** The stock as an action left it, totaled by drug. Items with a discrepancy come first. */
export function ReceiptItems({ items }: { items: Item[] }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const sortedItems = sortedBy(items, ({ drugId }) => ledger.drugs.get(drugId)?.name ?? '').sort(
    (a, b) => b.openDiscrepancies - a.openDiscrepancies,
  );
  const groups = [
    ...groupBy(sortedItems, (item) =>
      [
        item.drugId,
        getLocationText(item, ledger),
        itemPill(item, ledger.drugs, today).label,
      ].join(),
    ),
  ];
  const rowCount = groups.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : groups.length;
  const hiddenItemCount = groups.slice(rowCount).flatMap(([, group]) => group).length;

  return (
    <Card flush>
      {groups.slice(0, rowCount).map(([key, group]) => (
        <ItemGroupRow key={key} items={group} />
      ))}
      {hiddenItemCount > 0 && <Row title={`And ${countText(hiddenItemCount, 'more item')}`} />}
    </Card>
  );
}
