import { packsOf } from '@vialtrail/core/codes/catalogue';
import { dateText } from '@vialtrail/core/words/dates';
import { formNoun } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { DrugSheet } from '../../../components/directory/DrugSheet';
import {
  Button,
  FactsStrip,
  FieldRow,
  NumberField,
  Select,
  useFormFields,
} from '../../../components/shared';
import { useDirectorySave } from '../../../hooks/directory/useDirectorySave';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { StepPane } from '../../witnessing';
import { useDrugChoices } from '../hooks/useDrugChoices';
import type { Lot } from '../receiptFields';

interface Props {
  lot: Lot;
  code: string;
  onLinked: (lot: Lot) => void;
  onCancel: () => void;
}

/** Teaches the catalogue a pack code that it has not seen. */
export function LinkPackStep({ lot, code, onLinked, onCancel }: Props): ReactElement {
  const { drugs } = useLedger();
  const choices = useDrugChoices();
  const save = useDirectorySave('drugs');
  const form = useFormFields<Pick<Lot, 'drugId' | 'packCount'>>({ drugId: null, packCount: null });
  const [adding, setAdding] = useState(false);
  const { drugId, packCount } = form.values;
  const drug = drugs.get(drugId ?? '');
  const goOn = (): void => onLinked({ ...lot, drugId, packCount });

  const link = (): void => {
    const problems = {
      drugId: !drug && 'Choose the drug in this pack',
      packCount: packCount === 0 && 'Enter at least 1',
    };
    if (!form.check(problems) || !drug) return;
    const fields = {
      packageBarcode: drug.packageBarcode || code,
      barcodes: [...drug.barcodes, { code, packCount }],
    };
    save.mutate({ id: drug.id, fields }, { onSuccess: goOn });
  };

  return (
    <StepPane
      title="This pack is new"
      hint="Link it to a drug once, and from then on a scan is enough."
      problem={save.error?.message}
      secondary={
        save.error ? (
          <Button variant="secondary" label="Receive without linking" onPress={goOn} />
        ) : (
          <Button variant="secondary" label="Scan again" onPress={onCancel} />
        )
      }
      primary={{ label: 'Link pack', icon: 'link', busy: save.isPending, onPress: link }}
    >
      <FactsStrip
        facts={[
          { label: 'Pack code', value: code },
          { label: 'Lot', value: lot.lotNo },
          { label: 'Expires', value: lot.expiry && dateText(lot.expiry) },
        ]}
      />
      <FieldRow>
        <Select
          label="Drug"
          options={choices}
          emptyMessage="Add your first drug to receive it."
          action={{ label: 'Add a drug', icon: 'add', onPress: () => setAdding(true) }}
          {...form.field('drugId')}
        />
        <NumberField
          label="In one pack"
          optional
          suffix={formNoun(drug?.form ?? 'unit')}
          malformedValue={0}
          {...form.field('packCount')}
        />
      </FieldRow>
      {adding && (
        <DrugSheet
          barcode={code}
          onSaved={(added) =>
            onLinked({ ...lot, drugId: added.id, packCount: packsOf(added)[0]?.packCount ?? null })
          }
          onClose={() => setAdding(false)}
        />
      )}
    </StepPane>
  );
}
