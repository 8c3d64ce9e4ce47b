import { dateIn } from '@vialtrail/core/time';
import { formatDay, whenText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { amountText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { dosePill } from '../../../components/doses/dosePill';
import { missingText } from '../../../components/doses/paperwork';
import { Row, type RowProps, Text } from '../../../components/shared';
import type { ListedDose } from '../../../hooks/doses/useDoses';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';

interface Props extends Pick<RowProps, 'selected' | 'onPress'> {
  dose: ListedDose;
  namesMissing: boolean;
}

export function DoseRow({ dose, namesMissing, ...row }: Props): ReactElement | null {
  const ledger = useLedger();
  const now = useNow();
  const drug = ledger.drugs.get(dose.drugId);
  if (!drug) return null;

  const { timeZone, policy } = ledger.company;
  const { given, owed, qty, paperwork, missing } = dose;
  const brief = (amount: number): string => amountText(amount, { amountUnit: drug.amountUnit });
  const units = given === null ? quantityText(qty, drug.form) : undefined;
  const what = given === null ? drugLabel(drug) : `${drug.name} ${brief(given)}`;
  const isFill = dose.type === 'dispensed';
  const fillDate = paperwork.fillDate ?? dateIn(timeZone, dose.at);
  const isReturned = ledger.items.has(dose.id) || dose.returned;

  return (
    <Row
      title={isFill ? fillName(paperwork) : what}
      subtitle={
        isFill
          ? what
          : dotted(ledger.staff.get(dose.staffId)?.name, whenText(dose.at, timeZone, now))
      }
      value={owed > 0 ? `${brief(owed)} left` : units}
      meta={isFill ? formatDay(fillDate, dateIn(timeZone, now)) : undefined}
      pill={isReturned ? { label: 'Returned', tone: 'blue' } : dosePill(dose, ledger, now)}
      {...row}
    >
      {namesMissing && (
        <Text variant="caption" tone="amber">
          Missing {missingText(missing, policy.words)}
        </Text>
      )}
    </Row>
  );
}
