import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@vialtrail/core/stock/balances';
import { type Countable, countSchedule } from '@vialtrail/core/stock/deadlines';
import { agoText, whenText } from '@vialtrail/core/words/dates';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { rhythmText } from '../../../components/directory/RhythmField';
import { sortedBy } from '../../../components/directory/sortedBy';
import {
  Button,
  FactsStrip,
  ListCard,
  Pill,
  Row,
  SectionHeading,
  Stack,
} from '../../../components/shared';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme/theme';
import { countPill } from '../countPill';

/** What a count covers and when it is due. It shows no quantity, since the count is blind. */
export function CountDetail({ place }: { place: Countable }): ReactElement {
  const { navigate } = useNavigation();
  const { company, drugs, units } = useLedger();
  const now = useNow();
  const { policy, timeZone } = company;
  const unit = units.get(place.id);
  const byDrug = groupBy(place.items, ({ drugId }) => drugId);
  const when = (instant: string): string => capitalised(whenText(instant, timeZone, now));

  const summary = (
    <Stack style={styles.summary}>
      <DetailHeading
        title={place.name}
        subtitle={dotted(
          countText(byDrug.size, 'drug'),
          `counted blind by ${policy.countNeedsWitness ? 'two people' : 'one person'}`,
        )}
      >
        <Pill {...countPill(place)} />
      </DetailHeading>
      <FactsStrip
        facts={[
          { label: 'Last counted', value: when(place.countedAt) },
          {
            label: 'Due',
            value: place.dueAt && when(place.dueAt),
            tone: place.status === 'overdue' ? 'red' : undefined,
          },
          {
            label: 'How often',
            value: rhythmText(unit ? unit.countEveryHours : policy.kitCountEveryHours),
          },
        ]}
      />
      <Button
        icon="eye-outline"
        label="Start count"
        onPress={() => navigate('Count', unit ? { unitId: unit.id } : { kitId: place.id })}
      />
      <SectionHeading title="To count" aside={unit && 'Tap a drug to count it alone'} />
    </Stack>
  );

  return (
    <ListCard
      header={summary}
      rows={sortedBy(
        [...byDrug.keys()].flatMap((id) => drugs.get(id) ?? []),
        drugLabel,
      )}
      keyOf={({ id }) => id}
      empty={{ title: 'Nothing to count' }}
      renderRow={(drug) => {
        const items = byDrug.get(drug.id) ?? [];
        return (
          <Row
            title={drugLabel(drug)}
            subtitle={dotted(
              SCHEDULE_LABELS[drug.schedule],
              `counted ${agoText(countSchedule(items, null, now).countedAt, now)}`,
            )}
            pill={
              items.some(({ state }) => state === 'quarantined')
                ? { label: 'Discrepancy', tone: 'red' }
                : undefined
            }
            chevron={unit !== undefined}
            onPress={unit && (() => navigate('Count', { unitId: unit.id, drugId: drug.id }))}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.inset, paddingBottom: 0 },
});
