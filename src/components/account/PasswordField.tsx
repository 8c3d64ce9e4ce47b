import { LIMITS } from '@vialtrail/core/limits';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { IconButton, TextField } from '../shared';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      maxLength={LIMITS.passwordMax}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          variant="quiet"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
