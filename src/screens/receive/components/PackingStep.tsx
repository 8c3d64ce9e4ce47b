import { LIMITS } from '@vialtrail/core/limits';
import { getLotKey } from '@vialtrail/core/stock/recalls';
import type { Capability } from '@vialtrail/core/vocabulary';
import { quantityText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  Button,
  ChoiceChips,
  FieldRow,
  Inline,
  Notice,
  Text,
  TextField,
} from '../../../components/shared';
import { useFacts } from '../../../hooks/ledger/useFacts';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { newId } from '../../../sync/ids';
import { NewSealScanner, StepPane } from '../../witnessing';
import type { ReceiptLines } from '../hooks/useReceiptLines';
import { numberAfter } from '../numberRange';
import {
  getBags,
  getTotalQty,
  type Packing,
  type ReceiptLine,
  suggestFirstNumber,
} from '../receiptFields';
import { validatePacking } from '../validatePacking';

import { BagList } from './BagList';

const WAYS: { value: Packing['way']; label: string; hint: string; needs?: Capability }[] = [
  {
    value: 'sealed',
    label: 'Sealed bags',
    hint: 'Scan each seal, and enter what its bag holds.',
  },
  {
    value: 'numbered',
    label: 'Numbered vials',
    hint: 'Each gets its own control number and QR label.',
    needs: 'numberedVials',
  },
  {
    value: 'unsealed',
    label: 'Unsealed',
    hint: 'Each bottle, box or tray gets a QR label to print.',
    needs: 'unsealedStock',
  },
];

interface Props {
  receipt: ReceiptLines;
  draft: ReceiptLine;
  onContinue: () => void;
}

export function PackingStep({ receipt, draft, onContinue }: Props): ReactElement {
  const { company, items } = useLedger();
  const { capabilities } = company.policy;
  const getFacts = useFacts();
  const [unsubmittedSeal, setUnsubmittedSeal] = useState('');
  const [sealError, setSealError] = useState<string | null>(null);
  const ways = WAYS.filter(({ needs }) => !needs || capabilities.includes(needs));
  const { packingForm: form, hasList } = receipt;
  const { drug, lot, packing } = draft;
  const { packCount } = lot;
  const { way, firstNo, lastNo } = packing;
  const bags = getBags(packing);
  const totalQty = getTotalQty(packing);
  const usualQty = bags.at(-1)?.qty ?? packCount;
  const otherLines = receipt.lines.filter(({ key }) => key !== draft.key);
  const otherBags = otherLines.flatMap((line) => getBags(line.packing));
  const isLotListed = otherLines.some((line) => getLotKey(line.lot) === getLotKey(lot));
  const nextNumber =
    way === 'numbered' && !firstNo ? suggestFirstNumber(drug.id, items.values(), otherLines) : '';

  const changeSealText = (text: string): void => {
    setUnsubmittedSeal(text.trim());
    setSealError(null);
  };
  const changeWay = (nextWay: Packing['way']): void => {
    if (nextWay !== 'sealed') changeSealText('');
    form.change({ way: nextWay });
  };
  const submitIfValid = (onValid: () => void): void => {
    Keyboard.dismiss();
    if (unsubmittedSeal) {
      setSealError(`${unsubmittedSeal} is not added yet. Press the arrow beside it, or delete it.`);
      return;
    }
    if (form.check(validatePacking(packing, otherBags, getFacts().usedSeals))) onValid();
  };
  const endOfPack = (first: string): string => (packCount ? numberAfter(first, packCount - 1) : '');
  const startAt = (first: string): void =>
    form.change({
      firstNo: first,
      lastNo: lastNo === endOfPack(firstNo) ? endOfPack(first) : lastNo,
    });

  return (
    <StepPane
      title={ways.length > 1 ? 'How is it kept?' : 'Seal the bags'}
      hint={WAYS.find(({ value }) => value === way)?.hint}
      problem={sealError}
      secondary={
        hasList ? (
          <Button variant="secondary" label="Cancel" onPress={receipt.cancelDraft} />
        ) : (
          <Button
            variant="secondary"
            icon="add"
            label="Add another lot"
            onPress={() => submitIfValid(receipt.commitDraft)}
          />
        )
      }
      primary={
        hasList
          ? { label: 'Put on receipt', onPress: () => submitIfValid(receipt.commitDraft) }
          : { label: 'Continue', onPress: () => submitIfValid(onContinue) }
      }
    >
      {isLotListed && (
        <Notice
          tone="amber"
          message={`Lot ${lot.lotNo} is already on this receipt. What you enter here is added to it.`}
        />
      )}
      {ways.length > 1 && (
        <ChoiceChips label="Kept as" options={ways} value={way} onChange={changeWay} />
      )}
      {way === 'sealed' && (
        <NewSealScanner
          compact
          label="Seal number"
          error={bags.length === 0 ? form.errors.sealed : undefined}
          taken={[...otherBags, ...bags].map(({ seal }) => seal)}
          onTextChange={changeSealText}
          onSeal={({ code, typed }) =>
            form.change({ sealed: [...bags, { key: code, seal: code, typed, qty: usualQty }] })
          }
        />
      )}
      {way === 'numbered' ? (
        <FieldRow>
          <TextField
            label="First number"
            placeholder="Such as: F-0101"
            autoCapitalize="characters"
            maxLength={LIMITS.code - 1}
            {...form.field('firstNo')}
            onChange={startAt}
          />
          <TextField
            label="Last number"
            autoCapitalize="characters"
            maxLength={LIMITS.code}
            {...form.field('lastNo')}
          />
        </FieldRow>
      ) : (
        <BagList drugForm={drug.form} {...form.field(way)} />
      )}
      <Inline gap="md">
        {way === 'unsealed' && (
          <Button
            variant="secondary"
            icon="add"
            label="Add a container"
            onPress={() => form.change({ unsealed: [...bags, { key: newId(), qty: usualQty }] })}
          />
        )}
        {nextNumber !== '' && (
          <Button
            variant="secondary"
            label={`Start at ${nextNumber}`}
            onPress={() => startAt(nextNumber)}
          />
        )}
        {bags.length > 1 && totalQty > 0 && (
          <Text variant="strong">{quantityText(totalQty, drug.form)} in all</Text>
        )}
      </Inline>
    </StepPane>
  );
}
