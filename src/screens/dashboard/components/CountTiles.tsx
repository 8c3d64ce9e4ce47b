import {
  EXPIRING_SOON_DAYS,
  createExpiringSoonFilter,
  isPastExpiry,
} from '@vialtrail/core/custody/expiry';
import { earlier } from '@vialtrail/core/time';
import { agoText, dateText } from '@vialtrail/core/words/dates';
import { TRIAGE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, midSentence } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../../../components/shared';
import { destinationOf } from '../../../components/stock/itemWords';
import { useActiveVictims } from '../../../hooks/victims/useActiveVictims';
import { inCustody } from '../../../navigation/places';
import { space } from '../../../theme/theme';
import type { Outlook } from '../panels/panel';

import { CountTile, type Tally } from './CountTile';

function discrepancies({ ledger, now }: Outlook): Tally {
  const opened = [...ledger.discrepancies.values()].map(({ openedAt }) => openedAt);
  const count = opened.length;
  if (count === 0) return { count, detail: 'Nothing to resolve' };
  return {
    count,
    detail: `${count > 1 ? 'Oldest opened' : 'Opened'} ${agoText(opened.reduce(earlier), now)}`,
  };
}

function expiring({ onHand, today }: Outlook): Tally {
  const dates = onHand.filter(createExpiringSoonFilter(today)).map((item) => item.expiry);
  const count = dates.length;
  const past = dates.filter((date) => isPastExpiry(date, today)).length;
  if (count === 0) return { count, detail: 'Nothing is close' };
  if (past > 0) return { count, detail: `${numberText(past)} past expiry` };
  return { count, detail: `First on ${dateText(dates.reduce(earlier), 'monthDay')}` };
}

function inTransit({ ledger, onHand }: Outlook): Tally {
  const destinations = onHand
    .filter((item) => item.releasedAt)
    .map((item) => destinationOf(item, ledger));
  const count = destinations.length;
  const places = new Set(destinations).size;
  if (count === 0) return { count, detail: 'Nothing on its way' };
  return { count, detail: places > 1 ? `To ${places} destinations` : `To ${destinations[0]}` };
}

export function CountTiles({ outlook }: { outlook: Outlook }): ReactElement {
  const wide = useIsWide();
  const victims = useActiveVictims();
  const triages = victims.byTriage.map(
    ({ triage, count }) => count > 0 && `${count} ${midSentence(TRIAGE_LABELS[triage])}`,
  );
  return (
    <View style={[styles.tiles, wide && styles.wide]}>
      <CountTile
        label="Open discrepancies"
        icon="alert-circle"
        tone="red"
        place={inCustody({ screen: 'Discrepancies' })}
        {...discrepancies(outlook)}
      />
      <CountTile
        label={`Expiring in ${EXPIRING_SOON_DAYS} days`}
        icon="time"
        tone="amber"
        place={{ screen: 'Inventory', params: { expiringSoon: true } }}
        {...expiring(outlook)}
      />
      <CountTile
        label="Active victims"
        icon="medkit"
        tone="accent"
        place={{ screen: 'Victims', params: {} }}
        count={victims.total}
        detail={dotted(...triages) || 'None at a scene'}
      />
      <CountTile
        label="In transit"
        icon="navigate"
        tone="blue"
        place={{ screen: 'Inventory', params: { state: 'in_transit' } }}
        {...inTransit(outlook)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  wide: { gap: space.md },
});
