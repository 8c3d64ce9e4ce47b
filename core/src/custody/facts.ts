import type { Action } from '../contract/actions';
import type { Company } from '../contract/company';
import type { Drug, Unit, Vendor } from '../contract/directory';
import type { Discrepancy } from '../contract/discrepancies';
import type { BadgedStaff } from '../contract/staff';
import type { Dose, Item, Kit } from '../contract/stock';

import { fillKey } from './fills';
import type { Holder } from './holders';
import { sealKey } from './seals';

type Lookup<Row> = Pick<ReadonlyMap<string, Row>, 'get'>;

export type Person = Pick<BadgedStaff, 'id' | 'role' | 'unitId' | 'active' | 'badge'>;

/** All that the rules know. It must hold what `factsNeeded` lists, and may hold more. */
export interface Facts {
  now: string;
  /** The signed-in account. */
  account: Pick<Person, 'id' | 'role'>;
  company: Pick<Company, 'timeZone' | 'policy'>;
  staff: Lookup<Person>;
  units: Lookup<Pick<Unit, 'id' | 'active'>>;
  vendors: Lookup<Omit<Vendor, 'companyId' | 'contactRole'>>;
  drugs: Lookup<Drug>;
  items: Lookup<Item>;
  kits: Lookup<Kit>;
  doses: Lookup<Dose>;
  /** By item id. */
  openDiscrepancies: Lookup<Discrepancy[]>;
  /** Fills already recorded, by fill key. */
  fills: Lookup<Dose[]>;
  /** Takes a seal key. */
  usedSeals: Pick<ReadonlySet<string>, 'has'>;
  /** By item id, the sum of the deltas dated after a queued or held action, the item's first aside. */
  movedSince: Lookup<number>;
  /** By item id, who released it in the first transfer dated after a queued or held action. */
  earlierHolders: Lookup<Holder>;
  /** Makes the ids that the device did not bring. */
  newId: () => string;
}

export type FactsNeeded = Record<
  'staff' | 'units' | 'vendors' | 'drugs' | 'items' | 'kits' | 'doses' | 'seals' | 'fills',
  Set<string>
>;

/**
 * The records that an action names. The facts also need each item's drug, kit and open
 * discrepancies, and each dose's `fromDoseId`.
 */
export function factsNeeded(action: Action, timeZone: string): FactsNeeded {
  const needed: FactsNeeded = {
    staff: new Set(),
    units: new Set(),
    vendors: new Set(),
    drugs: new Set(),
    items: new Set(),
    kits: new Set(),
    doses: new Set(),
    seals: new Set(),
    fills: new Set(),
  };
  const need = (kind: keyof FactsNeeded, key: string | null | undefined): void => {
    if (key) needed[kind].add(key);
  };

  need('staff', action.actor.staffId);
  need('staff', action.witness?.staffId);
  need('staff', action.madeBy);
  for (const entry of action.entries) {
    need('items', entry.itemId);
    if ('newItemId' in entry) need('items', entry.newItemId);
    if ('toStaffId' in entry) need('staff', entry.toStaffId);
    if ('toUnitId' in entry) need('units', entry.toUnitId);
    if ('vendorId' in entry) need('vendors', entry.vendorId);
    if ('drugId' in entry) need('drugs', entry.drugId);
    if ('kitId' in entry) need('kits', entry.kitId);
    if ('doseId' in entry) need('doses', entry.doseId);
    if ('bagSeal' in entry) need('seals', sealKey(entry.bagSeal));
    if ('newSeal' in entry) need('seals', sealKey(entry.newSeal));
    if (entry.type === 'dispensed') need('fills', fillKey(entry, action.at, timeZone));
  }
  return needed;
}
