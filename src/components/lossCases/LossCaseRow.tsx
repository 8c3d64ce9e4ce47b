import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { FILINGS, LOSS_STEP_LABELS, nextFiling } from '@vialtrail/core/lossCases/steps';
import { dateIn } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useToday } from '../../hooks/useNow';
import { Inline, Pill, type PillProps, Row, type RowProps, Text } from '../shared';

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
  const today = useToday();
  const { stock, status, unitId, discoveredAt, deadlines, marks, unitsBack } = lossCase;
  const discovered = dateText(dateIn(company.timeZone, discoveredAt));
  const pending = FILINGS.filter((filing) => status === 'open' && !marks[filing]);
  return (
    <Row {...row} title={stock} subtitle={dotted(units.get(unitId)?.name, discovered)}>
      {pending.length > 0 && (
        <Text variant="caption">
          {dotted(
            ...pending.map(
              (filing) => `${LOSS_STEP_LABELS[filing]} by ${dateText(deadlines[filing], 'short')}`,
            ),
          )}
        </Text>
      )}
      <Inline gap="xs">
        <Pill {...lossCasePill(lossCase, today)} />
        {unitsBack > 0 && (
          <Pill
            tone="green"
            label={`${unitsBack === lossCase.units ? 'All' : numberText(unitsBack)} back on the book`}
          />
        )}
      </Inline>
    </Row>
  );
}
