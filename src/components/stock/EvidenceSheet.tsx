import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { exactTimeText } from '@vialtrail/core/words/dates';
import { eventHeadline } from '@vialtrail/core/words/events';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLedger } from '../../hooks/ledger/useLedger';
import { createWrappingCellStyle, palette, space, surfaces } from '../../theme/theme';
import { Inline, Sheet, Stack, Text } from '../shared';

import { EvidencePicture } from './EvidencePicture';
import { signersOf } from './signers';
import { isPending } from './timelineEvents';

const PORTRAIT = 132;

interface Props {
  event: CustodyEvent;
  onClose: () => void;
}

export function EvidenceSheet({ event, onClose }: Props): ReactElement {
  const { staff, company } = useLedger();
  return (
    <Sheet title={eventHeadline(event)} subtitle={drugLabel(event)} onClose={onClose}>
      {signersOf(event).map(({ part, staffId, name, photoUrl, signatureUrl, statement }) => {
        const onFile = staff.get(staffId)?.photoUrl ?? null;
        return (
          <Stack key={staffId} gap="gap" style={styles.section}>
            <Inline gap="gap">
              <View style={styles.who}>
                <Text variant="caps">{part}</Text>
                <Text variant="heading">{name}</Text>
              </View>
              <Inline gap="gap">
                {(onFile ?? photoUrl) !== null && (
                  <Portrait
                    url={onFile}
                    caption={onFile ? 'On file' : 'No photo on file'}
                    label={`Staff photo of ${name}`}
                  />
                )}
                {photoUrl !== null && (
                  <Portrait url={photoUrl} caption="At signing" label={`Photo of ${name}`} />
                )}
              </Inline>
            </Inline>
            {statement ? (
              <View style={surfaces.well}>
                <Text>{statement}</Text>
              </View>
            ) : null}
            <EvidencePicture
              kind="signature"
              url={signatureUrl}
              label={`Signature of ${name}`}
              height={PORTRAIT}
              width="100%"
            />
            <Text variant="caption">{dotted(name, exactTimeText(event.at, company.timeZone))}</Text>
          </Stack>
        );
      })}
      {event.photoUrl !== null && (
        <Stack gap="gap" style={styles.section}>
          <Text variant="caps">Photo of the stock</Text>
          <EvidencePicture
            kind="stock"
            url={event.photoUrl}
            label="Photo of the stock"
            height={360}
            width="100%"
          />
        </Stack>
      )}
      <View style={styles.section}>
        <Text variant="caption">
          {isPending(event)
            ? 'Saved on this device, and waiting to reach the server.'
            : `Reached the server on ${exactTimeText(event.recordedAt, company.timeZone)}.`}
        </Text>
      </View>
    </Sheet>
  );
}

function Portrait({
  url,
  label,
  caption,
}: {
  url: string | null;
  label: string;
  caption: string;
}): ReactElement {
  return (
    <Stack gap="xs" style={styles.portrait}>
      <EvidencePicture kind="person" url={url} label={label} height={PORTRAIT} />
      <Text variant="caption">{caption}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { borderTopColor: palette.line, borderTopWidth: 1, paddingTop: space.md },
  who: createWrappingCellStyle(180),
  portrait: { alignItems: 'center' },
});
