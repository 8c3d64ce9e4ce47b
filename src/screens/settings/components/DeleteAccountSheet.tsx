import { DELETED_USER } from '@vialtrail/core/vocabulary';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { PasswordField } from '../../../components/account/PasswordField';
import { Button, Notice, Sheet, Text, TextField, useFormFields } from '../../../components/shared';
import { useStockOf } from '../../../hooks/directory/useStockOf';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useAccountDeletion } from '../../../hooks/session/useCredentials';
import { useUnsentCount } from '../hooks/useUnsentCount';

const CONFIRMATION = 'DELETE';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { account, staff } = useLedger();
  const hasOtherAdmin = [...staff.values()].some(
    ({ id, role, active }) => id !== account.id && role === 'admin' && active,
  );
  const held = useStockOf('custodianId', account.id);
  const unsent = useUnsentCount();
  const deletion = useAccountDeletion();
  const form = useFormFields({ word: '', password: '' });
  const { word, password } = form.values;
  const confirmed = word.trim() === CONFIRMATION;

  const submit = (): void => {
    if (!form.check({ password: !password && 'Enter your password' })) return;
    deletion.mutate(password, { onError: form.fail });
  };

  return (
    <Sheet
      title="Delete your account"
      subtitle="This cannot be undone"
      onClose={onClose}
      error={form.failure}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          disabled={!confirmed}
          busy={deletion.isPending}
          onPress={submit}
        />
      }
    >
      {!hasOtherAdmin && (
        <Notice
          tone="amber"
          message="You are the only administrator. Add another under Staff first."
        />
      )}
      <Text>
        Your sign-in, badge and staff photo are removed. What you signed stays on record, under the
        name “{DELETED_USER}”.
      </Text>
      <Text>
        Federal records must say who gave or witnessed a dose, so those alone still print your name.
      </Text>
      {held.length > 0 && (
        <Notice
          tone="amber"
          message={`You still hold ${countText(held.length, 'item')}. Hand over first, or another administrator will have to.`}
        />
      )}
      {unsent > 0 && (
        <Notice
          tone="amber"
          message={`This device still has ${countText(unsent, 'signed action')} to send. Let it sync first.`}
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        {...form.field('word')}
      />
      {confirmed && <PasswordField autoFocus label="Your password" {...form.field('password')} />}
    </Sheet>
  );
}
