import { LIMITS } from '@vialtrail/core/limits';
import type { PaperworkField } from '@vialtrail/core/vocabulary';
import {
  choicesOf,
  ORDER_TYPE_LABELS,
  paperworkLabels,
  TRIAGE_LABELS,
} from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { sortedBy } from '../directory/sortedBy';
import { ChoiceChips, FieldRow, type FormFields, Select, TextField } from '../shared';

import type { PaperworkValues } from './paperwork';

const TEXT_FIELDS = ['reference', 'orderNo', 'patientRef', 'authorisedBy'] as const;
const NOBODY = { value: null, label: 'None' };

interface Props {
  form: FormFields<PaperworkValues>;
  /** What the record holds already. It can be corrected, even if the company no longer asks for it. */
  recorded?: PaperworkValues;
}

export function PaperworkFields({ form, recorded }: Props): ReactElement {
  const { company, victims } = useLedger();
  const { dosePaperwork, words } = company.policy;
  const labels = paperworkLabels(words);
  const shows = (field: PaperworkField): boolean =>
    field === 'reference' || dosePaperwork.includes(field) || Boolean(recorded?.[field]);
  const tagged = sortedBy(victims.values(), ({ tag }) => tag).map((victim) => ({
    value: victim.id,
    label: victim.tag,
    detail: dotted(TRIAGE_LABELS[victim.triage], victim.locationText),
  }));

  return (
    <>
      <FieldRow>
        {TEXT_FIELDS.filter(shows).map((field) => (
          <TextField
            key={field}
            label={labels[field]}
            optional={!dosePaperwork.includes(field)}
            autoCapitalize={field === 'authorisedBy' ? 'words' : 'characters'}
            maxLength={LIMITS.name}
            {...form.field(field)}
          />
        ))}
      </FieldRow>
      {shows('orderType') && (
        <ChoiceChips
          label={labels.orderType}
          options={choicesOf(ORDER_TYPE_LABELS)}
          {...form.field('orderType')}
        />
      )}
      {victims.size > 0 && (
        <Select<string | null>
          label="Victim"
          optional
          options={recorded?.victimId ? tagged : [NOBODY, ...tagged]}
          {...form.field('victimId')}
        />
      )}
    </>
  );
}
