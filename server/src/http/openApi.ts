import swagger from '@fastify/swagger';
import { errorBodySchema } from '@vialtrail/core/contract/common';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import manifest from '../../package.json' with { type: 'json' };
import { DEFAULT_ACCESS } from '../auth/access';

const fileForm = z.object({ file: z.file() });

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vialtrail', version: manifest.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(operation) {
      const access = operation.route.config?.access ?? DEFAULT_ACCESS;
      const schema = {
        ...operation.schema,
        ...(operation.schema?.consumes && { body: fileForm }),
        response: { ...(operation.schema?.response as object), default: errorBodySchema },
        security: access === 'public' ? [] : [{ accessToken: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...operation, schema });
    },
  });

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    () => app.swagger(),
  );
}
