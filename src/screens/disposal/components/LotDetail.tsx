import type { Item } from '@vialtrail/core/contract/stock';
import { stampText, whenText } from '@vialtrail/core/words/dates';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, doseText, numberText, quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sortedBy } from '../../../components/directory/sortedBy';
import {
  FactsStrip,
  FilterChips,
  ListCard,
  Pill,
  Row,
  SectionHeading,
  Stack,
} from '../../../components/shared';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { ItemRow } from '../../../components/stock/ItemRow';
import { getLocationText } from '../../../components/stock/itemWords';
import { RECALLED_PILL } from '../../../components/stock/pills';
import { useLotDoses } from '../../../hooks/doses/useLotDoses';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItems } from '../../../hooks/stock/useItems';
import { useNow } from '../../../hooks/useNow';
import type { Paged } from '../../../hooks/usePagedQuery';
import { atItem, inCustody, useOpenPlace } from '../../../navigation/places';
import { space } from '../../../theme/theme';
import { holderWords } from '../../transfer/shipments';
import type { Lot } from '../hooks/useLots';
import { useTicks } from '../hooks/useTicks';

import { LotActions } from './LotActions';
import { SelectAllButton } from './SelectAllButton';
import { TickedItemRow } from './TickedItemRow';

type Part = 'onHand' | 'doses' | 'gone';

/** A list that has not loaded gives no figure, so that it never reads as none. */
function tallied(label: string, { rows, hasMore, isLoading, error }: Paged<unknown>): string {
  return isLoading || error ? label : `${label} (${numberText(rows.length)}${hasMore ? '+' : ''})`;
}

export function LotDetail({ lot }: { lot: Lot }): ReactElement {
  const { lotNo, drug, onHand, qty, recall } = lot;
  const open = useOpenPlace();
  const ledger = useLedger();
  const { company, staff, vendors } = ledger;
  const now = useNow();
  const [part, setPart] = useState<Part>(qty > 0 ? 'onHand' : 'doses');
  const doses = useLotDoses(lotNo, drug.id);
  const gone = useItems({ lotNo, drugId: drug.id, onHand: false });
  const ticks = useTicks(onHand, 'disposed');

  const getLocation = (item: Item): string => capitalised(getLocationText(item, ledger) ?? '');

  const header = (
    <Stack gap="gap" style={styles.summary}>
      <DetailHeading
        title={`Lot ${lotNo}`}
        subtitle={dotted(
          drugLabel(drug),
          SCHEDULE_LABELS[drug.schedule],
          recall && `marked ${whenText(recall.recalledAt, company.timeZone, now)}`,
        )}
      >
        {recall && <Pill {...RECALLED_PILL} />}
      </DetailHeading>
      <FactsStrip
        facts={[
          { label: 'Left', value: quantityText(qty, drug.form) },
          {
            label: 'Kept in',
            value: qty > 0 ? countText(new Set(onHand.map(getLocation)).size, 'place') : null,
          },
          {
            label: 'Vendor',
            value: vendors.get((onHand[0] ?? gone.rows[0])?.vendorId ?? '')?.name,
          },
        ]}
      />
      <LotActions lot={lot} ticks={ticks} />
      <FilterChips<Part>
        label="Show"
        parentPadding={space.inset}
        options={[
          { value: 'onHand', label: `On hand (${numberText(onHand.length)})` },
          { value: 'doses', label: tallied('Doses', doses) },
          { value: 'gone', label: tallied('Gone', gone) },
        ]}
        value={part}
        onChange={setPart}
      />
      {part === 'onHand' && onHand.filter(ticks.isAllowed).length > 1 && (
        <SectionHeading
          title={`${numberText(ticks.ids.length)} selected to return`}
          aside={<SelectAllButton variant="quiet" ticks={ticks} />}
        />
      )}
    </Stack>
  );
  const listOf = <Entry extends { id: string }>(paged: Paged<Entry>) => ({
    header,
    rows: paged.rows,
    keyOf: ({ id }: Entry) => id,
    loading: paged.isLoading,
    error: paged.error,
    onRetry: paged.refetch,
    onEndReached: paged.loadMore,
    loadingMore: paged.isLoadingMore,
  });

  if (part === 'doses') {
    return (
      <ListCard
        {...listOf(doses)}
        empty={{ icon: 'checkmark', tone: 'green', title: 'No dose was given from this lot' }}
        renderRow={({ paperwork, ...dose }) => (
          <Row
            title={
              dotted(
                paperwork.reference && `${company.policy.words.reference} ${paperwork.reference}`,
                paperwork.patientRef,
                dose.victimTag && `tag ${dose.victimTag}`,
              ) || `${company.policy.words.reference} missing`
            }
            subtitle={dotted(doseText(dose, drug), holderWords(ledger, dose.staffId, dose.unitId))}
            meta={stampText(dose.at, company.timeZone, now)}
            onPress={() =>
              open(inCustody({ screen: 'Doses', params: { view: 'all', doseId: dose.id } }))
            }
          />
        )}
      />
    );
  }
  if (part === 'gone') {
    return (
      <ListCard
        {...listOf(gone)}
        empty={{ title: 'No item of this lot is used up or returned' }}
        renderRow={(item) => (
          <ItemRow item={item} value={undefined} onPress={() => open(atItem(item.id))} />
        )}
      />
    );
  }
  return (
    <ListCard
      header={header}
      rows={sortedBy(onHand, (item) => `${getLocation(item)} ${item.bagSeal}`)}
      keyOf={({ id }) => id}
      empty={{ icon: 'checkmark', tone: 'green', title: 'None of this lot is left' }}
      renderRow={(item) => (
        <TickedItemRow
          item={item}
          label={getLocation(item)}
          hint={dotted(item.bagSeal, staff.get(item.custodianId)?.name)}
          ticks={ticks}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.inset, paddingBottom: space.xs },
});
