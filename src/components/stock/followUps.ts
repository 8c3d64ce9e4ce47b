import type { Changes } from '@vialtrail/core/custody/decision';

import type { RootRoutes } from '../../navigation/routes';
import type { Ledger } from '../../sync/ledger/ledger';
import type { IconName } from '../shared';

type RouteTo<Name extends keyof RootRoutes> = [Name, RootRoutes[Name]];

interface FollowUp {
  label: string;
  icon: IconName;
  route: RouteTo<'WasteRemainder'> | RouteTo<'ReplaceSeal'>;
  /** Keeps this receipt on the stack, because the next one will not offer the other follow-ups. */
  keepsReceipt: boolean;
}

/** The waste and the reseals that an action's `changes` call for, and that are not done yet. */
export function listFollowUps(
  { doses, items, events }: Changes,
  ledger: Pick<Ledger, 'doses' | 'items' | 'kits'>,
): FollowUp[] {
  const doseWithWasteOwed = doses.find(({ id }) => ledger.doses.get(id)?.owed);
  // An emptied vial has left its kit, so the kit is found by who holds it.
  const openKits = [...ledger.kits.values()].filter(
    (kit) =>
      kit.opened &&
      kit.itemIds.length > 0 &&
      items.some((item) => item.unitId === kit.unitId && item.custodianId === kit.custodianId),
  );
  const openBags = items.filter(
    ({ id, unsealed, kitId, qtyUnits, bagSeal }) =>
      !unsealed &&
      !kitId &&
      qtyUnits > 0 &&
      ledger.items.get(id)?.bagSeal === bagSeal &&
      events.some((event) => event.itemId === id && event.delta < 0),
  );
  const hasSeveral = doseWithWasteOwed !== undefined || openKits.length + openBags.length > 1;

  const followUps: FollowUp[] = [];
  if (doseWithWasteOwed) {
    followUps.push({
      label: 'Waste the rest',
      icon: 'trash-outline',
      route: ['WasteRemainder', { doseId: doseWithWasteOwed.id }],
      keepsReceipt: openBags.length > 0,
    });
  }
  for (const kit of openKits) {
    followUps.push({
      label: `Reseal ${kit.name}`,
      icon: 'lock-closed-outline',
      route: ['ReplaceSeal', { kitId: kit.id }],
      keepsReceipt: hasSeveral,
    });
  }
  for (const bag of openBags) {
    followUps.push({
      label: openBags.length === 1 ? 'Reseal the bag' : `Reseal ${bag.bagSeal}`,
      icon: 'lock-closed-outline',
      route: ['ReplaceSeal', { itemId: bag.id }],
      keepsReceipt: hasSeveral,
    });
  }
  return followUps;
}
