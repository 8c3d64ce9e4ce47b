import type { Reading } from '@vialtrail/core/review/measures';
import { READING_LABELS } from '@vialtrail/core/review/words';

import type { PillProps } from '../../components/shared';

/** Never red, which would accuse, and never green, which would clear. */
export function readingPill(reading: Reading): PillProps {
  return { label: READING_LABELS[reading], tone: reading === 'standsOut' ? 'amber' : 'neutral' };
}
