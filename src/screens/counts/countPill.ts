import type { Countable } from '@vialtrail/core/stock/deadlines';

import type { PillProps } from '../../components/shared';

export function countPill({ status, dueAt, items }: Countable): PillProps {
  if (status === 'overdue') return { label: 'Overdue', tone: 'red' };
  if (status === 'due') return { label: 'Due now', tone: 'amber' };
  if (items.some(({ state }) => state === 'quarantined'))
    return { label: 'Discrepancy', tone: 'red' };
  return dueAt ? { label: 'Up to date', tone: 'green' } : { label: 'No schedule' };
}
