import type { ReactElement } from 'react';

import { NewPasswordFields } from '../../components/account/NewPasswordFields';
import { PasswordField } from '../../components/account/PasswordField';
import { usePasswordForm } from '../../components/account/usePasswordForm';
import { Button, Notice } from '../../components/shared';
import { useTemporaryPassword } from '../../hooks/session/useCredentials';

import { Entrance } from './components/Entrance';
import { SignOutButton } from './components/SignOutButton';

export function ChangePasswordScreen(): ReactElement {
  const temporaryPassword = useTemporaryPassword();
  const form = usePasswordForm(temporaryPassword);
  return (
    <Entrance
      title="Choose your password"
      message="The one you were given is temporary. Replace it with one that only you know."
    >
      {!temporaryPassword && (
        <PasswordField label="Temporary password" {...form.field('currentPassword')} />
      )}
      <NewPasswordFields form={form} />
      {!form.errors.newPassword && !form.errors.repeated && (
        <Notice tone="red" message={form.failure} />
      )}
      <Button large label="Save password" busy={form.saving} onPress={form.save} />
      <SignOutButton />
    </Entrance>
  );
}
