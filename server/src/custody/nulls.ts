import type { FastifyRequest } from 'fastify';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Many JSON libraries write an unset field as null, and signed work must not be refused for that. */
export async function dropNulls({ body }: Pick<FastifyRequest, 'body'>): Promise<void> {
  if (!isFields(body)) return;
  for (const fields of [body, ...Object.values(body).flat()].filter(isFields)) {
    for (const [field, value] of Object.entries(fields)) {
      const unpacks = field === 'kitId' && fields.type === 'packed';
      if (value === null && !unpacks) fields[field] = undefined;
    }
  }
}
