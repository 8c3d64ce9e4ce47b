import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { lossCasePill } from '../../../components/lossCases/LossCaseRow';
import {
  Button,
  Card,
  LoadFailure,
  Notice,
  Pill,
  SectionHeading,
  Skeleton,
} from '../../../components/shared';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { Timeline } from '../../../components/stock/Timeline';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useLossCase } from '../../../hooks/lossCases/useLossCases';
import { useNow, useToday } from '../../../hooks/useNow';
import { inCustody, useOpenPlace } from '../../../navigation/places';

import { CaseSteps } from './CaseSteps';
import { FormFacts } from './FormFacts';

function recoveryText({ units, unitsBack }: LossCase): string {
  return unitsBack === units
    ? 'All of it is back on the book'
    : `${numberText(unitsBack)} of ${numberText(units)} back on the book`;
}

export function LossCasePane({ caseId }: { caseId: string }): ReactElement {
  const { company, units } = useLedger();
  const now = useNow();
  const openPlace = useOpenPlace();
  const today = useToday();
  const { data: lossCase, error, refetch } = useLossCase(caseId);

  if (!lossCase)
    return (
      <Card scroll>{error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}</Card>
    );

  const { stock, status, unitId, discoveredAt, unitsBack, lines } = lossCase;
  // A case's events were signed at once, so the first shows the evidence of all.
  const signed = lines.slice(0, 1).map(({ event }) => event);
  const discrepancyId = signed[0]?.details.discrepancyId;
  return (
    <Card scroll>
      <DetailHeading
        title={stock}
        subtitle={dotted(
          units.get(unitId)?.name,
          `discovered ${whenText(discoveredAt, company.timeZone, now)}`,
        )}
      >
        {status === 'closed' && <Pill {...lossCasePill(lossCase, today)} />}
      </DetailHeading>
      {unitsBack > 0 && (
        <Notice
          tone="green"
          title={recoveryText(lossCase)}
          message={`A later resolution added to this stock.${status === 'open' ? ' The case stays open until you close it.' : ''}`}
        />
      )}
      <CaseSteps lossCase={lossCase} />
      <FormFacts lossCase={lossCase} />
      <SectionHeading title="Evidence" />
      <Timeline events={signed} />
      {discrepancyId && (
        <Button
          variant="secondary"
          label="See the count, and who handled the stock"
          onPress={() =>
            openPlace(inCustody({ screen: 'Discrepancies', params: { discrepancyId } }))
          }
        />
      )}
    </Card>
  );
}
