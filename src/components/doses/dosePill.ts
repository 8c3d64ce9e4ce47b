import type { Dose } from '@vialtrail/core/contract/stock';
import { isWasteOverdue } from '@vialtrail/core/stock/deadlines';

import type { Ledger } from '../../sync/ledger/ledger';
import type { PillProps } from '../shared';
import { PENDING_PILL } from '../stock/pills';

/** What most needs attention about a dose, if anything does. */
export function dosePill(dose: Dose, ledger: Ledger, now: string): PillProps | undefined {
  if (isWasteOverdue(dose, ledger.company.policy, now))
    return { label: 'Waste overdue', tone: 'red' };
  if (dose.owed > 0) return { label: 'To waste', tone: 'amber' };
  if (dose.missing.length > 0) return { label: 'Incomplete', tone: 'amber' };
  if (ledger.pendingEvents.some(({ id, doseId }) => id === dose.id || doseId === dose.id))
    return PENDING_PILL;
  return dose.lost > 0 ? { label: 'Remainder lost', tone: 'red' } : undefined;
}
