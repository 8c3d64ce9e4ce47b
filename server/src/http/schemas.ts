import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks each request against its route's schema, and cuts each answer down to its own. Compiled
 * schemas are several times quicker, but only to parse: the type provider's serializer encodes.
 * Each schema is compiled on first use, because compiling all of them delays startup.
 */
export function applySchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) => {
      validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) });
      return validate(data);
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiledSchema: z.ZodType | undefined;
    return (data) => {
      compiledSchema ??= z.compile(schema);
      return JSON.stringify(compiledSchema.parse(data));
    };
  });
}
