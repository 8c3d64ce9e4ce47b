import { listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, Inline, Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useOutboxCommand } from '../../../hooks/outbox/useOutboxCommand';
import { type Parcel, standingOf } from '../../../sync/outbox/parcel';

export function LeftBehindNotice({ parcels }: { parcels: Parcel[] }): ReactElement | null {
  const { account, staff } = useLedger();
  const takeOver = useOutboxCommand((outbox) => outbox.takeOver());
  const left = parcels.filter((parcel) => standingOf(parcel, account.id) === 'leftBehind');
  if (left.length === 0) return null;

  const names = new Set(left.flatMap(({ senderId }) => staff.get(senderId)?.name ?? []));
  return (
    <Notice
      tone="amber"
      title={`${countText(left.length, 'action')} left by ${listText([...names])}`}
      message="Their work is sent when they next sign in here. If you send it now, it is held for review before it changes the record."
    >
      <Inline>
        <Button variant="secondary" label="Send for review" {...takeOver} />
      </Inline>
    </Notice>
  );
}
