import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type EmptyStateProps,
  FilterChips,
  Inline,
  ListCard,
  SearchField,
  useSelectFirstRow,
} from '../../../components/shared';
import { useVictimList } from '../hooks/useVictimList';

import { VictimRow } from './VictimRow';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const WHEN_EMPTY = {
  open: {
    icon: 'medkit-outline',
    title: 'No open victims',
    message: 'When field staff report a victim from their app, the record appears here right away.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed records',
    message: 'Records that you close are kept here.',
  },
} satisfies Record<string, EmptyStateProps>;

interface Props {
  selectedId: string | undefined;
  onSelect: (victimId?: string) => void;
}

export function VictimList({ selectedId, onSelect }: Props): ReactElement {
  const [view, setView] = useState<'open' | 'closed'>('open');
  const [search, setSearch] = useState('');
  const list = useVictimList(view, search);
  useSelectFirstRow({
    rows: list.isLoading ? undefined : list.rows,
    selectedId,
    onSelect,
    filterKey: search,
  });

  const changeView = (nextView: typeof view): void => {
    setView(nextView);
    onSelect(undefined);
  };
  const otherView = view === 'open' ? 'closed' : 'open';
  const noMatchState: EmptyStateProps = {
    icon: 'search',
    title: `No ${view} record matches`,
    action: { label: `Search ${otherView} records`, onPress: () => changeView(otherView) },
  };

  return (
    <>
      <Inline>
        <FilterChips label="Records to show" options={VIEWS} value={view} onChange={changeView} />
        <SearchField
          placeholder="Tag or place"
          value={search}
          onChange={setSearch}
          style={styles.search}
        />
      </Inline>
      <ListCard
        scrollKey={`${view} ${search}`}
        rows={list.rows}
        loading={list.isLoading}
        keyOf={(victim) => victim.id}
        renderRow={(victim) => (
          <VictimRow
            victim={victim}
            selected={victim.id === selectedId}
            onPress={() => onSelect(victim.id)}
          />
        )}
        empty={search ? noMatchState : WHEN_EMPTY[view]}
        error={list.error}
        onRetry={list.refetch}
        onEndReached={list.loadMore}
        loadingMore={list.isLoadingMore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexBasis: 160, flexGrow: 1 },
});
