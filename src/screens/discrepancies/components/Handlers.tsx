import type { DiscrepancyDetail } from '@vialtrail/core/contract/history';
import { whenText } from '@vialtrail/core/words/dates';
import { EVENT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted, listText, midSentence } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { Card, Row } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';

export function Handlers({ detail }: { detail: DiscrepancyDetail }): ReactElement {
  const { timeZone } = useLedger().company;
  const now = useNow();
  const when = (instant: string): string => capitalised(whenText(instant, timeZone, now));

  return (
    <Card flush heading="Handled since the last good count" aside={when(detail.lastGoodCountAt)}>
      {detail.handlers.map(({ staffId, name, wasCustodian, signed, lastAt }) => {
        const deeds = listText(signed.map((type) => midSentence(EVENT_TYPE_LABELS[type])));
        return (
          <Row
            key={staffId}
            title={name}
            subtitle={capitalised(dotted(wasCustodian && 'custodian', deeds && `signed: ${deeds}`))}
            meta={when(lastAt)}
          />
        );
      })}
    </Card>
  );
}
