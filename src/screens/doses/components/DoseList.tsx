import type { Dose } from '@vialtrail/core/contract/stock';
import { joinParts } from '@vialtrail/core/stock/fillParts';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type ButtonProps,
  FilterChips,
  ListCard,
  SearchField,
  Stack,
  useSelectFirstRow,
} from '../../../components/shared';
import { useDoses } from '../../../hooks/doses/useDoses';
import { useLedger } from '../../../hooks/ledger/useLedger';

import { DoseRow } from './DoseRow';

export type DoseView = 'owed' | 'incomplete' | 'all';

const VIEWS: { value: DoseView; label: string }[] = [
  { value: 'owed', label: 'Waste owed' },
  { value: 'incomplete', label: 'Incomplete' },
  { value: 'all', label: 'All' },
];

const ALL_CLEAR = {
  owed: { title: 'No waste is owed', message: 'What is drawn up and not given shows here.' },
  incomplete: {
    title: 'Every record is complete',
    message: 'One that lacks its amount or paperwork shows here.',
  },
};

interface Props {
  view: DoseView;
  /** Left out where there is only the one view. */
  onView?: (view: DoseView) => void;
  unsettled: Record<Exclude<DoseView, 'all'>, Dose[]>;
  selectedId: string | undefined;
  onSelect: (id?: string) => void;
  /** Records a new one. */
  action: ButtonProps;
}

export function DoseList({
  view,
  onView,
  unsettled,
  selectedId,
  onSelect,
  action,
}: Props): ReactElement {
  const { words } = useLedger().company.policy;
  const [typed, setTyped] = useState('');
  const reference = useDeferredValue(typed.trim());
  const history = useDoses(reference, view === 'all');
  const doses = view === 'all' ? joinParts(history.rows) : unsettled[view];
  const isStale = reference !== typed.trim() || history.isLoading;
  useSelectFirstRow({
    rows: isStale ? undefined : doses,
    selectedId,
    onSelect,
    filterKey: reference,
  });
  const rows = {
    rows: doses,
    keyOf: ({ id }: Dose) => id,
    renderRow: (dose: Dose) => (
      <DoseRow
        dose={dose}
        namesMissing={view === 'incomplete'}
        selected={dose.id === selectedId}
        onPress={() => onSelect(dose.id)}
      />
    ),
  };

  return (
    <Stack gap="gap" style={styles.pane}>
      {onView && <FilterChips label="Show" options={VIEWS} value={view} onChange={onView} />}
      {view === 'all' ? (
        <>
          <SearchField placeholder={words.reference} value={typed} onChange={setTyped} />
          <ListCard
            {...rows}
            scrollKey={reference}
            loading={history.isLoading}
            loadingMore={history.isLoadingMore}
            error={history.error}
            onRetry={history.refetch}
            onEndReached={history.loadMore}
            empty={
              reference
                ? { icon: 'search', title: 'Nothing matches', message: 'Type the whole number.' }
                : { icon: 'medkit-outline', title: 'Nothing is recorded yet', action }
            }
          />
        </>
      ) : (
        <ListCard
          {...rows}
          scrollKey={view}
          empty={{
            icon: 'checkmark-done',
            tone: 'green',
            ...ALL_CLEAR[view],
            action: { label: 'See all records', onPress: () => onView?.('all') },
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
