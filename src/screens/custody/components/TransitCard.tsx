import { useNavigation } from '@react-navigation/native';
import type { Item } from '@vialtrail/core/contract/stock';
import { isTransitOverdue } from '@vialtrail/core/stock/deadlines';
import { agoText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Inline, Pill, Row, Text, TruncatedRows } from '../../../components/shared';
import { PENDING_PILL } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme/theme';
import { contentsOf, holderWords, shipmentsOf } from '../../transfer/shipments';

function ShipmentRow({ items }: { items: Item[] }): ReactElement | null {
  const ledger = useLedger();
  const now = useNow();
  const { navigate } = useNavigation();
  const [first] = items;
  if (!first?.releasedAt) return null;

  const itemIds = items.map(({ id }) => id);
  const to = holderWords(ledger, first.toStaffId, first.toUnitId);
  const seals = new Set(
    items.map((item) => ledger.kits.get(item.kitId ?? '')?.seal ?? item.bagSeal),
  );

  return (
    <Row
      title={`To ${to}`}
      subtitle={`${contentsOf(items, ledger)}, from ${holderWords(ledger, first.custodianId, first.unitId)}`}
    >
      <Inline>
        <Text variant="caption">
          {dotted(
            seals.size > 1 ? countText(seals.size, 'item') : [...seals][0],
            `sent ${agoText(first.releasedAt, now)}`,
          )}
        </Text>
        {isTransitOverdue(first, now) && <Pill label="Overdue" tone="amber" />}
        {ledger.pendingItemIds.has(first.id) && <Pill {...PENDING_PILL} />}
      </Inline>
      <Inline style={styles.choices}>
        <Button
          label="Accept"
          spokenLabel={`Accept for ${to}`}
          onPress={() => navigate('AcceptTransfer', { itemIds })}
        />
        <Button
          variant="secondary"
          label="Take back"
          spokenLabel={`Take back from ${to}`}
          onPress={() => navigate('AcceptTransfer', { itemIds, takeBack: true })}
        />
      </Inline>
    </Row>
  );
}

export function TransitCard(): ReactElement {
  const { items } = useLedger();
  const shipments = useMemo(() => shipmentsOf(items.values()), [items]);

  return (
    <Card
      flush
      heading="In transit"
      aside={shipments.length > 0 && countText(shipments.length, 'transfer')}
    >
      <TruncatedRows
        rows={shipments}
        renderRow={(shipment) => <ShipmentRow key={shipment[0]?.id} items={shipment} />}
      />
      {shipments.length === 0 && (
        <Row
          icon="navigate"
          tone="neutral"
          title="Nothing is on its way"
          subtitle="Stock that is sent waits here to be accepted."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { marginBottom: space.xs, marginTop: space.sm },
});
