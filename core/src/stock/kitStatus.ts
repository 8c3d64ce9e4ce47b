import type { Company } from '../contract/company';
import type { Item, Kit } from '../contract/stock';
import { dateIn } from '../time';
import { naturalOrder } from '../words/search';

import { type CountSchedule, countSchedule } from './deadlines';
import { type Shortfall, shortfalls } from './par';

/** The most pressing first. */
const KIT_CONDITIONS = [
  'discrepancy',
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

type Items = Pick<ReadonlyMap<string, Item>, 'get'>;

function conditionOf({
  kit,
  items,
  count,
  shortfalls,
}: Omit<KitStatus, 'condition'>): KitCondition {
  if (items.length === 0) return 'empty';
  if (items.some((item) => item.state === 'quarantined')) return 'discrepancy';
  if (count.status === 'overdue') return 'overdue';
  if (kit.inTransit) return 'in_transit';
  if (kit.opened) return 'opened';
  return shortfalls.length > 0 ? 'below_par' : 'in_order';
}

/** A caller with many kits passes `today`, since a time zone conversion is slow. */
export function kitStatus(
  kit: Kit,
  stock: Items,
  company: Company,
  now: string,
  today: string = dateIn(company.timeZone, now),
): KitStatus {
  const items = kit.itemIds.flatMap((id) => stock.get(id) ?? []);
  const status = {
    kit,
    items,
    count: countSchedule(items, company.policy.kitCountEveryHours, now),
    shortfalls: shortfalls(kit.par, items, today),
    checkedOut: items.length > 0 && kit.unitId !== kit.homeUnitId,
  };
  return { ...status, condition: conditionOf(status) };
}

/** The kits in use, those that need attention first. */
export function kitStatuses(
  kits: Iterable<Kit>,
  stock: Items,
  company: Company,
  now: string,
): KitStatus[] {
  const today = dateIn(company.timeZone, now);
  const urgency = (status: KitStatus): number => KIT_CONDITIONS.indexOf(status.condition);
  return [...kits]
    .filter((kit) => kit.active || kit.itemIds.length > 0)
    .map((kit) => kitStatus(kit, stock, company, now, today))
    .sort((a, b) => urgency(a) - urgency(b) || naturalOrder(a.kit.name, b.kit.name));
}
