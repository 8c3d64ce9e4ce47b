import type { Item } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted, listText } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { DateField } from '../../../components/capture/DateField';
import { FieldRow, Notice, TextField, useFormFields } from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { attest, FormStep, placeOf, plain, useFlow, WitnessingFlow } from '../../witnessing';

export function ItemAmendment({ item }: { item: Item }): ReactElement {
  const { title, subtitle } = itemWords(item, useLedger());
  const flow = useFlow();
  const form = useFormFields({ lotNo: item.lotNo, expiry: item.expiry, note: '' });

  const corrected = (field: 'lotNo' | 'expiry'): string | undefined => {
    const value = form.values[field].trim();
    return value && value !== item[field] ? value : undefined;
  };
  const [lotNo, expiry] = [corrected('lotNo'), corrected('expiry')];
  const note = form.values.note.trim() || undefined;
  const reads = listText(
    [lotNo && `lot ${lotNo}`, expiry && `expiry ${dateText(expiry)}`].flatMap((part) => part ?? []),
  );

  const body = (
    <FormStep
      title="What does the pack say?"
      hint="The original stays on the record, with this beside it."
      validate={() =>
        form.check({
          lotNo: form.values.lotNo.trim()
            ? !reads && 'Change the lot number or the expiry date'
            : 'Enter the lot number',
          expiry: !form.values.expiry && 'Enter the expiry date',
        })
      }
    >
      <FieldRow>
        <TextField
          label="Lot number"
          autoCapitalize="characters"
          maxLength={LIMITS.code}
          {...form.field('lotNo')}
        />
        <DateField label="Expiry date" {...form.field('expiry')} />
      </FieldRow>
      {expiry && item.confirmedExpired ? (
        <Notice tone="amber" message="It was confirmed expired, and stays so whatever its date." />
      ) : null}
      <TextField label="Note" optional maxLength={LIMITS.note} {...form.field('note')} />
    </FormStep>
  );

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: 'Correct lot or expiry',
        subtitle: dotted(title, subtitle),
        steps: [{ key: 'pack', title: 'Lot and expiry', icon: 'calendar', summary: reads, body }],
        outline: [{ type: 'amended', lotNo: item.lotNo }],
        entries: reads ? [{ type: 'amended', ...placeOf(item), lotNo, expiry, note }] : [],
        fetched: { items: [item], doses: [] },
        actor: {
          role: 'Author',
          statement: () => attest`I correct the record of ${plain(item.bagSeal)} to ${reads}.`,
        },
        witness: {
          role: 'Witness',
          statement: () => attest`I checked ${plain(item.bagSeal)}, and it reads ${reads}.`,
        },
        confirmLabel: 'Save correction',
        receipt: { title: `Corrected to ${reads}` },
        dirty: form.dirty,
      }}
    />
  );
}
