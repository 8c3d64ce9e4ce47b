import type { ReviewedPerson, ReviewFigure } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { HANDFUL, isRaised, READINGS } from '@vialtrail/core/review/measures';
import { MEASURE_WORDS, REVIEW_CAUTION, sampleText } from '@vialtrail/core/review/words';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, listText, midSentence } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaffPhoto } from '../../../components/directory/StaffPhoto';
import { Card, Inline, Notice, Row, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { sizes } from '../../../theme/theme';

import { FigureEventsSheet } from './FigureEventsSheet';
import { FigureRow } from './FigureRow';

export function PersonPane({
  person,
  range,
}: {
  person: ReviewedPerson;
  range: DateRange;
}): ReactElement {
  const { staff, units } = useLedger();
  const [opened, setOpened] = useState<ReviewFigure>();
  const { id, name, role, figures } = person;
  const onFile = staff.get(id);
  const measured = figures
    .filter(({ occasions }) => occasions > 0)
    .sort((a, b) => READINGS.indexOf(a.reading) - READINGS.indexOf(b.reading));
  const nonZero = measured.filter(({ hits }) => hits > 0);
  const zero = measured.filter(({ hits }) => hits === 0);
  const unmeasured = figures
    .filter(({ occasions }) => occasions === 0)
    .map(({ measure }) => midSentence(MEASURE_WORDS[measure].label));

  return (
    <Card scroll>
      <Inline gap="gap">
        {onFile && <StaffPhoto person={onFile} size={sizes.target} />}
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          <Text variant="caption">
            {dotted(
              ROLE_LABELS[role],
              units.get(onFile?.unitId ?? '')?.name,
              onFile?.active === false && 'inactive',
            )}
          </Text>
        </View>
      </Inline>
      {isRaised(person) && <Notice tone="neutral" message={REVIEW_CAUTION} />}
      <Card flush>
        {nonZero.map((figure) => (
          <FigureRow key={figure.measure} figure={figure} onOpen={() => setOpened(figure)} />
        ))}
        {zero.map((figure) => (
          <Row
            key={figure.measure}
            title={MEASURE_WORDS[figure.measure].label}
            subtitle={sampleText(figure)}
          />
        ))}
      </Card>
      {unmeasured.length > 0 && (
        <Text variant="caption">Nothing to measure in these months: {listText(unmeasured)}.</Text>
      )}
      <Text variant="caption">
        Peers have the same role, or any role where there are few. A figure is worth a review only
        if it rests on more than {HANDFUL} events and is beyond what chance and the differences
        between peers would give, across all the figures compared.
      </Text>
      {opened && (
        <FigureEventsSheet
          person={person}
          figure={opened}
          range={range}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
