import type { ReportChart } from '@vialtrail/core/contract/reports';

import { palette, tones } from '../../theme/theme';

export const SERIES_COLORS = [
  tones.blue.ink,
  palette.barActive,
  palette.accent,
  palette.badge,
  palette.outline,
];

const SECTION_COUNT = 3;

interface ChartScale {
  /** Round, whole values from 0 to `maxValue`. */
  ticks: number[];
  maxValue: number;
  tallestBar: { label: string; total: number };
}

/** The value axis that the screen and the PDF share. Null when every bar is empty. */
export function getChartScale({ bars }: ReportChart): ChartScale | null {
  const [tallestBar] = bars
    .map(({ label, values }) => ({ label, total: values.reduce((sum, value) => sum + value, 0) }))
    .sort((a, b) => b.total - a.total);
  if (!tallestBar?.total) return null;

  const minStep = Math.ceil(tallestBar.total / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  const ticks = Array.from({ length: SECTION_COUNT + 1 }, (_, index) => index * step);
  return { ticks, maxValue: SECTION_COUNT * step, tallestBar };
}
