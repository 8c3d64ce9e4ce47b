import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { Button, Notice, Sheet, TextField, useFormFields } from '../../../components/shared';
import { useServerChange } from '../../../hooks/session/useServer';
import { useSession } from '../../../store/session';
import { toServerAddress } from '../serverAddress';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useFormFields({ address: useSession((session) => session.serverAddress) });
  const change = useServerChange();
  const address = toServerAddress(form.values.address);

  const connect = (): void => {
    form.check({ address: !address && 'Enter an address such as vialtrail.example.org' });
    if (!address) return;
    change.mutate(address, {
      onSuccess: onClose,
      onError: () =>
        form.check({ address: 'No Vialtrail server answered. Check the address and the network.' }),
    });
  };

  return (
    <Sheet
      title="Your server"
      subtitle="Each organization runs its own"
      onClose={onClose}
      dirty={form.dirty}
      footer={<Button label="Connect" busy={change.isPending} onPress={connect} />}
    >
      <TextField
        autoFocus
        label="Server address"
        hint="Ask whoever set up Vialtrail for you."
        placeholder="vialtrail.example.org"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="go"
        maxLength={LIMITS.scan}
        onSubmitEditing={connect}
        {...form.field('address')}
      />
      {address?.startsWith('http:') && (
        <Notice
          tone="amber"
          message="With http://, passwords and records are not encrypted. It works only if your IT team set this app up for a private network."
        />
      )}
    </Sheet>
  );
}
