import { LIMITS } from '@vialtrail/core/limits';
import type { FastifyRequest } from 'fastify';

import { HttpError, invalidField } from './errors';

/** Spread into the schema of a route that calls `uploadedFile`, for the OpenAPI document. */
export const TAKES_FILE = { consumes: ['multipart/form-data'] };

export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file();
    if (part) return await part.toBuffer();
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) {
      throw new HttpError(
        413,
        'too_large',
        `Choose a file of at most ${LIMITS.fileBytes / 2 ** 20} MB`,
      );
    }
  }
  throw invalidField('file', 'Send one file, as the part "file" of a multipart form', 400);
}
