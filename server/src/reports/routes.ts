import { idParams, pageOf, pageQuery } from '@vialtrail/core/contract/common';
import { dailyReportSchema } from '@vialtrail/core/contract/reports';
import { and, eq } from 'drizzle-orm';

import { keyset } from '../db/paging';
import { found } from '../http/errors';
import type { Feature } from '../http/feature';

import { toDailyReport } from './dailyReports';
import { allActivity } from './definitions/activity';
import { custodyByItem } from './definitions/byItem';
import { custodyByUser } from './definitions/byUser';
import { dailyUsage } from './definitions/daily';
import { storedDailyReport } from './definitions/dailyReport';
import { discrepancyReport } from './definitions/discrepancies';
import { serveReport } from './machinery/serveReport';
import { dailyReports } from './tables';

const LATEST_FIRST = keyset({ date: dailyReports.date }, 'desc');

export const reportRoutes: Feature = async (app, services) => {
  const { db } = services;
  serveReport(app, services, dailyUsage);
  serveReport(app, services, custodyByItem);
  serveReport(app, services, custodyByUser);
  serveReport(app, services, discrepancyReport);
  serveReport(app, services, allActivity);
  serveReport(app, services, storedDailyReport);

  app.get(
    '/daily-reports',
    {
      schema: {
        summary: 'The stored daily reports, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(dailyReportSchema) },
      },
    },
    async ({ caller, query }) => {
      const reports = await db
        .select()
        .from(dailyReports)
        .where(and(eq(dailyReports.companyId, caller.companyId), LATEST_FIRST.after(query.cursor)))
        .orderBy(...LATEST_FIRST.orderBy)
        .limit(query.limit + 1);
      return LATEST_FIRST.page(reports.map(toDailyReport), query.limit);
    },
  );

  app.get(
    '/daily-reports/:id',
    {
      schema: {
        summary: 'One stored daily report',
        params: idParams,
        response: { 200: dailyReportSchema },
      },
    },
    async ({ caller, params }) => {
      const reports = await db
        .select()
        .from(dailyReports)
        .where(and(eq(dailyReports.companyId, caller.companyId), eq(dailyReports.id, params.id)));
      return toDailyReport(found(reports, 'daily report'));
    },
  );
};
