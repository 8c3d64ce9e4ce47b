import type { ReportChart } from '@vialtrail/core/contract/reports';
import { numberText } from '@vialtrail/core/words/quantities';

import { getChartScale, SERIES_COLORS } from '../components/reports/chartScale';
import { palette } from '../theme/theme';

import { html, type Html } from './html';

const MAX_LABEL_COUNT = 10;

export const CHART_CSS = `
  figure { margin: 0; font-size: 7pt; color: ${palette.muted}; break-inside: avoid; }
  figcaption { display: flex; align-items: baseline; gap: 10pt; margin-bottom: 8pt; }
  figcaption h2 { margin-right: auto; color: ${palette.ink}; }
  .swatch { display: inline-block; width: 6pt; height: 6pt; margin-right: 3pt; }
  .plot, .bar-labels { display: flex; margin-left: 32pt; }
  .plot { position: relative; height: 90pt; }
  .gridline { position: absolute; left: 0; right: 0; border-top: 0.5pt solid ${palette.line}; }
  .gridline span { position: absolute; top: -5pt; right: 100%; padding-right: 4pt; white-space: nowrap; }
  .bar { position: relative; flex: 1; display: flex; flex-direction: column-reverse; align-items: center; }
  .bar div { width: 70%; max-width: 32pt; }
  .bar-labels div { padding-top: 3pt; }
  .centered { text-align: center; }
`;

/** A stacked bar chart, or null when every bar is empty. */
export function renderChart(chart: ReportChart): Html | null {
  const scale = getChartScale(chart);
  if (!scale) return null;
  const toPercent = (value: number): number => (100 * value) / scale.maxValue;

  const legend = chart.series.map(
    (name, index) =>
      html`<span><i class="swatch" style="background: ${SERIES_COLORS[index]}"></i>${name}</span>`,
  );
  const gridlines = scale.ticks.map(
    (tick) =>
      html`<div class="gridline" style="bottom: ${toPercent(tick)}%">
        <span>${numberText(tick)}</span>
      </div>`,
  );
  const bars = chart.bars.map(({ values }) => {
    const segments = values.map(
      (value, index) =>
        html`<div style="height: ${toPercent(value)}%; background: ${SERIES_COLORS[index]}"></div>`,
    );
    return html`<div class="bar">${segments}</div>`;
  });
  const barsPerLabel = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const labels = chart.bars.map(
    ({ label }, index) =>
      index % barsPerLabel === 0 &&
      html`<div style="flex: ${Math.min(barsPerLabel, bars.length - index)}">${label}</div>`,
  );

  return html`<figure>
    <figcaption>
      <h2>${chart.title}</h2>
      ${legend.length > 1 && legend}
    </figcaption>
    <div class="plot">${gridlines}${bars}</div>
    <div class="bar-labels ${barsPerLabel === 1 && 'centered'}">${labels}</div>
  </figure>`;
}
