import { useIsFocused } from '@react-navigation/native';
import type { Inventory } from '@vialtrail/core/contract/reports';
import { INVENTORY_MOMENT_LABELS } from '@vialtrail/core/records/inventory';
import { dateText } from '@vialtrail/core/words/dates';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { Button, ListCard, Row, Text } from '../../../components/shared';
import { useInventories } from '../../../hooks/reports/useInventories';
import { useToday } from '../../../hooks/useNow';
import type { ReportChoices } from '../hooks/useReportChoices';

import { ListHeader } from './ListHeader';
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
  // The sheet is hidden during a count that it starts, and shown again afterward.
  const isFocused = useIsFocused();
  const location = choices.locations.find(({ key }) => key === choices.location);

  return (
    <>
      <ListCard
        header={
          <ListHeader
            title="Inventories"
            subtitle={<NextDue latest={inventories.rows[0]} />}
            actions={
              <>
                <Button icon="add" label="Take inventory" onPress={() => setTaking(true)} />
                <LocationFilter {...choices} />
              </>
            }
          >
            <RegistrantNotice {...choices} />
          </ListHeader>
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
      {taking && isFocused && location && (
        <TakeInventorySheet location={location} onTaken={onOpen} onClose={() => setTaking(false)} />
      )}
    </>
  );
}
