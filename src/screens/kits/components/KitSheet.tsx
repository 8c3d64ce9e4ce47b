import type { Kit } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import { midSentence } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { ParEditor, parProblem } from '../../../components/directory/ParEditor';
import { RecordSheet, type SheetEvents } from '../../../components/directory/RecordSheet';
import { Select, SwitchRow, TextField, useFormFields } from '../../../components/shared';
import { useHolderChoices } from '../../../hooks/ledger/useHolderChoices';
import { useLedger } from '../../../hooks/ledger/useLedger';

export function KitSheet({ kit, ...events }: SheetEvents<Kit> & { kit?: Kit }): ReactElement {
  const { company, kits } = useLedger();
  const { units } = useHolderChoices();
  const form = useFormFields({
    name: kit?.name ?? '',
    homeUnitId: kit?.homeUnitId,
    // A company's kits are mostly alike, so a new one starts from another's par.
    par: (kit ?? [...kits.values()].find(({ active }) => active))?.par ?? [],
    active: kit?.active ?? true,
  });
  const { name, homeUnitId, par } = form.values;

  return (
    <RecordSheet
      {...events}
      resource="kits"
      noun={midSentence(company.policy.words.kit)}
      record={kit}
      form={form}
      problems={{
        name: !name.trim() && 'Enter a name',
        homeUnitId: !homeUnitId && 'Choose where it is kept',
        par: parProblem(par),
      }}
      fields={form.values}
    >
      <TextField label="Name" maxLength={LIMITS.name} {...form.field('name')} />
      <Select
        label="Home unit"
        hint="The vehicle it stays on, or the vault it returns to."
        options={units}
        emptyMessage="Add a unit under Settings, Units."
        {...form.field('homeUnitId')}
      />
      <ParEditor {...form.field('par')} />
      {kit && (
        <SwitchRow
          label="In service"
          hint="Out of service, it keeps its history."
          {...form.field('active')}
        />
      )}
    </RecordSheet>
  );
}
