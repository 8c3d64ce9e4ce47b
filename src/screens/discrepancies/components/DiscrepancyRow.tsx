import { whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Row, type RowProps } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import type { DiscrepancyOnItem } from '../../../hooks/discrepancies/useDiscrepancies';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { discrepancyPill } from '../discrepancyPill';

interface Props extends Pick<RowProps, 'selected' | 'onPress'> {
  discrepancy: DiscrepancyOnItem;
}

export function DiscrepancyRow({ discrepancy, ...row }: Props): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const { item, openedAt } = discrepancy;
  const { title, subtitle } = itemWords(item, ledger);
  return (
    <Row
      {...row}
      title={title}
      subtitle={dotted(subtitle, whenText(openedAt, ledger.company.timeZone, now))}
      pill={discrepancyPill(discrepancy, ledger.drugs.get(item.drugId)?.form)}
    />
  );
}
