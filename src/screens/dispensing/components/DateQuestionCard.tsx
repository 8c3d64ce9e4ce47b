import type { DateOrder, DateQuestion } from '@vialtrail/core/contract/fills';
import { dateText } from '@vialtrail/core/words/dates';
import { choicesOf } from '@vialtrail/core/words/labels';
import type { ReactElement } from 'react';

import { Card, Notice, Row } from '../../../components/shared';

const ORDERS = choicesOf<DateOrder>({
  monthFirst: 'The month comes first',
  dayFirst: 'The day comes first',
});

interface Props {
  question: DateQuestion;
  onAnswer: (order: DateOrder) => void;
}

export function DateQuestionCard({ question, onAnswer }: Props): ReactElement {
  return (
    <>
      <Notice
        tone="amber"
        icon="calendar-outline"
        title={`Which day is ${question.text}?`}
        message="This file’s dates can be read two ways. Your answer applies to every row."
      />
      <Card flush heading={`Line ${question.line} was filled on`}>
        {ORDERS.map(({ value, label }) => (
          <Row
            key={value}
            title={dateText(question[value], 'long')}
            subtitle={label}
            chevron
            onPress={() => onAnswer(value)}
          />
        ))}
      </Card>
    </>
  );
}
