import type { Company, Policy } from '@vialtrail/core/contract/company';
import { useState } from 'react';

import { type FormFields, showToast, useFormFields } from '../../../components/shared';
import { useCompanyChange } from '../../../hooks/company/useCompany';
import { changedFields } from '../../../hooks/directory/changedFields';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { profileProblems, toProfile, type TypedProfile } from '../profile';

type Values = TypedProfile &
  Policy['words'] &
  Omit<Policy, 'words' | 'wasteDueHours'> & { wasteDueHours: number | null };

function valuesOf({ id, setup, createdAt, policy, ...profile }: Company): Values {
  const { words, ...rules } = policy;
  return {
    ...profile,
    deaNumber: profile.deaNumber ?? '',
    address: profile.address ?? '',
    ...rules,
    ...words,
  };
}

function toPolicy(values: Values): Policy {
  const { kit, kits, reference } = values;
  return {
    capabilities: values.capabilities,
    panels: values.panels,
    unitTypes: values.unitTypes,
    words: { kit, kits, reference },
    countNeedsWitness: values.countNeedsWitness,
    kitCountEveryHours: values.kitCountEveryHours,
    dosePaperwork: values.dosePaperwork,
    wasteDueHours: values.wasteDueHours ?? 0,
  };
}

/** The form is flat, so the server's "policy.words.kit" is its "kit". */
function byInput(fields: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([path, text]) => [path.replace(/^policy\.(words\.)?/, ''), text]),
  );
}

export function useCompanyForm(): FormFields<Values> & { saving: boolean; save: () => void } {
  const [opened, setOpened] = useState(useLedger().company);
  const form = useFormFields(valuesOf(opened));
  const change = useCompanyChange();

  const save = (): void => {
    if (!form.check(profileProblems(form.values))) return;
    change.mutate(
      {
        ...changedFields(opened, toProfile(form.values)),
        policy: changedFields(opened.policy, toPolicy(form.values)),
      },
      {
        onError: ({ message, fields }) => form.fail({ message, fields: byInput(fields) }),
        onSuccess: (company) => {
          setOpened(company);
          form.reset(valuesOf(company));
          showToast('Company saved');
        },
      },
    );
  };

  return { ...form, saving: change.isPending, save };
}
