import { agoText } from '@vialtrail/core/words/dates';
import { TRIAGE_LABELS, VICTIM_STATUS_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type EmptyStateProps,
  FilterChips,
  Inline,
  ListCard,
  Row,
  SearchField,
  Text,
  useSelectFirstRow,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { type ListedVictim, useVictimList } from '../hooks/useVictimList';
import { TRIAGE_TONES } from '../triageTones';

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
  const { drugs } = useLedger();
  const now = useNow();
  const [view, setView] = useState<'open' | 'closed'>('open');
  const [search, setSearch] = useState('');
  const list = useVictimList(view, search);
  useSelectFirstRow({ rows: list.rows, selectedId, onSelect, isFiltered: search !== '' });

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

  const renderVictim = ({ doses = [], heldDoses = [], ...victim }: ListedVictim): ReactElement => {
    const given = dotted(
      [...new Set(doses.map((dose) => drugs.get(dose.drugId)?.name))].join(', '),
      heldDoses.length > 0 && `${countText(heldDoses.length, 'dose')} awaiting review`,
    );
    return (
      <Row
        title={victim.tag}
        subtitle={victim.locationText}
        meta={
          victim.status === 'transported'
            ? VICTIM_STATUS_LABELS.transported
            : agoText(victim.updatedAt, now)
        }
        pill={{ label: TRIAGE_LABELS[victim.triage], tone: TRIAGE_TONES[victim.triage] }}
        selected={victim.id === selectedId}
        onPress={() => onSelect(victim.id)}
      >
        {given ? (
          <Text variant="caption" tone="accent">
            {given}
          </Text>
        ) : null}
      </Row>
    );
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
        renderRow={renderVictim}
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
