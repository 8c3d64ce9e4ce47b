import { idParams, pageOf } from '@vialtrail/core/contract/common';
import {
  type LossCaseDetail,
  lossCaseDetailSchema,
  lossCaseQuery,
  lossCaseSchema,
  lossMarkParams,
  newLossMarkSchema,
} from '@vialtrail/core/contract/lossCases';

import { editRecords } from '../activity/log';
import type { Feature } from '../http/feature';
import { openScope } from '../reports/machinery/scope';
import { serveReport } from '../reports/machinery/serveReport';

import { lossCaseDetail } from './detail';
import { addMark, withdrawMark } from './marks';
import { listLossCases } from './queries';
import { lossRecord } from './record';

export const lossCaseRoutes: Feature = async (app, services) => {
  const { db } = services;
  const response = { 200: lossCaseDetailSchema };
  const detailOf = async (companyId: string, id: string): Promise<LossCaseDetail> =>
    lossCaseDetail(await openScope(db, companyId), id);

  serveReport(app, services, lossRecord);

  app.get(
    '/loss-cases',
    {
      schema: {
        summary: 'List open loss cases, soonest due first, or closed ones, newest first',
        querystring: lossCaseQuery,
        response: { 200: pageOf(lossCaseSchema) },
      },
    },
    ({ caller, query }) => listLossCases(db, caller.companyId, query),
  );

  app.get(
    '/loss-cases/:id',
    {
      schema: { summary: 'One loss case, with the facts for Form 106', params: idParams, response },
    },
    ({ caller, params }) => detailOf(caller.companyId, params.id),
  );

  app.post(
    '/loss-cases/:id/marks',
    {
      schema: {
        summary: 'Record that a filing is done, or why the loss is not significant',
        params: idParams,
        body: newLossMarkSchema,
        response,
      },
    },
    async ({ caller, params, body }) => {
      await editRecords(services, caller, (edit) => addMark(edit, params.id, caller.staffId, body));
      return detailOf(caller.companyId, params.id);
    },
  );

  app.delete(
    '/loss-cases/:id/marks/:step',
    {
      schema: {
        summary: 'Withdraw a mark. The activity log keeps it',
        params: lossMarkParams,
        response,
      },
    },
    async ({ caller, params }) => {
      await editRecords(services, caller, (edit) => withdrawMark(edit, params.id, params.step));
      return detailOf(caller.companyId, params.id);
    },
  );
};
