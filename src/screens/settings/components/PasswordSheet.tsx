import type { ReactElement } from 'react';

import { NewPasswordFields } from '../../../components/account/NewPasswordFields';
import { PasswordField } from '../../../components/account/PasswordField';
import { usePasswordForm } from '../../../components/account/usePasswordForm';
import { Button, Sheet, showToast } from '../../../components/shared';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = usePasswordForm('', () => {
    showToast('Password changed');
    onClose();
  });
  return (
    <Sheet
      title="Change password"
      subtitle="Your other devices will be signed out"
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button label="Save password" busy={form.saving} onPress={form.save} />}
    >
      <PasswordField autoFocus label="Current password" {...form.field('currentPassword')} />
      <NewPasswordFields form={form} />
    </Sheet>
  );
}
