import type { ReactElement } from 'react';

import type { DateTimeInputProps } from '../../device/device';
import { useDevice } from '../../device/useDevice';

export function TimeField(props: Omit<DateTimeInputProps, 'mode'>): ReactElement {
  const { DateTimeInput } = useDevice();
  return <DateTimeInput mode="time" {...props} />;
}
