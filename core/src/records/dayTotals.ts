import type { DayFigures } from '../contract/reports';
import { countText, numberText } from '../words/quantities';

/** "4 used, 2 wasted, 1 broken, 0 expired, 0 lost, 1 discrepancy" */
export function dayTotalsText(day: DayFigures): string {
  return [
    `${numberText(day.usage)} used`,
    `${numberText(day.waste)} wasted`,
    `${numberText(day.breakage)} broken`,
    `${numberText(day.expired)} expired`,
    `${numberText(day.lost)} lost`,
    countText(day.discrepancies, 'discrepancy', 'discrepancies'),
  ].join(', ');
}
