import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RecordGate } from '../../components/doses/AwaitedRecord';
import { useParts } from '../../hooks/doses/useFill';
import type { RootRoutes } from '../../navigation/routes';

import { FillReturn } from './components/FillReturn';

export function ReturnFillScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'ReturnFill'>): ReactElement {
  const { parts, error, retry } = useParts(params.doseId);
  return (
    <RecordGate title="Return to stock" record={parts} error={error} onRetry={retry}>
      {(known) => <FillReturn parts={known} />}
    </RecordGate>
  );
}
