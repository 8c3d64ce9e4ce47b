import { useNavigation } from '@react-navigation/native';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { askToConfirm, Button, Inline, Notice } from '../../../components/shared';
import { useRecallSave } from '../../../hooks/directory/useRecallSave';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Lot } from '../hooks/useLots';
import type { Ticks } from '../hooks/useTicks';

export function LotActions({ lot, ticks }: { lot: Lot; ticks: Ticks }): ReactElement {
  const { lotNo, drug, onHand, recall } = lot;
  const { navigate } = useNavigation();
  const { capabilities } = useLedger().company.policy;
  const recallSave = useRecallSave(drug.id);
  const selectedQty = onHand.filter(ticks.isTicked).reduce((sum, item) => sum + item.qtyUnits, 0);

  const markRecalled = async (): Promise<void> => {
    const importAdvice = capabilities.includes('fillImport')
      ? ' If any of today’s fills came from it, import them first.'
      : '';
    const confirmed = await askToConfirm({
      title: `Mark lot ${lotNo} as recalled?`,
      message: `Every tablet will flag this lot of ${drugLabel(drug)} and stop picking it. It stays in counts until you return it.${importAdvice}`,
      confirmLabel: 'Mark as recalled',
    });
    if (confirmed) recallSave.mutate({ lotNo, recalled: true });
  };

  const liftRecall = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: `Lift the recall of lot ${lotNo}?`,
      message: 'It will be picked for use again.',
      confirmLabel: 'Lift recall',
      danger: true,
    });
    if (confirmed) recallSave.mutate({ lotNo, recalled: false });
  };

  // If only the response was lost, a later sync shows the change and the error is obsolete.
  const isUnsaved = recallSave.variables?.recalled !== Boolean(recall);

  return (
    <>
      <Inline>
        <Button
          variant={recall ? 'secondary' : 'primary'}
          icon={recall ? undefined : 'flag-outline'}
          label={recall ? 'Lift recall' : 'Mark as recalled'}
          busy={recallSave.isPending}
          onPress={recall ? liftRecall : markRecalled}
          style={styles.button}
        />
        {onHand.some(ticks.isAllowed) && (
          <Button
            variant={recall ? 'primary' : 'secondary'}
            icon="exit-outline"
            label={selectedQty > 0 ? `Return ${quantityText(selectedQty, drug.form)}` : 'Return'}
            disabled={selectedQty === 0}
            onPress={() => navigate('Dispose', { itemIds: ticks.ids, recall: true })}
            style={styles.button}
          />
        )}
      </Inline>
      {isUnsaved && (
        <Notice
          tone="red"
          title={recall ? 'The recall was not lifted' : 'The lot was not marked'}
          message={recallSave.error?.message}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
