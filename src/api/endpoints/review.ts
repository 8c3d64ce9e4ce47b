import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { FigureEventsQuery, ReviewedPerson } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';

import { client } from '../client';

export type FigureRequest = Omit<FigureEventsQuery, 'limit' | 'format'>;

export async function fetchReviewedPeople(
  params: DateRange & { search: string; cursor?: string },
): Promise<Page<ReviewedPerson>> {
  return (await client.get<Page<ReviewedPerson>>('/diversion-review', { params })).data;
}

export async function fetchFigureEvents(params: FigureRequest): Promise<Page<CustodyEvent>> {
  return (await client.get<Page<CustodyEvent>>('/diversion-review/events', { params })).data;
}
