import type { Entry } from '../contract/actions';
import type { Item } from '../contract/stock';
import type { ItemState } from '../vocabulary';

import type { ClashCode } from './refusals';

export function stateOf(
  item: Pick<Item, 'openDiscrepancies' | 'confirmedExpired' | 'endedAs' | 'releasedAt'>,
): ItemState {
  if (item.openDiscrepancies > 0) return 'quarantined';
  if (item.confirmedExpired) return 'expired';
  return item.endedAs ?? (item.releasedAt ? 'in_transit' : 'in_stock');
}

const CONDITIONS = {
  item_empty: (item) => item.qtyUnits === 0,
  item_quarantined: (item) => item.openDiscrepancies > 0,
  item_expired: (item) => item.confirmedExpired,
  item_in_transit: (item) => item.releasedAt !== null,
  item_not_in_transit: (item) => item.releasedAt === null,
} satisfies Partial<Record<ClashCode, (item: Item) => boolean>>;
type Condition = keyof typeof CONDITIONS;

/** An entry type, with taking out of a kit told apart from putting in. */
export type Move = Exclude<Entry['type'], 'received'> | 'unpacked';

const ALL_BUT_USABLE: Condition[] = [
  'item_empty',
  'item_quarantined',
  'item_expired',
  'item_in_transit',
];

const FORBIDDEN_WHEN: Record<Move, Condition[]> = {
  transfer_out: ['item_empty', 'item_in_transit', 'item_quarantined'],
  transfer_in: ['item_not_in_transit'],
  administered: [],
  dispensed: [],
  wasted: ALL_BUT_USABLE,
  broken: ALL_BUT_USABLE,
  lost: ['item_empty', 'item_quarantined'],
  expired: ALL_BUT_USABLE,
  count: [],
  seal_replaced: ['item_empty'],
  split: ALL_BUT_USABLE,
  packed: ALL_BUT_USABLE,
  unpacked: ['item_empty', 'item_in_transit'],
  disposed: ['item_empty', 'item_quarantined', 'item_in_transit'],
  amended: [],
};

/** Why the item's state forbids a move, or undefined if it allows it. */
export function obstacleTo(move: Move, item: Item): ClashCode | undefined {
  const obstacle = FORBIDDEN_WHEN[move].find((condition) => CONDITIONS[condition](item));
  // A shift must still change, so quarantined stock travels with its kit.
  const travelsWithKit = move === 'transfer_out' && item.kitId !== null;
  return obstacle === 'item_quarantined' && travelsWithKit ? undefined : obstacle;
}

/** Whether the app offers a move. A dose is recorded from any stock, but offered only from good stock. */
export function isOffered(move: Move, item: Item): boolean {
  if (move === 'administered' || move === 'dispensed') return item.state === 'in_stock';
  return obstacleTo(move, item) === undefined;
}
