import { StackActions, useNavigation } from '@react-navigation/native';
import type { Changes } from '@vialtrail/core/custody/decision';
import type { ReactElement } from 'react';

import { Button, type IconName } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import type { RootRoutes } from '../../../navigation/routes';
import type { Ledger } from '../../../sync/ledger/ledger';

type RouteTo<Name extends keyof RootRoutes> = [Name, RootRoutes[Name]];

interface LooseEnd {
  label: string;
  icon: IconName;
  route: RouteTo<'WasteRemainder'> | RouteTo<'ReplaceSeal'>;
  /** Keeps this receipt underneath, because the next one will not offer all that is left. */
  comesBack: boolean;
}

function looseEndsOf({ doses, items, events }: Changes, ledger: Ledger): LooseEnd[] {
  const owing = doses.find(({ id }) => ledger.doses.get(id)?.owed);
  // An emptied vial has left its kit, so the kit is found by who holds it.
  const openKit = [...ledger.kits.values()].find(
    (kit) =>
      kit.opened &&
      kit.itemIds.length > 0 &&
      items.some((item) => item.unitId === kit.unitId && item.custodianId === kit.custodianId),
  );
  const openBag = items.find(
    ({ id, unsealed, kitId, qtyUnits, bagSeal }) =>
      !unsealed &&
      !kitId &&
      qtyUnits > 0 &&
      ledger.items.get(id)?.bagSeal === bagSeal &&
      events.some((event) => event.itemId === id && event.delta < 0),
  );

  const ends: (LooseEnd | undefined)[] = [
    owing && {
      label: 'Waste the rest',
      icon: 'trash-outline',
      route: ['WasteRemainder', { doseId: owing.id }],
      comesBack: Boolean(openBag),
    },
    openKit && {
      label: `Reseal ${openKit.name}`,
      icon: 'lock-closed-outline',
      route: ['ReplaceSeal', { kitId: openKit.id }],
      comesBack: Boolean(owing ?? openBag),
    },
    openBag && {
      label: 'Reseal the bag',
      icon: 'lock-closed-outline',
      route: ['ReplaceSeal', { itemId: openBag.id }],
      comesBack: Boolean(owing ?? openKit),
    },
  ];
  return ends.filter((end) => end !== undefined);
}

/** A receipt's buttons for what a dose leaves to do. Each goes once it is done. */
export function LooseEnds({ changes }: { changes: Changes }): ReactElement {
  const navigation = useNavigation();
  const ends = looseEndsOf(changes, useLedger());

  return (
    <>
      {ends.map(({ label, icon, comesBack, route: [name, params] }) => (
        <Button
          key={label}
          variant="secondary"
          icon={icon}
          label={label}
          onPress={() =>
            navigation.dispatch(StackActions[comesBack ? 'push' : 'replace'](name, params))
          }
        />
      ))}
    </>
  );
}
