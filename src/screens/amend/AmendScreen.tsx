import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RecordGate } from '../../components/doses/AwaitedRecord';
import { useParts } from '../../hooks/doses/useFill';
import { useItem } from '../../hooks/stock/useItems';
import type { RootRoutes } from '../../navigation/routes';

import { DoseAmendment } from './components/DoseAmendment';
import { ItemAmendment } from './components/ItemAmendment';

function AmendDose({ doseId }: { doseId: string }): ReactElement {
  const { parts, error, retry } = useParts(doseId);
  return (
    <RecordGate title="Amend record" record={parts} error={error} onRetry={retry}>
      {(known) => <DoseAmendment parts={known} />}
    </RecordGate>
  );
}

function AmendItem({ itemId }: { itemId: string }): ReactElement {
  const { item, error, retry } = useItem(itemId);
  return (
    <RecordGate title="Correct lot or expiry" record={item} error={error} onRetry={retry}>
      {(known) => <ItemAmendment item={known} />}
    </RecordGate>
  );
}

export function AmendScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Amend'>): ReactElement {
  const { doseId, itemId } = params;
  return doseId ? <AmendDose doseId={doseId} /> : <AmendItem itemId={itemId} />;
}
