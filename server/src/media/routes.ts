import { createHash, randomUUID } from 'node:crypto';

import { idParams } from '@vialtrail/core/contract/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';

import { insertGiven, prepare } from '../db/statements';
import { found } from '../http/errors';
import type { Feature } from '../http/feature';
import { TAKES_FILE, uploadedFile } from '../http/upload';

import { inspectPicture } from './inspect';
import { mediaUrl } from './references';
import { media, mediaFiles } from './tables';
import { checkUploadQuota } from './unused';

const CACHE_SECONDS = 24 * 60 * 60;

const insertPicture = prepare(
  'insert_picture',
  sql`
    with inserted_media as (${insertGiven('rows', media, getTableColumns(media))})
    insert into ${mediaFiles} (media_id, content_type, content)
    values (${sql.placeholder('id')}, ${sql.placeholder('contentType')}, ${sql.placeholder('content')})`,
);

export const mediaRoutes: Feature = async (app, { db, clock }) => {
  app.post(
    '/media',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Upload a signature or a photo, as PNG or JPEG',
        ...TAKES_FILE,
        response: {
          201: z.object({ url: z.string().describe("Relative to the server's address") }),
        },
      },
    },
    async (request, reply) => {
      const { companyId, staffId: uploadedBy } = request.caller;
      const content = await uploadedFile(request);
      await checkUploadQuota(db, request.caller, clock.now());
      const { contentType, inkSpan } = await inspectPicture(content);
      const id = randomUUID();
      const sha256 = createHash('sha256').update(content).digest('hex');
      const row = { id, companyId, uploadedBy, uploadedAt: clock.now(), sha256, inkSpan };
      await insertPicture(db, { rows: JSON.stringify([row]), id, contentType, content });
      return reply.status(201).send({ url: mediaUrl(id) });
    },
  );

  app.get(
    '/media/:id',
    { schema: { summary: 'A picture, as it was uploaded', params: idParams } },
    async ({ caller, params }, reply) => {
      const files = await db
        .select({ contentType: mediaFiles.contentType, content: mediaFiles.content })
        .from(media)
        .innerJoin(mediaFiles, eq(mediaFiles.mediaId, media.id))
        .where(and(eq(media.id, params.id), eq(media.companyId, caller.companyId)));
      const { contentType, content } = found(files, 'picture');
      return reply
        .type(contentType)
        .header('cache-control', `private, max-age=${CACHE_SECONDS}, immutable`)
        .header('vary', 'authorization')
        .send(content);
    },
  );
};
