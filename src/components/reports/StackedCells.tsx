import { cellOf } from '@vialtrail/core/records/cells';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/theme';
import { Text } from '../shared';

import type { CellsProps } from './ColumnCells';

/** A row for a narrow pane: what it is about, its figures, then the rest under their labels. */
export function StackedCells({ layout, row, isLine }: CellsProps): ReactElement {
  const cells = layout.groups
    .map((group) => ({ ...group[0], ...cellOf(group, row, layout.timeZone) }))
    .filter((cell) => cell.text && !cell.isQuiet);
  const time = cells.find((cell) => cell.kind === 'time');
  const figures = cells.filter((cell) => cell.kind === 'number');
  const [subject, ...others] = cells.filter((cell) => cell !== time && cell.kind !== 'number');

  return (
    <View style={isLine && styles.indent}>
      {time && <Text variant="caption">{dotted(time.text, time.detail)}</Text>}
      <View style={[styles.wrap, styles.spread]}>
        <View style={styles.shrink}>
          <Text variant={isLine ? 'body' : 'strong'}>{subject?.text}</Text>
          {subject?.detail ? <Text variant="caption">{subject.detail}</Text> : null}
        </View>
        <View style={[styles.wrap, styles.shrink]}>
          {figures.map(({ key, label, text }) => (
            <Text key={key} variant="caption">
              {label} <Text variant={isLine ? 'body' : 'strong'}>{text}</Text>
            </Text>
          ))}
          {cells.length === 1 && !isLine && <Text variant="caption">Nothing to report</Text>}
        </View>
      </View>
      <View style={styles.wrap}>
        {others.map(({ key, label, text, detail }) => (
          <Text key={key} variant="caption" style={styles.other}>
            {label}: <Text variant="label">{text}</Text>
            {detail ? ` · ${detail}` : ''}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { paddingLeft: space.gap },
  wrap: { alignItems: 'baseline', columnGap: space.gap, flexDirection: 'row', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  other: { flexBasis: 370, flexGrow: 1, flexShrink: 1, marginTop: 2 },
});
