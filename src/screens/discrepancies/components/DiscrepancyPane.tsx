import { useNavigation } from '@react-navigation/native';
import { whenText } from '@vialtrail/core/words/dates';
import { DISCREPANCY_KIND_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Inline,
  LoadFailure,
  Notice,
  Pill,
  SectionHeading,
  Skeleton,
} from '../../../components/shared';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { itemWords } from '../../../components/stock/itemWords';
import { Timeline } from '../../../components/stock/Timeline';
import { useDiscrepancy } from '../../../hooks/discrepancies/useDiscrepancies';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { atItem, useOpenPlace } from '../../../navigation/places';
import { discrepancyPill, RESOLVED_PILL } from '../discrepancyPill';

import { Figures } from './Figures';
import { Handlers } from './Handlers';
import { HeldComparison } from './HeldComparison';
import { HeldSigners } from './HeldSigners';

export function DiscrepancyPane({ discrepancyId }: { discrepancyId: string }): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const { navigate } = useNavigation();
  const openPlace = useOpenPlace();
  const { open, detail, event, resolution, loading, error, retry } = useDiscrepancy(discrepancyId);
  const discrepancy = open ?? detail;
  const events = [resolution, event].filter((known) => known !== undefined);

  if (!discrepancy) {
    return (
      <Card scroll>
        {resolution && (
          <DetailHeading title={drugLabel(resolution)} subtitle={resolution.unitName}>
            <Pill {...RESOLVED_PILL} />
          </DetailHeading>
        )}
        <Timeline events={events} />
        {loading && <Skeleton />}
        {error && !resolution && <LoadFailure error={error} onRetry={retry} />}
      </Card>
    );
  }

  const { item, kind, reason, openedAt } = discrepancy;
  const { title, subtitle } = itemWords(item, ledger);
  const form = ledger.drugs.get(item.drugId)?.form ?? 'unit';
  const isResolved = resolution !== undefined || discrepancy.status === 'resolved';
  const resolve = (heldAction?: 'apply' | 'dismiss'): void =>
    navigate('Resolve', { discrepancyId, heldAction });

  return (
    <Card scroll>
      <DetailHeading
        title={title}
        subtitle={dotted(subtitle, `opened ${whenText(openedAt, ledger.company.timeZone, now)}`)}
      >
        <Pill {...(isResolved ? RESOLVED_PILL : discrepancyPill(discrepancy, form))} />
      </DetailHeading>
      {open && kind === 'held' ? (
        <Notice
          tone="amber"
          title={reason ?? DISCREPANCY_KIND_LABELS.held}
          message="This was signed, but is not on the record. Apply it if it is what happened, or dismiss it if the record is right."
        />
      ) : (
        <Notice
          tone={open ? 'amber' : 'neutral'}
          title={DISCREPANCY_KIND_LABELS[kind]}
          message={reason}
        />
      )}
      {kind !== 'held' && <Figures discrepancy={discrepancy} form={form} />}
      {open && detail?.held && <HeldComparison held={detail.held} item={item} />}

      <Inline>
        {open && kind !== 'held' && (
          <Button label="Resolve" icon="checkmark-done" onPress={resolve} style={styles.button} />
        )}
        {open && detail?.held && (
          <>
            <Button label="Apply" onPress={() => resolve('apply')} style={styles.button} />
            <Button
              variant="secondary"
              label="Dismiss"
              onPress={() => resolve('dismiss')}
              style={styles.button}
            />
          </>
        )}
        <Button
          variant="secondary"
          label="Chain of custody"
          onPress={() => openPlace(atItem(item.id))}
          style={styles.button}
        />
      </Inline>

      {events.length > 0 && (
        <>
          <SectionHeading title="Evidence" />
          <Timeline events={events} />
        </>
      )}
      {detail?.held && <HeldSigners action={detail.held.action} />}
      {detail && <Handlers detail={detail} />}
      {loading && <Skeleton rows={3} />}
      {!detail && !loading && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={
            error ? `The ${kind === 'held' ? 'held action' : 'evidence'} didn’t load` : undefined
          }
          message={error?.message ?? 'Once this has synced, you will see who handled the stock.'}
        >
          {error && <Button variant="secondary" icon="refresh" label="Retry" onPress={retry} />}
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
