import { Readable } from 'node:stream';

import type { Page } from '@vialtrail/core/contract/common';
import {
  type ReportOverview,
  reportPageSchema,
  type ReportQuery,
  type ReportRow,
  reportRowSchema,
} from '@vialtrail/core/contract/reports';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { logActivity } from '../../activity/log';
import { inTransaction } from '../../db/connection';
import type { Services } from '../../services';

import type { Column } from './columns';
import { csvOf } from './csv';
import type { Report } from './definition';
import { overviewOf } from './overview';
import { printableOf } from './printable';
import { openScope, type Scope } from './scope';

// Small enough that V8 does not promote a batch to the old generation, which would grow the heap.
const EXPORT_BATCH_ROWS = 100;

function pageSchemaOf(columns: Column[]): z.ZodType {
  const cells = columns.map(({ key, label, kind }) => [
    key,
    (kind === 'number' ? z.number() : z.string()).nullish().describe(label),
  ]);
  return reportPageSchema.extend({
    rows: z.array(reportRowSchema.extend(Object.fromEntries(cells))),
  });
}

async function* everyRow<Query extends ReportQuery>(
  query: Query,
  readPage: (query: Query) => Promise<Page<ReportRow>>,
): AsyncGenerator<ReportRow[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage({ ...query, cursor, limit: EXPORT_BATCH_ROWS });
    yield page.rows;
    cursor = page.next ?? undefined;
  } while (cursor);
}

/** Adds a report's route, with all three formats. */
export function serveReport<Query extends ReportQuery>(
  app: FastifyInstance,
  { db, clock }: Services,
  report: Report<Query>,
): void {
  const schema = {
    summary: report.title,
    querystring: report.query,
    response: { 200: pageSchemaOf(report.table.columns) },
  };

  app.get(report.path, { schema }, async (request, reply) => {
    const query = request.query as Query;
    const { caller } = request;
    const isFederalExport = report.federal !== undefined && query.format !== 'json';

    const read = <Result>(work: (scope: Scope) => Promise<Result>): Promise<Result> =>
      inTransaction(
        db,
        async (tx) => work(await openScope(tx, caller.companyId, isFederalExport)),
        'snapshot',
      );
    const overviewIn = (scope: Scope): Promise<ReportOverview> =>
      overviewOf(report, scope, query, clock.now());
    const logExport = async (
      { title, subtitle, issuer, madeAt }: ReportOverview,
      format: string,
    ): Promise<void> => {
      if (!isFederalExport) return;
      await logActivity(db, caller, madeAt, {
        topic: 'records',
        did: `exported a federal record as ${format}`,
        detail: `${title}, ${subtitle}, for ${issuer.name}`,
      });
    };

    if (query.format === 'json') {
      return read(async (scope) => ({
        overview: query.cursor ? undefined : await overviewIn(scope),
        ...(await report.rows(scope, query)),
      }));
    }

    if (query.format === 'print') {
      const { overview, pieces } = await read(async (scope) => {
        const overview = await overviewIn(scope);
        const batches = everyRow(query, (page) => report.rows(scope, page));
        return { overview, pieces: await printableOf(scope.db, overview, batches) };
      });
      await logExport(overview, 'PDF');
      return reply.type('application/json; charset=utf-8').send(Readable.from(pieces));
    }

    const overview = await read(overviewIn);
    await logExport(overview, 'CSV');
    // Each batch takes its own connection, so that a slow download holds none.
    const batches = everyRow(query, (page) => read((scope) => report.rows(scope, page)));
    const summaries = report.csvHoldsSummaries ? overview.summaries : [];
    const text = csvOf({ ...overview, summaries }, report.table.columns, batches);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${overview.fileName}.csv"`)
      .send(Readable.from(text, { objectMode: false }));
  });
}
