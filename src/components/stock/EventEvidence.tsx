import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { EventFlag } from '@vialtrail/core/vocabulary';
import { countedText } from '@vialtrail/core/words/events';
import { EVENT_FLAG_LABELS } from '@vialtrail/core/words/labels';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { space, surfaces, type Tone } from '../../theme/theme';
import { Inline, Pill, type PillProps, useIsWide } from '../shared';

import { EvidencePicture } from './EvidencePicture';
import { EvidenceSheet } from './EvidenceSheet';
import { PENDING_PILL } from './pills';
import { signersOf } from './signers';
import { isPending } from './timelineEvents';

const FLAG_TONES: Partial<Record<EventFlag, Tone>> = {
  queued: 'neutral',
  seal_mismatch: 'red',
  from_quarantined_stock: 'red',
  from_expired_stock: 'red',
};

/** Flags that share one pill when both signers have them. */
const FLAG_PAIRS: { actorFlag: EventFlag; witnessFlag: EventFlag; label: string }[] = [
  { actorFlag: 'actor_badge_typed', witnessFlag: 'witness_badge_typed', label: 'Badges typed' },
  {
    actorFlag: 'actor_photo_from_library',
    witnessFlag: 'witness_photo_from_library',
    label: 'Photos from library',
  },
];

function pillsOf(event: CustodyEvent): PillProps[] {
  const flags = new Set(event.flags);
  const pills: PillProps[] = isPending(event) ? [PENDING_PILL] : [];
  if (event.details.scannedSeal && !flags.has('seal_typed') && !flags.has('seal_mismatch')) {
    pills.push({ label: 'Seal scanned', tone: 'green' });
  }
  if (event.countedQty !== null && event.type !== 'count') {
    pills.push({ label: countedText(event), tone: flags.has('count_mismatch') ? 'red' : 'green' });
    flags.delete('count_mismatch');
  }
  for (const { actorFlag, witnessFlag, label } of FLAG_PAIRS) {
    if (!flags.has(actorFlag) || !flags.has(witnessFlag)) continue;
    pills.push({ label, tone: 'amber' });
    flags.delete(actorFlag);
    flags.delete(witnessFlag);
  }
  for (const flag of flags)
    pills.push({ label: EVENT_FLAG_LABELS[flag], tone: FLAG_TONES[flag] ?? 'amber' });
  return pills;
}

/** An event's photos and signatures as thumbnails that open, and how it was checked. */
export function EventEvidence({ event }: { event: CustodyEvent }): ReactElement {
  // The event itself is kept, because a list may hand this row to another event meanwhile.
  const [opened, setOpened] = useState<CustodyEvent | null>(null);
  const signatureWidth = useIsWide() ? 84 : 68;
  const thumbnail = (key: string, label: string, pictures: ReactNode): ReactElement => (
    <Pressable
      key={key}
      role="button"
      aria-label={label}
      onPress={() => setOpened(event)}
      style={({ pressed }) => [styles.thumbnail, pressed && surfaces.pressed]}
    >
      {pictures}
    </Pressable>
  );

  return (
    <Inline style={styles.evidence}>
      {signersOf(event).map(({ staffId, name, photoUrl, signatureUrl }) =>
        thumbnail(
          staffId,
          `Open what ${name} signed`,
          <>
            {photoUrl !== null && (
              <EvidencePicture kind="person" url={photoUrl} label={`Photo of ${name}`} />
            )}
            <EvidencePicture
              kind="signature"
              url={signatureUrl}
              label={`Signature of ${name}`}
              width={signatureWidth}
            />
          </>,
        ),
      )}
      {event.photoUrl !== null &&
        thumbnail(
          'stock',
          'Open the photo of the stock',
          <EvidencePicture kind="stock" url={event.photoUrl} label="Photo of the stock" />,
        )}
      {pillsOf(event).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
      {opened && <EvidenceSheet event={opened} onClose={() => setOpened(null)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: 6 },
  thumbnail: { flexDirection: 'row', gap: space.xs, marginRight: space.sm },
});
