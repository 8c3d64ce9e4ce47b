import type { Dose } from '@vialtrail/core/contract/stock';
import { doseText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, LoadFailure, Sheet, Skeleton } from '../../../components/shared';
import { Timeline } from '../../../components/stock/Timeline';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useEvents } from '../../../hooks/stock/useEvents';
import { atItem, useOpenPlace } from '../../../navigation/places';

interface Props {
  dose: Dose;
  onClose: () => void;
}

export function DoseEventsSheet({ dose, onClose }: Props): ReactElement {
  const open = useOpenPlace();
  const { drugs } = useLedger();
  const { rows, error, refetch } = useEvents({ doseId: dose.id });
  const openItem = (): void => {
    onClose();
    open(atItem(dose.itemId));
  };
  const meanwhile = error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={2} />;

  return (
    <Sheet
      title={doseText(dose, drugs.get(dose.drugId))}
      subtitle="The dose, and what became of its remainder"
      onClose={onClose}
      footer={
        <Button variant="secondary" icon="cube-outline" label="Open the item" onPress={openItem} />
      }
    >
      {rows.length > 0 ? <Timeline events={rows} /> : meanwhile}
    </Sheet>
  );
}
