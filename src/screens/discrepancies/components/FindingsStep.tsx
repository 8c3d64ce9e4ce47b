import { isLoss } from '@vialtrail/core/custody/losses';
import { refusal } from '@vialtrail/core/custody/refusals';
import { LIMITS } from '@vialtrail/core/limits';
import { CAUSE_LABELS, choicesOf } from '@vialtrail/core/words/labels';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { ChoiceChips, FieldRow, Notice, NumberField, TextField } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { FormStep, StepPane } from '../../witnessing';
import type { Recount, ResolutionDraft } from '../hooks/useResolution';

const lacksCount = ({ qty }: Recount): boolean => qty === null || qty > LIMITS.quantity;

interface Props {
  draft: ResolutionDraft;
  /** What resolving does, besides any change of balance. */
  effect: string;
}

export function FindingsStep({ draft, effect }: Props): ReactElement {
  const { drugs } = useLedger();
  const { discrepancy, form, recounts, needsFreshCount, changes, correction } = draft;
  if (!discrepancy) return <StepPane title={refusal('already_resolved').message} />;

  const recountReason =
    discrepancy.kind === 'held'
      ? 'The balance was corrected after this was signed. Count what is there now, so that nothing is deducted twice.'
      : `${refusal('recount_required').message}.`;

  return (
    <FormStep
      title="What did you find?"
      validate={() =>
        form.check({
          counts: recounts.some(lacksCount) && 'Enter what is there now',
          note: !form.values.note.trim() && 'Write what you checked and found',
        })
      }
    >
      {needsFreshCount && <Notice tone="amber" message={recountReason} />}
      {recounts.length > 0 && (
        <FieldRow>
          {recounts.map((recount) => (
            <NumberField
              key={recount.key}
              label={`Recount of ${recount.item.bagSeal}`}
              malformedValue={null}
              suffix={formNoun(drugs.get(recount.item.drugId)?.form ?? 'unit')}
              value={recount.qty}
              error={lacksCount(recount) ? form.errors.counts : undefined}
              onChange={(qty) =>
                form.change({ counts: { ...form.values.counts, [recount.key]: qty } })
              }
            />
          ))}
        </FieldRow>
      )}
      {recounts.length > 0 && (
        <ChoiceChips label="Cause" options={choicesOf(CAUSE_LABELS)} {...form.field('cause')} />
      )}
      <TextField
        label="Note"
        placeholder="What you checked, and who you spoke to"
        multiline
        maxLength={LIMITS.note}
        {...form.field('note')}
      />
      {changes && !recounts.some(lacksCount) && (
        <Notice
          tone={correction ? 'amber' : 'blue'}
          title={correction ? `The record will change ${correction}` : 'The balance stays as it is'}
          message={
            changes.events.some(isLoss) ? 'That counts as a loss, and opens a loss case.' : effect
          }
        />
      )}
    </FormStep>
  );
}
