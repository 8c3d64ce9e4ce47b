import type { Discrepancy } from '../contract/discrepancies';
import type { LedgerEvent } from '../contract/events';

/** Whatever its cause, stock that left the book unaccounted for is a loss. */
export function isLoss(event: Pick<LedgerEvent, 'type' | 'delta'>): boolean {
  return event.type === 'lost' || (event.type === 'resolved' && event.delta < 0);
}

export function suggestsLoss({ kind, counted, expected }: Discrepancy): boolean {
  return kind === 'tampering' || counted < expected;
}
