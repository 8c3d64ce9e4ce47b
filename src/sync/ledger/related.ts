import { subjectsOf, type Work } from '../outbox/work';

import type { Records } from './records';

/** What work touches without naming it: an item's kit, and a discrepancy's item. */
export function relatedTo(work: Work, { items, discrepancies }: Records): string[] {
  return subjectsOf(work).flatMap(
    (id) => items.get(id)?.kitId ?? discrepancies.get(id)?.itemId ?? [],
  );
}
