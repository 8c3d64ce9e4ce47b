import { addYears, type DateRange, rangeProblem } from '@vialtrail/core/records/ranges';
import { addDays } from '@vialtrail/core/time';
import { type ReactElement, useState } from 'react';

import { useToday } from '../../hooks/useNow';
import { space } from '../../theme/theme';
import { DateField } from '../capture/DateField';
import { Button, FieldRow, FilterChips, Sheet, useFormFields } from '../shared';

const FIRST_DAYS = {
  '7 days': (today: string) => addDays(today, -6),
  '30 days': (today: string) => addDays(today, -29),
  '1 year': (today: string) => addYears(today, -1),
  '2 years': (today: string) => addYears(today, -2),
};
type QuickRange = keyof typeof FIRST_DAYS;

const OTHER_DATES = 'Dates…';
const OPTIONS = ([...(Object.keys(FIRST_DAYS) as QuickRange[]), OTHER_DATES] as const).map(
  (value) => ({ value, label: value }),
);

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
    <>
      <FilterChips
        label="Range"
        parentPadding={space.inset}
        options={OPTIONS}
        value={typeof value === 'string' ? value : OTHER_DATES}
        onChange={(choice) => (choice === OTHER_DATES ? setChoosing(true) : onChange(choice))}
      />
      {choosing && (
        <DatesSheet value={value} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
