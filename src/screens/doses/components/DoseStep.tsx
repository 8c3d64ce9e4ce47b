import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { drawUnits } from '@vialtrail/core/stock/drawing';
import { dateText } from '@vialtrail/core/words/dates';
import { amountText, formNoun, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { AmountFields } from '../../../components/doses/AmountFields';
import { PaperworkFields } from '../../../components/doses/PaperworkFields';
import { Notice, NumberField, SectionHeading, Text } from '../../../components/shared';
import { RecallNotice } from '../../../components/stock/RecallNotice';
import { useToday } from '../../../hooks/useNow';
import { FormStep } from '../../witnessing';
import type { DoseDraft } from '../hooks/useDoseDraft';

import { FurtherStock } from './FurtherStock';

function outcomeText({ units, leftOver }: DoseDraft, drug: Drug): string {
  const takes =
    units > 0 ? `Takes ${quantityText(units, drug.form)}.` : 'Comes from what was left over.';
  return `${takes} ${leftOver > 0 ? amountText(leftOver, drug) : 'Nothing'} is left to waste.`;
}

interface Props {
  draft: DoseDraft;
  drug: Drug;
  item: Item;
}

export function DoseStep({ draft, drug, item }: Props): ReactElement {
  const outOfDate = isPastExpiry(item.expiry, useToday());
  const { measure, paperwork, missing, nearby, units, lacking } = draft;
  const { given } = measure.values;
  const isTooMuch = drawUnits(units, [item, ...nearby]).lacking > 0;

  const validate = (): boolean =>
    measure.check({
      given: given
        ? isTooMuch &&
          `That takes ${quantityText(units, drug.form)}, more than the record holds here`
        : 'Enter how much was given',
      furtherIds: lacking > 0 && 'Choose where the rest came from',
    });

  return (
    <FormStep title="How much was given?" validate={validate}>
      <RecallNotice items={[item, ...draft.draws.map((draw) => draw.item)]} />
      {outOfDate && (
        <Notice
          tone="amber"
          message={`This stock expired on ${dateText(item.expiry)}. The dose will be flagged.`}
        />
      )}
      {drug.amountPerUnit ? (
        <AmountFields autoFocus drug={drug} label="Amount given" {...measure.field('given')} />
      ) : (
        <NumberField
          autoFocus
          label="Amount given"
          malformedValue={null}
          suffix={formNoun(drug.form)}
          {...measure.field('given')}
        />
      )}
      {given && !isTooMuch ? (
        <>
          <Notice tone="accent" icon="flask" message={outcomeText(draft, drug)} />
          <FurtherStock draft={draft} item={item} />
        </>
      ) : null}
      <SectionHeading title="Paperwork" />
      <PaperworkFields form={paperwork} />
      {missing.length > 0 && (
        <Text variant="caption">
          Blank paperwork can be filled in later. Until then, the dose is listed as incomplete.
        </Text>
      )}
    </FormStep>
  );
}
