import type { Item } from '@vialtrail/core/contract/stock';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { LIMITS } from '@vialtrail/core/limits';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { dateText } from '@vialtrail/core/words/dates';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { PhotoCapture } from '../../../components/capture/PhotoCapture';
import {
  ChoiceChips,
  Field,
  FieldRow,
  type FormFields,
  Notice,
  NumberField,
  TextField,
} from '../../../components/shared';
import { useToday } from '../../../hooks/useNow';
import { FormStep } from '../../witnessing';
import { LOSS_KINDS, type LossFields, type LossType } from '../lossKinds';

const KINDS = (Object.keys(LOSS_KINDS) as LossType[]).map((value) => ({
  value,
  label: LOSS_KINDS[value].label,
}));

interface Props {
  form: FormFields<LossFields>;
  item: Item;
  drugForm: DrugForm;
}

export function LossStep({ form, item, drugForm }: Props): ReactElement {
  const { type, qty, note } = form.values;
  const isExpiry = type === 'expired';
  const isDue = isPastExpiry(item.expiry, useToday());

  return (
    <FormStep
      title="What happened?"
      validate={(refusal) =>
        isExpiry ||
        form.check({
          qty: qty ? refusal?.code === 'below_zero' && refusal.message : 'Enter how many',
          note: !note.trim() && 'Give a reason',
        })
      }
    >
      <ChoiceChips
        label="Kind of loss"
        hint={type === 'lost' ? 'Missing or stolen. This opens a loss case.' : undefined}
        options={KINDS}
        {...form.field('type')}
      />
      {isExpiry ? (
        <Notice
          tone={isDue ? 'blue' : 'amber'}
          title={`${isDue ? 'It expired on' : 'It is still good through'} ${dateText(item.expiry)}`}
          message="Once confirmed, none of it can be used. It stays on hand, and in every count, until it is disposed of."
        />
      ) : (
        <FieldRow>
          <NumberField
            label="Quantity"
            malformedValue={null}
            suffix={formNoun(drugForm)}
            {...form.field('qty')}
          />
          {type === 'wasted' && (
            <TextField
              label="Method"
              placeholder="Such as: waste bin"
              optional
              maxLength={LIMITS.name}
              {...form.field('manner')}
            />
          )}
        </FieldRow>
      )}
      <TextField
        label="Reason"
        optional={isExpiry}
        multiline
        maxLength={LIMITS.note}
        placeholder={LOSS_KINDS[type].example}
        {...form.field('note')}
      />
      <Field label="Photo of the bag" optional>
        <PhotoCapture label="Photo of the bag" facing="back" size={104} {...form.field('photo')} />
      </Field>
    </FormStep>
  );
}
