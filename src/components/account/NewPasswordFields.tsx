import { LIMITS } from '@vialtrail/core/limits';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { PasswordField } from './PasswordField';
import type { PasswordForm } from './usePasswordForm';

export function NewPasswordFields({ form }: { form: PasswordForm }): ReactElement {
  const repeated = useRef<TextInput>(null);
  return (
    <>
      <PasswordField
        label="New password"
        hint={`${LIMITS.passwordMin} characters or more. A few unrelated words work well.`}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => repeated.current?.focus()}
        {...form.field('newPassword')}
      />
      <PasswordField
        ref={repeated}
        label="Repeat new password"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.save}
        {...form.field('repeated')}
      />
    </>
  );
}
