import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '../../../components/shared';
import { useOpenPlace } from '../../../navigation/places';
import { space } from '../../../theme/theme';
import type { TitledPanel } from '../panels/panel';

export function PanelCard({ panel }: { panel: TitledPanel }): ReactElement {
  const open = useOpenPlace();
  const { title, aside, rows, total, allClear, place } = panel;
  const unlisted = total - rows.length;
  return (
    <Card flush heading={title} aside={total > 0 && aside}>
      {rows.map(({ id, place: target, ...row }) => (
        <Row key={id} {...row} onPress={() => open(target)} />
      ))}
      {total === 0 && (
        <Row
          icon="checkmark"
          tone="green"
          title={allClear}
          chevron={place !== undefined}
          onPress={place && (() => open(place))}
        />
      )}
      {unlisted > 0 && place && (
        <Button
          variant="quiet"
          label={`Show all ${numberText(total)}`}
          onPress={() => open(place)}
        />
      )}
      {unlisted > 0 && !place && (
        <Text variant="caption" style={styles.more}>
          And {numberText(unlisted)} more
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  more: { padding: space.md, textAlign: 'center' },
});
