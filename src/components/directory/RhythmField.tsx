import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { type FieldProps, Select } from '../shared';

const DAY = 24;
const USUAL_HOURS = [null, 8, 12, DAY, 2 * DAY, 7 * DAY, 30 * DAY];

export function rhythmText(hours: number | null): string {
  if (hours === null) return 'No schedule';
  const inDays = hours > 2 * DAY && hours % DAY === 0;
  return `Every ${inDays ? countText(hours / DAY, 'day') : countText(hours, 'hour')}`;
}

interface Props extends FieldProps {
  /** Hours between counts; null for no schedule. */
  value: number | null;
  onChange: (hours: number | null) => void;
}

export function RhythmField(props: Props): ReactElement {
  const offered = [...new Set([...USUAL_HOURS, props.value])];
  return (
    <Select {...props} options={offered.map((value) => ({ value, label: rhythmText(value) }))} />
  );
}
