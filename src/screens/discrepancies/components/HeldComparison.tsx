import type { DiscrepancyDetail } from '@vialtrail/core/contract/history';
import type { Item } from '@vialtrail/core/contract/stock';
import { stateOf } from '@vialtrail/core/custody/conditions';
import { sealKey } from '@vialtrail/core/custody/seals';
import { ITEM_STATE_LABELS } from '@vialtrail/core/words/labels';
import { midSentence } from '@vialtrail/core/words/phrases';
import { countText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space, surfaces } from '../../../theme/theme';
import { workHeadline } from '../../outbox/parcelWords';
import { holderWords } from '../../transfer/shipments';

interface Props {
  held: NonNullable<DiscrepancyDetail['held']>;
  item: Item;
}

/** A held action beside what the record says of one of its items. */
export function HeldComparison({ held: { action, items }, item }: Props): ReactElement {
  const ledger = useLedger();
  const entries = action.entries.filter(({ itemId }) => itemId === item.id);
  const entry = entries.find((candidate) => candidate.type !== 'received');
  const form = ledger.drugs.get(item.drugId)?.form ?? 'unit';
  const seals = [ledger.kits.get(item.kitId ?? '')?.seal, item.bagSeal];
  const scanned = entry?.scannedSeal;
  const sameSeal = seals.find((seal) => seal && sealKey(seal) === sealKey(scanned ?? ''));
  const to = entry && 'toStaffId' in entry && holderWords(ledger, entry.toStaffId, entry.toUnitId);
  const deed = workHeadline({ kind: 'action', body: { ...action, entries } }, ledger);

  const codeName = item.unsealed && !item.kitId ? 'Label' : 'Seal';

  const lines = [
    {
      said: `From ${holderWords(ledger, entry?.fromStaffId, entry?.fromUnitId)}`,
      record: `With ${holderWords(ledger, item.custodianId, item.unitId)}`,
      differs: entry?.fromStaffId !== item.custodianId || entry.fromUnitId !== item.unitId,
    },
    {
      said: `${codeName} ${scanned ?? 'not scanned'}`,
      record: `${codeName} ${sameSeal ?? seals.find(Boolean)}`,
      differs: scanned !== undefined && !sameSeal,
    },
    {
      said:
        entry?.countedQty === undefined
          ? 'Not counted'
          : `Counted ${quantityText(entry.countedQty, form)}`,
      record: `${quantityText(item.qtyUnits, form)}, ${midSentence(ITEM_STATE_LABELS[stateAside(item)])}`,
    },
  ];

  return (
    <>
      <Stack gap="gap" style={surfaces.well}>
        <Text variant="strong">{to ? `${deed}, to ${to}` : deed}</Text>
        <View style={styles.line}>
          <Text variant="caps" style={styles.cell}>
            As signed
          </Text>
          <Text variant="caps" style={styles.cell}>
            On the record
          </Text>
        </View>
        {lines.map(({ said, record, differs }) => (
          <View key={record} style={styles.line}>
            {[said, record].map((words, side) => (
              <Text
                key={side}
                variant={differs ? 'strong' : 'body'}
                tone={differs ? 'red' : undefined}
                style={styles.cell}
              >
                {words}
              </Text>
            ))}
          </View>
        ))}
      </Stack>
      {items.length > 1 && (
        <Text variant="caption">
          It covers {countText(items.length, 'item')}. Applying or dismissing it settles them all.
        </Text>
      )}
    </>
  );
}

/** The item's state but for the quarantine, which the held action itself brought on. */
const stateAside = (item: Item): Item['state'] => stateOf({ ...item, openDiscrepancies: 0 });

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1, minWidth: 0 },
});
