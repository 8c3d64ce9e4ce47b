import { useIsFocused } from '@react-navigation/native';
import type { DailyReport, ReportOverview, ReportRow } from '@vialtrail/core/contract/reports';
import { useMemo } from 'react';

import {
  fetchDailyReports,
  fetchReportPage,
  type ReportRequest,
} from '../../api/endpoints/reports';
import { type Paged, usePagedQuery } from '../usePagedQuery';

export type { ReportRequest };

export function useReport(
  request: ReportRequest,
): Paged<ReportRow> & { overview?: ReportOverview } {
  const { rows: pages, ...paged } = usePagedQuery({
    queryKey: ['reports', request],
    // Pages are kept whole, since the first one also carries the overview.
    fetchPage: async (cursor) => {
      const page = await fetchReportPage(request, cursor);
      return { rows: [page], next: page.next };
    },
    // A report that is out of sight is not worked out again at every change in the ledger.
    enabled: useIsFocused(),
  });
  const rows = useMemo(() => pages.flatMap((page) => page.rows), [pages]);
  return { ...paged, rows, overview: pages[0]?.overview };
}

export function useDailyReports(): Paged<DailyReport> {
  return usePagedQuery({ queryKey: ['dailyReports'], fetchPage: fetchDailyReports });
}
