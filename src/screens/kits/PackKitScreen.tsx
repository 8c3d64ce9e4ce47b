import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../navigation/routes';

import { FillToPar } from './components/FillToPar';
import { PackChosen } from './components/PackChosen';
import { Unpack } from './components/Unpack';

const MODES = { fillToPar: FillToPar, pack: PackChosen, unpack: Unpack };

export function PackKitScreen({
  route: { params },
}: NativeStackScreenProps<RootRoutes, 'PackKit'>): ReactElement | null {
  const kit = useLedger().kits.get(params.kitId);
  const Mode = MODES[params.mode];
  return kit ? <Mode kit={kit} /> : null;
}
