import type { ErrorBody } from '@vialtrail/core/contract/common';
import { LIMITS } from '@vialtrail/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../db/failures';

import { HttpError, TooManyRequests } from './errors';

const FIELDS_REPORTED = 50;

function fromValidation(issues: NonNullable<FastifyError['validation']>): HttpError {
  const messages = new Map<string, string>();
  for (const { instancePath, message } of issues.slice(0, FIELDS_REPORTED)) {
    const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
    if (!messages.has(field)) messages.set(field, message ?? 'This is not valid');
  }
  const [first = []] = messages;
  return new HttpError(400, 'invalid', first.join(': '), Object.fromEntries(messages));
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return fromValidation(error.validation);
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', `Send at most ${LIMITS.bodyBytes / 2 ** 20} MB at once`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'malformed', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'unavailable', 'The server is busy. Try again in a moment.');
  }
  return new HttpError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fields } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof TooManyRequests) reply.header('retry-after', error.retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .send({ code, message, fields } satisfies ErrorBody);
}
