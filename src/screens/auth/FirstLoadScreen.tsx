import { type ReactElement, useTransition } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Notice, Stack, Text } from '../../components/shared';
import { useRefreshLedger } from '../../hooks/ledger/useRefreshLedger';
import { useSyncStatus } from '../../hooks/ledger/useSyncStatus';
import { palette } from '../../theme/theme';

import { Wordmark } from './components/BrandPanel';
import { Entrance } from './components/Entrance';
import { SignOutButton } from './components/SignOutButton';

export function FirstLoadScreen(): ReactElement {
  const { error } = useSyncStatus();
  const refresh = useRefreshLedger();
  const [retrying, startRetry] = useTransition();

  if (!error) {
    return (
      <Stack gap="lg" style={styles.waiting}>
        <Wordmark />
        <ActivityIndicator aria-label="Loading" color={palette.accent} />
        <Text tone="neutral">Loading your records…</Text>
      </Stack>
    );
  }
  return (
    <Entrance
      title="Your records didn’t load"
      message="This device needs them once. After that it also works without a connection."
    >
      <Notice tone="red" message={error.message} />
      <Button
        large
        icon="refresh"
        label="Retry"
        busy={retrying}
        onPress={() => startRetry(refresh)}
      />
      <SignOutButton />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  waiting: {
    alignItems: 'center',
    backgroundColor: palette.page,
    flex: 1,
    justifyContent: 'center',
  },
});
