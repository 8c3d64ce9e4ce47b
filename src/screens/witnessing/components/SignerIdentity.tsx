import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoCapture } from '../../../components/capture/PhotoCapture';
import type { Photo } from '../../../components/capture/usePhotoCapture';
import { Pill, type PillProps, Stack, Text, useIsWide } from '../../../components/shared';
import { EvidencePicture } from '../../../components/stock/EvidencePicture';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { space } from '../../../theme/theme';
import type { SignerDraft } from '../logic/flowState';

const LONG_NAME = 24;
/** In a narrow pane, a longer name takes the full width and the photos wrap below it. */
const MAX_NAME_LENGTH_BESIDE_PHOTOS = 48;

interface Props {
  role: string;
  person: BadgedStaff;
  draft: SignerDraft;
  /** Left out where the action needs no picture ID. */
  onPhoto?: (photo: Photo) => void;
  photoError?: string;
}

function proofOf({ badge }: SignerDraft): PillProps {
  if (!badge) return { label: 'Signed in', tone: 'green' };
  return badge.typed
    ? { label: 'Badge typed', tone: 'amber' }
    : { label: 'Badge scanned', tone: 'green' };
}

/** Who is signing, with their staff photo beside the one taken now. */
export function SignerIdentity({ role, person, draft, onPhoto, photoError }: Props): ReactElement {
  const { units } = useLedger();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const [larger, smaller] = wide
    ? (['title', 'heading'] as const)
    : (['heading', 'strong'] as const);
  const size = wide ? Math.min(132, Math.round(width / 7)) : 84;

  return (
    <View style={[styles.identity, { gap: wide ? space.md : space.sm }]}>
      <Stack
        gap="xs"
        style={[
          styles.words,
          person.name.length > MAX_NAME_LENGTH_BESIDE_PHOTOS && styles.wideWords,
        ]}
      >
        <Text variant="caps">{role}</Text>
        <Text
          role="heading"
          aria-level={2}
          variant={person.name.length > LONG_NAME ? smaller : larger}
        >
          {person.name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.5} numberOfLines={2}>
          {dotted(ROLE_LABELS[person.role], units.get(person.unitId ?? '')?.name)}
        </Text>
        <Pill {...proofOf(draft)} />
      </Stack>
      {onPhoto && (
        <>
          <View style={{ width: size }}>
            <EvidencePicture
              kind="person"
              url={person.photoUrl}
              label={`Staff photo of ${person.name}`}
              height={size}
            />
            <Text variant="caption" style={styles.below}>
              {person.photoUrl ? 'On file' : 'None on file'}
            </Text>
          </View>
          <PhotoCapture
            label={`Photo of ${person.name}`}
            size={size}
            value={draft.photo ?? null}
            error={photoError}
            onChange={onPhoto}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', flexWrap: 'wrap' },
  words: { alignSelf: 'center', flex: 1 },
  wideWords: { minWidth: 320 },
  below: { marginTop: space.xs, textAlign: 'center' },
});
