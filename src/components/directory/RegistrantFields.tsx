import { LIMITS } from '@vialtrail/core/limits';
import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '../shared';

type Props = ComponentProps<typeof TextField>;

export function RegistrationField(props: Props): ReactElement {
  return <TextField autoCapitalize="characters" maxLength={LIMITS.code} {...props} />;
}

export function AddressField(props: Omit<Props, 'label'>): ReactElement {
  return (
    <TextField
      optional
      label="Address"
      autoCapitalize="words"
      placeholder="Street, city, state and ZIP"
      {...props}
    />
  );
}
