import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { eventByline, eventHeadline, hasReasonInHeadline } from '@vialtrail/core/words/events';
import { eventParticulars } from '@vialtrail/core/words/particulars';
import { numberText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLedger } from '../../hooks/ledger/useLedger';
import { space } from '../../theme/theme';
import { Text } from '../shared';

import { EventEvidence } from './EventEvidence';
import { eventNode } from './eventNode';
import { joinHandOvers } from './timelineEvents';
import { TimelineRow } from './TimelineRow';

function formatBalance({ balance, amount, form, flags }: CustodyEvent): string {
  // Next to an amount in mcg, a bare number would read as the remainder of the dose.
  const quantity = amount === null ? numberText(balance) : quantityText(balance, form);
  return `${quantity} ${flags.includes('count_mismatch') ? 'on record' : 'left'}`;
}

interface EntryProps {
  event: CustodyEvent;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineEntry({ event, isLast, children }: EntryProps): ReactElement {
  const { company, vendors } = useLedger();
  const vendor = vendors.get(event.details.vendorId ?? '');
  const particulars = eventParticulars(event, company.policy.words, vendor?.name);

  return (
    <TimelineRow
      {...eventNode(event)}
      headline={eventHeadline(event)}
      byline={eventByline(event)}
      at={event.effectiveAt}
      balanceText={formatBalance(event)}
      isLast={isLast}
    >
      {particulars ? <Text variant="caption">{particulars}</Text> : null}
      {event.note && !hasReasonInHeadline(event) ? <Text>“{event.note}”</Text> : null}
      <View style={styles.evidence}>
        <EventEvidence event={event} />
      </View>
      {children}
    </TimelineRow>
  );
}

/** A few events, newest first. A long history puts TimelineEntry in a ListCard. */
export function Timeline({ events }: { events: readonly CustodyEvent[] }): ReactElement | null {
  if (events.length === 0) return null;
  return (
    <View>
      {joinHandOvers(events).map((event, index, all) => (
        <TimelineEntry key={event.id} event={event} isLast={index === all.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { marginTop: space.xs },
});
