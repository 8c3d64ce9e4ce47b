import type { Unit } from '@vialtrail/core/contract/directory';
import { unitsByDrug } from '@vialtrail/core/stock/balances';
import { unitsBelowPar } from '@vialtrail/core/stock/par';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { numberText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { type StockLink, useStockOf } from '../../hooks/directory/useStockOf';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { type PillProps, Row } from '../shared';

import { RecordSection } from './RecordSection';
import { sortedBy } from './sortedBy';

interface Props {
  heading: string;
  by: StockLink;
  id: string;
  /** Sets the stock against this unit's par levels. */
  parOf?: Unit;
}

export function StockByDrug({ heading, by, id, parOf }: Props): ReactElement {
  const { drugs, items } = useLedger();
  const today = useToday();
  const onHand = unitsByDrug(useStockOf(by, id));
  const wanted = new Map(parOf?.par.map(({ drugId, qty }) => [drugId, `par ${numberText(qty)}`]));
  const [lowUnit] = parOf ? unitsBelowPar([parOf], items.values(), drugs, today) : [];
  const low = new Set(lowUnit?.shortfalls.map(({ drugId }) => drugId));
  const listed = [...drugs.values()].filter((drug) => onHand.has(drug.id) || wanted.has(drug.id));
  const incoming = unitsByDrug(useStockOf('toUnitId', parOf?.id));
  const getPill = (drugId: string): PillProps | undefined => {
    if (low.has(drugId)) return { label: 'Below par', tone: 'amber' };
    const incomingQty = incoming.get(drugId);
    return incomingQty
      ? { label: `${numberText(incomingQty)} on the way`, tone: 'blue' }
      : undefined;
  };

  return (
    <RecordSection heading={heading} empty="Nothing at the moment.">
      {sortedBy(listed, drugLabel).map((drug) => (
        <Row
          key={drug.id}
          title={drugLabel(drug)}
          subtitle={dotted(SCHEDULE_LABELS[drug.schedule], wanted.get(drug.id))}
          value={quantityText(onHand.get(drug.id) ?? 0, drug.form)}
          pill={getPill(drug.id)}
        />
      ))}
    </RecordSection>
  );
}
