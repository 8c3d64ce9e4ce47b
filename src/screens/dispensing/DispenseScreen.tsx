import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import type { RootRoutes } from '../../navigation/routes';

import { FillFlow } from './components/FillFlow';

export function DispenseScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'Dispense'>): ReactElement {
  const [filled, setFilled] = useState(0);
  return (
    <FillFlow
      key={filled}
      itemId={filled === 0 ? params?.itemId : undefined}
      onAnother={() => setFilled(filled + 1)}
    />
  );
}
