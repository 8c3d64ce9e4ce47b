import type { Activity } from '@vialtrail/core/contract/activity';

import { fetchItemActivity } from '../../api/endpoints/company';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** Newest first. An abandoned count is unsigned, so it is an activity row and not an event. */
export function useAbandonedCounts(itemId: string): Paged<Activity> {
  return usePagedQuery({
    queryKey: ['items', itemId, 'activity'],
    fetchPage: (cursor) => fetchItemActivity(itemId, cursor),
    meta: { persist: false },
  });
}
