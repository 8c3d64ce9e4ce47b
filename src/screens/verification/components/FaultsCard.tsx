import type { Fault, Verification } from '@vialtrail/core/contract/verification';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { Button, Card, type IconName, Row } from '../../../components/shared';
import { atItem, useOpenPlace } from '../../../navigation/places';

const ROWS_AT_A_TIME = 25;

const ICONS: Record<Fault['record'], IconName> = {
  event: 'document-text',
  item: 'cube',
  picture: 'image',
  checkpoint: 'key',
  dose: 'eyedrop',
  discrepancy: 'alert-circle',
  report: 'clipboard',
};

function titleOf({ record, id, itemId, drug, seal }: Fault): string {
  if (record === 'checkpoint') return `Checkpoint ${id}`;
  if (record === 'report') return 'A stored report';
  if (!itemId) return 'Evidence of a held action';
  return dotted(drug, seal) || 'An item that is no longer on record';
}

export function FaultsCard({
  result: { faults, faultCount },
}: {
  result: Verification;
}): ReactElement {
  const openPlace = useOpenPlace();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <Card
      flush
      heading="Records that failed"
      aside={faultCount > faults.length && `The first ${numberText(faults.length)}`}
    >
      {faults.slice(0, shown).map((fault, index) => {
        const { record, itemId, seal, message } = fault;
        const open = itemId && seal ? () => openPlace(atItem(itemId)) : undefined;
        return (
          <Row
            key={index}
            icon={ICONS[record]}
            tone="red"
            title={titleOf(fault)}
            subtitle={message}
            chevron={open !== undefined}
            onPress={open}
          />
        );
      })}
      {faults.length > shown && (
        <Button
          variant="quiet"
          label="Show more"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
