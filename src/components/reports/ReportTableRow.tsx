import type { ReportRow } from '@vialtrail/core/contract/reports';
import { cellOf, linesOf } from '@vialtrail/core/records/cells';
import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../theme/theme';
import { Text } from '../shared';

import { ColumnCells } from './ColumnCells';
import { StackedCells } from './StackedCells';
import type { TableLayout } from './tableLayout';

interface Props {
  layout: TableLayout;
  row: ReportRow;
  onPress?: () => void;
}

function getSpokenLabel({ spokenGroups, timeZone }: TableLayout, row: ReportRow): string {
  return spokenGroups
    .map((group) => ({ label: group[0].label, ...cellOf(group, row, timeZone) }))
    .filter((cell) => cell.text)
    .map(({ label, text, detail }) => `${label} ${text} ${detail}`.trim())
    .join(', ');
}

export function ReportTableRow({ layout, row, onPress }: Props): ReactElement {
  // A row can have a line for every drug, and its list renders on each change of focus or time.
  const { label, cells } = useMemo(() => {
    const Cells = layout.fits ? ColumnCells : StackedCells;
    const parts = [row, ...linesOf(row, layout.groups)];
    return {
      label: parts.map((part) => getSpokenLabel(layout, part)).join('. '),
      cells: parts.map((part, index) => (
        <Cells key={index} layout={layout} row={part} isLine={index > 0} />
      )),
    };
  }, [layout, row]);

  return (
    <>
      {row.heading ? (
        <Text role="heading" aria-level={3} variant="strong" tone="accent" style={styles.section}>
          {row.heading}
        </Text>
      ) : null}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          {cells}
        </Pressable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {cells}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    gap: space.sm,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.inset,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: palette.page },
  section: {
    backgroundColor: palette.wash,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
  },
});
