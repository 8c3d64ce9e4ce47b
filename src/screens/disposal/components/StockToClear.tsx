import type { Item } from '@vialtrail/core/contract/stock';
import type { Move } from '@vialtrail/core/custody/conditions';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, ButtonBar, type EmptyStateProps, ListCard } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useTicks } from '../hooks/useTicks';

import { SelectAllButton } from './SelectAllButton';
import { TickedItemRow } from './TickedItemRow';

interface Props {
  items: Item[];
  move: Move;
  /** Goes before "3 items" on the button. */
  verb: string;
  empty: EmptyStateProps;
  onGo: (itemIds: string[]) => void;
}

/** Items to tick, over the one button that signs for all of them. */
export function StockToClear({ items, move, verb, empty, onGo }: Props): ReactElement {
  const ledger = useLedger();
  const ticks = useTicks(items, move);
  return (
    <>
      <ListCard
        rows={items}
        keyOf={({ id }) => id}
        empty={empty}
        renderRow={(item) => {
          const { title, subtitle } = itemWords(item, ledger);
          const hint = dotted(
            subtitle,
            `lot ${item.lotNo}`,
            `expiry date ${dateText(item.expiry)}`,
          );
          return <TickedItemRow item={item} label={title} hint={hint} ticks={ticks} />;
        }}
      />
      {items.length > 0 && (
        <ButtonBar>
          {items.length > 1 && <SelectAllButton variant="secondary" ticks={ticks} />}
          <Button
            disabled={ticks.ids.length === 0}
            label={`${verb} ${countText(ticks.ids.length, 'item')}`}
            onPress={() => onGo(ticks.ids)}
          />
        </ButtonBar>
      )}
    </>
  );
}
