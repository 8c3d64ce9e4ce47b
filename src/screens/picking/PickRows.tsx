import type { PickList } from '@vialtrail/core/stock/picking';
import type { ReactElement } from 'react';

import { Row } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';

import { shelfWords, wantWords } from './pickWords';

/** What to take from which item, then what the stock cannot meet. */
export function PickRows({ picks, unmet }: PickList): ReactElement {
  const { drugs } = useLedger();
  return (
    <>
      {picks.map(({ item, qty }) => (
        <Row
          key={item.id}
          {...wantWords({ drugId: item.drugId, qty }, drugs)}
          subtitle={shelfWords(item)}
        />
      ))}
      {unmet.map((want) => {
        const { title, value } = wantWords(want, drugs);
        return (
          <Row
            key={want.drugId}
            title={title}
            subtitle="Not enough in stock"
            pill={{ label: `${value} short`, tone: 'amber' }}
          />
        );
      })}
    </>
  );
}
