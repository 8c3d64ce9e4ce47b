import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText, differenceText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { Card, Row, Text, TruncatedRows } from '../../../components/shared';
import { getLocationText, itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';

interface Props {
  items: Item[];
  /** Those that the action opened. */
  discrepancies: Discrepancy[];
}

/** One row for items of the same drug, location and state. */
function ItemGroupRow({ items, discrepancies }: Props): ReactElement | null {
  const ledger = useLedger();
  const today = useToday();
  const [first] = items;
  if (!first) return null;

  const total = items.reduce((sum, item) => sum + item.qtyUnits, 0);
  const form = ledger.drugs.get(first.drugId)?.form ?? 'unit';
  const miscounts = discrepancies.filter(
    ({ kind, itemId }) => kind === 'count' && items.some(({ id }) => id === itemId),
  );
  const countedTotal = miscounts.reduce(
    (sum, { expected, counted }) => sum + counted - expected,
    total,
  );
  return (
    <Row
      title={itemWords(first, ledger).title}
      subtitle={dotted(
        items.length > 1 ? countText(items.length, 'item') : first.bagSeal,
        getLocationText(first, ledger),
      )}
      value={quantityText(total, form)}
      pill={itemPill(first, ledger.drugs, today)}
    >
      {countedTotal !== total && (
        <Text variant="label" tone="red">
          Counted {differenceText(total, countedTotal, form)}
        </Text>
      )}
    </Row>
  );
}

/** The stock as an action left it, totaled by drug. Items with a discrepancy come first. */
export function ReceiptItems({ items, discrepancies }: Props): ReactElement {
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

  return (
    <Card flush heading="These items now">
      <TruncatedRows
        rows={groups}
        renderRow={([key, group]) => (
          <ItemGroupRow key={key} items={group} discrepancies={discrepancies} />
        )}
      />
    </Card>
  );
}
