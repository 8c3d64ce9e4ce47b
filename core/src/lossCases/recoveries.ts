import type { LedgerEvent } from '../contract/events';
import { isLoss } from '../custody/losses';

/**
 * By loss event id, the units that later resolutions put back on the book. Takes one item's events
 * in order. Units have no identity, so those that turn up are set against the latest loss first.
 */
export function recoveriesIn(
  chain: readonly Pick<LedgerEvent, 'id' | 'type' | 'delta'>[],
): Map<string, number> {
  const losses: { id: string; lost: number; back: number }[] = [];
  for (const event of chain) {
    if (isLoss(event)) losses.unshift({ id: event.id, lost: Math.abs(event.delta), back: 0 });
    if (event.type !== 'resolved' || event.delta <= 0) continue;
    let found = event.delta;
    for (const loss of losses) {
      const back = Math.min(found, loss.lost - loss.back);
      loss.back += back;
      found -= back;
    }
  }
  return new Map(losses.map(({ id, back }) => [id, back]));
}
