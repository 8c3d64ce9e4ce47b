import type { ReactElement } from 'react';

import { Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { inSettings, useOpenPlace } from '../../../navigation/places';

/** Warns a company's only active person at the first step that they cannot finish the last. */
export function NoWitnessNotice(): ReactElement | null {
  const { account, staff } = useLedger();
  const openPlace = useOpenPlace();
  const hasWitness = [...staff.values()].some(({ id, active }) => active && id !== account.id);
  if (hasWitness) return null;

  return (
    <Notice
      tone="amber"
      message="Two people sign for this. Add a second staff member first."
      onPress={() => openPlace(inSettings({ screen: 'Staff', params: { add: true } }))}
    />
  );
}
