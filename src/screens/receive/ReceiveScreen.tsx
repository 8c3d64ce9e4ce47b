import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import type { RootRoutes } from '../../navigation/routes';

import { ReceiveFlow } from './components/ReceiveFlow';
import type { Delivery } from './receiptFields';

export function ReceiveScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'Receive'>): ReactElement {
  // The next receipt starts with the previous one's source, order and custodian.
  const [earlier, setEarlier] = useState<Delivery[]>([]);
  return (
    <ReceiveFlow
      key={earlier.length}
      defaults={earlier.at(-1) ?? route.params ?? {}}
      onReceiveMore={(delivery) => setEarlier([...earlier, delivery])}
    />
  );
}
