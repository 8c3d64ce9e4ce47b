import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Inline } from '../../../components/shared';
import { atItem, inCustody, type Place, useOpenPlace } from '../../../navigation/places';
import { space } from '../../../theme/theme';

/** The other records that an event belongs with. */
export function EventLinks({ event }: { event: CustodyEvent }): ReactElement {
  const open = useOpenPlace();
  const { linkedItemId, discrepancyId } = event.details;
  const isDose = event.type === 'administered' || event.type === 'dispensed';
  const link = (label: string, place: Place): ReactElement => (
    <Button
      variant="quiet"
      icon="arrow-forward"
      label={label}
      onPress={() => open(place)}
      style={styles.link}
    />
  );
  return (
    <Inline>
      {linkedItemId
        ? link(
            event.delta > 0 ? 'Open the item it came from' : 'Open the new item',
            atItem(linkedItemId),
          )
        : null}
      {discrepancyId
        ? link(
            'Open the discrepancy',
            inCustody({ screen: 'Discrepancies', params: { discrepancyId } }),
          )
        : null}
      {isDose &&
        link(
          event.type === 'dispensed' ? 'Open the fill' : 'Open the dose',
          inCustody({ screen: 'Doses', params: { view: 'all', doseId: event.id } }),
        )}
      {event.victimId
        ? link('Open the victim', { screen: 'Victims', params: { victimId: event.victimId } })
        : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -space.sm, paddingLeft: 0 },
});
