import type { ReportChart } from '@vialtrail/core/contract/reports';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { palette, space, textStyles } from '../../theme/theme';
import { Inline, SectionHeading, Stack, Text } from '../shared';

import { getChartScale, SERIES_COLORS } from './chartScale';

const HEIGHT = 120;
const MAX_BAR_WIDTH = 64;
const LABEL_WIDTH = 64;
const LAST_LABEL_WIDTH = 36;
const DIGIT_WIDTH = 8;

/** Draws nothing when every bar is empty. */
export function BarsChart({
  chart,
  width,
}: {
  chart: ReportChart;
  width: number;
}): ReactElement | null {
  const { title, series, isRanking } = chart;
  const scale = getChartScale(chart);
  if (!scale) return null;

  const { ticks, maxValue, tallestBar } = scale;
  const axisWidth = numberText(maxValue).length * DIGIT_WIDTH + space.md;
  const plotWidth = width - axisWidth;
  const mostLabels = Math.floor(plotWidth / LABEL_WIDTH);
  // Every bar of a ranking needs its name. Over time, a label at intervals is enough.
  const bars = isRanking ? chart.bars.slice(0, mostLabels) : chart.bars;
  const barsPerLabel = Math.ceil(bars.length / mostLabels);
  const slot = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.7);
  const labels = Array.from(
    { length: Math.floor((plotWidth - LAST_LABEL_WIDTH) / (slot * barsPerLabel)) + 1 },
    (_, index) => bars[index * barsPerLabel]?.label,
  );
  const legend = series.length > 1 && (
    <Inline gap="gap" style={styles.legend}>
      {series.map((name, index) => (
        <Inline key={name} gap="xs">
          <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[index] }]} />
          <Text variant="caption">{name}</Text>
        </Inline>
      ))}
    </Inline>
  );
  const peak = `${tallestBar.label}, ${numberText(tallestBar.total)}`;

  return (
    <Stack gap="xs">
      <SectionHeading title={title} aside={legend} />
      <View accessible role="img" aria-label={`${title}. Highest: ${peak}.`}>
        <View style={styles.plot}>
          <BarChart
            stackData={bars.map(({ values }) => ({
              stacks: values.map((value, index) => ({ value, color: SERIES_COLORS[index] })),
            }))}
            width={plotWidth}
            height={HEIGHT}
            maxValue={maxValue}
            noOfSections={ticks.length - 1}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={axisWidth}
            yAxisLabelTexts={ticks.map((tick) => numberText(tick))}
            yAxisTextStyle={styles.tick}
            yAxisThickness={0}
            xAxisColor={palette.outline}
            xAxisLabelsHeight={0}
            rulesColor={palette.line}
            rulesType="solid"
            disableScroll
            disablePress
          />
        </View>
        <View style={[styles.labels, { marginLeft: axisWidth }]}>
          {labels.map((label, index) => (
            <Text
              key={index}
              numberOfLines={2}
              style={[
                styles.tick,
                styles.label,
                { width: slot * Math.min(barsPerLabel, bars.length - index * barsPerLabel) },
              ]}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  legend: { flexShrink: 1, rowGap: 0 },
  swatch: { borderRadius: 3, height: 10, width: 10 },
  tick: { ...textStyles.caption, fontSize: 11, lineHeight: 14 },
  labels: { flexDirection: 'row' },
  label: { paddingRight: space.xs },
});
