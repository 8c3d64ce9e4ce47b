import type { ReviewedPerson } from '@vialtrail/core/contract/review';
import { isRaised } from '@vialtrail/core/review/measures';
import { MEASURE_WORDS } from '@vialtrail/core/review/words';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChips, ListCard, Notice, Row, SearchField, Stack } from '../../../components/shared';
import type { ReviewView } from '../hooks/useReviewView';
import { readingPill } from '../readingPill';

const PERIODS = [
  { value: 3, label: '3 months' },
  { value: 12, label: '1 year' },
  { value: 24, label: '2 years' },
];

function subtitleOf({ role, figures }: ReviewedPerson): string {
  const raised = figures.filter(isRaised).map(({ measure }) => MEASURE_WORDS[measure].label);
  return dotted(...raised) || ROLE_LABELS[role];
}

export function PeopleList({
  months,
  setMonths,
  typed,
  setTyped,
  search,
  people,
  selected,
  select,
}: ReviewView): ReactElement {
  const [first] = people.rows;
  return (
    <Stack gap="gap" style={styles.pane}>
      <SearchField value={typed} onChange={setTyped} placeholder="Name" />
      <FilterChips label="Period" options={PERIODS} value={months} onChange={setMonths} />
      {!search && first && first.reading !== 'standsOut' && (
        <Notice tone="neutral" message="Nobody stands out from their peers in these months." />
      )}
      <ListCard
        rows={people.rows}
        loading={people.isLoading}
        loadingMore={people.isLoadingMore}
        error={people.error}
        onRetry={people.refetch}
        onEndReached={people.loadMore}
        scrollKey={`${months} ${search}`}
        keyOf={({ id }) => id}
        renderRow={(person) => (
          <Row
            title={person.name}
            subtitle={subtitleOf(person)}
            pill={isRaised(person) ? readingPill(person.reading) : undefined}
            selected={person === selected}
            onPress={() => select(person.id)}
          />
        )}
        empty={
          search
            ? {
                icon: 'search',
                title: 'Nobody matches',
                message: 'Only people who signed for stock in these months are listed.',
                action: { label: 'Clear the search', onPress: () => setTyped('') },
              }
            : {
                icon: 'people-outline',
                title: 'Nothing to compare yet',
                message: 'People appear here once they have signed for stock.',
              }
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
