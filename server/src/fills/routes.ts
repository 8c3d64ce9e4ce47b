import {
  fillImportSchema,
  fillPreviewQuery,
  fillPreviewSchema,
  fillsImportedSchema,
} from '@vialtrail/core/contract/fills';

import type { Feature } from '../http/feature';
import { TAKES_FILE, uploadedFile } from '../http/upload';

import { importFills, previewFills } from './import';

export const fillRoutes: Feature = async (app, services) => {
  app.post(
    '/fills/import/preview',
    {
      schema: {
        summary: 'Check a CSV of date, Rx number, fill number, NDC and quantity',
        ...TAKES_FILE,
        querystring: fillPreviewQuery,
        response: { 200: fillPreviewSchema },
      },
    },
    async (request) =>
      previewFills(services, request.caller.companyId, await uploadedFile(request), request.query),
  );

  app.post(
    '/fills/import',
    {
      schema: {
        summary: 'Deduct previewed fills under one signature. A repeated fill is deducted once',
        body: fillImportSchema,
        response: { 201: fillsImportedSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await importFills(services, caller, body)),
  );
};
