import { abandonedCountSchema, actionSchema } from '@vialtrail/core/contract/actions';
import { errorBodySchema, idParams, pageOf } from '@vialtrail/core/contract/common';
import { recordedSchema } from '@vialtrail/core/contract/discrepancies';
import { custodyEventSchema } from '@vialtrail/core/contract/events';
import { eventQuery } from '@vialtrail/core/contract/history';

import type { Feature } from '../http/feature';

import { recordAbandonedCount } from './abandonedCounts';
import { dropNulls } from './nulls';
import { eventById, listEvents } from './queries';
import { recordAction } from './recordAction';

const heldSchema = errorBodySchema
  .extend(recordedSchema.shape)
  .describe('The action is held for review, and the items that it clashed with are quarantined');

export const custodyRoutes: Feature = async (app, services) => {
  const { db } = services;

  app.post(
    '/custody-events',
    {
      config: { access: 'staff' },
      preValidation: dropNulls,
      schema: {
        summary: 'Record one signed action. Sending it again gives the first answer',
        body: actionSchema,
        response: { 201: recordedSchema, 409: heldSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { heldBecause, ...recorded } = await recordAction(services, caller, body);
      if (heldBecause) return reply.status(409).send({ ...heldBecause, ...recorded });
      return reply.status(201).send(recorded);
    },
  );

  app.get(
    '/custody-events',
    {
      schema: {
        summary: 'List events, newest first',
        querystring: eventQuery,
        response: { 200: pageOf(custodyEventSchema) },
      },
    },
    ({ caller, query }) => listEvents(db, caller.companyId, query),
  );

  app.get(
    '/custody-events/:id',
    { schema: { summary: 'One event', params: idParams, response: { 200: custodyEventSchema } } },
    ({ caller, params }) => eventById(db, caller.companyId, params.id),
  );

  app.post(
    '/abandoned-counts',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Report that a flow was left after a count that did not match',
        body: abandonedCountSchema,
        response: { 201: idParams },
      },
    },
    async ({ caller, body }, reply) => {
      await recordAbandonedCount(services, caller, body);
      return reply.status(201).send({ id: body.id });
    },
  );
};
