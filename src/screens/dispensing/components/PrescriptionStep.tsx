import type { Item } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { dateText, timeText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Card, FieldRow, NumberField, Row, SwitchRow, TextField } from '../../../components/shared';
import { RecallNotice } from '../../../components/stock/RecallNotice';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { FormStep } from '../../witnessing';
import type { FillDraft } from '../hooks/useFillDraft';

interface Props {
  firstBottle: Item;
  draft: FillDraft;
  drugForm: DrugForm;
  /** A count that has begun cannot be taken back. */
  hasCounted: boolean;
}

export function PrescriptionStep({
  firstBottle,
  draft,
  drugForm,
  hasCounted,
}: Props): ReactElement {
  const { company, staff } = useLedger();
  const { form, fill, draws, lacking, repeats } = draft;
  const { qty, fillNo } = form.values;

  const repeated =
    repeats &&
    `${fillName(fill)} was already recorded today at ${timeText(repeats.at, company.timeZone)}, by ${staff.get(repeats.staffId)?.name}. For a refill, raise the fill number.`;
  const validate = (): boolean =>
    form.check({
      reference: !fill.reference && 'Enter the Rx number',
      fillNo: fillNo === null && 'Enter 0 for the first fill',
      qty: qty ? lacking > 0 && 'That is more than the record holds here' : 'Enter how many',
    }) && !repeats;
  // No figure is shown for a bottle, since it would give the back-count away.
  const share = (place: number): string | undefined => {
    if (draws.length === 1) return undefined;
    return place < draws.length - 1 ? 'All that is left' : 'The rest';
  };

  return (
    <FormStep title="Which prescription?" validate={validate} problem={repeated}>
      <RecallNotice items={[firstBottle]} />
      <FieldRow>
        <TextField
          autoFocus
          label="Rx number"
          autoCapitalize="characters"
          maxLength={LIMITS.name}
          {...form.field('reference')}
        />
        <NumberField
          label="Quantity"
          malformedValue={null}
          suffix={formNoun(drugForm)}
          {...form.field('qty')}
        />
        <NumberField
          label="Fill number"
          malformedValue={null}
          hint="0 for the first, 1 for a first refill."
          maxLength={3}
          selectTextOnFocus
          {...form.field('fillNo')}
        />
      </FieldRow>
      {draws.length > 0 && lacking === 0 && (
        <Card flush heading="Take it from">
          {draws.map(({ item }, place) => (
            <Row
              key={item.id}
              title={`Lot ${item.lotNo}`}
              subtitle={`${item.bagSeal} · expires ${dateText(item.expiry)}`}
              value={share(place)}
            />
          ))}
        </Card>
      )}
      {company.policy.capabilities.includes('fillImport') && (
        <SwitchRow
          label="Back-count after this fill"
          hint="Turn it off if other fills of this drug are still to be imported."
          disabled={hasCounted}
          {...form.field('backCount')}
        />
      )}
    </FormStep>
  );
}
