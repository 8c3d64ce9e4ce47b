import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { ReviewedPerson } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';

import {
  fetchFigureEvents,
  fetchReviewedPeople,
  type FigureRequest,
} from '../../api/endpoints/review';
import { type Paged, usePagedQuery } from '../usePagedQuery';

// Months of figures need not shift under the reader at each new event, or stay on a shared tablet.
const meta = { live: false, persist: false };

export function useReviewedPeople(range: DateRange, search: string): Paged<ReviewedPerson> {
  return usePagedQuery({
    queryKey: ['review', range, search],
    fetchPage: (cursor) => fetchReviewedPeople({ ...range, search, cursor }),
    meta,
  });
}

export function useFigureEvents(figure: FigureRequest): Paged<CustodyEvent> {
  return usePagedQuery({
    queryKey: ['review', 'events', figure],
    fetchPage: (cursor) => fetchFigureEvents({ ...figure, cursor }),
    meta,
  });
}
