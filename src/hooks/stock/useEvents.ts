import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { EventQuery } from '@vialtrail/core/contract/history';

import { fetchEvents } from '../../api/endpoints/stock';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** Events on the server, newest first. */
export function useEvents(filters: Partial<EventQuery>): Paged<CustodyEvent> {
  return usePagedQuery({
    queryKey: ['events', 'list', filters],
    fetchPage: (cursor) => fetchEvents({ ...filters, cursor }),
  });
}
