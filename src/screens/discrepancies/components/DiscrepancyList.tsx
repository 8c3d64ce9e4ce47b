import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChips, ListCard, Stack, useSelectFirstRow } from '../../../components/shared';
import {
  type DiscrepancyOnItem,
  useOpenDiscrepancies,
  useResolvedDiscrepancies,
} from '../../../hooks/discrepancies/useDiscrepancies';

import { DiscrepancyRow } from './DiscrepancyRow';

const VIEWS = [
  { value: false, label: 'Open' },
  { value: true, label: 'Resolved' },
];

interface Props {
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function DiscrepancyList({ selectedId, onSelect }: Props): ReactElement {
  const [showsResolved, setShowsResolved] = useState(false);
  const open = useOpenDiscrepancies();
  const resolved = useResolvedDiscrepancies(showsResolved);
  useSelectFirstRow({ rows: showsResolved ? resolved.rows : open, selectedId, onSelect });
  const changeView = (isResolved: boolean): void => {
    setShowsResolved(isResolved);
    onSelect(undefined);
  };
  const rows = {
    keyOf: ({ id }: DiscrepancyOnItem) => id,
    renderRow: (row: DiscrepancyOnItem) => (
      <DiscrepancyRow
        discrepancy={row}
        selected={row.id === selectedId}
        onPress={() => onSelect(row.id)}
      />
    ),
  };

  return (
    <Stack gap="gap" style={styles.pane}>
      <FilterChips label="Show" options={VIEWS} value={showsResolved} onChange={changeView} />
      {showsResolved ? (
        <ListCard
          key="resolved"
          {...rows}
          rows={resolved.rows}
          loading={resolved.isLoading}
          loadingMore={resolved.isLoadingMore}
          error={resolved.error}
          onRetry={resolved.refetch}
          onEndReached={resolved.loadMore}
          empty={{
            title: 'None resolved yet',
            message: 'Each one stays here with its note and signature.',
            action: { label: 'See open ones', onPress: () => changeView(false) },
          }}
        />
      ) : (
        <ListCard
          {...rows}
          rows={open}
          empty={{
            icon: 'checkmark-done',
            tone: 'green',
            title: 'No open discrepancies',
            message: 'One opens when a count differs from the record.',
            action: { label: 'See resolved ones', onPress: () => changeView(true) },
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
