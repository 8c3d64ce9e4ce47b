import type { ReportColumn, ReportRow } from '@vialtrail/core/contract/reports';
import { cellOf } from '@vialtrail/core/records/cells';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, space } from '../../theme/theme';
import { Text } from '../shared';

import type { TableLayout } from './tableLayout';

function boxOf(
  { groups }: TableLayout,
  { width, kind }: ReportColumn,
  index: number,
): StyleProp<ViewStyle> {
  const followsFigure = kind !== 'number' && groups[index - 1]?.[0].kind === 'number';
  return [
    { flexBasis: width, flexGrow: width, flexShrink: 1 },
    kind !== 'number' && styles.words,
    followsFigure && styles.inset,
  ];
}

export function ColumnHeads({ layout }: { layout: TableLayout }): ReactElement {
  return (
    // Each row names its own values to a screen reader.
    <View aria-hidden style={[styles.cells, styles.head]}>
      {layout.groups.map(([lead], index) => (
        <View key={lead.key} style={boxOf(layout, lead, index)}>
          <Text variant="caps" style={lead.kind === 'number' && styles.figure}>
            {lead.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export interface CellsProps {
  layout: TableLayout;
  row: ReportRow;
  /** One drug's share of the row above. */
  isLine?: boolean;
}

export function ColumnCells({ layout, row, isLine }: CellsProps): ReactElement {
  return (
    <View style={styles.cells}>
      {layout.groups.map((group, index) => {
        const [lead] = group;
        const { text, detail, isQuiet } = cellOf(group, row, layout.timeZone);
        const indent = isLine && index === 0 && styles.indent;
        return (
          <View key={lead.key} style={boxOf(layout, lead, index)}>
            {!(isLine && isQuiet) && (
              <Text
                variant={row.strong && !isQuiet ? 'strong' : 'body'}
                style={[indent, lead.kind === 'number' && styles.figure, isQuiet && styles.quiet]}
              >
                {text}
              </Text>
            )}
            {detail ? (
              <Text variant="caption" style={indent}>
                {detail}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row' },
  head: {
    alignItems: 'flex-end',
    backgroundColor: palette.page,
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
  },
  words: { paddingRight: space.gap },
  inset: { paddingLeft: space.inset },
  indent: { paddingLeft: space.gap },
  figure: { textAlign: 'right' },
  quiet: { color: palette.muted },
});
