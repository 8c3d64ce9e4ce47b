import type { ReactElement } from 'react';

import { ChoiceSheet, showToast } from '../../../components/shared';
import { useDirectorySave } from '../../../hooks/directory/useDirectorySave';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useDrugChoices } from '../../receive/hooks/useDrugChoices';

interface Props {
  ndc: string;
  onLinked: (drugId: string) => void;
  onClose: () => void;
}

export function LinkNdcSheet({ ndc, onLinked, onClose }: Props): ReactElement {
  const { drugs } = useLedger();
  const choices = useDrugChoices();
  const save = useDirectorySave('drugs');

  const link = (id: string): void => {
    const barcodes = [...(drugs.get(id)?.barcodes ?? []), { code: ndc, packCount: null }];
    // The sheet has closed by now, and only the promise outlives it.
    save.mutateAsync({ id, fields: { barcodes } }).then(
      () => onLinked(id),
      (error: Error) => showToast(error.message, 'red'),
    );
  };

  return (
    <ChoiceSheet
      title={`Which drug is ${ndc}?`}
      options={choices}
      emptyMessage="Add the drug under Settings first."
      onChange={link}
      onClose={onClose}
    />
  );
}
