import type {
  PrintableReport,
  ReportOverview,
  ReportRow,
  ReportTable,
} from '@vialtrail/core/contract/reports';
import {
  cellOf,
  type ColumnGroup,
  groupColumns,
  leastWidth,
  linesOf,
} from '@vialtrail/core/records/cells';
import { exactTimeText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';

import type { HtmlDocument } from '../device/device';
import { palette } from '../theme/theme';

import { CHART_CSS, renderChart } from './chart';
import { html, type Html } from './html';
import { printPage } from './page';

const WIDEST_PORTRAIT_TABLE = 760;

const CSS = `
  @page { @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt system-ui, sans-serif; color: ${palette.muted}; } }
  body { font-size: 9pt; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 8pt; border-bottom: 2pt solid ${palette.accent}; }
  header address { max-width: 45%; font-style: normal; text-align: right; }
  h1 { margin: 0 0 2pt; font-size: 17pt; line-height: 1.15; }
  h2 { margin: 16pt 0 2pt; font-size: 11pt; break-after: avoid; }
  p { margin: 3pt 0; }
  h2 + p { break-after: avoid; }
  dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin: 10pt 0 0; padding: 8pt 10pt; border-radius: 6pt; background: ${palette.page}; }
  dt, th { font-size: 7pt; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; color: ${palette.muted}; }
  dd { margin: 0; font-size: 10pt; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid ${palette.ink}; overflow-wrap: normal; }
  td { border-bottom: 0.5pt solid ${palette.line}; }
  .foot { padding: 5pt 0 14pt; border: 0; font-size: 7pt; color: ${palette.muted}; }
  small { display: block; font-size: 7.5pt; font-weight: 400; letter-spacing: 0; text-transform: none; color: ${palette.muted}; }
  td div { display: flex; gap: 3pt; margin-top: 3pt; }
  img { min-width: 0; height: 34pt; object-fit: contain; border: 0.5pt solid ${palette.line}; border-radius: 3pt; }
  .number { text-align: right; }
  .number + :not(.number) { padding-left: 12pt; }
  .strong { font-weight: 600; }
  .strong .muted { font-weight: 400; }
  .line { break-before: avoid; }
  .line td { padding-top: 0; border-top-style: hidden; }
  .line .muted { visibility: hidden; }
  .line td:first-child { padding-left: 14pt; }
  .section { padding: 5pt 4pt; font-size: 10pt; font-weight: 700; background: ${palette.wash}; }
  .own-page { break-before: page; }
`;

function rowOf(
  groups: ColumnGroup[],
  row: ReportRow,
  report: PrintableReport,
  kind?: string,
): Html {
  const cells = groups.map((group) => {
    const { text, detail, pictures, isQuiet } = cellOf(group, row, report.overview.timeZone);
    const images = pictures.map(
      ({ label, url }) => html`<img alt="${label}" src="${report.pictures[url]}" />`,
    );
    const content = [
      text,
      detail && html`<small>${detail}</small>`,
      images.length > 0 && html`<div>${images}</div>`,
    ];
    return html`<td class="${group[0].kind} ${isQuiet && 'muted'}">${content}</td>`;
  });
  return html`<tr class="${kind ?? (row.strong && 'strong')}">
    ${cells}
  </tr>`;
}

function headOf(groups: ColumnGroup[]): Html[] {
  return groups.map(([{ kind, label }, ...under]) => {
    // One unmarked value under another needs naming; a run of details speaks for itself.
    const second =
      under.length === 1
        ? under.find((column) => column.kind === 'text' && !column.prefix)
        : undefined;

    return html`<th class="${kind}">${label}${second && html`<small>${second.label}</small>`}</th>`;
  });
}

function sectionsOf(rows: ReportRow[]): ReportRow[][] {
  const sections: ReportRow[][] = [];
  for (const row of rows) {
    if (row.heading || sections.length === 0) sections.push([]);
    sections.at(-1)?.push(row);
  }
  return sections;
}

/** Each section is a table of its own, because a table's head and foot repeat on every page. */
function tableOf(table: ReportTable, report: PrintableReport, foot?: string): Html {
  const groups = groupColumns(table.columns);
  const widths = groups.map(
    ([{ width }]) => html`<col style="width: ${(100 * width) / leastWidth(groups)}%" />`,
  );
  const across = (kind: string, text: string | undefined): Html | undefined =>
    text
      ? html`<tr>
          <td class="${kind}" colspan="${groups.length}">${text}</td>
        </tr>`
      : undefined;
  const withLines = (row: ReportRow): Html[] => [
    rowOf(groups, row, report),
    ...linesOf(row, groups).map((line) => rowOf(groups, line, report, 'line')),
  ];
  const sections = sectionsOf(table.rows).map(
    (rows) =>
      html`<table aria-label="${table.title}">
        <colgroup>
          ${widths}
        </colgroup>
        <thead>
          ${across('section', rows[0]?.heading)}
          <tr>
            ${headOf(groups)}
          </tr>
        </thead>
        <tbody>
          ${rows.map(withLines)}
        </tbody>
        <tfoot>
          ${across('foot', foot)}
        </tfoot>
      </table>`,
  );
  return html`<h2>${table.title}</h2>
    ${table.note && html`<p class="muted">${table.note}</p>`}
    ${sections.length > 0 ? sections : html`<p>${report.overview.table.empty}.</p>`}`;
}

function headerOf({
  title,
  subtitle,
  issuer,
  citation,
  madeAt,
  timeZone,
  facts,
}: ReportOverview): Html {
  const listed = facts.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<header>
      <div>
        <h1>${title}</h1>
        ${subtitle}
      </div>
      <address>
        <strong>${issuer.name}</strong>${issuer.lines.map((line) => html`<div>${line}</div>`)}
      </address>
    </header>
    <p class="muted">${citation} Generated by Vialtrail on ${exactTimeText(madeAt, timeZone)}.</p>
    ${facts.length > 0 && html`<dl>${listed}</dl>`}`;
}

export function reportDocument(report: PrintableReport): HtmlDocument & { fileName: string } {
  const { overview, rows } = report;
  const { title, subtitle, issuer, table, chart, summaries } = overview;
  // A table's foot repeats on every page, so a loose page still says whose record it is.
  const foot = dotted(issuer.name, ...issuer.lines, title, subtitle);
  const hasSections = rows[0]?.heading !== undefined;
  const body = html`${headerOf(overview)} ${chart && renderChart(chart)}
    ${summaries.filter((summary) => summary.rows.length > 0).map((summary) => tableOf(summary, report))}
    <div class="${hasSections && 'own-page'}">${tableOf({ ...table, rows }, report, foot)}</div>`;
  return {
    fileName: `${overview.fileName}.pdf`,
    landscape: leastWidth(groupColumns(table.columns)) > WIDEST_PORTRAIT_TABLE,
    html: printPage({ title: dotted(title, subtitle), css: CSS + CHART_CSS, body }),
  };
}
