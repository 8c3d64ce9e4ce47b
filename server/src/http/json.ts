import type { FastifyInstance } from 'fastify';

/** Many clients send `content-type: application/json` on requests with no body, such as sign-out. */
export function allowEmptyJsonBody(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}
