import type { DiscrepancyDetail } from '@vialtrail/core/contract/history';
import type { EventType } from '@vialtrail/core/vocabulary';
import { whenText } from '@vialtrail/core/words/dates';
import { capitalised, dotted, listText } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Card, Row } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';

/** Completes "signed for…". */
const EVENT_NOUNS: Record<EventType, string> = {
  received: 'its delivery',
  transfer_out: 'a transfer',
  transfer_in: 'a transfer',
  administered: 'a dose',
  dispensed: 'a fill',
  wasted: 'waste',
  broken: 'breakage',
  lost: 'a loss',
  expired: 'its expiry',
  count: 'a count',
  seal_replaced: 'a new seal',
  split: 'a split',
  packed: 'packing',
  disposed: 'a disposal',
  amended: 'an amendment',
  resolved: 'a resolution',
};

export function Handlers({ detail }: { detail: DiscrepancyDetail }): ReactElement {
  const { timeZone } = useLedger().company;
  const now = useNow();
  const when = (instant: string): string => capitalised(whenText(instant, timeZone, now));

  return (
    <Card flush heading="Handled since the last good count" aside={when(detail.lastGoodCountAt)}>
      {detail.handlers.map(({ staffId, name, wasCustodian, signed, lastAt }) => {
        const events = listText([...new Set(signed.map((type) => EVENT_NOUNS[type]))]);
        return (
          <Row
            key={staffId}
            title={name}
            subtitle={capitalised(
              dotted(wasCustodian && 'held it', events && `signed for ${events}`),
            )}
            meta={when(lastAt)}
          />
        );
      })}
    </Card>
  );
}
