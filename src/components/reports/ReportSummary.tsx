import type { ReportOverview, ReportTable } from '@vialtrail/core/contract/reports';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space, surfaces } from '../../theme/theme';
import { Stack, Text } from '../shared';

import { BarsChart } from './BarsChart';
import { ColumnHeads } from './ColumnCells';
import { ReportTableRow } from './ReportTableRow';
import { layOutTable } from './tableLayout';

const FACT_WIDTH = 112;

function TableTitle({ title, note }: Pick<ReportTable, 'title' | 'note'>): ReactElement {
  return (
    <View style={styles.tableTitle}>
      <Text role="heading" aria-level={3} variant="strong">
        {title}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

interface Props {
  overview: ReportOverview;
  width: number;
  /** The width as the person's text size leaves it. */
  room: number;
}

/** All that stands above a report's rows: its figures, its chart and its summary tables. */
export const ReportSummary = memo(function ReportSummary({
  overview,
  width,
  room,
}: Props): ReactElement {
  const { facts, chart, summaries, table, timeZone } = overview;
  const factsPerRow =
    room >= facts.length * FACT_WIDTH
      ? facts.length
      : Math.min(Math.ceil(facts.length / 2), Math.max(1, Math.floor(room / FACT_WIDTH)));
  return (
    <>
      {facts.length > 0 && (
        <Stack style={styles.figures}>
          <View style={styles.facts}>
            {facts.map(({ label, value }) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${value}`}
                style={[styles.fact, { width: `${Math.floor(100 / factsPerRow)}%` }]}
              >
                <Text variant="caps">{label}</Text>
                <Text variant={chart ? 'heading' : 'strong'}>{value}</Text>
              </View>
            ))}
          </View>
          {chart && <BarsChart chart={chart} width={width} />}
        </Stack>
      )}
      {summaries
        .filter((summary) => summary.rows.length > 0)
        .map((summary) => {
          const layout = layOutTable(summary.columns, timeZone, room);
          return (
            <View key={summary.title}>
              <TableTitle {...summary} />
              {layout.fits && <ColumnHeads layout={layout} />}
              {summary.rows.map((row) => (
                <ReportTableRow key={row.id} layout={layout} row={row} />
              ))}
            </View>
          );
        })}
      <TableTitle {...table} />
    </>
  );
});

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.inset, paddingTop: space.md },
  facts: {
    ...surfaces.well,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.gap,
    rowGap: space.sm,
  },
  fact: { paddingRight: space.sm },
  tableTitle: {
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    paddingBottom: space.gap,
    paddingHorizontal: space.inset,
    paddingTop: space.inset,
  },
});
