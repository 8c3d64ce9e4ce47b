import { dehydrate, type DehydratedState, hydrate } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';

import type { TextFiles } from './ledger/recordsCache';
import { coalesced, pause } from './pacing';

const FILE = 'history.json';
/** Raising it discards every cached response. For a new field, give it a default instead. */
const VERSION = 1;
const QUERIES_KEPT = 60;
const SAVE_DELAY_MS = 1000;

type HistoryFile = DehydratedState & { version: number };

/** The newest answers, each as it was before any failed refetch. */
function snapshot(): HistoryFile {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist !== false && state.data !== undefined,
  });
  return {
    version: VERSION,
    mutations: [],
    queries: queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, QUERIES_KEPT)
      .map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, isInvalidated: true },
      })),
  };
}

/** Brings back the history that was looked at, and keeps saving it. */
export async function restoreHistory(files: TextFiles): Promise<void> {
  try {
    const kept = JSON.parse((await files.readText(FILE)) ?? 'null') as HistoryFile | null;
    if (kept?.version === VERSION) hydrate(queryClient, kept);
  } catch (error) {
    console.warn('History could not be restored', error);
  }

  const save = coalesced(async () => {
    await pause(SAVE_DELAY_MS);
    await files.writeText(FILE, JSON.stringify(snapshot())).catch(console.warn);
  });
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') void save();
  });
}

export function clearHistory(files: TextFiles): Promise<void> {
  queryClient.clear();
  return files.remove(FILE);
}
