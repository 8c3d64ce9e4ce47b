import { useMemo } from 'react';

import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow, useToday } from '../../../hooks/useNow';
import type { Outlook } from '../panels/panel';

export function useOutlook(): Outlook {
  const ledger = useLedger();
  const now = useNow();
  const today = useToday();
  return useMemo(() => {
    const onHand = [...ledger.items.values()].filter((item) => item.qtyUnits > 0);
    return { ledger, onHand, now, today };
  }, [ledger, now, today]);
}
