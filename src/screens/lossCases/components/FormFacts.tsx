import type { LossCaseDetail } from '@vialtrail/core/contract/lossCases';
import { LEFT_TO_THE_FILER } from '@vialtrail/core/lossCases/steps';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import {
  Button,
  Card,
  type Fact,
  FactsStrip,
  Notice,
  Row,
  SectionHeading,
  Text,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { usePdfExport } from '../../../hooks/reports/useReportExport';
import { atItem, inSettings, useOpenPlace } from '../../../navigation/places';

const MOST_LINES = 30;

const needed = (label: string, value: string | null): Fact =>
  value ? { label, value } : { label, value: 'Not on file', tone: 'amber' };

export function FormFacts({ lossCase }: { lossCase: LossCaseDetail }): ReactElement {
  const { company } = useLedger();
  const pdf = usePdfExport();
  const openPlace = useOpenPlace();
  const { id: caseId, registrant, facts, lines } = lossCase;
  const isCompanyRegistrant = registrant.deaNumber === company.deaNumber;

  return (
    <>
      <SectionHeading
        title="Facts for Form 106"
        aside={
          <Button
            variant="secondary"
            icon="share-outline"
            label="PDF"
            spokenLabel="Export PDF"
            busy={pdf.isPending}
            onPress={() => pdf.mutate({ path: '/records/loss-case', params: { caseId } })}
          />
        }
      />
      <Notice tone="red" title="Nothing was exported" message={pdf.error?.message} />
      {!(registrant.address && registrant.deaNumber) && (
        <Notice
          tone="amber"
          message="Form 106 needs your address and DEA number. Add what is missing."
          onPress={() =>
            openPlace(inSettings({ screen: isCompanyRegistrant ? 'Company' : 'Units' }))
          }
        />
      )}
      <FactsStrip
        facts={[
          needed('Registrant', registrant.name),
          needed('Address', registrant.address),
          needed('DEA number', registrant.deaNumber),
          ...facts,
        ]}
      />
      <Card flush>
        {lines
          .slice(0, MOST_LINES)
          .map(({ event, quantity, ndc, container, lotNo, bagSeal, unitsBack }) => (
            <Row
              key={event.id}
              chevron
              title={drugLabel(event)}
              subtitle={dotted(
                SCHEDULE_LABELS[event.schedule],
                container,
                `NDC ${ndc ?? 'not on file'}`,
                `lot ${lotNo}`,
                bagSeal,
              )}
              value={quantity}
              pill={
                unitsBack > 0
                  ? { label: `${numberText(unitsBack)} back`, tone: 'green' }
                  : undefined
              }
              onPress={() => openPlace(atItem(event.itemId))}
            />
          ))}
        {lines.length > MOST_LINES && (
          <Row title={`The PDF lists ${countText(lines.length - MOST_LINES, 'more item')}`} />
        )}
      </Card>
      <Text variant="caption">{LEFT_TO_THE_FILER}</Text>
    </>
  );
}
