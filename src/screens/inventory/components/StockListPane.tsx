import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  type EmptyStateProps,
  Inline,
  ListCard,
  SearchField,
} from '../../../components/shared';
import { ItemRow } from '../../../components/stock/ItemRow';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space } from '../../../theme/theme';
import { type InventoryView, WHOLE_INVENTORY } from '../hooks/useInventoryView';
import type { StockList } from '../hooks/useStockList';
import { activeFilters } from '../stockFilters';

import { StockFilterSheet } from './StockFilterSheet';

interface Props {
  list: StockList;
  view: InventoryView;
  onChange: (change: Partial<InventoryView>) => void;
}

export function StockListPane({ list: { rows, paging }, view, onChange }: Props): ReactElement {
  const { navigate } = useNavigation();
  const [filtering, setFiltering] = useState(false);
  const { search, filters, itemId } = view;
  const active = activeFilters(filters, useLedger());

  const whenEmpty = (): EmptyStateProps => {
    if (active.length > 0) {
      return {
        icon: 'search',
        title: 'No items match',
        action: { label: 'Show all stock', onPress: () => onChange(WHOLE_INVENTORY) },
      };
    }
    if (search) {
      return {
        icon: 'search',
        title: 'Nothing on hand matches',
        message: 'It may have been used up or disposed of.',
        action: {
          label: 'Search past items',
          onPress: () => onChange({ filters: { state: 'ended' } }),
        },
      };
    }
    return {
      icon: 'cube-outline',
      title: 'No stock on hand',
      message: 'Each bag, bottle or vial that you receive starts its own chain of custody here.',
      action: { label: 'Receive a delivery', onPress: () => navigate('Receive') },
    };
  };

  return (
    <>
      <View style={styles.tools}>
        <SearchField
          placeholder="Drug, lot or seal"
          value={search}
          onChange={(next) => onChange({ search: next })}
          onSubmit={() => rows.length === 1 && onChange({ itemId: rows[0]?.id })}
          style={styles.search}
        />
        <Button
          variant="secondary"
          icon="options-outline"
          label="Filter"
          onPress={() => setFiltering(true)}
        />
      </View>
      {active.length > 0 && (
        <Inline>
          {active.map(({ value, label }) => (
            <Chip
              key={value}
              selected
              icon="close"
              numberOfLines={1}
              label={label}
              onPress={() => onChange({ filters: { ...filters, [value]: undefined } })}
            />
          ))}
        </Inline>
      )}
      <ListCard
        scrollKey={JSON.stringify([search, filters])}
        activeKey={view.linkedItemId}
        rows={rows}
        loading={paging?.isLoading}
        keyOf={(item) => item.id}
        renderRow={(item) => (
          <ItemRow
            item={item}
            selected={item.id === itemId}
            onPress={() => onChange({ itemId: item.id })}
          />
        )}
        empty={whenEmpty()}
        error={paging?.error}
        onRetry={paging?.refetch}
        onEndReached={paging?.loadMore}
        loadingMore={paging?.isLoadingMore}
      />
      {filtering && (
        <StockFilterSheet
          filters={filters}
          onChange={(next) => onChange({ filters: next })}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
});
