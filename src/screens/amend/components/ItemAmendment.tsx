import type { Item } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted, listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { DateField } from '../../../components/capture/DateField';
import {
  ChoiceChips,
  FieldRow,
  Notice,
  TextField,
  useFormFields,
} from '../../../components/shared';
import { itemWords } from '../../../components/stock/itemWords';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { attest, FormStep, placeOf, plain, useFlow, WitnessingFlow } from '../../witnessing';

function isSameLot(first: Item, second: Item): boolean {
  return (
    first.drugId === second.drugId && first.lotNo === second.lotNo && first.expiry === second.expiry
  );
}

export function ItemAmendment({ item }: { item: Item }): ReactElement {
  const ledger = useLedger();
  const { title, subtitle } = itemWords(item, ledger);
  const flow = useFlow();
  const form = useFormFields({
    lotNo: item.lotNo,
    expiry: item.expiry,
    wholeLot: null as boolean | null,
    note: '',
  });

  // A typo at receipt is copied to every bag, vial and split, and a recall searches by lot number.
  const lotSiblings = [...ledger.items.values()].filter(
    (other) => other.id !== item.id && isSameLot(other, item),
  );
  const otherTargets = form.values.wholeLot ? lotSiblings : [];
  const scopeText =
    otherTargets.length > 0
      ? `${item.bagSeal} and ${countText(otherTargets.length, 'other item')}`
      : item.bagSeal;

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
          wholeLot:
            lotSiblings.length > 0 && form.values.wholeLot === null && 'Choose what to correct',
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
      {lotSiblings.length > 0 && (
        <ChoiceChips
          label="Apply this to"
          options={[
            {
              value: true,
              label: `All ${countText(lotSiblings.length + 1, 'item')} of lot ${item.lotNo}`,
            },
            { value: false, label: 'Only this item' },
          ]}
          {...form.field('wholeLot')}
        />
      )}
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
        entries: reads
          ? [item, ...otherTargets].map((target) => ({
              type: 'amended',
              ...placeOf(target),
              lotNo,
              expiry,
              note,
            }))
          : [],
        fetched: { items: [item], doses: [] },
        actor: {
          role: 'Author',
          statement: () => attest`I correct the record of ${plain(scopeText)} to ${reads}.`,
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
