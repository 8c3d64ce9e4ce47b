import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import { withoutQuery } from '../db/failures';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** Fastify's own writes a second line as each request arrives. */
export class OneLinePerRequest extends LogController {
  override incomingRequest(req: FastifyRequest): void {
    req.log.debug({ req }, 'incoming request');
  }

  override requestCompleted(err: Error | null, req: FastifyRequest, res: FastifyReply): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ err, ...line }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

/** Logs name the route and the fault. Addresses, headers and bodies can hold secrets: none is kept. */
export function loggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request) => ({
        method: request.method,
        url: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err(error) {
        const cause = withoutQuery(error);
        const { name, message, stack = '' } = cause instanceof Error ? cause : Error(String(cause));
        return { type: name, message, stack };
      },
    },
  };
}
