import type { DayFigures } from '../contract/reports';
import { countText } from '../words/quantities';

/** "4 units used, 2 wasted, 1 discrepancy" */
export function dayTotalsText(day: DayFigures): string {
  const totals: [count: number, one: string, many?: string][] = [
    [day.usage, 'unit used', 'units used'],
    [day.waste, 'wasted'],
    [day.breakage, 'broken'],
    [day.expired, 'expired'],
    [day.lost, 'lost'],
    [day.discrepancies, 'discrepancy', 'discrepancies'],
  ];
  const parts = totals
    .filter(([count]) => count > 0)
    .map(([count, one, many = one]) => countText(count, one, many));
  return parts.join(', ') || 'No units used or lost, and no discrepancies';
}
