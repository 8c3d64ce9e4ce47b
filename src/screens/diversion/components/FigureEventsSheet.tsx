import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { ReviewedPerson, ReviewFigure } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { MEASURE_WORDS, sampleText } from '@vialtrail/core/review/words';
import { dateTimeText } from '@vialtrail/core/words/dates';
import { eventByline, eventHeadline } from '@vialtrail/core/words/events';
import { EVENT_FLAG_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';

import { IconButton, ListCard, Row, Sheet, Text } from '../../../components/shared';
import { eventNode } from '../../../components/stock/eventNode';
import { EvidenceSheet } from '../../../components/stock/EvidenceSheet';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useFigureEvents } from '../../../hooks/review/useReviewedPeople';
import { atItem, useOpenPlace } from '../../../navigation/places';

interface Props {
  person: ReviewedPerson;
  figure: ReviewFigure;
  range: DateRange;
  onClose: () => void;
}

export function FigureEventsSheet({ person, figure, range, onClose }: Props): ReactElement {
  const { timeZone } = useLedger().company;
  const openPlace = useOpenPlace();
  const [shown, setShown] = useState<CustodyEvent>();
  const { measure, witnessId } = figure;
  const { label, counts } = MEASURE_WORDS[measure];
  const events = useFigureEvents({
    ...range,
    staffId: person.id,
    measure,
    witnessId: witnessId ?? undefined,
  });

  return (
    <Sheet fill title={label} subtitle={dotted(person.name, sampleText(figure))} onClose={onClose}>
      <Text tone="neutral">{counts}</Text>
      <ListCard
        rows={events.rows}
        loading={events.isLoading}
        loadingMore={events.isLoadingMore}
        error={events.error}
        onRetry={events.refetch}
        onEndReached={events.loadMore}
        keyOf={({ id }) => id}
        renderRow={(event) => (
          <Row
            {...eventNode(event)}
            title={eventHeadline(event)}
            subtitle={dotted(drugLabel(event), dateTimeText(event.effectiveAt, timeZone))}
            onPress={() => setShown(event)}
            trailing={
              <IconButton
                variant="quiet"
                icon="cube-outline"
                label="Chain of custody"
                onPress={() => {
                  onClose();
                  openPlace(atItem(event.itemId));
                }}
              />
            }
          >
            <Text variant="caption">
              {dotted(eventByline(event), ...event.flags.map((flag) => EVENT_FLAG_LABELS[flag]))}
            </Text>
          </Row>
        )}
        empty={{ title: 'No events', message: 'The figure has changed. Open the review again.' }}
      />
      {shown && <EvidenceSheet event={shown} onClose={() => setShown(undefined)} />}
    </Sheet>
  );
}
