import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import type { RootRoutes } from '../../navigation/routes';

import { ReceiveLot } from './components/ReceiveLot';
import type { Delivery } from './receiptFields';

export function ReceiveScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Receive'>): ReactElement {
  // The next lot of a delivery starts with the last one's vendor, order and custodian.
  const [earlier, setEarlier] = useState<Delivery[]>([]);
  return (
    <ReceiveLot
      key={earlier.length}
      known={earlier.at(-1) ?? route.params ?? {}}
      onAnother={(delivery) => setEarlier([...earlier, delivery])}
    />
  );
}
