import type { Item } from '@vialtrail/core/contract/stock';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Pill, Text } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { itemPill, PENDING_PILL } from '../../../components/stock/pills';
import { TickRow } from '../../../components/stock/TickRow';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { atItem, useOpenPlace } from '../../../navigation/places';
import { space } from '../../../theme/theme';
import type { Ticks } from '../hooks/useTicks';

interface Props {
  item: Item;
  label: string;
  hint: string;
  ticks: Ticks;
}

export function TickedItemRow({ item, label, hint, ticks }: Props): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const open = useOpenPlace();
  const allowed = ticks.isAllowed(item);
  const advice = item.openDiscrepancies > 0 ? 'resolve it first' : 'accept it first';
  return (
    <TickRow
      label={label}
      hint={dotted(hint, !allowed && advice)}
      disabled={!allowed}
      value={ticks.isTicked(item)}
      onChange={(ticked) => ticks.tick(item.id, ticked)}
    >
      <View style={styles.figures}>
        <Text variant="strong">{itemWords(item, ledger).value}</Text>
        {!allowed && <Pill {...itemPill(item, ledger.drugs, today)} />}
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
