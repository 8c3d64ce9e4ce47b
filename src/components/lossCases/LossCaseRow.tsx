import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { FILINGS, LOSS_STEP_LABELS, nextFiling } from '@vialtrail/core/lossCases/steps';
import { dateIn } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { type PillProps, Row, type RowProps, Text } from '../shared';

import { deadlinePill } from './deadlinePill';

export function lossCasePill({ marks, deadlines }: LossCase, today: string): PillProps {
  const next = nextFiling(marks);
  if (next) return deadlinePill(deadlines[next], today);
  return marks.notSignificant
    ? { label: LOSS_STEP_LABELS.notSignificant }
    : { label: 'Filed', tone: 'green' };
}

interface Props extends Pick<RowProps, 'selected' | 'onPress'> {
  lossCase: LossCase;
}

export function LossCaseRow({ lossCase, ...row }: Props): ReactElement {
  const { company, units } = useLedger();
  const { stock, status, unitId, discoveredAt, deadlines, marks, unitsBack } = lossCase;
  const discovered = dateText(dateIn(company.timeZone, discoveredAt));
  return (
    <Row
      {...row}
      title={stock}
      subtitle={dotted(units.get(unitId)?.name, discovered)}
      pill={lossCasePill(lossCase, useToday())}
    >
      {status === 'open' && (
        <Text variant="caption">
          {dotted(
            ...FILINGS.filter((filing) => !marks[filing]).map(
              (filing) => `${LOSS_STEP_LABELS[filing]} by ${dateText(deadlines[filing], 'short')}`,
            ),
          )}
        </Text>
      )}
      {unitsBack > 0 && (
        <Text variant="label" tone="green">
          {unitsBack === lossCase.units ? 'All' : numberText(unitsBack)} back on the book
        </Text>
      )}
    </Row>
  );
}
