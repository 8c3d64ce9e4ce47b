import { useNavigation } from '@react-navigation/native';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Dose } from '@vialtrail/core/contract/stock';
import { isWasteOverdue } from '@vialtrail/core/stock/deadlines';
import { addHours } from '@vialtrail/core/time';
import { PAPERWORK_FIELDS } from '@vialtrail/core/vocabulary';
import { whenText } from '@vialtrail/core/words/dates';
import { ORDER_TYPE_LABELS, paperworkLabels } from '@vialtrail/core/words/labels';
import { capitalised, dotted } from '@vialtrail/core/words/phrases';
import { amountText, doseText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { dosePill } from '../../../components/doses/dosePill';
import {
  Button,
  Card,
  type Fact,
  FactsStrip,
  Inline,
  Pill,
  SectionHeading,
  type SheetAction,
} from '../../../components/shared';
import { ActionButtons } from '../../../components/stock/ActionButtons';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItem } from '../../../hooks/stock/useItems';
import { useNow } from '../../../hooks/useNow';
import { atItem, useOpenPlace } from '../../../navigation/places';

import { DoseHistory } from './DoseHistory';

interface Props {
  dose: Dose;
  drug: Drug;
  victimTag: string | null | undefined;
}

export function DoseDetail({ dose, drug, victimTag }: Props): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const { navigate } = useNavigation();
  const openPlace = useOpenPlace();
  const { id: doseId, itemId, victimId, owed, missing, paperwork } = dose;
  const { item } = useItem(itemId);
  const { policy, timeZone } = ledger.company;

  const labels = paperworkLabels(policy.words);
  const tone = isWasteOverdue(dose, policy, now) ? 'red' : 'amber';
  const dueAt = addHours(dose.at, policy.wasteDueHours);
  const figure = (amount: number | null): string | null =>
    amount ? amountText(amount, { amountUnit: drug.amountUnit }) : null;
  const written = {
    ...paperwork,
    amount: figure(dose.given),
    orderType: paperwork.orderType && ORDER_TYPE_LABELS[paperwork.orderType],
  };
  const factOf = (field: Dose['missing'][number]): Fact =>
    missing.includes(field)
      ? { label: labels[field], value: 'Missing', tone: 'amber' }
      : { label: labels[field], value: written[field] };

  const remainderActions: SheetAction[] = [
    {
      label: 'Waste the rest',
      icon: 'trash-outline',
      onPress: () => navigate('WasteRemainder', { doseId }),
    },
    {
      label: 'Repeat dose',
      icon: 'pulse',
      onPress: () => navigate('RecordDose', { itemId, doseId }),
    },
  ];
  const amendAction: SheetAction = {
    label: missing.length > 0 ? 'Complete record' : 'Amend',
    icon: 'create-outline',
    onPress: () => navigate('Amend', { itemId, doseId }),
  };

  return (
    <Card scroll>
      <DetailHeading
        title={doseText(dose, drug)}
        subtitle={dotted(
          `${ledger.staff.get(dose.staffId)?.name} at ${ledger.units.get(dose.unitId)?.name}`,
          whenText(dose.at, timeZone, now),
          dose.fromDoseId && 'repeat dose',
        )}
      >
        <Pill {...(dosePill(dose, ledger, now) ?? { label: 'Accounted for', tone: 'green' })} />
      </DetailHeading>
      {dose.drawn !== null && (
        <FactsStrip
          facts={[
            { label: 'Drawn up', value: figure(dose.drawn) },
            { ...factOf('amount'), label: 'Given' },
            { label: 'Given later', value: figure(dose.redosed) },
            { label: 'Wasted', value: figure(dose.wasted) },
            { label: 'Lost', value: figure(dose.lost), tone: 'red' },
            { label: 'Owed', value: figure(owed), tone },
            {
              label: 'Due',
              value: owed > 0 ? capitalised(whenText(dueAt, timeZone, now)) : null,
              tone,
            },
          ]}
        />
      )}
      {owed > 0 ? (
        <ActionButtons subject="this dose" buttons={[...remainderActions, amendAction]} more={[]} />
      ) : (
        <Button variant={missing.length > 0 ? 'primary' : 'secondary'} {...amendAction} />
      )}
      <FactsStrip
        facts={[
          ...PAPERWORK_FIELDS.map(factOf),
          { label: 'Victim', value: victimTag },
          { label: 'Taken from', value: item?.bagSeal },
          { label: 'Lot', value: item?.lotNo },
        ]}
      />
      <SectionHeading title="The record" />
      <DoseHistory doseId={doseId} />
      <Inline>
        <Button
          variant="secondary"
          label="Chain of custody"
          onPress={() => openPlace(atItem(itemId))}
        />
        {victimId && victimTag ? (
          <Button
            variant="secondary"
            label="Victim’s record"
            onPress={() => openPlace({ screen: 'Victims', params: { victimId } })}
          />
        ) : null}
      </Inline>
    </Card>
  );
}
