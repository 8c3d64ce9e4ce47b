import { DAY_MS } from '@vialtrail/core/time';
import { countText } from '@vialtrail/core/words/quantities';

import type { PillProps } from '../shared';

const SOON_DAYS = 7;

export function deadlinePill(lastDay: string, today: string): PillProps {
  const days = (Date.parse(lastDay) - Date.parse(today)) / DAY_MS;
  if (days < 0) return { label: `${countText(-days, 'day')} overdue`, tone: 'red' };
  if (days === 0) return { label: 'Due today', tone: 'red' };
  if (days === 1) return { label: 'Due tomorrow', tone: 'amber' };
  return { label: `${days} days left`, tone: days <= SOON_DAYS ? 'amber' : 'neutral' };
}
