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
    <View style={[styles.stack, isLine && styles.indent]}>
      <View>
        {time && <Text variant="caption">{dotted(time.text, time.detail)}</Text>}
        <Text variant={isLine ? 'body' : 'strong'}>{subject?.text}</Text>
        {subject?.detail ? <Text variant="caption">{subject.detail}</Text> : null}
        {cells.length === 1 && !isLine && <Text variant="caption">Nothing to report</Text>}
      </View>
      {figures.length > 0 && (
        <View style={styles.wrap}>
          {figures.map(({ key, label, text }) => (
            <Text key={key} variant="caption">
              {label} <Text variant="strong">{text}</Text>
            </Text>
          ))}
        </View>
      )}
      {others.map(({ key, label, text, detail }) => (
        <Text key={key} variant="caption">
          {label}: <Text variant="label">{text}</Text>
          {detail ? ` · ${detail}` : ''}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 2 },
  indent: { paddingLeft: space.gap },
  wrap: { columnGap: space.md, flexDirection: 'row', flexWrap: 'wrap' },
});
