import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { stampText } from '@vialtrail/core/words/dates';
import { eventByline, eventHeadline, hasReasonInHeadline } from '@vialtrail/core/words/events';
import { eventParticulars } from '@vialtrail/core/words/particulars';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';
import { palette, space } from '../../theme/theme';
import { IconNode, Text } from '../shared';

import { EventEvidence } from './EventEvidence';
import { eventNode } from './eventNode';
import { joinHandOvers } from './timelineEvents';

interface EntryProps {
  event: CustodyEvent;
  /** Ends the rail. */
  last: boolean;
  children?: ReactNode;
}

export function TimelineEntry({ event, last, children }: EntryProps): ReactElement {
  const { company, vendors } = useLedger();
  const now = useNow();
  const vendor = vendors.get(event.details.vendorId ?? '');
  const particulars = eventParticulars(event, company.policy.words, vendor?.name);
  const headline = eventHeadline(event);

  return (
    <View role="article" aria-label={headline} style={styles.entry}>
      <View style={styles.rail}>
        <IconNode {...eventNode(event)} size={28} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.words}>
            <Text variant="strong">{headline}</Text>
            <Text variant="caption">{eventByline(event)}</Text>
          </View>
          <View style={styles.figures}>
            <Text variant="caption" style={styles.right}>
              {stampText(event.effectiveAt, company.timeZone, now)}
            </Text>
            <Text variant="label" style={styles.right}>
              {numberText(event.balance)} left
            </Text>
          </View>
        </View>
        {particulars ? <Text variant="caption">{particulars}</Text> : null}
        {event.note && !hasReasonInHeadline(event) ? <Text>“{event.note}”</Text> : null}
        <View style={styles.evidence}>
          <EventEvidence event={event} />
        </View>
        {children}
      </View>
    </View>
  );
}

/** A few events, newest first. A long history puts TimelineEntry in a ListCard. */
export function Timeline({ events }: { events: readonly CustodyEvent[] }): ReactElement {
  return (
    <View>
      {joinHandOvers(events).map((event, index, all) => (
        <TimelineEntry key={event.id} event={event} last={index === all.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  line: { backgroundColor: palette.line, flex: 1, width: 2 },
  body: { flex: 1, gap: 1, paddingBottom: space.md, paddingTop: 2 },
  summary: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 1 },
  figures: { gap: 2, maxWidth: '40%', paddingTop: 2 },
  right: { textAlign: 'right' },
  evidence: { marginTop: space.xs },
});
