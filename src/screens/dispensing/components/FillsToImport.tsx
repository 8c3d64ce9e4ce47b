import { useNavigation } from '@react-navigation/native';
import type { FillPreview } from '@vialtrail/core/contract/fills';
import { dateText } from '@vialtrail/core/words/dates';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Page } from '../../../components/shared';
import { type FillFile, useFillImport } from '../../../hooks/doses/useFillImport';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { surfaces } from '../../../theme/theme';
import { attest, plain, signerOf, SignStep, standingPart, useFlow } from '../../witnessing';

import { FillReview } from './FillReview';
import { ImportedFills } from './ImportedFills';
import { LinkNdcSheet } from './LinkNdcSheet';

interface Props {
  file: FillFile;
  preview: FillPreview;
  onReread: (file: FillFile) => void;
  onChooseAgain: () => void;
}

/** Takes a file that has been read through its review and its one signature. */
export function FillsToImport({ file, preview, onReread, onChooseAgain }: Props): ReactElement {
  const navigation = useNavigation();
  const { account } = useLedger();
  const flow = useFlow();
  const run = useFillImport();
  const [insisted, setInsisted] = useState<number[]>([]);
  const [isSigning, setIsSigning] = useState(false);
  const [ndcToLink, setNdcToLink] = useState<string | null>(null);

  const rows = preview.rows
    .filter(({ standing, line }) => standing === 'new' || insisted.includes(line))
    .map(({ drugId, standing, reason, ...row }) => ({ ...row, despiteCount: standing !== 'new' }));
  const fills = countText(rows.length, 'fill');
  const dates = rows.map(({ fillDate }) => fillDate).sort();
  const days = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].map((day) => dateText(day));
  const part = standingPart(
    {
      party: 'actor',
      role: 'Importer',
      person: account,
      statement: attest`I reviewed ${plain(file.name)} and deduct ${fills}, dated ${days.join(' to ')}, from stock.`,
      draft: flow.signers.actor,
    },
    insisted,
  );

  const send = (): void => {
    const actor = signerOf(part);
    const { signature } = part.draft;
    if (actor && signature)
      run.mutate({ id: flow.workId, unitId: file.unitId, actor, signature, rows });
  };
  const page = { narrow: true, title: 'Import fills', subtitle: file.name };
  const done = <Button label="Done" onPress={navigation.goBack} />;
  const another = <Button variant="secondary" label="Another file" onPress={onChooseAgain} />;

  if (isSigning && !run.data) {
    return (
      <Page {...page} onBack={() => setIsSigning(false)}>
        <View role="region" aria-label="Current step" style={styles.pane}>
          <SignStep
            flow={{
              ...flow,
              stage: run.isPending ? 'saving' : 'open',
              failure: run.error?.message ?? null,
            }}
            part={part}
            person={account}
            confirmLabel={`Import ${fills}`}
            onConfirm={send}
          />
        </View>
      </Page>
    );
  }
  return (
    <Page
      {...page}
      onBack={navigation.goBack}
      footer={
        <>
          {another}
          {run.data || rows.length === 0 ? (
            done
          ) : (
            <Button label={`Sign for ${fills}`} onPress={() => setIsSigning(true)} />
          )}
        </>
      }
    >
      {run.data ? (
        <ImportedFills
          outcome={run.data}
          signedFor={rows.length}
          unread={preview.errors}
          onLink={setNdcToLink}
        />
      ) : (
        <FillReview
          file={file}
          preview={preview}
          insisted={insisted}
          onInsist={setInsisted}
          onReread={onReread}
          onLink={setNdcToLink}
        />
      )}
      {ndcToLink !== null && (
        <LinkNdcSheet
          ndc={ndcToLink}
          onLinked={() => onReread(file)}
          onClose={() => setNdcToLink(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pane: { ...surfaces.card, flex: 1 },
});
