import { createHash, randomUUID } from 'node:crypto';

import { idParams } from '@vialtrail/core/contract/common';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { found } from '../http/errors';
import type { Feature } from '../http/feature';
import { TAKES_FILE, uploadedFile } from '../http/upload';

import { inspectPicture } from './inspect';
import { mediaUrl } from './references';
import { media, mediaFiles } from './tables';
import { checkUploadQuota } from './unused';

const CACHE_SECONDS = 24 * 60 * 60;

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
      // One statement inserts both rows atomically, in one round trip.
      const insertMedia = db
        .insert(media)
        .values({ id, companyId, uploadedBy, uploadedAt: clock.now(), sha256, inkSpan })
        .returning({ id: media.id });
      await db
        .with(db.$with('inserted_media').as(insertMedia))
        .insert(mediaFiles)
        .values({ mediaId: id, contentType, content });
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
