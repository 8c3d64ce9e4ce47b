import { whenText } from '@vialtrail/core/words/dates';
import { TRIAGE_LABELS, TRIAGE_MEANINGS, VICTIM_STATUS_LABELS } from '@vialtrail/core/words/labels';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  askToConfirm,
  Button,
  Card,
  FactsStrip,
  Inline,
  LoadFailure,
  Notice,
  Pill,
  SectionHeading,
  showToast,
  Skeleton,
  Stack,
  Text,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { useCloseVictim, useVictim, useVictims } from '../../../hooks/victims/useVictims';
import { createWrappingCellStyle } from '../../../theme/theme';
import { useVictimDoses } from '../hooks/useVictimDoses';
import { TRIAGE_TONES } from '../triageTones';

import { DrugsGiven } from './DrugsGiven';

export function VictimDetail({ victimId }: { victimId: string }): ReactElement {
  const { company, staff, victims } = useLedger();
  const now = useNow();
  const { data, error, refetch } = useVictim(victimId);
  const listed = useVictims('open').rows.find(({ id }) => id === victimId);
  const treated = data ?? listed;
  const doses = useVictimDoses(victimId, treated?.doses);
  const heldDoses = treated?.heldDoses ?? [];
  const hasDoses = doses.length + heldDoses.length > 0;
  const closing = useCloseVictim();
  const victim = victims.get(victimId) ?? treated;
  const meanwhile = error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={2} />;
  if (!victim) return <Card scroll>{meanwhile}</Card>;

  const { tag, triage, status } = victim;
  const close = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: `Close ${tag}?`,
      message: 'The record moves to Closed, with the drugs given. Any waste is still owed.',
      confirmLabel: 'Close record',
    });
    if (confirmed) closing.mutate(victimId, { onSuccess: () => showToast(`${tag} is closed`) });
  };

  return (
    <Card scroll>
      <Inline gap="gap">
        <Stack gap="xs" style={styles.words}>
          <Inline>
            <Text role="heading" aria-level={2} variant="heading" style={styles.tag}>
              {tag}
            </Text>
            <Pill
              label={dotted(TRIAGE_LABELS[triage], TRIAGE_MEANINGS[triage])}
              tone={TRIAGE_TONES[triage]}
            />
          </Inline>
          <Text tone="neutral">{victim.locationText || 'No location was given'}</Text>
        </Stack>
        {status !== 'closed' && (
          <Button
            variant="secondary"
            icon="archive-outline"
            label="Close record"
            busy={closing.isPending}
            onPress={close}
          />
        )}
      </Inline>
      <Notice tone="red" title="The record is still open" message={closing.error?.message} />
      <FactsStrip
        facts={[
          { label: 'Status', value: VICTIM_STATUS_LABELS[status] },
          { label: 'Reported by', value: staff.get(victim.reportedBy)?.name },
          {
            label: 'Last update',
            value: capitalised(whenText(victim.updatedAt, company.timeZone, now)),
          },
        ]}
      />
      <SectionHeading title="Drugs given" />
      {hasDoses && <DrugsGiven doses={doses} heldDoses={heldDoses} />}
      {treated && !hasDoses && <Text tone="neutral">None has been recorded.</Text>}
      {!treated && <View>{meanwhile}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: createWrappingCellStyle(220),
  tag: { flexShrink: 1, maxWidth: '100%' },
});
