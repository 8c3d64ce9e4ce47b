import type { ReactElement } from 'react';

import { Card } from '../../../components/shared';
import { PickRows } from '../../picking/PickRows';
import type { Delivery } from '../deliveries';

export function DeliveryCards({ deliveries }: { deliveries: Delivery[] }): ReactElement[] {
  return deliveries.map(({ unit, ...list }) => (
    <Card key={unit.id} flush heading={`Pick for ${unit.name}`}>
      <PickRows {...list} />
    </Card>
  ));
}
