import { drugMatcher, packKey } from '@vialtrail/core/codes/catalogue';
import { readPackage } from '@vialtrail/core/codes/scan';
import { type ReactElement, useState } from 'react';

import { type Scan, Scanner } from '../../../components/capture/Scanner';
import { DrugSheet } from '../../../components/directory/DrugSheet';
import { Button, ChoiceSheet } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { StepPane } from '../../witnessing';
import { useDrugChoices } from '../hooks/useDrugChoices';
import type { ReceiptLines } from '../hooks/useReceiptLines';
import { type Lot, UNKNOWN_LOT } from '../receiptFields';

import { LinkPackStep } from './LinkPackStep';
import { ReceiptLineList } from './ReceiptLineList';

type View =
  | { name: 'scan' | 'add' }
  | { name: 'choose'; lot: Lot; among?: string[] }
  | { name: 'link'; lot: Lot; code: string };

interface Props {
  receipt: ReceiptLines;
  onContinue: () => void;
}

export function PackStep({ receipt, onContinue }: Props): ReactElement {
  const { hasList, identifyLot } = receipt;
  const { drugs } = useLedger();
  const choices = useDrugChoices();
  const [view, setView] = useState<View>({ name: 'scan' });
  const [problem, setProblem] = useState<string | null>(null);
  const backToScan = (): void => setView({ name: 'scan' });

  const read = ({ code }: Scan): void => {
    const pack = readPackage(code, drugMatcher(drugs.values()));
    setProblem(
      pack ? null : 'That is not a manufacturer’s barcode. Scan again, or choose the drug.',
    );
    if (!pack) return;
    const { drugId, drugIds, gtin, packCount } = pack;
    const lot = { drugId, gtin, packCount, lotNo: pack.lot ?? '', expiry: pack.expiry ?? '' };
    if (drugId) identifyLot(lot);
    else if (drugIds.length > 0) setView({ name: 'choose', lot, among: drugIds });
    else setView({ name: 'link', lot, code: packKey(code) });
  };

  if (view.name === 'link')
    return (
      <LinkPackStep lot={view.lot} code={view.code} onLinked={identifyLot} onCancel={backToScan} />
    );

  return (
    <StepPane
      title={hasList ? 'Scan the next pack' : 'Scan the pack'}
      hint={
        hasList
          ? 'One signature covers all lots from the same source to the same unit.'
          : 'The square barcode on the pack fills in the drug, lot and expiry.'
      }
      primary={hasList ? { label: 'Continue', onPress: onContinue } : undefined}
      secondary={
        <Button
          variant="secondary"
          icon="list"
          label="Choose the drug"
          onPress={() => setView({ name: 'choose', lot: UNKNOWN_LOT })}
        />
      }
    >
      <Scanner compact={hasList} label="Pack barcode" error={problem} onScan={read} />
      {hasList && (
        <ReceiptLineList
          lines={receipt.lines}
          onEdit={receipt.editLine}
          onRemove={receipt.removeLine}
        />
      )}
      {view.name === 'choose' && (
        <ChoiceSheet
          title={view.among ? 'Which of these is it?' : 'Choose the drug'}
          options={choices.filter(({ value }) => view.among?.includes(value) ?? true)}
          emptyMessage="Add your first drug to receive it."
          action={{ label: 'Add a drug', icon: 'add', onPress: () => setView({ name: 'add' }) }}
          onChange={(drugId) => identifyLot({ ...view.lot, drugId })}
          onClose={backToScan}
        />
      )}
      {view.name === 'add' && (
        <DrugSheet
          onSaved={({ id }) => identifyLot({ ...UNKNOWN_LOT, drugId: id })}
          onClose={backToScan}
        />
      )}
    </StepPane>
  );
}
