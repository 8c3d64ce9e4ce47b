import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { LIMITS } from '@vialtrail/core/limits';
import { findRecall } from '@vialtrail/core/stock/recalls';
import type { ReactElement } from 'react';

import { DateField } from '../../../components/capture/DateField';
import { Button, FieldRow, type FormFields, Notice, TextField } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useToday } from '../../../hooks/useNow';
import { FormStep } from '../../witnessing';
import type { Lot } from '../receiptFields';

interface Props {
  form: FormFields<Lot>;
  onCancel?: () => void;
}

export function LotStep({ form, onCancel }: Props): ReactElement {
  const today = useToday();
  const { drugs } = useLedger();
  const { drugId, lotNo, expiry } = form.values;
  const recall = findRecall(drugs.get(drugId ?? ''), lotNo);
  const isThisCentury = /^20\d\d-/.test(expiry);

  return (
    <FormStep
      title="Lot and expiry"
      hint="Copy them from the pack. Where it gives only a month, use that month’s last day."
      secondary={onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}
      validate={() =>
        form.check({
          lotNo: !lotNo.trim() && 'Enter the lot number',
          expiry: expiry ? !isThisCentury && 'Check the year' : 'Enter the expiry date',
        })
      }
    >
      <FieldRow>
        <TextField
          label="Lot number"
          autoCapitalize="characters"
          maxLength={LIMITS.code}
          {...form.field('lotNo')}
        />
        <DateField label="Expiry date" {...form.field('expiry')} />
      </FieldRow>
      {recall && (
        <Notice
          tone="red"
          title={`Lot ${recall.lotNo} is recalled`}
          message="If you take it in, keep it apart from usable stock and return it under Recall."
        />
      )}
      {isThisCentury && isPastExpiry(expiry, today) && (
        <Notice
          tone="amber"
          message="This date has passed. The stock can go on the record, and is flagged as past its expiry."
        />
      )}
    </FormStep>
  );
}
