import type { Verification, VerificationStatus } from '@vialtrail/core/contract/verification';
import { whenText } from '@vialtrail/core/words/dates';
import { capitalised } from '@vialtrail/core/words/phrases';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  FactsStrip,
  type IconName,
  IconNode,
  Inline,
  Notice,
  Skeleton,
  Text,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { useStartVerification, useVerification } from '../../../hooks/verification/useVerification';
import type { Tone } from '../../../theme/theme';

interface Verdict {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const WHAT_IT_DOES =
  'The server checks every event, signature, photo and balance against what was signed.';

function verdictOf({ running, last }: VerificationStatus): Verdict {
  if (running) {
    const message = 'A long history takes a few minutes. It goes on if you leave this screen.';
    return { icon: 'hourglass', tone: 'blue', title: 'Verifying', message };
  }
  if (!last)
    return { icon: 'shield', tone: 'accent', title: 'Not verified yet', message: WHAT_IT_DOES };
  if (last.sound) {
    const message =
      'Every event, signature and photo is as it was signed, and every balance adds up.';
    return { icon: 'shield-checkmark', tone: 'green', title: 'No edits found', message };
  }
  return {
    icon: 'alert-circle',
    tone: 'red',
    title: `${countText(last.faultCount, 'problem')} found`,
    message:
      'Records were edited or damaged outside Vialtrail. Ask whoever runs the server to keep every backup and change nothing.',
  };
}

function Coverage({ result }: { result: Verification }): ReactElement {
  const { timeZone } = useLedger().company;
  const { at, events, items, pictures, lastCheckpoint } = result;
  return (
    <FactsStrip
      facts={[
        { label: 'Last run', value: capitalised(whenText(at, timeZone, useNow())) },
        { label: 'Events', value: numberText(events) },
        { label: 'Items', value: numberText(items) },
        { label: 'Pictures', value: numberText(pictures) },
        { label: 'Checkpoints', value: numberText(lastCheckpoint?.number ?? 0) },
      ]}
    />
  );
}

export function ResultCard(): ReactElement {
  const { data: status, error } = useVerification();
  const start = useStartVerification();
  if (!status)
    return (
      <Card flush>
        <Skeleton rows={2} />
      </Card>
    );

  const { title, message, ...node } = verdictOf(status);
  return (
    <Card>
      <Inline gap="md">
        <IconNode {...node} size={56} />
        <View role="status" style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text tone="neutral">{message}</Text>
        </View>
        <Button
          icon="shield-checkmark-outline"
          label="Verify now"
          busy={start.isPending || status.running}
          onPress={start.mutate}
          style={styles.button}
        />
      </Inline>
      <Notice tone="red" title="It didn’t start" message={start.error?.message} />
      {!start.error && (
        <Notice tone="amber" title="This may be out of date" message={error?.message} />
      )}
      {status.interrupted && (
        <Notice tone="amber" message="The latest run stopped before it finished. Verify again." />
      )}
      {status.last && <Coverage result={status.last} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The words take the spare width, unless the button has a line to itself.
  words: { flexBasis: 200, flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
