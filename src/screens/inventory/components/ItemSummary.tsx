import type { Item } from '@vialtrail/core/contract/stock';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { dateText } from '@vialtrail/core/words/dates';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { formNoun, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FactsStrip,
  Inline,
  Notice,
  Pill,
  SectionHeading,
  Stack,
  Text,
} from '../../../components/shared';
import { ActionButtons } from '../../../components/stock/ActionButtons';
import { destinationOf, itemWords } from '../../../components/stock/itemWords';
import { itemPill } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItemVerification } from '../../../hooks/stock/useItems';
import { useToday } from '../../../hooks/useNow';
import { space } from '../../../theme/theme';
import { useItemActions } from '../hooks/useItemActions';

export function ItemSummary({ item }: { item: Item }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const offers = useItemActions(item);
  const verification = useItemVerification(item, !ledger.pendingItemIds.has(item.id)).data;
  const drug = ledger.drugs.get(item.drugId);
  const kit = ledger.kits.get(item.kitId ?? '');
  const holder = `${ledger.staff.get(item.custodianId)?.name} at ${ledger.units.get(item.unitId)?.name}`;
  const onHand = item.qtyUnits > 0;

  return (
    <Stack gap="gap" style={styles.summary}>
      <View>
        <View style={styles.header}>
          <Inline style={styles.title}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
              {itemWords(item, ledger).title}
            </Text>
            <Pill {...itemPill(item, ledger.drugs, today)} />
          </Inline>
          <Text variant="title">
            {numberText(item.qtyUnits)}{' '}
            <Text variant="caption" style={styles.form}>
              {formNoun(drug?.form ?? 'unit', item.qtyUnits)}
            </Text>
          </Text>
        </View>
        <Text variant="caption">
          {dotted(
            drug && SCHEDULE_LABELS[drug.schedule],
            `${onHand ? 'held' : 'last held'} by ${holder}`,
            kit && `in ${kit.name}`,
            item.releasedAt && `on its way to ${destinationOf(item, ledger)}`,
          )}
        </Text>
      </View>
      <FactsStrip
        facts={[
          { label: item.unsealed ? 'Label' : 'Seal', value: item.bagSeal },
          { label: 'Lot', value: item.lotNo },
          {
            label: 'Expires',
            value: dateText(item.expiry),
            tone: onHand && isPastExpiry(item.expiry, today) ? 'red' : undefined,
          },
          { label: 'Vendor', value: ledger.vendors.get(item.vendorId ?? '')?.name },
        ]}
      />
      <ActionButtons {...offers} subject={item.bagSeal} />
      <View style={styles.chain}>
        <SectionHeading
          title="Chain of custody"
          aside={verification?.sound && <Pill label="Record verified" tone="green" />}
        />
      </View>
      {verification?.sound === false && (
        <Notice
          tone="red"
          title="This record failed verification"
          message={[...new Set(verification.faults.map((fault) => fault.message))]
            .slice(0, 3)
            .join('\n')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.inset, paddingBottom: space.sm },
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: space.gap },
  title: { flex: 1, paddingVertical: 3, rowGap: 2 },
  name: { flexShrink: 1 },
  form: { fontWeight: '400', letterSpacing: 0 },
  chain: { justifyContent: 'center', minHeight: space.xl },
});
