import type { Kit } from '@vialtrail/core/contract/stock';
import { kitStatus } from '@vialtrail/core/stock/kitStatus';
import { whenText } from '@vialtrail/core/words/dates';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FactsStrip, IconButton, Pill, SectionHeading, Stack } from '../../../components/shared';
import { ActionButtons } from '../../../components/stock/ActionButtons';
import { ActionHistory } from '../../../components/stock/ActionHistory';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { destinationOf } from '../../../components/stock/itemWords';
import { kitPill, PENDING_PILL } from '../../../components/stock/pills';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme/theme';
import { holderWords } from '../../transfer/shipments';
import { useKitActions } from '../hooks/useKitActions';

import { KitContents } from './KitContents';

export function KitDetail({ kit, onEdit }: { kit: Kit; onEdit: () => void }): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const status = kitStatus(kit, ledger, now);
  const offers = useKitActions(status);
  const { items, count } = status;
  const [first] = items;
  const when = (instant: string | null): string | null =>
    instant && capitalised(whenText(instant, ledger.company.timeZone, now));

  const summary = (
    <>
      <Stack gap="gap" style={styles.inset}>
        <DetailHeading
          title={kit.name}
          subtitle={
            first
              ? dotted(
                  `Held by ${holderWords(ledger, kit.custodianId, kit.unitId)}`,
                  kit.inTransit && `on its way to ${destinationOf(first, ledger)}`,
                )
              : 'Nothing is in it'
          }
          trailing={<IconButton icon="create-outline" label="Edit" onPress={onEdit} />}
        >
          <Pill {...(kit.active ? kitPill(status, ledger) : { label: 'Inactive' })} />
          {items.some(({ id }) => ledger.pendingItemIds.has(id)) && <Pill {...PENDING_PILL} />}
        </DetailHeading>
        <FactsStrip
          facts={[
            {
              label: 'Seal',
              value: first && (kit.opened ? 'Opened' : kit.seal),
              tone: kit.opened ? 'amber' : undefined,
            },
            { label: 'Home', value: ledger.units.get(kit.homeUnitId)?.name },
            { label: 'Handed over', value: when(kit.handedOverAt) },
            {
              label: 'Count due',
              value: when(count.dueAt),
              tone: count.status === 'overdue' ? 'red' : undefined,
            },
          ]}
        />
        <ActionButtons {...offers} subject={kit.name} />
      </Stack>
      <View style={styles.inset}>
        <SectionHeading
          title="Contents"
          aside={kit.par.length > 0 ? 'Against par' : 'No par is set'}
        />
      </View>
      <KitContents status={status} />
      <View style={styles.inset}>
        <SectionHeading title="History" />
      </View>
    </>
  );

  return (
    <ActionHistory
      kitId={kit.id}
      header={summary}
      empty={{ icon: 'time-outline', title: 'Its history starts when it is packed' }}
    />
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.inset, paddingBottom: 0 },
});
