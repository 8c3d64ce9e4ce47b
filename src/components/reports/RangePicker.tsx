import { addYears, type DateRange, rangeProblem } from '@vialtrail/core/records/ranges';
import { addDays } from '@vialtrail/core/time';
import { type ReactElement, useState } from 'react';

import { useToday } from '../../hooks/useNow';
import { DateField } from '../capture/DateField';
import { Button, Chip, FieldRow, Inline, Sheet, useFormFields } from '../shared';

const FIRST_DAYS = {
  '7 days': (today: string) => addDays(today, -6),
  '30 days': (today: string) => addDays(today, -29),
  '1 year': (today: string) => addYears(today, -1),
  '2 years': (today: string) => addYears(today, -2),
};
type QuickRange = keyof typeof FIRST_DAYS;

/** A quick range ends today, whichever day that is. */
export type RangeChoice = QuickRange | DateRange;

export function useRange(choice: RangeChoice): DateRange {
  const today = useToday();
  return typeof choice === 'string' ? { from: FIRST_DAYS[choice](today), to: today } : choice;
}

interface Props {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

function DatesSheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const form = useFormFields(useRange(value));
  const show = (): void => {
    const { from, to } = form.values;
    const isRange = form.check({
      from: !from && 'Choose the first day',
      to: to ? from && rangeProblem(form.values) : 'Choose the last day',
    });
    if (!isRange) return;
    onChange(form.values);
    onClose();
  };
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<Button label="Show report" onPress={show} />}
    >
      <FieldRow>
        <DateField label="First day" {...form.field('from')} />
        <DateField label="Last day" {...form.field('to')} />
      </FieldRow>
    </Sheet>
  );
}

export function RangePicker({ value, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <Inline role="radiogroup" aria-label="Range">
      {(Object.keys(FIRST_DAYS) as QuickRange[]).map((range) => (
        <Chip
          key={range}
          role="radio"
          label={range}
          selected={range === value}
          onPress={() => onChange(range)}
        />
      ))}
      <Chip
        role="radio"
        label="Dates"
        icon="calendar-outline"
        selected={typeof value !== 'string'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <DatesSheet value={value} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Inline>
  );
}
