import { idParams, pageOf, pageQuery } from '@vialtrail/core/contract/common';
import {
  checkpointSchema,
  verificationSchema,
  verificationStatusSchema,
} from '@vialtrail/core/contract/verification';

import type { Feature } from '../http/feature';
import { itemById } from '../stock/items';

import { listCheckpoints } from './checkpoints';
import { createVerificationRuns, verificationStatus } from './runs';
import { verifyLedger } from './verify';

export const verificationRoutes: Feature = async (app, services) => {
  const { db } = services;
  const runs = createVerificationRuns(services, (err) =>
    app.log.warn({ err }, 'verification interrupted'),
  );
  app.addHook('preClose', runs.stopAll);

  app.get(
    '/items/:id/verification',
    {
      schema: {
        summary: "Verify one item's chain, pictures and row",
        params: idParams,
        response: { 200: verificationSchema },
      },
    },
    async ({ caller, params }) => {
      const item = await itemById(db, caller, params.id);
      return verifyLedger(services, { companyId: caller.companyId, itemId: item.id });
    },
  );

  app.post(
    '/verification',
    {
      schema: {
        summary: "Start verifying the company's whole ledger",
        response: { 202: verificationStatusSchema },
      },
    },
    async ({ caller }, reply) => {
      await runs.start(caller);
      return reply.status(202).send(await verificationStatus(db, caller.companyId));
    },
  );

  app.get(
    '/verification',
    {
      schema: {
        summary: 'Whether a verification is running, and the last result',
        response: { 200: verificationStatusSchema },
      },
    },
    ({ caller }) => verificationStatus(db, caller.companyId),
  );

  app.get(
    '/checkpoints',
    {
      schema: {
        summary: 'List checkpoints, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(checkpointSchema) },
      },
    },
    ({ caller, query }) => listCheckpoints(db, caller.companyId, query),
  );
};
