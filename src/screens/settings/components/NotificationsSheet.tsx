import { NOTIFICATION_KINDS } from '@vialtrail/core/vocabulary';
import { NOTIFICATION_KIND_LABELS } from '@vialtrail/core/words/labels';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { toggled } from '../../../components/directory/toggled';
import { LoadFailure, Notice, Sheet, Skeleton, SwitchRow } from '../../../components/shared';
import { useDevice } from '../../../device/useDevice';
import { usePreferences, usePreferencesChange } from '../../../hooks/session/usePreferences';

export function NotificationsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { alerts } = useDevice();
  const { data: saved, error, refetch } = usePreferences();
  const change = usePreferencesChange();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => void alerts.requestPermission().then(setAllowed, console.warn), [alerts]);

  // A switch moves at once, and moves back if the save fails.
  const muted = (change.isPending ? change.variables : saved)?.mutedNotifications;

  return (
    <Sheet
      title="Notifications"
      subtitle="What you turn off is still listed under Alerts"
      onClose={onClose}
    >
      {!allowed && (
        <Notice
          tone="amber"
          message="This device blocks notifications from Vialtrail. Allow them in its settings."
        />
      )}
      <Notice tone="red" title="That wasn’t saved" message={change.error?.message} />
      {muted && (
        <View>
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              label={NOTIFICATION_KIND_LABELS[kind]}
              value={!muted.includes(kind)}
              onChange={(on) => change.mutate({ mutedNotifications: toggled(muted, kind, !on) })}
            />
          ))}
        </View>
      )}
      {!muted && (error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={7} />)}
    </Sheet>
  );
}
