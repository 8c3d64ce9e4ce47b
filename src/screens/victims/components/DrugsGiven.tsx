import type { Dose } from '@vialtrail/core/contract/stock';
import type { HeldDose } from '@vialtrail/core/contract/victims';
import { whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { doseText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { dosePill } from '../../../components/doses/dosePill';
import { Card, Row, type RowProps } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { inCustody, useOpenPlace } from '../../../navigation/places';

interface Props {
  doses: Dose[];
  heldDoses: HeldDose[];
}

export function DrugsGiven({ doses, heldDoses }: Props): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const open = useOpenPlace();
  const { company, drugs, staff } = ledger;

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
          pill={dosePill(dose, ledger, now)}
          onPress={() =>
            open(inCustody({ screen: 'Doses', params: { view: 'all', doseId: dose.id } }))
          }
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
    </Card>
  );
}
