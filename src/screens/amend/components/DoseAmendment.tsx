import { LIMITS } from '@vialtrail/core/limits';
import { PAPERWORK_FIELDS } from '@vialtrail/core/vocabulary';
import { whenText } from '@vialtrail/core/words/dates';
import { ORDER_TYPE_LABELS, paperworkLabels } from '@vialtrail/core/words/labels';
import { dotted, listText, midSentence } from '@vialtrail/core/words/phrases';
import { amountText, countText, doseText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { AmountFields } from '../../../components/doses/AmountFields';
import { missingText, paperworkValues, statedIn } from '../../../components/doses/paperwork';
import { PaperworkFields } from '../../../components/doses/PaperworkFields';
import { ChoiceChips, Notice, TextField, useFormFields } from '../../../components/shared';
import type { DosePart } from '../../../hooks/doses/useFill';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { attest, FormStep, placeOf, plain, useFlow, WitnessingFlow } from '../../witnessing';
import { useSiblingDoses } from '../hooks/useSiblingDoses';

export function DoseAmendment({ parts }: { parts: [DosePart, ...DosePart[]] }): ReactElement {
  const { company, drugs, staff, victims } = useLedger();
  const now = useNow();
  const flow = useFlow();
  const [{ dose, item }] = parts;
  const recorded = paperworkValues(dose);
  const paperwork = useFormFields(recorded);
  const extras = useFormFields({
    amount: null as number | null,
    note: '',
    includesSiblings: null as boolean | null,
  });
  const siblings = useSiblingDoses(dose);

  const { words } = company.policy;
  const labels = paperworkLabels(words);
  const drug = drugs.get(dose.drugId);
  const stated = statedIn(paperwork.values, recorded);
  const amount = extras.values.amount || undefined;
  const note = extras.values.note.trim() || undefined;
  const changes = [
    drug && amount && `${amountText(amount, drug)} given`,
    ...PAPERWORK_FIELDS.filter((field) => field !== 'orderType').map(
      (field) => stated[field] && `${midSentence(labels[field])} ${stated[field]}`,
    ),
    stated.orderType && `a ${midSentence(ORDER_TYPE_LABELS[stated.orderType])}`,
    stated.victimId && `victim ${victims.get(stated.victimId)?.tag}`,
    note && `the note “${note}”`,
  ].flatMap((change) => change || []);
  const isEmpty = changes.length === 0;
  // An amount belongs to one vial, so it is never copied.
  const canIncludeSiblings = siblings.length > 0 && amount === undefined;
  const includesSiblings = canIncludeSiblings && extras.values.includesSiblings;
  const targets = includesSiblings ? [...parts, ...siblings] : parts;
  const allSealsText = listText([...parts, ...siblings].map((part) => part.item.bagSeal));
  const scopeText = includesSiblings ? `the records of ${allSealsText}` : 'this record';

  const body = (
    <FormStep
      title="What should it say?"
      hint="The original stays on the record, with this beside it."
      problem={isEmpty ? extras.errors.note : null}
      validate={(refusal) =>
        extras.check({
          amount:
            extras.values.amount === 0
              ? 'Enter more than 0, or leave it empty'
              : refusal?.code === 'amount_exceeded' && refusal.message,
          note: isEmpty && 'Fill in or change a detail. To withdraw one, say so in the note.',
          includesSiblings: includesSiblings === null && 'Choose which records to complete',
        })
      }
    >
      {dose.missing.length > 0 && (
        <Notice tone="amber" message={`It is missing ${missingText(dose.missing, words)}.`} />
      )}
      {drug && dose.missing.includes('amount') && (
        <AmountFields drug={drug} label={labels.amount} {...extras.field('amount')} />
      )}
      <PaperworkFields form={paperwork} recorded={recorded} />
      {canIncludeSiblings && (
        <ChoiceChips
          label={`${allSealsText} were signed for together. Apply this to`}
          options={[
            { value: true, label: 'Each of them' },
            { value: false, label: 'Only this record' },
          ]}
          {...extras.field('includesSiblings')}
        />
      )}
      <TextField
        label="Note"
        optional
        maxLength={LIMITS.note}
        {...extras.field('note')}
        error={undefined}
      />
    </FormStep>
  );

  return (
    <WitnessingFlow
      flow={flow}
      plan={{
        title: dose.missing.length > 0 ? 'Complete record' : 'Amend record',
        subtitle: dotted(
          doseText({ ...dose, qty: parts.reduce((sum, part) => sum + part.dose.qty, 0) }, drug),
          dose.type === 'administered' && item.bagSeal,
          staff.get(dose.staffId)?.name,
          whenText(dose.at, company.timeZone, now),
        ),
        steps: [
          {
            key: 'details',
            title: 'Details',
            icon: 'document-text',
            summary: countText(changes.length, 'change'),
            body,
          },
        ],
        outline: [{ type: 'amended' }],
        entries: (isEmpty ? [] : targets).map((part) => ({
          type: 'amended',
          ...placeOf(part.item),
          ...stated,
          doseId: part.dose.id,
          amount,
          note,
        })),
        fetched: {
          items: targets.map((part) => part.item),
          doses: targets.map((part) => part.dose),
        },
        actor: {
          role: 'Author',
          statement: () => attest`I amend ${plain(scopeText)} to show ${listText(changes)}.`,
        },
        witness: {
          role: 'Witness',
          statement: ({ actorName }) =>
            attest`I confirm with ${plain(actorName)} that this record should show ${listText(changes)}.`,
        },
        confirmLabel: 'Save amendment',
        receipt: {
          title: 'Record amended',
          message: amount ? 'Whatever was not given is now owed as waste.' : undefined,
          lists: () => false,
        },
        dirty: paperwork.dirty || extras.dirty,
      }}
    />
  );
}
