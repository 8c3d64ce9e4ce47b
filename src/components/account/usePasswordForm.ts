import { LIMITS } from '@vialtrail/core/limits';

import { usePasswordChange } from '../../hooks/session/useCredentials';
import { type FormFields, useFormFields } from '../shared';

export interface PasswordForm extends FormFields<{
  currentPassword: string;
  newPassword: string;
  repeated: string;
}> {
  saving: boolean;
  save: () => void;
}

export function usePasswordForm(knownPassword: string, onSaved?: () => void): PasswordForm {
  const form = useFormFields({ currentPassword: knownPassword, newPassword: '', repeated: '' });
  const change = usePasswordChange();

  const save = (): void => {
    const { currentPassword, newPassword, repeated } = form.values;
    const isValid = form.check({
      currentPassword: !currentPassword && 'Enter your password',
      newPassword:
        newPassword.length < LIMITS.passwordMin && `Use at least ${LIMITS.passwordMin} characters`,
      repeated: repeated !== newPassword && 'The two passwords don’t match',
    });
    if (!isValid || change.isPending) return;
    change.mutate({ currentPassword, newPassword }, { onSuccess: onSaved, onError: form.fail });
  };

  return { ...form, saving: change.isPending, save };
}
