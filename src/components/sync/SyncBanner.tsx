import { useNavigation } from '@react-navigation/native';
import { agoText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { useSyncStatus } from '../../hooks/ledger/useSyncStatus';
import { useOutboxSelector } from '../../hooks/outbox/useOutbox';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../store/session';
import { Notice } from '../shared';

import { outboxSummary } from './bannerWords';

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const accountId = useSession((session) => session.account?.id);
  const summary = useOutboxSelector((outbox) =>
    accountId ? outboxSummary(outbox, accountId) : null,
  );
  const { ready, online, syncedAt } = useSyncStatus();
  if (!ready || !accountId) return null;

  const age = !online && syncedAt && `Offline, last updated ${agoText(syncedAt, now)}`;
  const cloud = online ? 'cloud-upload' : 'cloud-offline';
  return (
    <Notice
      tone={summary?.tone ?? 'neutral'}
      icon={summary?.tone === 'red' ? 'alert-circle' : cloud}
      message={dotted(summary?.text, age)}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
