import type { Action, Signer } from '@vialtrail/core/contract/actions';
import { dateTimeText } from '@vialtrail/core/words/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, SectionHeading, Text } from '../../../components/shared';
import { EvidencePicture } from '../../../components/stock/EvidencePicture';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { createWrappingCellStyle } from '../../../theme/theme';
import { workHeadline } from '../../outbox/parcelWords';

function SignedBy({ signer }: { signer: Signer }): ReactElement {
  const name = useLedger().staff.get(signer.staffId)?.name;
  return (
    <Inline gap="gap">
      {signer.photoUrl ? (
        <EvidencePicture
          kind="person"
          url={signer.photoUrl}
          label={`Photo of ${name}`}
          height={64}
        />
      ) : null}
      <EvidencePicture
        kind="signature"
        url={signer.signatureUrl}
        label={`Signature of ${name}`}
        height={64}
        width={128}
      />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {signer.statement ? <Text variant="caption">{signer.statement}</Text> : null}
      </View>
    </Inline>
  );
}

export function HeldSigners({ action }: { action: Action }): ReactElement {
  const ledger = useLedger();
  return (
    <>
      <SectionHeading
        title="What was signed"
        aside={dateTimeText(action.at, ledger.company.timeZone)}
      />
      <Text variant="strong">{workHeadline({ kind: 'action', body: action }, ledger)}</Text>
      <SignedBy signer={action.actor} />
      {action.witness && <SignedBy signer={action.witness} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: createWrappingCellStyle(160),
});
