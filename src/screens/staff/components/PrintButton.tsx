import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { usePrint } from '../../../print/usePrint';
import { type BadgeHolder, badgePage } from '../badgePage';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  people: BadgeHolder[];
}

export function PrintButton({ people, ...button }: Props): ReactElement {
  const { company } = useLedger();
  const { print, printing } = usePrint();
  return (
    <Button
      {...button}
      icon="print-outline"
      busy={printing}
      onPress={() => print(() => badgePage(people, company.name))}
    />
  );
}
