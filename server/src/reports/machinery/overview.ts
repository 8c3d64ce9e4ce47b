import type { ReportOverview, ReportQuery } from '@vialtrail/core/contract/reports';
import { listText } from '@vialtrail/core/words/phrases';

import type { Report } from './definition';
import type { Scope } from './scope';

const LONGEST_FILE_NAME = 100;

function fileNameOf(words: string): string {
  const parts = words.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return parts.join('-').slice(0, LONGEST_FILE_NAME);
}

function citationOf(sections: string[] = []): string | undefined {
  if (sections.length === 0) return undefined;
  return `Holds the fields that 21 CFR ${listText(sections)} ${sections.length > 1 ? 'list' : 'lists'}.`;
}

export async function overviewOf<Query extends ReportQuery>(
  report: Report<Query>,
  scope: Scope,
  query: Query,
  now: string,
): Promise<ReportOverview> {
  const { company } = scope;
  const { title = report.title, subtitle, location, ...parts } = await report.summary(scope, query);
  const { name, address, deaNumber } = location ?? company;
  const lines = report.federal
    ? [address || 'Address not on file', `DEA number ${deaNumber || 'not on file'}`]
    : [];
  return {
    facts: [],
    summaries: [],
    ...parts,
    title,
    subtitle,
    fileName: fileNameOf(`${title} ${subtitle}`),
    issuer: { name, lines: [...lines, `License ${company.licenseNo}`] },
    citation: citationOf(report.federal?.sections),
    timeZone: company.timeZone,
    madeAt: now,
    table: { ...report.table, columns: report.table.columns.filter((column) => !column.csvOnly) },
  };
}
