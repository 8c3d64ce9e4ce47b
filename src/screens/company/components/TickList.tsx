import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toggled } from '../../../components/directory/toggled';
import { CheckRow, IconButton } from '../../../components/shared';

interface Props<Value extends string> {
  all: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  hints?: Record<NoInfer<Value>, string>;
  value: Value[];
  onChange: (ticked: Value[]) => void;
  /** Lists the ticked ones first, in an order that can be changed. */
  ordered?: boolean;
}

export function TickList<Value extends string>({
  all,
  labels,
  hints,
  value: ticked,
  onChange,
  ordered,
}: Props<Value>): ReactElement {
  const listed = ordered ? [...new Set([...ticked, ...all])] : all;
  return (
    <View>
      {listed.map((value) => (
        <View key={value} style={styles.line}>
          <View style={styles.tick}>
            <CheckRow
              label={labels[value]}
              hint={hints?.[value]}
              value={ticked.includes(value)}
              onChange={(on) => onChange(toggled(ticked, value, on))}
            />
          </View>
          {ordered && ticked.indexOf(value) > 0 && (
            <IconButton
              variant="quiet"
              icon="arrow-up"
              label={`Put ${labels[value]} first`}
              onPress={() => onChange([...new Set([value, ...ticked])])}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row' },
  tick: { flex: 1 },
});
