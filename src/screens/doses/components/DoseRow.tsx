import type { Dose } from '@vialtrail/core/contract/stock';
import { dateText, whenText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { amountText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { missingText } from '../../../components/doses/paperwork';
import { Row, type RowProps, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { dosePill } from '../dosePill';

interface Props extends Pick<RowProps, 'selected' | 'onPress'> {
  dose: Dose;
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
  const when = paperwork.fillDate ? dateText(paperwork.fillDate) : whenText(dose.at, timeZone, now);
  const isFill = dose.type === 'dispensed';

  return (
    <Row
      title={isFill ? fillName(paperwork) : what}
      subtitle={dotted(isFill ? what : ledger.staff.get(dose.staffId)?.name, when)}
      value={owed > 0 ? `${brief(owed)} left` : units}
      pill={dosePill(dose, ledger, now)}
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
