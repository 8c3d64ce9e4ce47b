import type { Dose } from '@vialtrail/core/contract/stock';
import type { HeldDose, TreatedVictim } from '@vialtrail/core/contract/victims';
import { whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { doseText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { Card, Row, type RowProps, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { inCustody, useOpenPlace } from '../../../navigation/places';

import { DoseEventsSheet } from './DoseEventsSheet';

export function DrugsGiven({
  victim: { doses, heldDoses },
}: {
  victim: TreatedVictim;
}): ReactElement {
  const { company, drugs, staff } = useLedger();
  const now = useNow();
  const open = useOpenPlace();
  const [shown, setShown] = useState<Dose | null>(null);
  if (doses.length + heldDoses.length === 0)
    return <Text tone="neutral">None has been recorded.</Text>;

  const wordsOf = (dose: Dose | HeldDose): RowProps => ({
    title: doseText(dose, drugs.get(dose.drugId)),
    subtitle: dotted(staff.get(dose.staffId)?.name, whenText(dose.at, company.timeZone, now)),
  });
  return (
    <Card flush>
      {doses.map((dose) => (
        <Row
          key={dose.id}
          {...wordsOf(dose)}
          chevron
          icon="pulse"
          tone="green"
          pill={dose.owed > 0 ? { label: 'Waste owed', tone: 'amber' } : undefined}
          onPress={() => setShown(dose)}
        />
      ))}
      {heldDoses.map((dose, index) => (
        <Row
          key={index}
          {...wordsOf(dose)}
          chevron
          icon="hourglass"
          tone="red"
          pill={{ label: 'Awaiting review', tone: 'red' }}
          onPress={() =>
            open(
              inCustody({ screen: 'Discrepancies', params: { discrepancyId: dose.discrepancyId } }),
            )
          }
        />
      ))}
      {shown && <DoseEventsSheet dose={shown} onClose={() => setShown(null)} />}
    </Card>
  );
}
