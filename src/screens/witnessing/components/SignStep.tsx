import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import { dateTimeText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignatureBox } from '../../../components/capture/SignatureBox';
import { Button, Notice, Text, useIsWide } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { surfaces } from '../../../theme/theme';
import type { Flow } from '../hooks/useFlow';
import type { SignerDraft } from '../logic/flowState';
import type { Part } from '../logic/signers';

import { SignerIdentity } from './SignerIdentity';
import { StepPane } from './StepPane';

const SHORTEST_PAD = 140;
const WARNING_HEIGHT = 64;

interface Props {
  flow: Flow;
  part: Part;
  person: BadgedStaff;
  needsPhoto?: boolean;
  /** What the signer should know before they sign. */
  warning?: string | null;
  /** Given for the last signer, whose button saves. */
  confirmLabel?: string;
  onConfirm: () => void;
  onSomeoneElse?: () => void;
}

export function SignStep({
  flow,
  part: { party, role, statement, draft },
  person,
  needsPhoto,
  warning,
  confirmLabel,
  onConfirm,
  onSomeoneElse,
}: Props): ReactElement {
  const { timeZone } = useLedger().company;
  const now = useNow();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const [drawing, setDrawing] = useState(false);
  const [tried, setTried] = useState(false);

  const lacksPhoto = needsPhoto && !draft.photo;
  const wasWithdrawn = flow.signers[party].signature && !draft.signature;
  const padRoom = Math.round(height * (wide ? 0.3 : 0.23)) - (warning ? WARNING_HEIGHT : 0);
  const variant = wide ? 'lead' : 'body';
  const keep = (change: SignerDraft): void =>
    flow.changeSigner(party, { staffId: person.id, confirmed: false, ...change });

  return (
    <StepPane
      still={drawing}
      problem={flow.failure}
      secondary={
        onSomeoneElse && (
          <Button
            variant="secondary"
            label="Not you?"
            disabled={flow.stage === 'saving'}
            onPress={onSomeoneElse}
          />
        )
      }
      primary={{
        label: confirmLabel ?? 'Continue',
        icon: confirmLabel ? 'checkmark' : undefined,
        busy: flow.stage === 'saving',
        onPress: () => (draft.signature && !lacksPhoto ? onConfirm() : setTried(true)),
      }}
    >
      <SignerIdentity
        role={role}
        person={person}
        draft={draft}
        onPhoto={needsPhoto ? (photo) => keep({ photo }) : undefined}
        photoError={tried && lacksPhoto ? 'Take a photo first' : undefined}
      />
      <View style={surfaces.well}>
        <Text variant={variant}>
          {statement.map(({ text, isFact }, index) => (
            <Text key={index} variant={variant} style={isFact && styles.fact}>
              {text}
            </Text>
          ))}
        </Text>
      </View>
      <Notice tone="amber" message={warning} />
      <SignatureBox
        key={draft.attested}
        height={Math.max(SHORTEST_PAD, padRoom)}
        caption={dotted(person.name, dateTimeText(now, timeZone, wide ? 'long' : 'short'))}
        value={draft.signature ?? null}
        error={
          (wasWithdrawn && 'This has changed since you signed. Read it and sign again.') ||
          (tried && !draft.signature ? 'Sign above the line' : null)
        }
        onDrawingChange={setDrawing}
        onChange={(signature) =>
          keep({ signature: signature ?? undefined, attested: draft.attested })
        }
      />
    </StepPane>
  );
}

const styles = StyleSheet.create({
  fact: { fontWeight: '700' },
});
