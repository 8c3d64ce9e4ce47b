import type { LossCaseDetail } from '@vialtrail/core/contract/lossCases';
import {
  FILINGS,
  LOSS_STEP_LABELS,
  type LossStep,
  nextFiling,
} from '@vialtrail/core/lossCases/steps';
import { dateText } from '@vialtrail/core/words/dates';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { deadlinePill } from '../../../components/lossCases/deadlinePill';
import { Button, Card, Inline, Row } from '../../../components/shared';
import { useToday } from '../../../hooks/useNow';
import { STEP_WORDS } from '../stepWords';

import { MarkRow } from './MarkRow';
import { MarkSheet } from './MarkSheet';

export function CaseSteps({ lossCase }: { lossCase: LossCaseDetail }): ReactElement {
  const today = useToday();
  const [marking, setMarking] = useState<LossStep>();
  const { marks, deadlines } = lossCase;
  const next = nextFiling(marks);

  return (
    <>
      <Card flush>
        {FILINGS.map((filing) => {
          if (marks[filing] || !next)
            return <MarkRow key={filing} lossCase={lossCase} step={filing} />;
          const pill = deadlinePill(deadlines[filing], today);
          return (
            <Row
              key={filing}
              icon="time"
              tone={pill.tone}
              title={LOSS_STEP_LABELS[filing]}
              subtitle={`${STEP_WORDS[filing].how}, by ${dateText(deadlines[filing], 'weekday')}`}
              pill={pill}
              onPress={() => setMarking(filing)}
            />
          );
        })}
        <MarkRow lossCase={lossCase} step="notSignificant" />
      </Card>
      {next && (
        <Inline>
          <Button
            icon="checkmark"
            label={STEP_WORDS[next].action}
            onPress={() => setMarking(next)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            label={STEP_WORDS.notSignificant.action}
            onPress={() => setMarking('notSignificant')}
            style={styles.button}
          />
        </Inline>
      )}
      {marking && (
        <MarkSheet lossCase={lossCase} step={marking} onClose={() => setMarking(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
