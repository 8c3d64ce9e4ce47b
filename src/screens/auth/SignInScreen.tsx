import { scannedText } from '@vialtrail/core/codes/gs1';
import { readBadge } from '@vialtrail/core/custody/badges';
import { LIMITS } from '@vialtrail/core/limits';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { PasswordField } from '../../components/account/PasswordField';
import { Scanner } from '../../components/capture/Scanner';
import { Button, Notice, TextField, useFormFields } from '../../components/shared';
import { useSignIn } from '../../hooks/session/useCredentials';
import { useServerReachable } from '../../hooks/session/useServer';
import { useSession } from '../../store/session';

import { Entrance } from './components/Entrance';
import { ServerSheet } from './components/ServerSheet';

export function SignInScreen(): ReactElement {
  const { serverAddress, endedByServer } = useSession();
  const [choosingServer, setChoosingServer] = useState(!serverAddress);
  const [scanning, setScanning] = useState(false);
  const form = useFormFields({ userId: '', badge: '', password: '' });
  const { userId, badge, password } = form.values;
  const passwordInput = useRef<TextInput>(null);
  const reachable = useServerReachable();
  const signIn = useSignIn();

  const byBadge = scanning || badge !== '';

  const takeBadge = (code: string): void => {
    form.change({ badge: code, userId: '' });
    setScanning(false);
  };

  useEffect(() => {
    if (badge) passwordInput.current?.focus();
  }, [badge]);

  const submit = (): void => {
    if (!serverAddress) return setChoosingServer(true);
    const isValid = form.check({
      userId: !badge && !userId.trim() && 'Enter your user ID',
      password: !password && 'Enter your password',
    });
    if (!isValid || signIn.isPending) return;
    signIn.mutate(badge ? { badge, password } : { userId, password }, { onError: form.fail });
  };

  return (
    <Entrance title="Sign in" message="For administrators of controlled substances.">
      {endedByServer && <Notice message="You were signed out. Sign in again to continue." />}
      {scanning && (
        <Scanner
          compact
          label="Badge code"
          hint="It is printed under the QR code."
          onScan={({ code }) => takeBadge(readBadge(scannedText(code)).badge)}
        />
      )}
      {badge !== '' && (
        <Notice tone="green" title="Badge scanned" message="Now enter your password." />
      )}
      {!byBadge && (
        <TextField
          label="User ID"
          autoCapitalize="none"
          autoComplete="username"
          enterKeyHint="next"
          maxLength={LIMITS.code}
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...form.field('userId')}
        />
      )}
      {!scanning && (
        <>
          <PasswordField
            ref={passwordInput}
            label="Password"
            hint="Forgot it? Another administrator can reset it."
            enterKeyHint="go"
            onSubmitEditing={submit}
            {...form.field('password')}
          />
          {!form.errors.userId && !form.errors.password && (
            <Notice tone="red" message={form.failure} />
          )}
          <Button
            large
            label={reachable ? 'Sign in' : 'No connection'}
            icon={reachable ? undefined : 'cloud-offline-outline'}
            busy={signIn.isPending}
            onPress={submit}
          />
        </>
      )}
      <Button
        variant="secondary"
        icon={byBadge ? 'person-outline' : 'qr-code-outline'}
        label={byBadge ? 'Type a user ID instead' : 'Scan badge'}
        onPress={() => (byBadge ? takeBadge('') : setScanning(true))}
      />
      <Button
        variant="quiet"
        icon="server-outline"
        label={serverAddress ? `Server: ${serverAddress.split('//')[1]}` : 'Choose your server'}
        onPress={() => setChoosingServer(true)}
      />

      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </Entrance>
  );
}
