import type { Inventory } from '@vialtrail/core/contract/reports';
import { INVENTORY_MOMENT_LABELS } from '@vialtrail/core/records/inventory';
import { dateText } from '@vialtrail/core/words/dates';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Inline, ListCard, Row, Stack, Text } from '../../../components/shared';
import { useInventories } from '../../../hooks/reports/useInventories';
import { useToday } from '../../../hooks/useNow';
import { palette, space } from '../../../theme/theme';
import type { ReportChoices } from '../hooks/useReportChoices';

import { LocationFilter, RegistrantNotice } from './ReportFilters';
import { TakeInventorySheet } from './TakeInventorySheet';

interface Props {
  choices: ReportChoices;
  onOpen: (inventoryId: string) => void;
}

function NextDue({ latest }: { latest: Inventory | undefined }): ReactElement {
  const today = useToday();
  if (!latest) return <Text variant="caption">One to begin with, then every two years</Text>;
  const isOverdue = latest.nextDue < today;
  return (
    <Text variant="caption" tone={isOverdue ? 'red' : undefined}>
      The next {isOverdue ? 'was' : 'is'} due by {dateText(latest.nextDue, 'long')}
    </Text>
  );
}

export function InventoryList({ choices, onOpen }: Props): ReactElement {
  const inventories = useInventories(choices.location);
  const [taking, setTaking] = useState(false);
  const location = choices.locations.find(({ key }) => key === choices.location);

  return (
    <>
      <ListCard
        header={
          <Stack gap="gap" style={styles.header}>
            <Inline gap="gap">
              <View style={styles.words}>
                <Text role="heading" aria-level={2} variant="heading">
                  Inventories
                </Text>
                <NextDue latest={inventories.rows[0]} />
              </View>
              <Button icon="add" label="Take inventory" onPress={() => setTaking(true)} />
              <LocationFilter {...choices} />
            </Inline>
            <RegistrantNotice {...choices} />
          </Stack>
        }
        rows={inventories.rows}
        loading={inventories.isLoading}
        keyOf={(inventory) => inventory.id}
        renderRow={({ id, kind, date, moment }) => (
          <Row
            title={`${capitalised(kind)} inventory`}
            subtitle={dotted(dateText(date, 'long'), INVENTORY_MOMENT_LABELS[moment])}
            chevron
            onPress={() => onOpen(id)}
          />
        )}
        empty={{
          icon: 'clipboard-outline',
          title: 'No inventory yet',
          message: 'Count all stock on one day, then take the initial inventory from those counts.',
        }}
        error={inventories.error}
        onRetry={inventories.refetch}
        onEndReached={inventories.loadMore}
        loadingMore={inventories.isLoadingMore}
      />
      {taking && location && (
        <TakeInventorySheet location={location} onTaken={onOpen} onClose={() => setTaking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomColor: palette.line, borderBottomWidth: 1, padding: space.inset },
  words: { flexBasis: 180, flexGrow: 1, flexShrink: 1 },
});
