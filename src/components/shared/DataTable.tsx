import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { palette, sizes, space, surfaces } from '../../theme/theme';

import { Text } from './Text';

const COLUMN_WIDTH = 120;

export interface Column<Entry> {
  heading: string;
  cell: (row: Entry) => ReactNode;
  /** The least width. Spare room is shared in proportion. */
  width?: number;
  numeric?: boolean;
}

interface Props<Entry> {
  label: string;
  columns: readonly Column<Entry>[];
  /** All are drawn, so pass a page at a time. */
  rows: readonly Entry[];
  keyOf: (row: Entry, index: number) => string;
  onRowPress?: (row: Entry) => void;
}

export function DataTable<Entry>({
  label,
  columns,
  rows,
  keyOf,
  onRowPress,
}: Props<Entry>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widthOf = (column: Column<Entry>): number => (column.width ?? COLUMN_WIDTH) * fontScale;
  const width = columns.reduce((sum, column) => sum + widthOf(column), 2 * space.gap);
  const boxOf = (column: Column<Entry>): ViewStyle => ({
    alignItems: column.numeric ? 'flex-end' : 'flex-start',
    flexGrow: widthOf(column),
    padding: space.sm,
    width: widthOf(column),
  });
  const cellsOf = (row: Entry): ReactElement[] =>
    columns.map((column, index) => {
      const content = column.cell(row);
      return (
        <View key={index} role="cell" style={boxOf(column)}>
          {typeof content === 'object' ? (
            content
          ) : (
            <Text style={[styles.text, column.numeric && styles.numeric]}>{content}</Text>
          )}
        </View>
      );
    });

  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.grow}>
      <View role="table" aria-label={label} style={[styles.grow, { width }]}>
        <View role="row" style={[styles.row, styles.head]}>
          {columns.map((column, index) => (
            <View key={index} role="columnheader" style={boxOf(column)}>
              <Text variant="caps" style={[styles.text, column.numeric && styles.numeric]}>
                {column.heading}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((row, index) =>
          onRowPress ? (
            <Pressable
              key={keyOf(row, index)}
              role="row"
              onPress={() => onRowPress(row)}
              style={({ pressed }) => [styles.row, pressed && surfaces.pressed]}
            >
              {cellsOf(row)}
            </Pressable>
          ) : (
            <View key={keyOf(row, index)} role="row" style={styles.row}>
              {cellsOf(row)}
            </View>
          ),
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  row: {
    alignItems: 'center',
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.target,
    paddingHorizontal: space.gap,
  },
  head: { backgroundColor: palette.page, minHeight: 40 },
  text: { maxWidth: '100%' },
  numeric: { textAlign: 'right' },
});
