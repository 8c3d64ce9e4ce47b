import { LIMITS } from '@vialtrail/core/limits';
import type { Capability, DrugForm } from '@vialtrail/core/vocabulary';
import { quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import {
  Button,
  ChoiceChips,
  FieldRow,
  type FormFields,
  Inline,
  Text,
  TextField,
} from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { newId } from '../../../sync/ids';
import { FormStep, NewSealScanner } from '../../witnessing';
import { numberAfter, numberRange } from '../numberRange';
import { bagsOf, type Packing, totalOf } from '../receiptFields';

import { BagList, quantityProblem } from './BagList';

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
  form: FormFields<Packing>;
  drugForm: DrugForm;
  packCount: number | null;
}

export function PackingStep({ form, drugForm, packCount }: Props): ReactElement {
  const { capabilities } = useLedger().company.policy;
  const ways = WAYS.filter(({ needs }) => !needs || capabilities.includes(needs));
  const { way, firstNo, lastNo } = form.values;
  const bags = bagsOf(form.values);
  const total = totalOf(bags);
  const usualQty = bags.at(-1)?.qty ?? packCount;

  const validate = (): boolean => {
    if (way === 'numbered') return form.check(numberRange(firstNo, lastNo).problems);
    const noBags = bags.length === 0 && 'Scan a seal, or type it and press the arrow';
    return form.check({ [way]: noBags || bags.map(quantityProblem).find(Boolean) });
  };
  const endOfPack = (first: string): string => (packCount ? numberAfter(first, packCount - 1) : '');
  const startAt = (first: string): void =>
    form.change({
      firstNo: first,
      lastNo: lastNo === endOfPack(firstNo) ? endOfPack(first) : lastNo,
    });

  return (
    <FormStep
      title={ways.length > 1 ? 'How is it kept?' : 'Seal the bags'}
      hint={WAYS.find(({ value }) => value === way)?.hint}
      problem={form.failure}
      validate={validate}
      secondary={total > 0 && <Text variant="strong">{quantityText(total, drugForm)} in all</Text>}
    >
      {ways.length > 1 && <ChoiceChips label="Kept as" options={ways} {...form.field('way')} />}
      {way === 'sealed' && (
        <NewSealScanner
          compact
          label="Seal number"
          error={bags.length === 0 ? form.errors.sealed : undefined}
          taken={bags.map(({ seal }) => seal)}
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
        <BagList drugForm={drugForm} {...form.field(way)} />
      )}
      {way === 'unsealed' && (
        <Inline>
          <Button
            variant="secondary"
            icon="add"
            label="Add a container"
            onPress={() => form.change({ unsealed: [...bags, { key: newId(), qty: usualQty }] })}
          />
        </Inline>
      )}
    </FormStep>
  );
}
