import { pageOf } from '@vialtrail/core/contract/common';
import { custodyEventSchema } from '@vialtrail/core/contract/events';
import {
  figureEventsQuery,
  reviewedPersonSchema,
  reviewQuery,
} from '@vialtrail/core/contract/review';
import { matcherFor } from '@vialtrail/core/words/search';

import { companyById } from '../company/queries';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';
import { pageOfList } from '../reports/machinery/pageOfList';
import { serveReport } from '../reports/machinery/serveReport';

import { foldReview } from './fold';
import { figureEvents, type Reviewing } from './queries';
import { createRecentReviews } from './recentReviews';
import { diversionReport } from './report';

const EVENTS_WORTH_WAITING_FOR = 100_000;

export const reviewRoutes: Feature = async (app, services) => {
  const { db, clock } = services;
  const reviews = createRecentReviews();
  const reviewing = async (companyId: string): Promise<Reviewing> => ({
    db,
    company: await companyById(db, companyId),
    now: clock.now(),
  });

  // The jobs leave at most a minute of events to add, unless the sums are being rebuilt.
  app.addHook('preHandler', async ({ caller }) => {
    if (await foldReview(db, caller.companyId, EVENTS_WORTH_WAITING_FOR)) return;
    throw new HttpError(
      409,
      'review_not_ready',
      'The review is still being worked out. Try again in a few minutes.',
    );
  });

  serveReport(app, services, diversionReport(reviews, clock));

  app.get(
    '/diversion-review',
    {
      schema: {
        summary: 'Each person beside their peers, over the whole months that the range touches',
        querystring: reviewQuery,
        response: { 200: pageOf(reviewedPersonSchema) },
      },
    },
    async ({ caller, query }) => {
      const review = query.cursor || query.search ? reviews.latest : reviews.fresh;
      const people = await review(await reviewing(caller.companyId), query);
      const matches = matcherFor(query.search);
      return pageOfList(
        people.filter(({ name }) => matches(name)),
        query,
      );
    },
  );

  app.get(
    '/diversion-review/events',
    {
      schema: {
        summary: "The events behind one of a person's figures, newest first",
        querystring: figureEventsQuery,
        response: { 200: pageOf(custodyEventSchema) },
      },
    },
    async ({ caller, query }) => figureEvents(await reviewing(caller.companyId), query),
  );
};
