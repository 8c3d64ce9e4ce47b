import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks each request against its route's schema, and cuts each answer down to its own. Compiled
 * schemas are several times quicker, but only to parse: the type provider's serializer encodes.
 */
export function applySchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const answer = z.compile(schema);
    return (data) => JSON.stringify(answer.parse(data));
  });
}
