import { type ReactElement, useTransition } from 'react';

import { Button, type ButtonProps, showToast } from '../../../components/shared';
import { useDevice } from '../../../device/useDevice';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { type BadgeHolder, badgePage } from '../badgePage';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  people: BadgeHolder[];
}

export function PrintButton({ people, ...button }: Props): ReactElement {
  const { documents } = useDevice();
  const { company } = useLedger();
  const [busy, start] = useTransition();

  const print = async (): Promise<void> => {
    try {
      await documents.print({ html: await badgePage(people, company.name) });
    } catch (error) {
      showToast(`That didn’t print. ${(error as Error).message}`, 'red');
    }
  };

  return <Button {...button} icon="print-outline" busy={busy} onPress={() => start(print)} />;
}
