import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { toInstant } from '@vialtrail/core/time';
import { type ActionSummary, byAction, summaryOf } from '@vialtrail/core/words/events';

import { fetchEvents } from '../../api/endpoints/stock';

const ENOUGH_ACTIONS = 12;
const EVENTS_PER_PAGE = 100;

const justBefore = (event: CustodyEvent): string =>
  toInstant(new Date(Date.parse(event.effectiveAt) - 1));

/** One action can have thousands of events, so it pages by time and steps over the rest of a large one. */
async function fetchLatestActions(): Promise<ActionSummary[]> {
  const summaries = new Map<string, ActionSummary>();
  let to: string | undefined;
  while (summaries.size < ENOUGH_ACTIONS) {
    const { rows, next } = await fetchEvents({ to, limit: EVENTS_PER_PAGE });
    const cut = next ? rows.at(-1) : undefined;
    const fillsPage = cut?.effectiveAt === rows[0]?.effectiveAt;
    for (const events of byAction(rows)) {
      const partial = events[0].actionId === cut?.actionId;
      if (!partial || fillsPage) summaries.set(events[0].actionId, summaryOf(events, partial));
    }
    if (!cut) break;
    to = fillsPage ? justBefore(cut) : cut.effectiveAt;
  }
  return [...summaries.values()];
}

export function useLatestActions(): UseQueryResult<ActionSummary[]> {
  return useQuery({ queryKey: ['events', 'latest'], queryFn: fetchLatestActions });
}
