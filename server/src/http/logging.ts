import type { FastifyServerOptions } from 'fastify';

import { withoutQuery } from '../db/failures';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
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
