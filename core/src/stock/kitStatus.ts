import type { Company } from '../contract/company';
import type { Item, Kit } from '../contract/stock';
import { dateIn } from '../time';
import { naturalOrder } from '../words/search';

import { type CountSchedule, countSchedule } from './deadlines';
import { type Shortfall, shortfalls } from './par';
import { type DrugsById, isRecalled } from './recalls';

/** The most pressing first. */
const KIT_CONDITIONS = [
  'discrepancy',
  'recalled',
  'overdue',
  'opened',
  'below_par',
  'in_transit',
  'in_order',
  'empty',
] as const;
export type KitCondition = (typeof KIT_CONDITIONS)[number];

export interface KitStatus {
  kit: Kit;
  items: Item[];
  condition: KitCondition;
  count: CountSchedule;
  shortfalls: Shortfall[];
  /** Away from its home unit. */
  checkedOut: boolean;
}

interface StockRecords {
  company: Company;
  drugs: DrugsById;
  kits: ReadonlyMap<string, Kit>;
  items: ReadonlyMap<string, Item>;
}

function getCondition(
  { kit, items, count, shortfalls }: Omit<KitStatus, 'condition'>,
  drugs: DrugsById,
): KitCondition {
  if (items.length === 0) return 'empty';
  if (items.some((item) => item.state === 'quarantined')) return 'discrepancy';
  if (items.some((item) => isRecalled(item, drugs))) return 'recalled';
  if (count.status === 'overdue') return 'overdue';
  if (kit.inTransit) return 'in_transit';
  if (kit.opened) return 'opened';
  return shortfalls.length > 0 ? 'below_par' : 'in_order';
}

/** A caller with many kits passes `today`, since a time zone conversion is slow. */
export function kitStatus(
  kit: Kit,
  records: StockRecords,
  now: string,
  today: string = dateIn(records.company.timeZone, now),
): KitStatus {
  const { company, drugs } = records;
  const items = kit.itemIds.flatMap((id) => records.items.get(id) ?? []);
  const status = {
    kit,
    items,
    count: countSchedule(items, company.policy.kitCountEveryHours, now),
    shortfalls: shortfalls(kit.par, items, drugs, today),
    checkedOut: items.length > 0 && kit.unitId !== kit.homeUnitId,
  };
  return { ...status, condition: getCondition(status, drugs) };
}

/** The kits in use, those that need attention first. */
export function kitStatuses(records: StockRecords, now: string): KitStatus[] {
  const today = dateIn(records.company.timeZone, now);
  const urgency = (status: KitStatus): number => KIT_CONDITIONS.indexOf(status.condition);
  return [...records.kits.values()]
    .filter((kit) => kit.active || kit.itemIds.length > 0)
    .map((kit) => kitStatus(kit, records, now, today))
    .sort((a, b) => urgency(a) - urgency(b) || naturalOrder(a.kit.name, b.kit.name));
}
