import { StackActions, useNavigation } from '@react-navigation/native';
import type { Changes } from '@vialtrail/core/custody/decision';
import type { ReactElement } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { Button } from '../shared';

import { listFollowUps } from './followUps';

/** A receipt's buttons for the waste and reseals that remain. Each disappears once it is done. */
export function FollowUpButtons({ changes }: { changes: Changes }): ReactElement[] {
  const navigation = useNavigation();
  const followUps = listFollowUps(changes, useLedger());

  return followUps.map(({ label, icon, keepsReceipt, route: [name, params] }, index) => (
    <Button
      key={index}
      variant="secondary"
      icon={icon}
      label={label}
      onPress={() =>
        navigation.dispatch(StackActions[keepsReceipt ? 'push' : 'replace'](name, params))
      }
    />
  ));
}
