import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { LIMITS } from '@vialtrail/core/limits';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';

import { activityRoutes } from './activity/routes';
import { createAnnouncer } from './announcer';
import { guardRoutes } from './auth/guard';
import { authRoutes } from './auth/routes';
import { companyRoutes } from './company/routes';
import { custodyRoutes } from './custody/routes';
import { directoryRoutes } from './directory/routes';
import { discrepancyRoutes } from './discrepancies/routes';
import { fillRoutes } from './fills/routes';
import { sendError } from './http/errorHandler';
import { notFound } from './http/errors';
import { allowEmptyJsonBody } from './http/json';
import { loggerOptions, type LogOptions, OneLinePerRequest } from './http/logging';
import { serveOpenApi } from './http/openApi';
import { applySchemas } from './http/schemas';
import { jobRoutes } from './jobs/routes';
import { liveRoutes } from './live/routes';
import { lossCaseRoutes } from './lossCases/routes';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { recordRoutes } from './records/routes';
import { reportRoutes } from './reports/routes';
import { reviewRoutes } from './review/routes';
import type { Services } from './services';
import { staffRoutes } from './staff/routes';
import { stockRoutes } from './stock/routes';
import { verificationRoutes } from './verification/routes';
import { victimRoutes } from './victims/routes';

const FEATURES = [
  activityRoutes,
  authRoutes,
  companyRoutes,
  custodyRoutes,
  directoryRoutes,
  discrepancyRoutes,
  fillRoutes,
  liveRoutes,
  lossCaseRoutes,
  mediaRoutes,
  notificationRoutes,
  recordRoutes,
  reportRoutes,
  reviewRoutes,
  staffRoutes,
  stockRoutes,
  verificationRoutes,
  victimRoutes,
];

const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

export interface ServerOptions extends Omit<Services, 'announcer'> {
  announcer?: Services['announcer'];
  /** Without it, nothing is logged. */
  log?: LogOptions;
  /** Addresses or ranges, separated by commas, whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  /** False where the caller runs the jobs itself. */
  scheduleJobs?: boolean;
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { db, clock, secret, announcer = createAnnouncer(), log, trustedProxies } = options;
  const services: Services = { db, clock, secret, announcer };

  const app = fastify({
    logger: log ? loggerOptions(log) : false,
    logController: new OneLinePerRequest(),
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  applySchemas(app);
  allowEmptyJsonBody(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });

  await app.register(helmet);
  // Else a tablet's own HTTP cache would keep records and badges after a sign-out.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // Any origin may call: a request carries its own token, and no cookie is ever set.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes, files: 1, parts: 10 } });
  await guardRoutes(app, services);
  await serveOpenApi(app);

  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { summary: 'Whether the server and its database answer' },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );
  for (const feature of FEATURES) await app.register(feature, services);
  if (options.scheduleJobs ?? true) await app.register(jobRoutes, services);
  return app;
}
