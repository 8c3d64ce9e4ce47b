import type { ReactElement } from 'react';

import { AwaitedRecord } from '../../../components/doses/AwaitedRecord';
import { useDose } from '../../../hooks/doses/useDoses';
import { useLedger } from '../../../hooks/ledger/useLedger';

import { DoseDetail } from './DoseDetail';
import { FillDetail } from './FillDetail';

export function DosePane({ doseId }: { doseId: string }): ReactElement {
  const { dose, victimTag, error, retry } = useDose(doseId);
  const drug = useLedger().drugs.get(dose?.drugId ?? '');

  if (!dose || !drug) return <AwaitedRecord error={error} onRetry={retry} />;
  return dose.type === 'dispensed' && dose.drawn === null ? (
    <FillDetail dose={dose} drug={drug} />
  ) : (
    <DoseDetail dose={dose} drug={drug} victimTag={victimTag} />
  );
}
