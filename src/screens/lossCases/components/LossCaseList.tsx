import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { suggestsLoss } from '@vialtrail/core/custody/losses';
import { choicesOf } from '@vialtrail/core/words/labels';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LossCaseRow } from '../../../components/lossCases/LossCaseRow';
import {
  type EmptyStateProps,
  FilterChips,
  ListCard,
  Notice,
  Stack,
  useSelectFirstRow,
} from '../../../components/shared';
import { useOpenDiscrepancies } from '../../../hooks/discrepancies/useDiscrepancies';
import { useLossCases } from '../../../hooks/lossCases/useLossCases';
import { inCustody, useOpenPlace } from '../../../navigation/places';

const VIEWS = choicesOf({ open: 'Open', closed: 'Closed' });

interface Props {
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function LossCaseList({ selectedId, onSelect }: Props): ReactElement {
  const [status, setStatus] = useState<LossCase['status']>('open');
  const cases = useLossCases(status);
  useSelectFirstRow({ rows: cases.rows, selectedId, onSelect });
  const unresolved = useOpenDiscrepancies().filter(suggestsLoss).length;
  const openPlace = useOpenPlace();
  const changeStatus = (nextStatus: LossCase['status']): void => {
    setStatus(nextStatus);
    onSelect(undefined);
  };
  const empty: Record<LossCase['status'], EmptyStateProps> = {
    open: {
      icon: 'checkmark-done',
      tone: 'green',
      title: 'No open cases',
      message: 'One opens when stock is reported missing or a shortage is written off.',
      action: { label: 'See closed ones', onPress: () => changeStatus('closed') },
    },
    closed: {
      title: 'None closed yet',
      message: 'Each one stays here with its filings or its reason.',
      action: { label: 'See open ones', onPress: () => changeStatus('open') },
    },
  };

  return (
    <Stack gap="gap" style={styles.pane}>
      <FilterChips label="Show" options={VIEWS} value={status} onChange={changeStatus} />
      {unresolved > 0 && (
        <Notice
          tone="amber"
          title={`${countText(unresolved, 'possible loss', 'possible losses')} to resolve`}
          message="Deadlines start on the day of the count."
          onPress={() => openPlace(inCustody({ screen: 'Discrepancies' }))}
        />
      )}
      <ListCard
        key={status}
        rows={cases.rows}
        loading={cases.isLoading}
        loadingMore={cases.isLoadingMore}
        error={cases.error}
        onRetry={cases.refetch}
        onEndReached={cases.loadMore}
        keyOf={({ id }) => id}
        renderRow={(row) => (
          <LossCaseRow
            lossCase={row}
            selected={row.id === selectedId}
            onPress={() => onSelect(row.id)}
          />
        )}
        empty={empty[status]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
