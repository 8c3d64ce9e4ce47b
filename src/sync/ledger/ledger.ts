import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent, LedgerEvent } from '@vialtrail/core/contract/events';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import type { Dose, Item, Kit } from '@vialtrail/core/contract/stock';
import { badgeKey } from '@vialtrail/core/custody/badges';
import { sealKey } from '@vialtrail/core/custody/seals';

import type { Parcel } from '../outbox/parcel';

import { discrepanciesByItem, kitsBySeal, staffByBadge } from './indexes';
import { project } from './project';
import { itemBySeal, type Records } from './records';

/** The company as this device knows it, with the outbox's work applied. */
export interface Ledger extends Records {
  account: BadgedStaff;
  /** By item id. */
  openDiscrepancies: ReadonlyMap<string, Discrepancy[]>;
  /** Newest first. They have no hash yet. */
  pendingEvents: CustodyEvent[];
  pendingItemIds: ReadonlySet<string>;
  /** Every dose that the outbox's work makes or changes, finished ones too. */
  pendingDoses: ReadonlyMap<string, Dose>;
  itemBySeal(code: string): Item | undefined;
  kitBySeal(code: string): Kit | undefined;
  staffByBadge(code: string): BadgedStaff | undefined;
}

function withNames(event: LedgerEvent, { staff, units, kits }: Records): CustodyEvent {
  const nameIn = (table: ReadonlyMap<string, { name: string }>, id: string | null): string | null =>
    (id && table.get(id)?.name) ?? null;
  return {
    ...event,
    hash: '',
    actorName: nameIn(staff, event.actorId) ?? '',
    witnessName: nameIn(staff, event.witnessId),
    fromStaffName: nameIn(staff, event.fromStaffId),
    toStaffName: nameIn(staff, event.toStaffId),
    unitName: nameIn(units, event.unitId) ?? '',
    fromUnitName: nameIn(units, event.fromUnitId),
    toUnitName: nameIn(units, event.toUnitId),
    kitName: nameIn(kits, event.kitId),
  };
}

export function buildLedger(fetched: Records, parcels: Parcel[], account: BadgedStaff): Ledger {
  const { records, waiting, pendingDoses } = project(fetched, parcels, account);
  const pendingSubjects = parcels
    .filter(({ status, work }) => status === 'waiting' && work.kind !== 'abandonedCount')
    .flatMap(({ subjects }) => subjects);
  return {
    ...records,
    account,
    openDiscrepancies: discrepanciesByItem(records.discrepancies),
    pendingEvents: waiting.map((event) => withNames(event, records)).reverse(),
    pendingDoses,
    pendingItemIds: new Set(pendingSubjects.filter((id) => records.items.has(id))),
    itemBySeal: (code) => itemBySeal(records, code),
    kitBySeal: (code) => kitsBySeal(records.kits).get(sealKey(code))?.[0],
    staffByBadge: (code) => staffByBadge(records.staff).get(badgeKey(code))?.[0],
  };
}
