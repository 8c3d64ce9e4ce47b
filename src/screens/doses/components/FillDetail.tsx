import { useNavigation } from '@react-navigation/native';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Dose } from '@vialtrail/core/contract/stock';
import { dateIn } from '@vialtrail/core/time';
import { dateText } from '@vialtrail/core/words/dates';
import { fillName } from '@vialtrail/core/words/fills';
import { dotted, drugLabel, listText } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AwaitedRecord } from '../../../components/doses/AwaitedRecord';
import { dosePill } from '../../../components/doses/dosePill';
import {
  Button,
  Card,
  FactsStrip,
  Inline,
  Pill,
  type PillProps,
  SectionHeading,
} from '../../../components/shared';
import { DetailHeading } from '../../../components/stock/DetailHeading';
import { useIsReturned, useParts } from '../../../hooks/doses/useFill';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { atItem, useOpenPlace } from '../../../navigation/places';

import { DoseHistory } from './DoseHistory';

const RETURNED: PillProps = { label: 'Returned to stock', tone: 'blue' };

export function FillDetail({ dose, drug }: { dose: Dose; drug: Drug }): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const { navigate } = useNavigation();
  const openPlace = useOpenPlace();
  const { id: doseId, itemId, paperwork } = dose;
  const { parts, error, retry } = useParts(doseId);
  const isReturned = useIsReturned(doseId);
  if (!parts) return <AwaitedRecord error={error} onRetry={retry} />;

  const qty = parts.reduce((sum, part) => sum + part.dose.qty, 0);
  const pill = isReturned ? RETURNED : dosePill(dose, ledger, now);
  const lots = new Set(parts.map(({ item }) => item.lotNo));

  return (
    <Card scroll>
      <DetailHeading
        title={fillName(paperwork)}
        subtitle={dotted(drugLabel(drug), ledger.units.get(dose.unitId)?.name)}
      >
        {pill && <Pill {...pill} />}
      </DetailHeading>
      <FactsStrip
        facts={[
          { label: 'Quantity', value: quantityText(qty, drug.form) },
          {
            label: 'Filled',
            value: dateText(paperwork.fillDate ?? dateIn(ledger.company.timeZone, dose.at)),
          },
          { label: 'NDC', value: paperwork.ndc },
          { label: lots.size > 1 ? 'Lots' : 'Lot', value: listText([...lots]) },
        ]}
      />
      <Inline>
        {!isReturned && (
          <Button
            label="Return to stock"
            icon="arrow-undo-outline"
            onPress={() => navigate('ReturnFill', { doseId })}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label="Amend"
          onPress={() => navigate('Amend', { itemId, doseId })}
          style={styles.button}
        />
      </Inline>
      <SectionHeading title="The record" />
      {parts.map((part) => (
        <DoseHistory key={part.dose.id} doseId={part.dose.id} />
      ))}
      <Inline>
        <Button
          variant="secondary"
          label={isReturned ? 'Open the returned stock' : 'Chain of custody'}
          onPress={() => openPlace(atItem(isReturned ? doseId : itemId))}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
