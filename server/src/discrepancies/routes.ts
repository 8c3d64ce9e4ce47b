import { resolutionSchema } from '@vialtrail/core/contract/actions';
import { idParams, pageOf } from '@vialtrail/core/contract/common';
import { recordedSchema } from '@vialtrail/core/contract/discrepancies';
import {
  discrepancyDetailSchema,
  discrepancyQuery,
  listedDiscrepancySchema,
} from '@vialtrail/core/contract/history';

import { dropNulls } from '../custody/nulls';
import type { Feature } from '../http/feature';

import { discrepancyDetail } from './detail';
import { listDiscrepancies } from './queries';
import { resolveDiscrepancy } from './resolve';

export const discrepancyRoutes: Feature = async (app, services) => {
  const { db } = services;

  app.get(
    '/discrepancies',
    {
      schema: {
        summary: 'List discrepancies, newest first',
        querystring: discrepancyQuery,
        response: { 200: pageOf(listedDiscrepancySchema) },
      },
    },
    ({ caller, query }) => listDiscrepancies(db, caller.companyId, query),
  );

  app.get(
    '/discrepancies/:id',
    {
      schema: {
        summary: 'One discrepancy, with what a reviewer needs',
        params: idParams,
        response: { 200: discrepancyDetailSchema },
      },
    },
    ({ caller, params }) => discrepancyDetail(db, caller.companyId, params.id),
  );

  app.post(
    '/discrepancies/:id/resolve',
    {
      preValidation: dropNulls,
      schema: {
        summary: 'Make the book match the shelf, or apply or dismiss a held action',
        params: idParams,
        body: resolutionSchema,
        response: { 200: recordedSchema },
      },
    },
    ({ caller, params, body }) => resolveDiscrepancy(services, caller, params.id, body),
  );
};
