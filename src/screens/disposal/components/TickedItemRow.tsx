import type { Item } from '@vialtrail/core/contract/stock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Pill, Row, Text } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { PENDING_PILL } from '../../../components/stock/pills';
import { TickRow } from '../../../components/stock/TickRow';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { atItem, inCustody, useOpenPlace } from '../../../navigation/places';
import { palette, space } from '../../../theme/theme';
import type { Ticks } from '../hooks/useTicks';

interface Props {
  item: Item;
  label: string;
  hint: string;
  ticks: Ticks;
}

/** A quarantined or in-transit item. It opens the screen on which it can be unblocked. */
function BlockedItemRow({ item, label, hint }: Omit<Props, 'ticks'>): ReactElement {
  const ledger = useLedger();
  const open = useOpenPlace();
  const discrepancyId = ledger.openDiscrepancies.get(item.id)?.[0]?.id;
  const target = discrepancyId
    ? inCustody({ screen: 'Discrepancies', params: { discrepancyId } })
    : atItem(item.id);
  return (
    <Row
      chevron
      leading={<Icon name="remove-circle-outline" size={26} color={palette.muted} />}
      title={label}
      subtitle={hint}
      value={itemWords(item, ledger).value}
      onPress={() => open(target)}
    >
      <Text variant="label" tone={discrepancyId ? 'red' : 'blue'}>
        {discrepancyId
          ? 'Quarantined: resolve it first'
          : 'In transit: accept or take it back first'}
      </Text>
    </Row>
  );
}

export function TickedItemRow({ item, label, hint, ticks }: Props): ReactElement {
  const ledger = useLedger();
  const open = useOpenPlace();
  if (!ticks.isAllowed(item)) return <BlockedItemRow item={item} label={label} hint={hint} />;
  return (
    <TickRow
      label={label}
      hint={hint}
      value={ticks.isTicked(item)}
      onChange={(ticked) => ticks.tick(item.id, ticked)}
    >
      <View style={styles.figures}>
        <Text variant="strong">{itemWords(item, ledger).value}</Text>
        {ledger.pendingItemIds.has(item.id) && <Pill {...PENDING_PILL} />}
      </View>
      <IconButton
        variant="quiet"
        icon="chevron-forward"
        label={`Open ${item.bagSeal}`}
        onPress={() => open(atItem(item.id))}
        style={styles.open}
      />
    </TickRow>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 1 },
  open: { marginLeft: -space.sm, marginRight: -space.md },
});
