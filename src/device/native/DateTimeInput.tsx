import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockText, dateText } from '@vialtrail/core/words/dates';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Button, PickerField } from '../../components/shared';
import type { DateTimeInputProps } from '../device';

const twoDigits = (part: number): string => String(part).padStart(2, '0');

// The pickers work in the device's own zone, so values go in and come out through local fields.
const MODES = {
  date: {
    icon: 'calendar-outline',
    toDate: (value: string) => new Date(`${value}T12:00:00`),
    toValue: (date: Date) =>
      [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-'),
    inWords: dateText,
  },
  time: {
    icon: 'time-outline',
    toDate: (value: string) => new Date(`${new Date().getFullYear()}-01-15T${value}:00`),
    toValue: (date: Date) => [date.getHours(), date.getMinutes()].map(twoDigits).join(':'),
    inWords: clockText,
  },
} as const;

/** Android opens its own dialog. iOS unfolds a wheel in place, which also works inside a sheet. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  ...field
}: DateTimeInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const [now] = useState(() => new Date());
  const { icon, toDate, toValue, inWords } = MODES[mode];
  const picker = {
    mode,
    value: value ? toDate(value) : now,
    onValueChange: (_event: unknown, date: Date) => onChange(toValue(date)),
  };

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setUnfolded(!unfolded);
  };

  const accept = (): void => {
    onChange(toValue(picker.value));
    setUnfolded(false);
  };

  return (
    <View>
      <PickerField
        {...field}
        icon={icon}
        text={value ? inWords(value) : undefined}
        onPress={open}
      />
      {unfolded && (
        <>
          <DateTimePicker {...picker} display="spinner" themeVariant="light" />
          <Button label="Done" variant="secondary" onPress={accept} />
        </>
      )}
    </View>
  );
}
