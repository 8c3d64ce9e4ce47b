import { type QueryKey, type QueryMeta, useInfiniteQuery } from '@tanstack/react-query';
import type { Page } from '@vialtrail/core/contract/common';
import { useMemo } from 'react';

import type { ApiError } from '../api/apiError';

interface PagedQuery<Row> {
  queryKey: QueryKey;
  fetchPage: (cursor?: string) => Promise<Page<Row>>;
  enabled?: boolean;
  meta?: QueryMeta;
}

export interface Paged<Row> {
  rows: Row[];
  isLoading: boolean;
  error: ApiError | null;
  refetch: () => void;
  loadMore: () => void;
  hasMore: boolean;
  isLoadingMore: boolean;
}

export function usePagedQuery<Row>({ fetchPage, ...options }: PagedQuery<Row>): Paged<Row> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  });
  const { data, error, hasNextPage } = query;
  return {
    rows: useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]),
    isLoading: query.isLoading,
    // Offline, what was fetched before stands, and the banner tells its age.
    error: data && error?.unreachable ? null : error,
    refetch: () => void query.refetch(),
    loadMore: () => {
      if (hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
  };
}
