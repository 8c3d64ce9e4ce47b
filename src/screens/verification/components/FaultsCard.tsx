import type { Fault, Verification } from '@vialtrail/core/contract/verification';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { Button, Card, type IconName, Row, TruncatedRows } from '../../../components/shared';
import { atItem, useOpenPlace } from '../../../navigation/places';

const COLLAPSED_FAULT_COUNT = 3;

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

function FaultRow({ faults }: { faults: Fault[] }): ReactElement | null {
  const openPlace = useOpenPlace();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstFault] = faults;
  if (!firstFault) return null;

  const { record, itemId, seal } = firstFault;
  const openItem = itemId && seal ? () => openPlace(atItem(itemId)) : undefined;
  const visibleFaults = isExpanded ? faults : faults.slice(0, COLLAPSED_FAULT_COUNT);
  const hiddenCount = faults.length - visibleFaults.length;
  return (
    <Row
      icon={ICONS[record]}
      tone="red"
      title={titleOf(firstFault)}
      subtitle={visibleFaults.map(({ message }) => message).join('\n')}
      chevron={openItem !== undefined && hiddenCount === 0}
      onPress={openItem}
      trailing={
        hiddenCount > 0 && (
          <Button
            compactOnPhone
            variant="secondary"
            icon="chevron-down"
            label={`Show ${numberText(hiddenCount)} more`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    />
  );
}

export function FaultsCard({
  result: { faults, faultCount },
}: {
  result: Verification;
}): ReactElement {
  const faultsByRecord = groupBy(faults, ({ itemId, record, id }) => itemId ?? `${record} ${id}`);
  return (
    <Card
      flush
      heading="Records that failed"
      aside={faultCount > faults.length && `The first ${countText(faults.length, 'problem')}`}
    >
      <TruncatedRows
        rows={[...faultsByRecord]}
        renderRow={([key, recordFaults]) => <FaultRow key={key} faults={recordFaults} />}
      />
    </Card>
  );
}
