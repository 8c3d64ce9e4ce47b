import type { Page } from '@vialtrail/core/contract/common';
import type { ReportOverview, ReportQuery, ReportRow } from '@vialtrail/core/contract/reports';
import type { RegisteredLocation } from '@vialtrail/core/records/locations';
import type { z } from 'zod';

import type { Column } from './columns';
import type { Scope } from './scope';

/** What a report says above its rows. */
export interface Summary extends Partial<
  Pick<ReportOverview, 'title' | 'facts' | 'chart' | 'summaries'>
> {
  subtitle: string;
  /** The registrant, where it is not the company itself. */
  location?: RegisteredLocation;
}

/** A report is defined once. `serveReport` turns it into pages, a CSV and a printable document. */
export interface Report<Query extends ReportQuery> {
  path: string;
  title: string;
  query: z.ZodType<Query>;
  table: { title: string; empty: string; note?: string; columns: Column[] };
  /** Its exports print deleted users' names and are logged. `sections` are of 21 CFR. */
  federal?: { sections: string[] };
  /** For a report whose summary tables cannot be worked out from its rows. */
  csvHoldsSummaries?: boolean;
  summary(scope: Scope, query: Query): Promise<Summary>;
  /**
   * At most `query.limit` rows past `query.cursor`. Start no row with a spread: Node 20 gives each
   * such object a shape of its own, which slows a long export and swells the heap.
   */
  rows(scope: Scope, query: Query): Promise<Page<ReportRow>>;
}

export function defineReport<Query extends ReportQuery>(report: Report<Query>): Report<Query> {
  return report;
}
